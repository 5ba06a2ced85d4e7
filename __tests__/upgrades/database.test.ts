import { cp, mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Client } from "pg";

import { createCaller } from "@/dev/server/callers";
import { createMovableClock } from "@/dev/server/clock";
import { createThrowawayDatabase } from "@/dev/server/database";
import { buildDevServer } from "@/dev/server/devServer";
import { getAccount } from "@/contract/account";
import { MINUTE_MS } from "@/contract/japanTime";
import { getStudyChanges } from "@/contract/study";
import { checkRevision } from "@/contract/sync";
import { listAnswers } from "@/contract/wordStats";
import { matchKey } from "@/contract/matching";
import { runReindexing } from "@/test-utils/reindexing";
import {
  FIXTURE_TIME,
  getFixturePaths,
  listFixtureVersions,
} from "@/test-utils/upgradeFixture/files";
import { readTables } from "@/test-utils/upgradeFixture/tables";

/** For each table whose columns a migration has replaced, maps an older row to its current form. */
const ROW_MIGRATIONS = {
  keyword_alerts: (row) => ({ ...row, stem: row.lookup_key ? row.stem : "" }),
  photos: ({ post_id, place_id, ...row }) => ({
    parent_type: (post_id && "post") ?? (place_id && "place"),
    parent_id: post_id ?? place_id,
    ...row,
  }),
  notices: ({ post_id, comment_id, place_id, keyword, ...row }) => ({
    subject_id: place_id ?? comment_id ?? post_id,
    link: place_id ? { place_id } : { post_id },
    detail: keyword,
    dedupe_key: DEDUPE_KEYS[row.kind] ?? null,
    ...row,
  }),
  pending_pushes: ({ notice_id, ...row }) => ({
    source_type: "notice",
    source_id: notice_id,
    ...row,
  }),
};
const DEDUPE_KEYS = {
  keyword: "keyword",
  comment: "comment",
  reply: "comment",
  answer_selected: "answer_selected",
};

/** Returns the restored rows, by table name. */
async function restoreDump(databaseUrl, dumpPath) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    await client.query(await readFile(dumpPath, "utf8"));
    const { restore_marker, ...rowsByTable } = await readTables(client);
    // The fixture stands for an upgrade in place, whereas a detected restore would end its sessions.
    if (restore_marker) {
      await client.query(
        "update public.restore_marker set fingerprint = concat(tableoid, '/', pg_current_xact_id()::xid)",
      );
    }
    return rowsByTable;
  } finally {
    await client.end();
  }
}

describe.each(listFixtureVersions())("the database of version %s", (version) => {
  const paths = getFixturePaths(version);
  let database, photoDirectory, server, originalTables;

  beforeAll(async () => {
    database = await createThrowawayDatabase();
    originalTables = await restoreDump(database.url, paths.databaseDump);
    photoDirectory = await mkdtemp(join(tmpdir(), "maido-photos-"));
    await cp(paths.photoDirectory, photoDirectory, { recursive: true });
    const clock = createMovableClock();
    clock.set(Date.parse(FIXTURE_TIME) + MINUTE_MS);
    server = await buildDevServer(database.url, { clock, photoDirectory });
  });

  afterAll(async () => {
    await server?.close();
    await database?.drop();
    if (photoDirectory) await rm(photoDirectory, { recursive: true });
  });

  test("has rows in every table", () => {
    const emptyTables = Object.keys(originalTables).filter((name) => !originalTables[name].length);
    expect(emptyTables).toEqual([]);
  });

  test("keeps every value through the migrations", async () => {
    const migratedTables = await readTables(server.pool);
    for (const [name, rows] of Object.entries(originalTables)) {
      const expectedRows = rows.map((row) =>
        expect.objectContaining(ROW_MIGRATIONS[name]?.(row) ?? row),
      );
      expect(migratedTables).toHaveProperty(name, expect.arrayContaining(expectedRows));
    }
  });

  test("gives its sessions the responses that its own release gave", async () => {
    const expectedResponses = JSON.parse(await readFile(paths.responses, "utf8"));
    for (const { path, token, body } of expectedResponses) {
      const response = await createCaller(server, token).inject({ url: path });
      expect({ path, body: response.json() }).toMatchObject({ path, body });
    }
  });

  describe("the study data", () => {
    let member, account, changes;

    beforeAll(async () => {
      const [{ token }] = JSON.parse(await readFile(paths.responses, "utf8"));
      member = createCaller(server, token);
      account = await member.call(getAccount);
      changes = await member.call(getStudyChanges);
    });

    test("has the time of each stored attempt", () => {
      const answers = Object.values(changes.words).flatMap(listAnswers);
      const expectedTimes = originalTables.quiz_attempts
        .filter((row) => row.user_id === account.id)
        .map((row) => row.answered_at.getTime());
      expect(answers.map(({ time }) => time)).toEqual(expect.arrayContaining(expectedTimes));
    });

    test("has a revision that does not count as lost", async () => {
      const { revision } = changes;
      expect(await member.call(checkRevision, { query: { revision } })).toEqual({
        retained_revision: revision,
      });
    });
  });

  test("serves its photo and thumbnail", async () => {
    const [url] = originalTables.posts.flatMap((post) => post.photo_urls);
    const fileNames = (await readdir(paths.photoDirectory))
      .filter((name) => name.endsWith(".jpg"))
      .sort();
    const [photo, thumbnail] = await Promise.all(
      fileNames.map((name) => readFile(join(paths.photoDirectory, name))),
    );
    expect((await server.app.inject(url)).rawPayload).toEqual(photo);
    expect((await server.app.inject(`${url}/thumbnail`)).rawPayload).toEqual(thumbnail);
  });

  test("sends its queued push and runs its queued fan-out", async () => {
    const [{ token }] = originalTables.push_tokens;
    const queuedJobs = JSON.parse(await readFile(paths.queuedJobs, "utf8"));
    for (const { task_identifier, payload } of queuedJobs) {
      await server.pool.query("select graphile_worker.add_job($1, $2)", [task_identifier, payload]);
    }
    await server.jobs.runDue();
    expect(server.pushSender.listPushes(token)).toHaveLength(2);
  });

  test("has the nickname keys that the current code computes", async () => {
    const { rows } = await server.pool.query("select nickname, nickname_key from users");
    expect(rows.map((row) => row.nickname_key)).toEqual(rows.map((row) => matchKey(row.nickname)));
  });

  describe("after reindexing", () => {
    beforeAll(() => runReindexing(server));

    test.each([
      ["/posts", "1200", { wage_text: "시급 1,200엔" }],
      ["/posts", "중고", { title: "냉장고 팝니다" }],
      ["/places", "なんば駅", { name: "서울치과" }],
    ])("finds a row of %s for %s", async (url, q, expected) => {
      const { items } = (await server.app.inject({ url, query: { q } })).json();
      const fullMatches = items.filter((item) => !item.missing_word);
      expect(fullMatches).toContainEqual(expect.objectContaining(expected));
    });

    test("has a lookup key for each keyword", async () => {
      const { rows } = await server.pool.query("select keyword, lookup_key from keyword_alerts");
      expect(rows.map((row) => row.lookup_key)).toEqual(rows.map((row) => row.keyword));
    });
  });
});
