import { execFileSync } from "node:child_process";

import { endSession, getAccount } from "@/contract/account";
import { getRanking } from "@/contract/study";
import { endRestoredSessions } from "@/server/infrastructure/identity/restore";
import { getResultCode } from "@/test-utils/server";
import { dropResponse, setUpSyncTests, syncInOrder } from "@/test-utils/syncDevice";

const { server, startGuestDevice, startMemberDevice } = setUpSyncTests();
let member, first, second, planId, dump;

function createDump() {
  dump = execFileSync("pg_dump", ["--format=custom", server.databaseUrl]);
}

function restoreDump() {
  const options = ["--clean", "--no-owner", "--single-transaction", "--dbname", server.databaseUrl];
  execFileSync("pg_restore", options, { input: dump });
}

/** Restores `dump`, and does what a starting server does. */
async function restoreDatabase() {
  restoreDump();
  await endRestoredSessions(server.db, server.clock.now());
}

async function signInAgain(...devices) {
  member = await server.newMember({ email: member.email });
  for (const device of devices) {
    await device.sync();
    await device.signIn(member);
  }
}

async function restoreAndSignInDevices() {
  await restoreDatabase();
  await signInAgain(first, second);
}

function countAnswers(device) {
  const { words, days } = device.getProgress();
  const questionCount = Object.values(days).reduce((sum, day) => sum + day.questions, 0);
  return { questionCount, missCount: words[1].miss_count };
}

beforeEach(async () => {
  member = await server.newMember();
  first = await startMemberDevice(member);
  planId = first.addPlan("backed up");
  first.setTick("phone", true);
  first.saveChecklistSettings({ ward_id: "kita" });
  first.answerWord(1, false);
  await first.sync();
  second = await startMemberDevice(member);
  createDump();
});

test("a session that ended after the backup stays ended", async () => {
  await member.call(endSession);
  await restoreDatabase();
  expect(await getResultCode(member.call(getAccount))).toBe("sign_in_required");
});

test("a server start without a restore keeps sessions", async () => {
  await endRestoredSessions(server.db, server.clock.now());
  expect(await getResultCode(member.call(getAccount))).toBe("ok");
});

test("changes made after the backup reach the other device once", async () => {
  first.editPlan(planId, { title: "edited" });
  first.addPlan("added");
  first.setTick("phone", false);
  first.setTick("moving-in", true);
  first.saveChecklistSettings({ ward_id: "naniwa" });
  first.answerWord(1, false);
  await first.sync();

  await restoreAndSignInDevices();
  await first.sync(dropResponse);
  await syncInOrder(first, second);

  expect(second.getTitles()).toEqual(["added", "edited"]);
  expect(second.getDoneStepIds()).toEqual(["moving-in"]);
  expect(second.getSettings()).toEqual({ ward_id: "naniwa" });
  expect(countAnswers(second)).toEqual({ questionCount: 2, missCount: 2 });
});

test("a device detects a restore that keeps its session", async () => {
  first.addPlan("added");
  await first.sync();
  restoreDump();
  await syncInOrder(first, second);
  expect(second.getTitles()).toEqual(["added", "backed up"]);
});

test("deletions made after the backup are repeated", async () => {
  first.deletePlan(planId);
  first.deleteRecord("checklist_settings", first.CHECKLIST_SETTINGS_KEY);
  await first.sync();
  await restoreAndSignInDevices();
  await syncInOrder(first, second);
  expect([second.getTitles(), second.getSettings()]).toEqual([[], undefined]);
});

test("each of 120 deletions made after the backup is repeated", async () => {
  const ids = Array.from({ length: 120 }, () => first.addPlan("deleted"));
  const starred_at = server.clock.now().toISOString();
  for (const id of ids) first.saveRecord("starred_sentences", id, { starred_at });
  await first.sync();
  createDump();
  for (const id of ids) first.deletePlan(id);
  first.deleteRecord("starred_sentences", ...ids);
  await syncInOrder(first, first);

  await restoreAndSignInDevices();
  await syncInOrder(first, second);

  expect(second.getTitles()).toEqual(["backed up"]);
  expect(second.getRecords("starred_sentences").size).toBe(0);
});

