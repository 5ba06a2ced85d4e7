import { DAY_MS } from "@/contract/japanTime";
import { PLAN_LIMITS } from "@/contract/plans";
import { setUpSyncTests } from "@/test-utils/syncDevice";

const { server, startMemberDevice } = setUpSyncTests();
let member, device;

function createFullStops(character) {
  const stop = { name: "난바", memo: character.repeat(PLAN_LIMITS.memo) };
  return Array(PLAN_LIMITS.stops).fill(stop);
}

function getRefusals() {
  return device.usePlannerStore.getState().entries.flatMap(({ refusal }) => refusal ?? []);
}

async function getAccountTitles() {
  return (await startMemberDevice(member)).getTitles();
}

beforeEach(async () => {
  member = await server.newMember();
  device = await startMemberDevice(member);
});

test("plans that exceed the body limit together are sent in batches", async () => {
  for (let index = 0; index < 8; index++) device.addPlan(`${index}`, createFullStops("가"));
  await device.sync();
  expect(await getAccountTitles()).toHaveLength(8);
});

test.each([
  ["51 stops", "invalid", [...createFullStops("a"), { name: "51st stop" }]],
  ["a 501-character memo", "invalid", [{ name: "난바", memo: "가".repeat(PLAN_LIMITS.memo + 1) }]],
  ["over 256 KB of text", "too_large", createFullStops("👨‍👩‍👧")],
])(
  "a plan with %s is refused as %s without blocking the next",
  async (_description, reason, stops) => {
    device.addPlan("refused", stops);
    device.addPlan("accepted");
    await device.sync();
    expect(getRefusals()).toEqual([reason]);
    expect(await getAccountTitles()).toEqual(["accepted"]);
  },
);

test("a refusal is announced once, however often it is retried", async () => {
  device.addPlan("");
  await device.sync();
  await device.sync();
  expect(device.messages).toHaveLength(1);
});

test("plan 1,001 is refused until another plan is deleted", async () => {
  const oldestId = device.addPlan("oldest");
  for (let index = 0; index < PLAN_LIMITS.plans; index++) device.addPlan(`${index}`);
  await device.sync();
  expect(getRefusals()).toEqual(["too_many"]);

  device.deletePlan(oldestId);
  await device.sync();
  expect(await getAccountTitles()).toEqual(device.getTitles());
});

test("a tick for an unknown step does not block the other ticks", async () => {
  device.setTick("step-from-a-newer-app", true);
  device.setTick("phone", true);
  await device.sync();
  expect((await startMemberDevice(member)).getDoneStepIds()).toEqual(["phone"]);
});

test("the cleanup job deletes only receipts older than 365 days", async () => {
  device.addPlan("old");
  await device.sync();
  server.clock.advance(2 * DAY_MS);
  device.addPlan("recent");
  await device.sync();

  server.clock.advance(364 * DAY_MS);
  await server.runScheduled("delete_expired_edit_receipts");
  expect((await server.pool.query("select from edit_receipts")).rowCount).toBe(1);
});
