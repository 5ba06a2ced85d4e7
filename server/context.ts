import type { FastifyInstance } from "fastify";

import type { ContentContext } from "./contentKind";
import type { ServerDependencies } from "./dependencies";
import type { Router } from "./infrastructure/http/router";
import type { JobRunner } from "./infrastructure/jobs/runner";
import type { Limits } from "./infrastructure/limits/limits";

/** What a feature works with. */
export interface Context extends ServerDependencies, ContentContext {
  app: FastifyInstance;
  route: Router;
  jobs: JobRunner;
  limits: Limits;
}

/** Adds one feature's routes and jobs to the server. */
export type Feature = (context: Context) => void | Promise<void>;
