import {
  assert,
  constant,
  constantFrom,
  integer,
  oneof,
  property,
  record,
  uniqueArray,
} from "fast-check";

import { japanDate, MINUTE_MS } from "@/contract/japanTime";
import {
  getOpeningState,
  getPeriodsOnDate,
  isOpenAt,
  isOpenOnDate,
  MAX_PERIODS_PER_DAY,
  openingHoursField,
  WEEKDAYS,
} from "@/contract/openingHours";
import { encodeDateRanges, encodeInstantRanges, encodeOpenRanges } from "@/contract/openingRanges";

const parseJapanTime = (text) => new Date(`${text}+09:00`);
const createPeriod = (opens, closes) => ({ opens: opens * 60, closes: closes * 60 });
const fillWeek = (value) => Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, value]));

const HOURS = {
  clinic: {
    ...fillWeek([createPeriod(9, 12), createPeriod(16, 19)]),
    sun: [],
    holiday: [],
    year_end: null,
  },
  bar: { ...fillWeek([createPeriod(18, 26)]), sun: [], holiday: null, year_end: [] },
  store: { ...fillWeek([createPeriod(0, 24)]), holiday: "regular", year_end: "regular" },
};

// 2027-01-11 is a Monday and Coming of Age Day; 2027-03-22 is a substitute holiday.
test.each([
  ["clinic", "2027-01-08T09:00", "open", "2027-01-08T12:00"],
  ["clinic", "2027-01-08T11:29", "open", "2027-01-08T12:00"],
  ["clinic", "2027-01-08T11:30", "closing_soon", "2027-01-08T12:00"],
  ["clinic", "2027-01-08T12:00", "closed", "2027-01-08T16:00"],
  ["clinic", "2027-01-09T19:00", "closed", "2027-01-12T09:00"],
  ["clinic", "2027-03-22T10:00", "closed", "2027-03-23T09:00"],
  ["clinic", "2026-12-28T20:00", "closed", null],
  ["clinic", "2026-12-30T10:00", "unknown", null],
  ["bar", "2027-01-10T01:00", "open", "2027-01-10T02:00"],
  ["bar", "2027-01-11T20:00", "unknown", null],
  ["bar", "2027-01-12T01:00", "unknown", null],
  ["bar", "2027-01-18T01:00", "closed", "2027-01-18T18:00"],
  ["bar", "2026-12-29T20:00", "closed", "2027-01-04T18:00"],
  ["store", "2027-01-10T23:50", "open", null],
])("the %s at %s is %s until %s", (name, time, expectedStatus, expectedTransition) => {
  const { status, opensAt, closesAt } = getOpeningState(HOURS[name], parseJapanTime(time));
  expect(status).toBe(expectedStatus);
  expect(opensAt ?? closesAt ?? null).toEqual(
    expectedTransition && parseJapanTime(expectedTransition),
  );
});

test("missing hours are unknown", () => {
  expect(getOpeningState(null, "2027-01-08T00:00Z")).toEqual({ status: "unknown" });
  expect(getPeriodsOnDate(null, "2027-01-08")).toBeNull();
});

test.each([
  ["an empty period", [createPeriod(9, 9)]],
  ["a period over 24 hours", [createPeriod(9, 34)]],
  ["a period that opens on the next day", [createPeriod(24, 26)]],
  ["overlapping periods", [createPeriod(9, 13), createPeriod(12, 18)]],
  [
    "too many periods",
    Array.from({ length: MAX_PERIODS_PER_DAY + 1 }, (_, hour) => createPeriod(hour, hour + 1)),
  ],
])("the schema rejects %s", (_, mon) => {
  expect(openingHoursField.safeParse({ ...HOURS.clinic, mon }).success).toBe(false);
});

describe("for generated hours", () => {
  const STEP_MS = 30 * MINUTE_MS;
  const periodsArbitrary = oneof(
    constant([createPeriod(0, 24)]),
    uniqueArray(integer({ min: 0, max: 32 }), { maxLength: 6 }).map((bounds) =>
      bounds
        .sort((a, b) => a - b)
        .flatMap((closes, index) => (index % 2 ? [createPeriod(bounds[index - 1], closes)] : []))
        .filter(({ opens, closes }) => opens < 1440 && closes - opens <= 1440),
    ),
  );
  const specialDayArbitrary = oneof(periodsArbitrary, constantFrom("regular", null));
  const hoursArbitrary = record({
    ...fillWeek(periodsArbitrary),
    holiday: specialDayArbitrary,
    year_end: specialDayArbitrary,
  }).map((hours) => openingHoursField.parse(hours));
  const instantArbitrary = integer({ min: 0, max: 30 * 48 }).map(
    (step) => parseJapanTime("2026-12-20T00:00").getTime() + step * STEP_MS,
  );
  const assertProperty = (predicate) =>
    assert(property(hoursArbitrary, instantArbitrary, predicate), { seed: 19, numRuns: 400 });

  const parseRanges = (literal) =>
    [...literal.matchAll(/\[(\d+),(\d+)\)/g)].map((match) => match.slice(1).map(Number));
  const hasOverlap = (left, right) =>
    parseRanges(left).some(([start, end]) =>
      parseRanges(right).some(([otherStart, otherEnd]) => start < otherEnd && otherStart < end),
    );

  test("the reported transition is the first change between open and not open", () => {
    assertProperty((hours, instant) => {
      const { opensAt, closesAt } = getOpeningState(hours, instant);
      const transition = (opensAt ?? closesAt)?.getTime();
      if (!transition) return;
      const wasOpen = isOpenAt(hours, instant);
      let cursor = instant;
      while (cursor <= transition && isOpenAt(hours, cursor) === wasOpen) cursor += STEP_MS;
      expect(cursor).toBe(transition);
    });
  });

  test("the range encoding agrees with isOpenAt", () => {
    assertProperty((hours, instant) => {
      expect(hasOverlap(encodeOpenRanges(hours), encodeInstantRanges(instant))).toBe(
        isOpenAt(hours, instant),
      );
    });
  });

  test("the range encoding agrees with isOpenOnDate", () => {
    assertProperty((hours, instant) => {
      const date = japanDate(instant);
      expect(hasOverlap(encodeOpenRanges(hours), encodeDateRanges(date))).toBe(
        isOpenOnDate(hours, date),
      );
    });
  });
});
