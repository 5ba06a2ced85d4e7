import fastify from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";

import { MAX_JSON_BODY_BYTES } from "@/contract/endpoint";

import { createMemberFinder } from "./accounts/sessions";
import type { Context } from "./context";
import { createDatabase } from "./database/connection";
import { FEATURES } from "./features";
import { enforceAccess } from "./http/access";
import { answerErrors, sendError } from "./http/errorHandler";
import { LOG_SERIALIZERS, SingleLineLogController } from "./http/logging";
import { serveOpenApi } from "./http/openApi";
import { createRouter } from "./http/router";
import { addSecurityHeaders } from "./http/securityHeaders";
import { compileSerializer } from "./http/serializer";
import { enforceResponseTimeout } from "./http/timeout";
import { createJobRunner } from "./jobs/runner";
import { createLimits } from "./limits/limits";
import type { ServerDependencies } from "./dependencies";

/** Assembles the server on a migrated database. The caller starts its jobs and makes it listen. */
export async function buildServer(dependencies: ServerDependencies): Promise<Context> {
  const app = fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: dependencies.trustProxy,
    logger: { level: dependencies.logLevel, serializers: LOG_SERIALIZERS },
    logController: new SingleLineLogController(),
    frameworkErrors: sendError,
  });
  const db = createDatabase(dependencies.pool);
  const context: Context = {
    ...dependencies,
    app,
    db,
    route: createRouter(app),
    jobs: createJobRunner(dependencies.pool, app.log),
    limits: createLimits(dependencies.pool),
  };

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  answerErrors(app);
  enforceResponseTimeout(app);
  addSecurityHeaders(app);
  enforceAccess(app, createMemberFinder(db, dependencies.clock));
  await serveOpenApi(app);
  for (const addFeature of FEATURES) await addFeature(context);
  app.addHook("onClose", () => context.jobs.stop());
  return context;
}
