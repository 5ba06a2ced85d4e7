import { createHours, MON_TO_FRI } from "@/content/places/hours";
import { updatePlace } from "@/contract/places";
import { createVerifiedPlace, fetchPlaceNames } from "@/test-utils/places";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();

beforeAll(async () => {
  await createVerifiedPlace(server, { name: "unknown hours" });
  await createVerifiedPlace(server, {
    name: "weekdays",
    departments: ["pediatrics"],
    opening_hours: createHours([MON_TO_FRI, "09:00-12:00", "16:00-19:00"], [["holiday"]]),
  });
  await createVerifiedPlace(server, {
    name: "Friday night",
    opening_hours: createHours([["fri"], "22:00-05:00"]),
  });
});

test.each([
  ["2027-01-12T09:00", ["weekdays"]],
  ["2027-01-12T12:00", []],
  ["2027-01-16T02:00", ["Friday night"]],
  // Coming of Age Day, a Monday.
  ["2027-01-11T10:00", []],
])("open_now at %s in Japan lists %j", async (time, expectedNames) => {
  server.clock.set(Date.parse(`${time}+09:00`));
  expect(await fetchPlaceNames(server.guest, { open_now: "true" })).toEqual(expectedNames);
});

test.each([
  [{ open_on: "2027-01-15" }, ["Friday night", "weekdays"]],
  [{ open_on: "2027-01-16" }, []],
  [{ open_on: "2027-01-15", q: "night" }, ["Friday night"]],
  [{ department: "pediatrics" }, ["weekdays"]],
])("%j lists %j", async (query, expectedNames) => {
  expect(await fetchPlaceNames(server.guest, query)).toEqual(expectedNames);
});

test("a place leaves the filter when its hours are cleared", async () => {
  const owner = await server.newMember();
  const opening_hours = createHours([["sun"], "10:00-12:00"]);
  const { id } = await createVerifiedPlace(server, { opening_hours }, owner);
  await owner.call(updatePlace, { params: { id }, body: { opening_hours: null } });
  expect(await fetchPlaceNames(server.guest, { open_on: "2027-01-17" })).toEqual([]);
});
