import type { FastifyInstance } from "fastify";

declare module "fastify" {
  interface FastifyContextConfig {
    isWebSocket?: boolean;
  }
}

/** Sets `isWebSocket` on routes with `websocket: true`, whose requests never get a response. */
export function markWebSocketRoutes(app: FastifyInstance): void {
  app.addHook("onRoute", (route) => {
    if ("websocket" in route && route.websocket)
      route.config = { ...route.config, isWebSocket: true };
  });
}
