import fc from "fast-check";

import { isInBox } from "@/contract/geography";
import { BOX_PAGE_SIZE, PIN_PAGE_SIZE } from "@/server/features/places/lists";
import { places } from "@/server/features/places/tables";
import { createApi } from "@/services/api/client";
import { boxAround, NAMBA_STATION } from "@/services/map/geometry";
import { findNearbyPlaces } from "@/services/places/nearby";
import { formatCoarseBbox, getPinArea, loadPins } from "@/services/places/placesInBox";
import { createVerifiedPlace, offsetNorth, UMEDA_STATION } from "@/test-utils/places";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
const SEED = 20270108;
const SEOUL = { lat: 37.5665, lng: 126.978 };
let api;
let storedPlaces;

function generatePointsAround(centre, spreadDegrees) {
  const offset = fc
    .noBias(fc.integer({ min: -1e6, max: 1e6 }))
    .map((value) => (value / 1e6) * spreadDegrees);
  return fc
    .tuple(offset, offset)
    .map(([north, east]) => ({ lat: centre.lat + north, lng: centre.lng + east }));
}

/** Independent of the implementation under test. */
function computeHaversine(from, to) {
  const toRadians = (degrees) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * 6_371_000 * Math.atan2(Math.sqrt(haversine), Math.sqrt(1 - haversine));
}

function scanPlaces(centre, radiusMetres) {
  return storedPlaces
    .map((place) => ({ ...place, distance: computeHaversine(centre, place) }))
    .filter((place) => place.status === "verified" && place.distance <= radiusMetres)
    .sort((left, right) => left.distance - right.distance);
}

const getIds = (items) => items.map((item) => item.id);

beforeAll(async () => {
  const baseUrl = await server.app.listen({ host: "127.0.0.1", port: 0 });
  api = createApi({ baseUrl, getToken: () => null, onUnauthorized: jest.fn() });
});

beforeAll(async () => {
  const points = [
    ...fc.sample(generatePointsAround(UMEDA_STATION, 0.003), { seed: SEED, numRuns: 2500 }),
    ...fc.sample(generatePointsAround(UMEDA_STATION, 0.05), { seed: SEED + 1, numRuns: 1500 }),
  ];
  const rows = points.map((point, index) => ({
    ...point,
    name: `장소 ${index}`,
    category: index % 3 === 0 ? "salon" : "other",
    address: "大阪市",
    status: index % 10 === 0 ? "pending" : "verified",
    created_at: server.clock.now(),
  }));
  storedPlaces = await server.db.insert(places).values(rows).returning();
});

test.each([
  ["more places than one page", 0.005, BOX_PAGE_SIZE],
  ["any density", 0.05, 0],
])("Nearby equals a haversine scan with %s in range", (_, spreadDegrees, minCount) =>
  fc.assert(
    fc.asyncProperty(generatePointsAround(UMEDA_STATION, spreadDegrees), async (position) => {
      const { items } = await findNearbyPlaces(api, position, {});
      expect(getIds(items)).toEqual(getIds(scanPlaces(position, 1500)));
      expect(items.length).toBeGreaterThan(minCount);
    }),
    { seed: SEED, numRuns: 20 },
  ),
);

test("filters apply to Nearby", async () => {
  const { items } = await findNearbyPlaces(api, NAMBA_STATION, { category: "salon" });
  const expected = scanPlaces(NAMBA_STATION, 1500).filter((place) => place.category === "salon");
  expect(getIds(items)).toEqual(getIds(expected));
});

test("a place at exactly 1,500 m is in range and one at 1,501 m is not", async () => {
  const position = { lat: 34.45, lng: 135.4 };
  const inRange = await createVerifiedPlace(server, offsetNorth(position, 1500));
  await createVerifiedPlace(server, offsetNorth(position, 1501));
  expect(getIds((await findNearbyPlaces(api, position, {})).items)).toEqual([inRange.id]);
});

test.each([
  ["disabled", "disabled"],
  ["unavailable", "unavailable"],
  [SEOUL, "none_in_range"],
])("fix %j falls back to the 10 places nearest Namba Station", async (fix, expectedReason) => {
  const { items, fallbackReason } = await findNearbyPlaces(api, fix, {});
  expect(fallbackReason).toBe(expectedReason);
  expect(getIds(items)).toEqual(getIds(scanPlaces(NAMBA_STATION, Infinity).slice(0, 10)));
});

test("all positions in one grid cell send the same bbox", () => {
  const cellCentre = { lat: 34.67, lng: 135.5 };
  const expected = formatCoarseBbox(boxAround(cellCentre, 1500));
  fc.assert(
    fc.property(generatePointsAround(cellCentre, 0.0049), (position) => {
      expect(formatCoarseBbox(boxAround(position, 1500))).toBe(expected);
    }),
    { seed: SEED },
  );
});

describe("the map's pins", () => {
  test("are one page, marked as partial, in a wide and crowded view", async () => {
    const page = await loadPins(api, getPinArea(boxAround(UMEDA_STATION, 5000)), {});
    expect(page.items).toHaveLength(PIN_PAGE_SIZE);
    expect(page.next_cursor).not.toBeNull();
  });

  test("include every place in a view that is zoomed in", async () => {
    const viewport = boxAround(UMEDA_STATION, 400);
    const page = await loadPins(api, getPinArea(viewport), {});
    const listVisibleIds = (items) =>
      getIds(items.filter((item) => isInBox(item, viewport))).sort();
    expect(listVisibleIds(page.items)).toEqual(listVisibleIds(scanPlaces(UMEDA_STATION, 1000)));
    expect(page.next_cursor).toBeNull();
  });
});
