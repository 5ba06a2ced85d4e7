import { endSession, getAccount } from "@/contract/account";
import { exchangeCheckpoint } from "@/contract/checkpoints";
import { DAY_MS, MINUTE_MS } from "@/contract/japanTime";
import { checkpoints, sessions } from "@/server/infrastructure/identity/tables";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let member, checkpoint;

async function sendCheckpoint(sent) {
  return (await server.guest.call(exchangeCheckpoint, { body: { checkpoint: sent } })).checkpoint;
}

const getSessionResult = (caller) => getResultCode(caller.call(getAccount));
const loseCheckpoints = () => server.db.delete(checkpoints);

beforeEach(async () => {
  member = await server.newMember();
  await server.runScheduled("add_checkpoint");
  server.clock.advance(MINUTE_MS);
  checkpoint = await sendCheckpoint(null);
});

test("a lost checkpoint ends a session that the restore revived", async () => {
  const backedUpSessions = await server.db.select().from(sessions);
  await member.call(endSession);
  await server.db.insert(sessions).values(backedUpSessions).onConflictDoNothing();
  await loseCheckpoints();

  await sendCheckpoint(checkpoint);

  expect(await getSessionResult(member)).toBe("sign_in_required");
});

test("a lost checkpoint ends sessions only once", async () => {
  await loseCheckpoints();
  await sendCheckpoint(checkpoint);
  const laterMember = await server.newMember();
  await sendCheckpoint(checkpoint);
  expect(await getSessionResult(laterMember)).toBe("ok");
});

test("a checkpoint that the database holds ends no session", async () => {
  await sendCheckpoint(checkpoint);
  expect(await getSessionResult(member)).toBe("ok");
});

test("a checkpoint with an altered time ends no session", async () => {
  await sendCheckpoint({ ...checkpoint, time: checkpoint.time + 1 });
  expect(await getSessionResult(member)).toBe("ok");
});

test("a checkpoint that the cleanup has deleted ends no session", async () => {
  server.clock.advance(32 * DAY_MS);
  await server.runScheduled("add_checkpoint");
  await sendCheckpoint(checkpoint);
  expect(await getSessionResult(member)).toBe("ok");
});

test("a checkpoint is not issued in its first minute", async () => {
  await server.runScheduled("add_checkpoint");
  expect(await sendCheckpoint(null)).toEqual(checkpoint);
});
