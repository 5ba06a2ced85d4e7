import type { FastifyInstance } from "fastify";

import type { Database } from "./database/connection";
import type { Router } from "./http/router";
import type { JobRunner } from "./jobs/runner";
import type { Limits } from "./limits/limits";
import type { ServerDependencies } from "./dependencies";

/** What a feature works with. */
export interface Context extends ServerDependencies {
  app: FastifyInstance;
  db: Database;
  route: Router;
  jobs: JobRunner;
  limits: Limits;
}

/** Adds one feature's routes and jobs to the server. */
export type Feature = (context: Context) => void | Promise<void>;
