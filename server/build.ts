import fastify from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";

import { MAX_JSON_BODY_BYTES } from "@/contract/endpoint";

import type { Context } from "./context";
import type { ServerDependencies } from "./dependencies";
import { createDatabase } from "./infrastructure/database/connection";
import { enforceAccess } from "./infrastructure/http/access";
import { answerErrors, sendError } from "./infrastructure/http/errorHandler";
import { optimizeLargeResponses } from "./infrastructure/http/largeResponses";
import { LOG_SERIALIZERS, SingleLineLogController } from "./infrastructure/http/logging";
import { serveOpenApi } from "./infrastructure/http/openApi";
import { createRouter } from "./infrastructure/http/router";
import { addSecurityHeaders } from "./infrastructure/http/securityHeaders";
import { compileSerializer } from "./infrastructure/http/serializer";
import { enforceResponseTimeout } from "./infrastructure/http/timeout";
import { markWebSocketRoutes } from "./infrastructure/http/webSocketRoutes";
import { createMemberFinder } from "./infrastructure/identity/sessions";
import { createJobRunner } from "./infrastructure/jobs/runner";
import { queueRequestsByCaller } from "./infrastructure/limits/callerQueues";
import { createLimits } from "./infrastructure/limits/limits";
import { shedExcessLoad } from "./infrastructure/limits/loadShedding";
import { DEFAULT_TRUSTED_PROXIES, removeForwardedPorts } from "./infrastructure/limits/network";
import { enforceWriteQuota } from "./infrastructure/limits/writeQuota";
import { CONTENT_KINDS, FEATURES } from "./registry";

/** Assembles the server on a migrated database. The caller starts its jobs and makes it listen. */
export async function buildServer(dependencies: ServerDependencies): Promise<Context> {
  const app = fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: dependencies.trustProxy ?? DEFAULT_TRUSTED_PROXIES,
    logger: { level: dependencies.logLevel, serializers: LOG_SERIALIZERS },
    logController: new SingleLineLogController(),
    frameworkErrors: sendError,
  });
  const db = createDatabase(dependencies.pool);
  const context: Context = {
    ...dependencies,
    app,
    db,
    contentKinds: CONTENT_KINDS,
    route: createRouter(app),
    jobs: createJobRunner(dependencies.pool, app.log),
    limits: createLimits(dependencies.pool),
  };

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  answerErrors(app);
  markWebSocketRoutes(app);
  enforceResponseTimeout(app);
  addSecurityHeaders(app);
  removeForwardedPorts(app);
  enforceAccess(app, db, createMemberFinder(db, dependencies.clock));
  enforceWriteQuota(app);
  queueRequestsByCaller(app);
  await shedExcessLoad(app);
  await optimizeLargeResponses(app);
  await serveOpenApi(app);
  for (const addFeature of FEATURES) await addFeature(context);
  context.jobs.schedule(
    "delete_expired_quota_counters",
    "*/10 * * * *",
    context.limits.deleteExpiredCounters,
  );
  app.addHook("onClose", () => context.jobs.stop());
  return context;
}
