import { DAY_MS } from "@/contract/japanTime";
import { MAX_PAGE_BYTES } from "@/contract/paging";
import { changePlans, listPlans, PLAN_LIMITS } from "@/contract/plans";
import { changeRecords } from "@/contract/records";
import { getStudyChanges, recoverStudy } from "@/contract/study";
import { countJsonBytes } from "@/contract/sync";
import { createRecordChanges, createStudyRecovery } from "@/test-utils/routes/bodies";
import { getResultCode } from "@/test-utils/server";
import { setUpSyncTests } from "@/test-utils/syncDevice";

const DAILY_CHANGES = 5000;
const DAILY_STUDY_ITEMS = 10_000;
const LARGE_PLAN_COUNT = 8;

const { server, startMemberDevice } = setUpSyncTests();
let member, device;

beforeEach(async () => {
  member = await server.newMember();
  device = await startMemberDevice(member);
});
afterEach(() => jest.spyOn(Date, "now").mockRestore());

/** Quotas and the phone read the system time, not the server's injected clock. */
function advanceOneDay() {
  const tomorrow = Date.now() + DAY_MS;
  jest.spyOn(Date, "now").mockReturnValue(tomorrow);
}

async function countAccountPlans() {
  const query = "select from day_plans where user_id = $1";
  return (await server.pool.query(query, [member.id])).rowCount;
}

/** Syncs `syncingDevice`, and returns the size of its largest response from `endpoint`. */
async function measureLargestResponse(syncingDevice, endpoint) {
  const byteCounts = [];
  await syncingDevice.sync(async (send, { url }) => {
    const response = await send();
    if (url === endpoint.url) byteCounts.push(countJsonBytes(response));
    return response;
  });
  return Math.max(...byteCounts);
}

test("plans beyond the daily quota are sent the next day", async () => {
  await server.limits.consumePoints("syncChanges", DAILY_CHANGES - 55, member.id);
  for (let index = 0; index < 60; index++) device.addPlan(`${index}`);
  await device.sync();
  expect(await countAccountPlans()).toBe(50);

  advanceOneDay();
  await device.sync();
  expect(await countAccountPlans()).toBe(60);
});

test("answers beyond the daily quota are counted once, the next day", async () => {
  await server.limits.consumePoints("studyItems", DAILY_STUDY_ITEMS - 1, member.id);
  device.answerWord(1, false);
  device.answerWord(1, false);
  await device.sync();
  expect((await member.call(getStudyChanges)).words).toEqual({});

  advanceOneDay();
  await device.sync();
  expect((await member.call(getStudyChanges)).words).toMatchObject({ 1: { miss_count: 2 } });
});

test("record changes beyond the daily quota are refused", async () => {
  await server.limits.consumePoints("syncChanges", DAILY_CHANGES, member.id);
  const request = member.call(changeRecords, { body: createRecordChanges() });
  expect(await getResultCode(request)).toBe("rate_limited");
});

test("a study recovery beyond the daily quota is refused", async () => {
  await server.limits.consumePoints("studyItems", DAILY_STUDY_ITEMS, member.id);
  const request = member.call(recoverStudy, { body: createStudyRecovery(new Date()) });
  expect(await getResultCode(request)).toBe("rate_limited");
});

test("a refused plan does not use the daily quota", async () => {
  await server.limits.consumePoints("syncChanges", DAILY_CHANGES - 2, member.id);
  device.addPlan("");
  await device.sync();
  device.addPlan("accepted");
  await device.sync();
  expect(await countAccountPlans()).toBe(1);
});

test("a study response has at most 5,000 days", async () => {
  device.answerWord(1, true);
  await device.sync();
  await server.pool.query(
    `insert into study_days (user_id, date, questions, correct, revision)
     select $1, date '1980-01-01' + day_index, 1, 1, 1 from generate_series(1, 6000) day_index`,
    [member.id],
  );
  expect(Object.keys((await member.call(getStudyChanges)).days)).toHaveLength(5000);
});

describe("with eight plans of 80 KB", () => {
  let otherDevice;
  beforeEach(async () => {
    otherDevice = await startMemberDevice(member);
    const stops = Array(PLAN_LIMITS.stops).fill({
      name: "난바",
      memo: "가".repeat(PLAN_LIMITS.memo),
    });
    for (let index = 0; index < LARGE_PLAN_COUNT; index++) device.addPlan(`${index}`, stops);
    await device.sync();
  });

  test("another phone pulls them all, in pages within `MAX_PAGE_BYTES`", async () => {
    expect(await measureLargestResponse(otherDevice, listPlans)).toBeLessThan(MAX_PAGE_BYTES);
    expect(otherDevice.getPlans()).toHaveLength(LARGE_PLAN_COUNT);
  });

  test("conflicts on them all are resolved in one run, in bounded responses", async () => {
    await otherDevice.sync();
    for (const { id } of otherDevice.getPlans()) otherDevice.deletePlan(id);
    for (const { id } of device.getPlans()) device.editPlan(id, { title: "edited" });
    await device.sync();

    expect(await measureLargestResponse(otherDevice, changePlans)).toBeLessThan(2 * MAX_PAGE_BYTES);
    expect(otherDevice.getTitles()).toEqual(Array(LARGE_PLAN_COUNT).fill("edited"));
  });
});
