import { findNearestStation, STATIONS_BY_ID } from "@/content/places/stations";
import { SIGHTS } from "@/content/sights/sights";
import { metresBetween } from "@/contract/geography";
import { createSearchIndex } from "@/services/search/localSearch";

const listIds = (predicate) => SIGHTS.filter(predicate).map(({ id }) => id);
const getStationDistance = (sight) => metresBetween(sight, STATIONS_BY_ID[sight.stationId]);

const AREA_BOUNDS = {
  minami: { stationId: "namba", radiusKm: 1.2 },
  umeda: { stationId: "umeda", radiusKm: 2 },
  nakanoshima: { stationId: "yodoyabashi", radiusKm: 1.2 },
  "osaka-castle": { stationId: "morinomiya", radiusKm: 2.5 },
  tennoji: { stationId: "tennoji", radiusKm: 1.2 },
  bay: { stationId: "osakako", radiusKm: 5 },
  ikuno: { stationId: "tsuruhashi", radiusKm: 1.2 },
  sumiyoshi: { stationId: "nagai", radiusKm: 2.5 },
  "north-osaka": { stationId: "senri-chuo", radiusKm: 20 },
  "south-osaka": { stationId: "takojizo", radiusKm: 17 },
  "kyoto-east": { stationId: "gion-shijo", radiusKm: 4 },
  "kyoto-central": { stationId: "imadegawa", radiusKm: 11 },
  arashiyama: { stationId: "randen-arashiyama", radiusKm: 1 },
  "kyoto-south": { stationId: "inari", radiusKm: 10 },
  nara: { stationId: "nara", radiusKm: 12 },
  kobe: { stationId: "sannomiya", radiusKm: 17 },
};

test.each(["id", "name_ko", "name_ja"])("every sight has a unique %s", (field) => {
  expect(new Set(SIGHTS.map((sight) => sight[field])).size).toBe(SIGHTS.length);
});

test("no two sights share a pin", () => {
  expect(new Set(SIGHTS.map(({ lat, lng }) => `${lat},${lng}`)).size).toBe(SIGHTS.length);
});

test("every sight lies within its area", () => {
  const outlierIds = listIds((sight) => {
    const { stationId, radiusKm } = AREA_BOUNDS[sight.areaId];
    return metresBetween(sight, STATIONS_BY_ID[stationId]) > radiusKm * 1000;
  });
  expect(outlierIds).toEqual([]);
});

test("a sight more than 1.3 km from its station has an access note", () => {
  expect(listIds((sight) => getStationDistance(sight) > 1300 && !sight.access)).toEqual([]);
});

test("no listed station is over 400 m nearer than a sight's own", () => {
  const outlierIds = listIds((sight) => {
    const nearest = findNearestStation(sight);
    return nearest && getStationDistance(sight) - nearest.distanceMetres > 400;
  });
  expect(outlierIds).toEqual([]);
});

test.each([
  ["도톤보리", "dotonbori"],
  ["usj", "usj"],
  ["유니버셜 스튜디오", "usj"],
  ["청수사", "kiyomizudera"],
  ["금각사", "kinkakuji"],
  ["해유관", "kaiyukan"],
  ["간사이공항", "kansai-airport"],
  ["사슴공원", "nara-park"],
])("the query %s finds %s first", (query, expectedId) => {
  const index = createSearchIndex(SIGHTS, ({ name_ko, name_ja, aliases }) => ({
    names: [name_ko, name_ja],
    aliases,
  }));
  expect(index.search(query)[0].item.id).toBe(expectedId);
});