test.each([
  ["first", () => syncInOrder(second, first, second)],
  ["last", () => syncInOrder(first, second)],
])("an older lost version that is resent %s is superseded", async (_order, syncDevices) => {
  first.editPlan(planId, { title: "older" });
  first.setTick("phone", false);
  first.saveChecklistSettings({ ward_id: "chuo" });
  first.answerWord(1, false);
  await syncInOrder(first, second);
  first.editPlan(planId, { title: "newer" });
  first.setTick("phone", true);
  first.saveChecklistSettings({ ward_id: "naniwa" });
  first.answerWord(1, false);
  await first.sync();

  await restoreAndSignInDevices();
  await syncDevices();

  expect(second.getTitles()).toEqual(["newer"]);
  expect(second.getDoneStepIds()).toEqual(["phone"]);
  expect(second.getSettings()).toEqual({ ward_id: "naniwa" });
  expect(countAnswers(second)).toEqual({ questionCount: 3, missCount: 3 });
});

test("lost changes merge with those that another device made after the restore", async () => {
  first.editPlan(planId, { title: "lost" });
  first.saveChecklistSettings({ ward_id: "chuo", move_in: "2027-04-01" });
  first.answerWord(1, false);
  await first.sync();

  await restoreAndSignInDevices();
  second.editPlan(planId, { title: "new" });
  second.saveChecklistSettings({ ward_id: "naniwa" });
  second.answerWord(1, false);
  await syncInOrder(second, first, second);

  expect(second.getTitles()).toEqual(["lost (사본)", "new"]);
  expect(second.getSettings()).toEqual({ ward_id: "naniwa", move_in: "2027-04-01" });
  expect(countAnswers(second)).toEqual({ questionCount: 3, missCount: 3 });
});

test("a late resend of a plan that was recovered and edited creates no copy", async () => {
  first.editPlan(planId, { title: "lost" });
  await syncInOrder(first, second);
  await restoreAndSignInDevices();
  first.editPlan(planId, { title: "new" });
  await syncInOrder(first, second);
  expect(second.getTitles()).toEqual(["new"]);
});

test.each([
  ["before", () => syncInOrder(second, first)],
  ["after", () => syncInOrder(first, second, first)],
])("an answer that is retried %s its recovery counts once", async (_order, syncDevices) => {
  second.answerWord(1, false);
  await second.sync(dropResponse);
  await first.sync();
  await restoreAndSignInDevices();
  await syncDevices();
  expect(countAnswers(first)).toEqual({ questionCount: 2, missCount: 2 });
});

test("the data of a member who joined after the backup moves to their new account", async () => {
  member = await server.newMember();
  const device = await startMemberDevice(member);
  device.addPlan("only copy");
  device.setTick("moving-in", true);
  device.answerWord(1, false);
  await device.sync();

  await restoreDatabase();
  await signInAgain(device);
  await device.sync();

  const newDevice = await startMemberDevice(member);
  expect(newDevice.getTitles()).toEqual(["only copy"]);
  expect(newDevice.getDoneStepIds()).toEqual(["moving-in"]);
  expect(countAnswers(newDevice)).toEqual({ questionCount: 1, missCount: 1 });
});

describe("the weekly score", () => {
  const fetchScore = async () => (await member.call(getRanking)).me?.correct_count;

  test("counts each lost answer once, and those given after the restore", async () => {
    first.answerWord(2, true);
    await syncInOrder(first, second);
    first.answerWord(3, true);
    await first.sync();

    await restoreAndSignInDevices();
    second.answerWord(2, true);
    await syncInOrder(second, first);

    expect(await fetchScore()).toBe(3);
  });

  test("omits lost answers that were given as a guest", async () => {
    const device = await startGuestDevice();
    device.answerWord(2, true);
    await device.signIn(member);
    await device.sync();
    device.answerWord(3, true);
    await device.sync();

    await restoreDatabase();
    await signInAgain(device);
    await device.sync();

    expect(await fetchScore()).toBe(1);
  });
});
