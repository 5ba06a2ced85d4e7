import { PLAN_LIMITS } from "@/contract/plans";
import { dropRequest, dropResponse, setUpSyncTests, syncInOrder } from "@/test-utils/syncDevice";

const { server, startMemberDevice } = setUpSyncTests();
let first, second, planId;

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

test("a plan that is restored after its deletion was pulled reaches the other device", async () => {
  const plan = second.findPlan(planId);
  first.deletePlan(planId);
  await syncInOrder(first, second);
  second.restorePlan(planId, plan);
  await syncInOrder(second, first);
  expect(first.getTitles()).toEqual(["original"]);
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
  second.editPlan(planId, { title: "🇯🇵".repeat(PLAN_LIMITS.title) });
  await syncInOrder(first, second, first);
  const truncatedTitle = "🇯🇵".repeat(PLAN_LIMITS.title - " (사본)".length);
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
  await first.sync((send, { method }) =>
    send().finally(() => method === "POST" && first.setTick("phone", false)),
  );
  await syncInOrder(first, second);
  expect(second.getDoneStepIds()).toEqual([]);
});

test("an offline tick and untick do not erase the other device's tick", async () => {
  first.setTick("phone", true);
  await first.sync(dropRequest);
  first.setTick("phone", false);
  second.setTick("phone", true);
  await syncInOrder(second, first);
  expect(first.getDoneStepIds()).toEqual(["phone"]);
});

test("an untick after the tick's response was lost reaches the other device", async () => {
  first.setTick("phone", true);
  await first.sync(dropResponse);
  first.setTick("phone", false);
  await syncInOrder(first, second);
  expect(second.getDoneStepIds()).toEqual([]);
});
