import cors from "@fastify/cors";
import path from "node:path";
import type { Pool } from "pg";

import { buildServer } from "@/server/build";
import type { Context } from "@/server/context";
import type { ServerDependencies } from "@/server/dependencies";
import { systemClock } from "@/server/infrastructure/clock";
import { openPool } from "@/server/infrastructure/database/connection";
import { migrateDatabase } from "@/server/infrastructure/database/migrate";
import { openDirectoryStore } from "@/server/infrastructure/fileStore/directory";
import { NON_API_ROUTE_OPTIONS } from "@/server/infrastructure/http/openApi";

import { createFixedFeeds } from "./feeds";
import { codeIn, createMailbox, type Mailbox } from "./mailbox";
import { createMemoryPushSender, type MemoryPushSender } from "./memoryPushSender";
import { addResponseCheck } from "./responseCheck";

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export interface DevServerOptions extends Partial<ServerDependencies> {
  /** The directory of the default `photoStore`. */
  photoDirectory?: string;
}

export interface DevServer extends Context {
  photoDirectory: string;
  mailbox: Mailbox;
  pushSender: MemoryPushSender;
  close(): Promise<void>;
}

/** The real server on a real database, with stand-ins for all that lies beyond it. */
export async function buildDevServer(
  databaseUrl: string,
  options: DevServerOptions = {},
): Promise<DevServer> {
  const pool = openPool(databaseUrl);
  try {
    await migrateDatabase(pool);
    return await buildServerWithStandIns(pool, options);
  } catch (error) {
    await pool.end();
    throw error;
  }
}

async function buildServerWithStandIns(
  pool: Pool,
  { photoDirectory = path.join(__dirname, "../photos"), ...dependencies }: DevServerOptions,
): Promise<DevServer> {
  const mailbox = createMailbox();
  const pushSender = createMemoryPushSender();
  const context = await buildServer({
    pool,
    mailer: mailbox,
    pushSender,
    clock: systemClock,
    photoStore: await openDirectoryStore(photoDirectory),
    logLevel: "error",
    publicUrl: "https://maido.example.com",
    supportEmail: "support@example.com",
    ...createFixedFeeds(dependencies.clock ?? systemClock),
    ...dependencies,
  });
  const { app } = context;
  addResponseCheck(app);

  // Only a browser needs this: the preview is served from another port.
  const methods = ["GET", "POST", "PUT", "PATCH", "DELETE"];
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods,
    exposedHeaders: ["retry-after", "etag"],
  });
  app.addHook("onRequest", async (_request, reply) => {
    reply.header("cross-origin-resource-policy", "cross-origin");
  });
  app.get("/dev/mailbox", NON_API_ROUTE_OPTIONS, () => {
    const lines = mailbox.mails.map(({ to, text }) => `${codeIn(text)}  ${to}`);
    return ["Sign-in codes, newest first", "", ...lines].join("\n");
  });
  app.get<{ Params: { token: string } }>(
    "/dev/pushes/:token",
    NON_API_ROUTE_OPTIONS,
    ({ params }, reply) =>
      reply.type("text/event-stream").send(pushSender.openEventStream(params.token)),
  );

  return {
    ...context,
    photoDirectory,
    mailbox,
    pushSender,
    async close() {
      await app.close();
      await pool.end();
    },
  };
}
