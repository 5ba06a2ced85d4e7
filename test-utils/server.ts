import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { callerOf, type Persona, signInAs } from "@/dev/server/callers";
import { createMovableClock } from "@/dev/server/clock";
import { createThrowawayDatabase } from "@/dev/server/database";
import { buildDevServer } from "@/dev/server/devServer";
import type { ServerParts } from "@/server/parts";

/** The dev server, in process, on a throwaway database. Jobs run only when a test asks. */
export async function startTestServer(parts: Partial<ServerParts> = {}) {
  const database = await createThrowawayDatabase();
  const clock = createMovableClock();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), "maido-photos-"));

  async function deleteStorage() {
    await database.drop();
    await rm(photoDirectory, { recursive: true, force: true });
  }

  const server = await buildDevServer(database.url, { clock, photoDirectory, ...parts }).catch(
    async (error) => {
      await deleteStorage();
      throw error;
    },
  );
  return {
    ...server,
    clock,
    databaseUrl: database.url,
    guest: callerOf(server),
    newMember: (persona: Partial<Persona> = {}) =>
      signInAs(server, { email: `${randomUUID()}@example.com`, ...persona }),
    async runScheduled(name: string) {
      await server.pool.query("select graphile_worker.add_job($1)", [name]);
      await server.jobs.runDue();
    },
    close: () => server.close().finally(deleteStorage),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts one server for the enclosing Jest file or block. Its fields are set in `beforeAll`. */
export function setUpTestServer(parts?: Partial<ServerParts>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => Object.assign(server, await startTestServer(parts)));
  // `close` is undefined if the setup failed.
  afterAll(() => server.close?.());
  return server;
}

/** "ok", or the code with which the call was refused. */
export function outcomeOf(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => "ok",
    (refusal) => refusal.code ?? Promise.reject(refusal),
  );
}
