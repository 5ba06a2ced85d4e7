import { randomUUID } from "node:crypto";
import { mkdtemp } from "node:fs/promises";
import path from "node:path";

import { endSession, getAccount } from "@/contract/account";
import { exchangeCheckpoint } from "@/contract/checkpoints";
import { DAY_MS } from "@/contract/japanTime";
import { getSharedPlan, SHARE_ENDPOINTS } from "@/contract/planShares";
import { changeRecords, listRecords } from "@/contract/records";
import { shareSampleTrip } from "@/dev/sample/trips";
import { createCaller, signInAs } from "@/dev/server/callers";
import { createThrowawayDatabase, getDatabaseName, withAdminClient } from "@/dev/server/database";
import { buildDevServer } from "@/dev/server/devServer";
import { fetchPost, submitPost } from "@/test-utils/community";
import { findTablesContaining, submitDeletion } from "@/test-utils/deletion";
import { uploadTestPhoto } from "@/test-utils/photos";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let member, post, photoUrl, trip, snapshot, restored;

function terminateConnections(databaseUrl) {
  return withAdminClient((admin) =>
    admin.query(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = $1 and usename = current_user`,
      [getDatabaseName(databaseUrl)],
    ),
  );
}

/** Starts a server on `snapshot`, by default with the current photo store. */
async function startRestoredServer(photoDirectory = server.photoDirectory) {
  restored = await buildDevServer(snapshot.url, { clock: server.clock, photoDirectory });
}

const getRestoredSessionResult = ({ token }) =>
  getResultCode(createCaller(restored, token).call(getAccount));

beforeEach(async () => {
  member = await server.newMember();
  photoUrl = await uploadTestPhoto(member);
  post = await submitPost(member, { photo_urls: [photoUrl] });
  trip = await shareSampleTrip(member, "2027-03-05");
  await terminateConnections(server.databaseUrl);
  // Like a snapshot, a copy of a template keeps each row's system columns.
  snapshot = await createThrowawayDatabase(getDatabaseName(server.databaseUrl));
});

afterEach(async () => {
  await restored.close();
  await snapshot.drop();
});

describe("with the photo store intact", () => {
  test("a session that ended right after the snapshot stays ended", async () => {
    await member.call(endSession);
    await startRestoredServer();
    expect(await getRestoredSessionResult(member)).toBe("sign_in_required");
  });

  test("a snapshot that lacks no checkpoint keeps its sessions", async () => {
    await startRestoredServer();
    expect(await getRestoredSessionResult(member)).toBe("ok");
  });

  test.each([
    ["withdrawn", SHARE_ENDPOINTS.trip.deleteShare, undefined],
    ["narrowed", SHARE_ENDPOINTS.trip.putShare, { include_memos: false, include_costs: false }],
  ])("a share link that was %s after the snapshot is closed", async (_change, endpoint, body) => {
    await member.call(endpoint, { params: { id: trip.tripId }, body });
    await startRestoredServer();
    const params = { token: trip.shareToken };
    const request = createCaller(restored).call(getSharedPlan, { params });
    expect(await getResultCode(request)).toBe("not_found");
  });

  test("the share link of a trip that was deleted after the snapshot is closed", async () => {
    const { items } = await member.call(listRecords, { query: {} });
    const record = items.find(({ collection }) => collection === "trips");
    const deletion = {
      ...record,
      value: null,
      changed_fields: [],
      edit: { id: randomUUID(), count: 1 },
    };
    await member.call(changeRecords, { body: { changes: [deletion] } });
    await startRestoredServer();
    const params = { token: trip.shareToken };
    const request = createCaller(restored).call(getSharedPlan, { params });
    expect(await getResultCode(request)).toBe("not_found");
  });

  test("a deleted account is deleted again", async () => {
    await submitDeletion(member);
    await startRestoredServer();
    expect(await findTablesContaining(restored, member.email)).toEqual([]);
  });

  test("a phone of a deleted account is told of the deletion", async () => {
    await submitDeletion(member);
    await startRestoredServer();
    const response = await createCaller(restored, member.token).inject({ url: getAccount.url });
    expect(response.json()).toMatchObject({ reason: "account_deleted" });
  });

  test.each([
    [true, "not_found"],
    [false, "ok"],
  ])("a deletion is repeated with `delete_content` %s", async (deleteContent, expectedCode) => {
    await submitDeletion(member, { deleteContent });
    await startRestoredServer();
    expect(await getResultCode(fetchPost(createCaller(restored), post))).toBe(expectedCode);
  });

  test("the purge counts from the original deletion", async () => {
    await submitDeletion(member);
    server.clock.advance(29 * DAY_MS);
    await startRestoredServer();
    await restored.pool.query("select graphile_worker.add_job('purge_deleted_accounts')");
    await restored.jobs.runDue();
    expect(await findTablesContaining(restored, path.posix.basename(photoUrl))).toEqual([]);
  });

  test("a running server refuses an ended session at its first request after a failover", async () => {
    await startRestoredServer();
    await member.call(endSession);

    // The shared cluster cannot be restarted, so new connections get another start time.
    await restored.pool.query(`
      create function public.pg_postmaster_start_time() returns timestamptz return to_timestamp(0);
      alter database ${getDatabaseName(snapshot.url)} set search_path = public, pg_catalog`);
    await terminateConnections(snapshot.url);

    expect(await getRestoredSessionResult(member)).toBe("sign_in_required");
  });
});

test("the checkpoint file of another database ends no session", async () => {
  server.clock.advance(1);
  const fileName = `${server.clock.now().getTime()}.${"0".repeat(64)}`;
  await server.photoStore.writeFile(`checkpoints/${fileName}`, Buffer.alloc(0));
  await startRestoredServer();
  expect(await getRestoredSessionResult(member)).toBe("ok");
});

describe("with the photo store restored too", () => {
  async function sendCheckpoint(target, checkpoint) {
    const body = { checkpoint };
    return (await createCaller(target).call(exchangeCheckpoint, { body })).checkpoint;
  }
  let checkpoint;

  beforeEach(async () => {
    await member.call(endSession);
    checkpoint = await sendCheckpoint(server, null);
    await startRestoredServer(await mkdtemp(path.join(server.photoDirectory, "restored-")));
  });

  test("the checkpoint of a phone that signed out ends its session again", async () => {
    await sendCheckpoint(restored, checkpoint);
    expect(await getRestoredSessionResult(member)).toBe("sign_in_required");
  });

  test("a lost checkpoint ends sessions only once", async () => {
    await sendCheckpoint(restored, checkpoint);
    const laterSession = await signInAs(restored, { email: member.email });
    await sendCheckpoint(restored, checkpoint);
    expect(await getRestoredSessionResult(laterSession)).toBe("ok");
  });

  test("a checkpoint with an altered time ends no session", async () => {
    await sendCheckpoint(restored, { ...checkpoint, time: checkpoint.time + 1 });
    expect(await getRestoredSessionResult(member)).toBe("ok");
  });

  test("a checkpoint old enough for the cleanup ends no session", async () => {
    server.clock.advance(31 * DAY_MS);
    await sendCheckpoint(restored, checkpoint);
    expect(await getRestoredSessionResult(member)).toBe("ok");
  });
});
