import { changePlans, listPlans } from "@/contract/plans";
import { changeRecords, listRecords } from "@/contract/records";
import { getDayPlanId, listDayPlanIds } from "@/contract/trips";
import { dropRequest, setUpSyncTests, syncInOrder } from "@/test-utils/syncDevice";

const { server, startGuestDevice } = setUpSyncTests();
let first, second, tripId;

const dropRequestsTo = (target) => (send, endpoint) =>
  endpoint.url === target.url ? dropRequest(send, endpoint) : send();

/** The titles of the plans that `device` lists on their own, outside a trip. */
function listSinglePlanTitles(device) {
  const tripDays = device.getTripDaysByPlanId();
  return device.getPlans().flatMap(({ id, title }) => (tripDays.has(id) ? [] : title));
}

beforeAll(async () => {
  first = await startGuestDevice();
  second = await startGuestDevice();
});

beforeEach(async () => {
  const member = await server.newMember();
  for (const device of [first, second]) await device.signIn(member);
  const trip = { title: "여행", start_date: "2027-03-05", day_count: 2 };
  tripId = first.createTrip(trip, [[{ name: "A" }], [{ name: "B" }]]).id;
});

test("a new trip's days are never listed as single plans during a sync", async () => {
  await first.sync();
  const listedTitles = [];
  const unsubscribe = second.usePlannerStore.subscribe(() =>
    listedTitles.push(...listSinglePlanTitles(second)),
  );
  await second.sync();
  unsubscribe();
  expect(second.getTitles()).toEqual(["여행 1일차", "여행 2일차"]);
  expect(listedTitles).toEqual([]);
});

test("a new trip's days are not listed as single plans if its download fails", async () => {
  await first.sync();
  await second.sync(dropRequestsTo(listRecords));
  expect(listSinglePlanTitles(second)).toEqual([]);
});

test("a new trip's days are not listed as single plans if its upload fails", async () => {
  await first.sync(dropRequestsTo(changeRecords));
  await second.sync();
  expect(listSinglePlanTitles(second)).toEqual([]);
});

test("a trip whose download failed arrives with its days at the next sync", async () => {
  await first.sync();
  await second.sync(dropRequestsTo(listRecords));
  await second.sync();
  expect(second.getTitles()).toEqual(["여행 1일차", "여행 2일차"]);
});

test("an added day is not listed as a single plan if its trip's upload fails", async () => {
  await syncInOrder(first, second);
  first.editTrip(tripId, { day_count: 3 });
  first.ensureDayPlan(first.getTripDaysByPlanId().get(getDayPlanId(tripId, 2)));
  await first.sync(dropRequestsTo(changeRecords));
  await second.sync();
  expect(listSinglePlanTitles(second)).toEqual([]);
});

test("the new title of a removed day survives another phone's edit of its stops", async () => {
  const planId = getDayPlanId(tripId, 1);
  await syncInOrder(first, second);
  first.editTrip(tripId, { day_count: 1 });
  first.editPlan(planId, { title: "교토" });
  second.addStop(planId, { name: "C" });
  await syncInOrder(first, second);
  expect(listSinglePlanTitles(second)).toEqual(["교토"]);
});

test("an edit follows a stop that another phone moved off a day before removing it", async () => {
  const [firstDayId, secondDayId] = listDayPlanIds(tripId, 2);
  const [stop] = first.findPlan(secondDayId).stops;
  await syncInOrder(first, second);
  first.moveStopToDay(secondDayId, stop.id, firstDayId);
  first.editTrip(tripId, { day_count: 1 });
  second.saveStop(secondDayId, stop, { memo: "예약" });
  await syncInOrder(first, second);
  expect(second.findPlan(firstDayId).stops).toMatchObject([
    { name: "A" },
    { name: "B", memo: "예약" },
  ]);
});

describe("a deleted trip's days are not listed as single plans", () => {
  beforeEach(async () => {
    await syncInOrder(first, second);
    first.deleteTrip(tripId);
  });

  test("if the download of their deletion fails", async () => {
    await first.sync();
    await second.sync(dropRequestsTo(listPlans));
    expect(listSinglePlanTitles(second)).toEqual([]);
  });

  test("if the upload of their deletion fails", async () => {
    await first.sync(dropRequestsTo(changePlans));
    await second.sync();
    expect(listSinglePlanTitles(second)).toEqual([]);
  });

  test("if that upload fails in a run that would also pull a new trip", async () => {
    second.createTrip({ title: "교토", start_date: "2027-04-01", day_count: 1 }, [[{ name: "C" }]]);
    await second.sync();
    await first.sync(dropRequestsTo(changePlans));
    await second.sync();
    expect(listSinglePlanTitles(second)).toEqual([]);
  });
});
