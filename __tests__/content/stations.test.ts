import { findNearestStation, STATIONS, STATIONS_BY_ID } from "@/content/places/stations";
import { metresBetween } from "@/contract/geography";

function listStops(lineId) {
  return STATIONS.flatMap((station) =>
    station.lines
      .filter(({ id }) => id === lineId)
      .map(({ number }) => ({ ...station, number: Number(number.slice(1)) })),
  ).sort((a, b) => a.number - b.number);
}

test.each(["id", "name_ko", "name_ja"])("every station has a unique %s", (field) => {
  expect(new Set(STATIONS.map((station) => station[field])).size).toBe(STATIONS.length);
});

describe.each([
  ["midosuji", 11, 30],
  ["tanimachi", 11, 36],
  ["yotsubashi", 11, 21],
  ["chuo", 9, 23],
  ["sennichimae", 11, 24],
  ["sakaisuji", 11, 20],
  ["nagahori", 11, 27],
  ["imazatosuji", 11, 21],
  ["new_tram", 9, 18],
  ["jr_loop", 1, 19],
])("the %s line", (lineId, first, last) => {
  const stops = listStops(lineId);

  test(`has every station from ${first} to ${last}`, () => {
    const expected = Array.from({ length: last - first + 1 }, (_, index) => first + index);
    expect(stops.map(({ number }) => number)).toEqual(expected);
  });

  test("has consecutive stations within 3 km of each other", () => {
    expect(
      stops.slice(1).filter((stop, index) => metresBetween(stop, stops[index]) > 3000),
    ).toEqual([]);
  });
});

test("an interchange has the number and colour of each line", () => {
  expect(STATIONS_BY_ID.namba.lines).toMatchObject([
    { name_ko: "미도스지선", number: "M20", color: "#E5171F" },
    { name_ko: "요쓰바시선", number: "Y15", color: "#0078BA" },
    { name_ko: "센니치마에선", number: "S16", color: "#E44D93" },
  ]);
});

test("the nearest station to Kaiyukan is Osakako, about 500 m away", () => {
  const { station, distanceMetres } = findNearestStation({ lat: 34.65447, lng: 135.42889 });
  expect(station.name_ja).toBe("大阪港");
  expect(distanceMetres).toBeCloseTo(500, -2);
});

test.each([
  ["布施", { lat: 34.6645, lng: 135.5635 }],
  ["緑地公園", { lat: 34.7715, lng: 135.4955 }],
  ["阪急中津", { lat: 34.7098, lng: 135.4925 }],
])("the local station %s is preferred to a farther Metro station", (expected, point) => {
  expect(findNearestStation(point).station.name_ja).toBe(expected);
});

test("a point far from every station has no nearest station", () => {
  expect(findNearestStation({ lat: 34.4172, lng: 135.6511 })).toBeNull();
});
