import { PLAN_LIMITS } from "@/contract/plans";
import { dropResponse, setUpSyncTests } from "@/test-utils/syncDevice";

const { server, startMemberDevice } = setUpSyncTests();
let first, second, planId;

async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}

beforeEach(async () => {
  const member = await server.newMember();
  first = await startMemberDevice(member);
  planId = first.addPlan("original");
  await first.sync();
  second = await startMemberDevice(member);
});

test("a deletion reaches the other device", async () => {
  first.deletePlan(planId);
  await syncInOrder(first, second);
  expect(second.getTitles()).toEqual([]);
});

test("an edit restores a plan whose concurrent deletion synced first", async () => {
  first.deletePlan(planId);
  second.editPlan(planId, { title: "edited" });
  await syncInOrder(first, second, first);
  expect(first.getTitles()).toEqual(["edited"]);
});

test("a deletion is dropped when a concurrent edit synced first", async () => {
  first.deletePlan(planId);
  second.editPlan(planId, { title: "edited" });
  await syncInOrder(second, first);
  expect(first.getTitles()).toEqual(["edited"]);
});

test("two conflicting edits become two plans", async () => {
  first.editPlan(planId, { title: "A" });
  second.editPlan(planId, { title: "B" });
  await syncInOrder(first, second, first);
  expect(first.getTitles()).toEqual(["A", "B (사본)"]);
});

test("the conflict copy of a plan with a maximum-length title syncs", async () => {
  first.editPlan(planId, { title: "A" });
  second.editPlan(planId, { title: "👨‍👩‍👧".repeat(PLAN_LIMITS.title) });
  await syncInOrder(first, second, first);
  const truncatedTitle = "👨‍👩‍👧".repeat(PLAN_LIMITS.title - " (사본)".length);
  expect(first.getTitles()).toEqual(["A", `${truncatedTitle} (사본)`]);
});

test("two identical edits stay one plan", async () => {
  first.editPlan(planId, { title: "same" });
  second.editPlan(planId, { title: "same" });
  await syncInOrder(first, second);
  expect(second.getTitles()).toEqual(["same"]);
});

test("an edit after a lost response does not conflict with the device's own change", async () => {
  first.editPlan(planId, { title: "A" });
  await first.sync(dropResponse);
  first.editPlan(planId, { title: "B" });
  await syncInOrder(first, second);
  expect(second.getTitles()).toEqual(["B"]);
});

test("a retried edit does not overwrite a later edit from the other device", async () => {
  first.editPlan(planId, { title: "earlier" });
  await first.sync(dropResponse);
  await second.sync();
  second.editPlan(planId, { title: "later" });
  await syncInOrder(second, first);
  expect(first.getTitles()).toEqual(["later"]);
});

test("a retried tick does not overwrite a later untick from the other device", async () => {
  first.setTick("phone", true);
  await first.sync(dropResponse);
  await second.sync();
  second.setTick("phone", false);
  await syncInOrder(second, first);
  expect(first.getDoneStepIds()).toEqual([]);
});

test("an untick made while the tick's request is in flight is kept", async () => {
  first.setTick("phone", true);
  await first.sync((send) => send().finally(() => first.setTick("phone", false)));
  await syncInOrder(first, second);
  expect(second.getDoneStepIds()).toEqual([]);
});
