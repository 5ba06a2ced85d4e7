import type { FastifyInstance } from "fastify";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { tmpdir } from "node:os";

import { buildServer } from "@/server/build";
import { systemClock } from "@/server/infrastructure/clock";
import { openPool } from "@/server/infrastructure/database/connection";
import { openDirectoryStore } from "@/server/infrastructure/fileStore/directory";

import { createMailbox } from "./mailbox";

const INITIALIZATION_CHANNEL = "fastify.initialization";

/** Returns "METHOD /pattern" for each route of the release server, except HEAD and WebSocket routes. */
export async function listRegisteredRoutes(databaseUrl: string): Promise<string[]> {
  const routes: string[] = [];
  function addRouteHook(message: unknown): void {
    const { fastify } = message as { fastify: FastifyInstance };
    fastify.addHook("onRoute", ({ method, url, websocket }) => {
      if (method !== "HEAD" && !websocket) routes.push(`${method} ${url}`);
    });
  }

  const pool = openPool(databaseUrl);
  subscribe(INITIALIZATION_CHANNEL, addRouteHook);
  const { app } = await buildServer({
    pool,
    mailer: createMailbox(),
    clock: systemClock,
    photoStore: await openDirectoryStore(tmpdir()),
    logLevel: "silent",
  });
  unsubscribe(INITIALIZATION_CHANNEL, addRouteHook);
  await app.close();
  await pool.end();
  return routes;
}
