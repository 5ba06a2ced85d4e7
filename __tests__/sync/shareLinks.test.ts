import { SHARE_ENDPOINTS } from "@/contract/planShares";
import { getDayPlanId } from "@/contract/trips";
import { setUpSyncTests, syncInOrder } from "@/test-utils/syncDevice";

const { server, startGuestDevice } = setUpSyncTests();
const TRIP = { title: "여행", start_date: "2027-03-05", day_count: 3 };
let member, first, second, tripId;

const fetchUrl = (url) => server.guest.inject({ url: new URL(url).pathname });

async function createLink(kind, id) {
  await syncInOrder(first, second);
  const { url } = await member.call(SHARE_ENDPOINTS[kind].putShare, { params: { id }, body: {} });
  return url;
}

beforeAll(async () => {
  first = await startGuestDevice();
  second = await startGuestDevice();
});

beforeEach(async () => {
  member = await server.newMember();
  for (const device of [first, second]) await device.signIn(member);
  tripId = first.createTrip(TRIP, [[{ name: "A" }], [{ name: "B" }]]).id;
});

test("a deleted plan's link stays closed when another phone restores the plan", async () => {
  const planId = first.addPlan("나들이");
  const url = await createLink("plan", planId);
  first.deletePlan(planId);
  second.addStop(planId, { name: "C" });
  await syncInOrder(first, second);
  expect((await fetchUrl(url)).statusCode).toBe(404);
});

test("a deleted trip's link stays closed when another phone restores the trip", async () => {
  const url = await createLink("trip", tripId);
  first.deleteTrip(tripId);
  second.editTrip(tripId, { title: "교토" });
  await syncInOrder(first, second);
  expect((await fetchUrl(url)).statusCode).toBe(404);
});

test("the link of a plan that rejoined its trip stays closed when the day is removed again", async () => {
  first.editTrip(tripId, { day_count: 1 });
  const url = await createLink("plan", getDayPlanId(tripId, 1));
  for (const day_count of [2, 1]) {
    first.editTrip(tripId, { day_count });
    await first.sync();
  }
  expect((await fetchUrl(url)).statusCode).toBe(404);
});

test("a trip's link stays open when its length changes", async () => {
  const url = await createLink("trip", tripId);
  first.editTrip(tripId, { day_count: 4 });
  await first.sync();
  expect((await fetchUrl(url)).statusCode).toBe(200);
});

test("a plan's link stays open when it is edited", async () => {
  const planId = first.addPlan("나들이");
  const url = await createLink("plan", planId);
  first.addStop(planId, { name: "C" });
  await first.sync();
  expect((await fetchUrl(url)).statusCode).toBe(200);
});

test.each([
  [2, false],
  [3, true],
])(
  "with %i days of 50 timed stops, the calendar names its limit: %p",
  async (dayCount, expected) => {
    const stops = Array(50).fill({ name: "A", time: "09:00" });
    const url = await createLink("trip", first.createTrip(TRIP, Array(dayCount).fill(stops)).id);
    const { body } = await fetchUrl(`${url}/calendar.ics`);
    expect(body.replaceAll("\r\n ", "").includes("100개까지만")).toBe(expected);
  },
);
