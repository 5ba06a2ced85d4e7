import { randomUUID } from "node:crypto";

import { changePlans, listPlans, PLAN_LIMITS } from "@/contract/plans";
import { getDayPlanId } from "@/contract/trips";
import { dropResponse, setUpSyncTests, syncInOrder } from "@/test-utils/syncDevice";

const { server, startMemberDevice } = setUpSyncTests();
let member, first, second, tripId, dayIds, stops;

const getNames = (device, dayIndex) =>
  device.findPlan(dayIds[dayIndex]).stops.map(({ name }) => name);

beforeAll(async () => {
  const placeholder = await server.newMember();
  first = await startMemberDevice(placeholder);
  second = await startMemberDevice(placeholder);
});

beforeEach(async () => {
  member = await server.newMember();
  for (const device of [first, second]) await device.signIn(member);
  tripId = first.createTrip({ title: "여행", start_date: "2027-03-05", day_count: 4 }, [
    [{ name: "A", sight_id: "usj" }, { name: "B" }, { name: "C" }, { name: "D" }],
    [{ name: "E" }],
    [{ name: "F" }],
  ]).id;
  dayIds = [0, 1, 2, 3].map((dayIndex) => getDayPlanId(tripId, dayIndex));
  stops = first.findPlan(dayIds[0]).stops;
  await syncInOrder(first, second);
});

test("changes to different fields of one stop merge without a copy", async () => {
  first.saveStop(dayIds[0], stops[0], { time: "09:00" });
  second.saveStop(dayIds[0], stops[0], { memo: "표 예매" });
  await syncInOrder(first, second, first);
  expect(first.findPlan(dayIds[0]).stops[0]).toMatchObject({ time: "09:00", memo: "표 예매" });
  expect(first.getPlans()).toHaveLength(3);
});

test("a stop whose name conflicts does not take the other name's pin", async () => {
  first.saveStop(dayIds[0], stops[1], { name: "저녁" });
  second.saveStop(dayIds[0], stops[1], { name: "USJ", lat: 34.665, lng: 135.432, sight_id: "usj" });
  await syncInOrder(first, second, first);
  expect(second.findPlan(dayIds[0]).stops[1]).toEqual({ ...stops[1], name: "저녁" });
});

test("an addition and a removal merge", async () => {
  first.addStop(dayIds[0], { name: "X" });
  second.deleteStop(dayIds[0], stops[1].id);
  await syncInOrder(first, second, first);
  expect(getNames(first, 0)).toEqual(["A", "C", "D", "X"]);
});

test("moves of different stops within a day merge", async () => {
  first.moveStop(dayIds[0], stops[3].id, 0);
  second.moveStop(dayIds[0], stops[0].id, 2);
  await syncInOrder(first, second, first);
  expect(getNames(first, 0)).toEqual(["D", "B", "C", "A"]);
});

test("changes to one field keep the later plan as a copy", async () => {
  first.saveStop(dayIds[0], stops[0], { memo: "first" });
  second.saveStop(dayIds[0], stops[0], { memo: "second" });
  await syncInOrder(first, second, first);
  const copy = first.getPlans().find(({ title }) => title === "여행 1일차 (사본)");
  expect([first.findPlan(dayIds[0]).stops[0].memo, copy.stops[0].memo]).toEqual([
    "first",
    "second",
  ]);
});

test("additions that exceed the stop limit together keep a copy", async () => {
  const drafts = Array(PLAN_LIMITS.stops - stops.length).fill({ name: "X" });
  first.addStop(dayIds[0], ...drafts);
  second.addStop(dayIds[0], { name: "Y" });
  await syncInOrder(first, second, first);
  expect(first.getTitles()).toContain("여행 1일차 (사본)");
});

test("a field edited again after a lost response does not conflict with its own first value", async () => {
  first.saveStop(dayIds[0], stops[0], { memo: "draft" });
  await first.sync(dropResponse);
  await second.sync();
  second.addStop(dayIds[0], { name: "X" });
  first.saveStop(dayIds[0], stops[0], { memo: "final" });
  await syncInOrder(second, first, second);
  expect(second.findPlan(dayIds[0]).stops[0].memo).toBe("final");
  expect(second.getPlans()).toHaveLength(3);
});

test("two phones that fill an empty day edit one plan", async () => {
  const header = { title: "여행 4일차", date: "2027-03-08" };
  first.createPlan(header, [{ name: "X" }], dayIds[3]);
  second.createPlan(header, [{ name: "Y" }], dayIds[3]);
  await syncInOrder(first, second, first);
  expect(getNames(first, 3).sort()).toEqual(["X", "Y"]);
});

test.each(["move", "edit"])(
  "an edit follows a stop to another day when the %s syncs first",
  async (earlier) => {
    first.moveStopToDay(dayIds[0], stops[0].id, dayIds[1]);
    second.saveStop(dayIds[0], stops[0], { memo: "표 예매" });
    if (earlier === "edit") await second.sync();
    await syncInOrder(first, second, first);
    expect(getNames(first, 0)).toEqual(["B", "C", "D"]);
    expect(first.findPlan(dayIds[1]).stops[1]).toMatchObject({ name: "A", memo: "표 예매" });
  },
);

test("a stop moved to two different days ends in one", async () => {
  first.moveStopToDay(dayIds[0], stops[0].id, dayIds[2]);
  second.moveStopToDay(dayIds[0], stops[0].id, dayIds[1]);
  await syncInOrder(first, second, first);
  expect([getNames(first, 1), getNames(first, 2)]).toEqual([["E", "A"], ["F"]]);
});

test("two shifts of a trip create no copy", async () => {
  first.editTrip(tripId, { start_date: "2027-04-01" });
  second.editTrip(tripId, { start_date: "2027-05-01" });
  await syncInOrder(first, second, first);
  expect(first.getPlans().map(({ date }) => date)).toEqual([
    "2027-05-01",
    "2027-05-02",
    "2027-05-03",
  ]);
});

test("shortening a trip keeps a removed day that has stops", () => {
  first.editTrip(tripId, { day_count: 2 });
  expect(getNames(first, 2)).toEqual(["F"]);
});

test("a day that is removed while the trip shifts moves with it", () => {
  first.editTrip(tripId, { start_date: "2027-04-01", day_count: 2 });
  expect(first.getPlans().at(-1).date).toBe("2027-04-03");
});

test("deleting a trip deletes its days and travelers on the other phone", async () => {
  first.saveTraveler(tripId, "준호", randomUUID());
  await syncInOrder(first, second);
  first.deleteTrip(tripId);
  await syncInOrder(first, second);
  expect([second.getPlans().length, second.getRecords("travelers").size]).toEqual([0, 0]);
});

test("a save that omits a stop's field keeps it", async () => {
  const { items } = await member.call(listPlans, { query: {} });
  const { id, revision, plan } = items.find(({ id }) => id === dayIds[0]);
  const olderPlan = {
    ...plan,
    title: "renamed",
    stops: plan.stops.map(({ sight_id, ...stop }) => stop),
  };
  const change = { id, revision, plan: olderPlan, edit: { id: randomUUID(), count: 1 } };
  await member.call(changePlans, { body: { changes: [change] } });
  await first.sync();
  expect(first.findPlan(id)).toEqual({ ...plan, title: "renamed" });
  expect(plan.stops[0].sight_id).toBe("usj");
});
