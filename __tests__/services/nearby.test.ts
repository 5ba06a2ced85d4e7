import fc from "fast-check";

import { isInBox } from "@/contract/geography";
import { AREA_PAGE_SIZE, PIN_PAGE_SIZE } from "@/server/features/places/lists";
import { places } from "@/server/features/places/tables";
import { createApi } from "@/services/api/client";
import { boxAround, NAMBA_STATION } from "@/services/map/geometry";
import { loadNearbyPage } from "@/services/places/nearby";
import { getPinArea, loadPins, loadPlacesInBox } from "@/services/places/placesInBox";
import { createVerifiedPlace, offsetNorth, UMEDA_STATION } from "@/test-utils/places";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
const SEED = 20270108;
const SEOUL = { lat: 37.5665, lng: 126.978 };
const SHARED_ADDRESS = { lat: 34.85, lng: 135.62 };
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

async function loadAllNearby(fix, filters = {}) {
  const items = [];
  let page;
  do {
    page = await loadNearbyPage(api, fix, filters, { previousPage: page });
    items.push(...page.items);
  } while (page.next_cursor);
  return items;
}

/** Returns the query of each request that Nearby's first page makes at `position`. */
async function listFirstPageQueries(position) {
  const call = jest.fn(api.call);
  await loadNearbyPage({ ...api, call }, position, {});
  return call.mock.calls.map(([, { query }]) => query);
}

beforeAll(async () => {
  const baseUrl = await server.app.listen({ host: "127.0.0.1", port: 0 });
  api = createApi({ baseUrl, getToken: () => null, onUnauthorized: jest.fn() });
});

beforeAll(async () => {
  const points = [
    ...fc.sample(generatePointsAround(UMEDA_STATION, 0.003), { seed: SEED, numRuns: 600 }),
    ...fc.sample(generatePointsAround(UMEDA_STATION, 0.05), { seed: SEED + 1, numRuns: 1500 }),
    ...Array(AREA_PAGE_SIZE * 2).fill(SHARED_ADDRESS),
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
  ["more places than one page", 0.005, AREA_PAGE_SIZE],
  ["any density", 0.05, 0],
])("Nearby equals a haversine scan with %s in range", (_, spreadDegrees, minCount) =>
  fc.assert(
    fc.asyncProperty(generatePointsAround(UMEDA_STATION, spreadDegrees), async (position) => {
      const items = await loadAllNearby(position);
      expect(getIds(items)).toEqual(getIds(scanPlaces(position, 1500)));
      expect(items.length).toBeGreaterThan(minCount);
    }),
    { seed: SEED, numRuns: 10 },
  ),
);

test("filters apply to Nearby", async () => {
  const items = await loadAllNearby(NAMBA_STATION, { category: "salon" });
  const expected = scanPlaces(NAMBA_STATION, 1500).filter((place) => place.category === "salon");
  expect(getIds(items)).toEqual(getIds(expected));
});

test("a place at exactly 1,500 m is in range and one at 1,501 m is not", async () => {
  const position = { lat: 34.45, lng: 135.4 };
  const inRange = await createVerifiedPlace(server, offsetNorth(position, 1500));
  await createVerifiedPlace(server, offsetNorth(position, 1501));
  expect(getIds(await loadAllNearby(position))).toEqual([inRange.id]);
});

test.each([
  ["disabled", "disabled"],
  ["unavailable", "unavailable"],
  [SEOUL, "none_in_range"],
])("fix %j falls back to the 10 places nearest Namba Station", async (fix, expectedReason) => {
  const items = await loadAllNearby(fix);
  expect(items[0].fallbackReason).toBe(expectedReason);
  expect(getIds(items)).toEqual(getIds(scanPlaces(NAMBA_STATION, Infinity).slice(0, 10)));
});

test("more places at one point than a page holds are all listed", async () => {
  const expected = scanPlaces(SHARED_ADDRESS, 1500);
  expect(getIds(await loadAllNearby(SHARED_ADDRESS))).toEqual(getIds(expected));
});

test("the first page does not load every place in range", async () => {
  const position = { lat: 34.69, lng: 135.5 };
  const queries = await listFirstPageQueries(position);
  expect(queries.length * AREA_PAGE_SIZE).toBeLessThan(scanPlaces(position, 1500).length / 2);
});

test("Nearby sends only a rounded position", async () => {
  const [{ lat, lng }] = await listFirstPageQueries({ lat: 34.6712, lng: 135.5034 });
  expect([lat, lng]).toEqual([34.67, 135.5]);
});

test("Nearby sends no position outside Osaka", async () => {
  expect(await listFirstPageQueries(SEOUL)).toEqual([NAMBA_STATION]);
});

test("the number of requests does not reveal a position near the grid point", async () => {
  const gridPoint = { lat: 34.7, lng: 135.5 };
  const expected = await listFirstPageQueries(offsetNorth(gridPoint, 300));
  expect(await listFirstPageQueries(gridPoint)).toEqual(expected);
});

test("a box with more places than one page is loaded whole", async () => {
  const area = { west: 135.494, south: 34.7, east: 135.499, north: 34.704 };
  const expected = scanPlaces(UMEDA_STATION, 1000).filter((place) => isInBox(place, area));
  expect(expected.length).toBeGreaterThan(AREA_PAGE_SIZE);
  expect(getIds(await loadPlacesInBox(api, area, {})).sort()).toEqual(getIds(expected).sort());
});

describe("the map's pins", () => {
  test("are requested with the same bbox from all positions in a grid cell", () => {
    const cellCentre = { lat: 34.67, lng: 135.5 };
    const expected = getPinArea(boxAround(cellCentre, 1500));
    fc.assert(
      fc.property(generatePointsAround(cellCentre, 0.0049), (position) => {
        expect(getPinArea(boxAround(position, 1500))).toEqual(expected);
      }),
      { seed: SEED },
    );
  });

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
