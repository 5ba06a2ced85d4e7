import fc from "fast-check";

import { buildDirectionsUrl } from "@/contract/directions";
import { getWaypoint } from "@/contract/plans";
import { expenseFormSchema } from "@/services/expenses/expenseForm";
import { findNextStop } from "@/services/planner/plans";
import { formatLeg, measureRoute, sortByProximity } from "@/services/planner/route";
import { bundledSuggestionIndex, findPinForChanges } from "@/services/planner/suggestions";
import { listFestivalsBetween } from "@/services/travel/festivalCalendar";

/** A stop `metres` north of a fixed point. */
const createStop = (metres, fields = {}) => ({
  name: String(metres),
  lat: 34.6 + metres / 111_195,
  lng: 135.5,
  time: null,
  ...fields,
});
const NO_PIN = { lat: null, lng: null };

const stopsArbitrary = fc.array(
  fc.record({
    lat: fc.option(fc.integer({ min: 3460, max: 3470 }).map((value) => value / 100)),
    lng: fc.integer({ min: 13_540, max: 13_550 }).map((value) => value / 100),
    time: fc.constantFrom(null, null, "12:00"),
  }),
);

test.each([
  [600, "직선 600m · 도보 약 10분"],
  [4200, "직선 4.2km"],
])("a leg of %i m reads %s", (metres, expected) => {
  expect(formatLeg(createStop(0), createStop(metres))).toBe(expected);
});

test("transit directions to a stop without a pin go by its name", () => {
  const destination = getWaypoint({ name: "A&B, 난바점", ...NO_PIN });
  const { searchParams } = new URL(buildDirectionsUrl(destination, { lat: 34.6, lng: 135.5 }));
  expect(Object.fromEntries(searchParams)).toEqual({
    api: "1",
    destination: "A&B, 난바점",
    origin: "34.6,135.5",
    travelmode: "transit",
  });
});

test("stops on a line are sorted outward from the first", () => {
  const sorted = sortByProximity([0, 3000, 1000, 4000, 2000].map((metres) => createStop(metres)));
  expect(sorted.map(({ name }) => name)).toEqual(["0", "1000", "2000", "3000", "4000"]);
});

test("sorting never lengthens a route or loses a stop", () => {
  fc.assert(
    fc.property(stopsArbitrary, (stops) => {
      const sorted = sortByProximity(stops);
      expect(measureRoute(sorted)).toBeLessThanOrEqual(measureRoute(stops));
      expect(new Set(sorted).size).toBe(stops.length);
    }),
    { seed: 20270109 },
  );
});

test("sorting leaves timed stops and stops without a pin at their index", () => {
  const maskMovable = (stops) =>
    stops.map((stop) => (stop.time || stop.lat === null ? stop : null));
  fc.assert(
    fc.property(stopsArbitrary, (stops) => {
      expect(maskMovable(sortByProximity(stops))).toEqual(maskMovable(stops));
    }),
    { seed: 20270109 },
  );
});

test.each([
  ["08:00", "0"],
  ["09:01", "1"],
  ["18:00", "1"],
  ["18:01", undefined],
])("at %s the next stop is %s", (currentTime, expected) => {
  const stops = [createStop(0, { time: "09:00" }), createStop(1), createStop(2, { time: "18:00" })];
  expect(findNextStop({ stops }, currentTime)?.name).toBe(expected);
});

test.each([
  ["usj", "유니버설 스튜디오 재팬"],
  ["清水寺", "기요미즈데라"],
  ["칸사이공항", "간사이 국제공항"],
  ["난바", "난바역"],
  ["ㄷㅌㅂㄹ", "도톤보리"],
])("typing %s first suggests %s", (text, expected) => {
  expect(bundledSuggestionIndex.search(text)[0].item.name).toBe(expected);
});

test.each([
  ["도톤보리", "dotonbori"],
  ["오사카성", "osaka-castle"],
  ["ＵＳＪ", "usj"],
  ["오사카 공항", undefined],
  ["점심", undefined],
])("the typed name %s is pinned at the sight %s", (name, expected) => {
  expect(findPinForChanges({ name })?.sight_id).toBe(expected);
});

test("a pin that was set on the map is kept for a bundled name", () => {
  expect(findPinForChanges({ name: "도톤보리", lat: 34.67, lng: 135.5 })).toBeUndefined();
});

test("a stop named 숙소 gets the hotel's pin", () => {
  const hotel = { name: "난바 호텔", lat: 34.66, lng: 135.5 };
  expect(findPinForChanges({ name: "숙소" }, hotel)).toMatchObject({ lat: 34.66, lng: 135.5 });
});

test("a trip across New Year lists a festival of its second month", () => {
  const ids = listFestivalsBetween("2026-12-30", "2027-01-09").map(({ festival }) => festival.id);
  expect(ids).toContain("toka-ebisu");
});

test("a trip that ends before a festival does not list it", () => {
  const ids = listFestivalsBetween("2027-01-05", "2027-01-08").map(({ festival }) => festival.id);
  expect(ids).not.toContain("toka-ebisu");
});

test.each([
  ["", "금액을 입력해 주세요"],
  ["많이", "15000, 1만 5천처럼 입력해 주세요"],
  ["2억", "1억까지 적을 수 있어요"],
])("the expense amount '%s' is refused with its reason", (amount, message) => {
  const id = "6f1c1a52-3c4b-4d7e-9a10-2b3c4d5e6f70";
  const values = {
    title: "식사",
    amount,
    currency: "JPY",
    day_index: 0,
    payer_id: id,
    participant_ids: [id],
  };
  expect(expenseFormSchema.safeParse(values).error.issues).toMatchObject([
    { path: ["amount"], message },
  ]);
});
