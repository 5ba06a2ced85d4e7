import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createCaller, type Persona, signInAs } from "@/dev/server/callers";
import { createMovableClock } from "@/dev/server/clock";
import { buildDevServer } from "@/dev/server/devServer";
import type { ServerDependencies } from "@/server/dependencies";

import { createMigratedDatabase } from "./database";

/** The dev server, in process, on a throwaway database. Jobs run only when a test asks. */
export async function startTestServer(dependencies: Partial<ServerDependencies> = {}) {
  const database = await createMigratedDatabase();
  const clock = createMovableClock();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), "maido-photos-"));

  async function deleteStorage() {
    await database.drop();
    await rm(photoDirectory, { recursive: true, force: true });
  }

  const server = await buildDevServer(database.url, {
    clock,
    photoDirectory,
    ...dependencies,
  }).catch(async (error) => {
    await deleteStorage();
    throw error;
  });
  return {
    ...server,
    clock,
    databaseUrl: database.url,
    guest: createCaller(server),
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
export function setUpTestServer(dependencies?: Partial<ServerDependencies>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => Object.assign(server, await startTestServer(dependencies)));
  // `close` is undefined if the setup failed.
  afterAll(() => server.close?.());
  return server;
}

/** "ok", or the code with which the call was refused. */
export function getResultCode(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => "ok",
    (refusal) => refusal.code ?? Promise.reject(refusal),
  );
}
