import fastify from "fastify";
import { collectDefaultMetrics, type Registry } from "prom-client";

import type { Context } from "@/server/context";

import { addGauges, measureRequests } from "./collectors";

/** Serves `GET /metrics` at `address` until `context.app` closes, and returns its base URL. */
export function serveMetrics(
  registry: Registry,
  context: Context,
  address: { host: string; port: number },
): Promise<string> {
  collectDefaultMetrics({ register: registry });
  measureRequests(registry, context.app);
  addGauges(registry, context);

  const metricsApp = fastify();
  metricsApp.get("/metrics", (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  context.app.addHook("onClose", () => metricsApp.close());
  return metricsApp.listen(address);
}
