// `npm run fixture`. Jest runs this file because the stores need its AsyncStorage mock.
import { execFileSync } from "node:child_process";
import { cp, mkdir, writeFile } from "node:fs/promises";

import { createCaller } from "@/dev/server/callers";
import { version } from "@/package.json";
import { setUpTestServer } from "@/test-utils/server";

import { getFixturePaths } from "./files";
import { generateFixtureData } from "./generator";

const DUMP_OPTIONS = [
  "--inserts",
  "--no-owner",
  "--no-privileges",
  "--no-comments",
  // The queue library creates its own schema. `saveQueuedJobs` keeps its contents.
  "--exclude-schema=graphile_worker",
];
/** Comments, blank lines, psql commands, and a setting that PostgreSQL before 17 rejects. */
const OMITTED_DUMP_LINES = /^(--.*|\\.*|SET transaction_timeout .*|)\n/gm;

const paths = getFixturePaths(version);
const server = setUpTestServer();

function writeJson(filePath: string, value: unknown) {
  return writeFile(filePath, `${JSON.stringify(value, null, 2)}\n`);
}

async function saveResponses(requests: { path: string; token: string }[]) {
  const responses = [];
  for (const { path, token } of requests) {
    const response = await createCaller(server, token).inject({ url: path });
    if (response.statusCode !== 200) throw new Error(`GET ${path} failed: ${response.body}`);
    responses.push({ path, token, body: response.json() });
  }
  await writeJson(paths.responses, responses);
}

async function saveQueuedJobs() {
  // The `jobs` view omits `payload`, but `reschedule_jobs` returns it.
  const { rows } = await server.pool.query(`
    select task_identifier, payload
    from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs))
    join graphile_worker.jobs using (id)
    order by id`);
  await writeJson(paths.queuedJobs, rows);
}

async function saveDatabase() {
  const dump = execFileSync("pg_dump", [...DUMP_OPTIONS, server.databaseUrl], { encoding: "utf8" });
  await writeFile(paths.databaseDump, dump.replace(OMITTED_DUMP_LINES, ""));
  await cp(server.photoDirectory, paths.photoDirectory, { recursive: true });
}

test(`writes the upgrade fixture of version ${version}`, async () => {
  const { requests, phoneStorage, phoneStates } = await generateFixtureData(server);

  // Fails if the fixture exists, because a released fixture must never change.
  await mkdir(paths.directory);
  await writeJson(paths.phoneStorage, phoneStorage);
  await writeFile(paths.phoneStates, `${JSON.stringify(phoneStates)}\n`);
  await saveResponses(requests);
  await saveQueuedJobs();
  await saveDatabase();
});
