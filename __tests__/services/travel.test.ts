import { existsSync } from "node:fs";

import { ITINERARIES } from "@/content/itineraries";
import { getFestivalStatus, parseMonthParam, suggestVisitDate } from "@/services/festivalCalendar";
import { formatDuration, formatItineraryMeta } from "@/services/itineraries";

describe("itineraries", () => {
  test.each([
    [20, "20분"],
    [60, "1시간"],
    [75, "1시간 15분"],
  ])("%i minutes is formatted as %s", (minutes, expected) => {
    expect(formatDuration(minutes)).toBe(expected);
  });

  test("the meta line sums the minutes of the stops", () => {
    const itinerary = { area: "미나미", stops: [{ minutes: 50 }, { minutes: 90 }] };
    expect(formatItineraryMeta(itinerary)).toBe("미나미 · 2곳 · 약 2시간 20분");
  });

  test.each(ITINERARIES)("$id has a cover illustration", ({ id }) => {
    expect(existsSync(`assets/itineraries/${id}.svg`)).toBe(true);
  });
});

describe("parseMonthParam on 2027-10-31", () => {
  test.each([
    [undefined, { year: 2027, month: 10, earliestDate: "2027-10-31" }],
    ["11", { year: 2027, month: 11, earliestDate: "2027-11-01" }],
    ["02", { year: 2028, month: 2, earliestDate: "2028-02-01" }],
  ])("maps %j to the next such month", (monthParam, expected) => {
    expect(parseMonthParam(monthParam, "2027-10-31")).toEqual(expected);
  });

  test.each([["0"], ["13"], ["1.5"], ["july"], [""], [["1", "2"]]])("rejects %j", (monthParam) => {
    expect(parseMonthParam(monthParam, "2027-10-31")).toBeUndefined();
  });
});

describe("getFestivalStatus", () => {
  test.each([
    ["2027-06-23", undefined],
    ["2027-06-24", "D-30"],
    ["2027-07-23", "D-1"],
    ["2027-07-24", "진행 중"],
    ["2027-07-25", "진행 중"],
    ["2027-07-26", "종료"],
  ])("on %s labels July 24 to 25 as %s", (today, expected) => {
    const dates = { start: "2027-07-24", end: "2027-07-25" };
    expect(getFestivalStatus(dates, today)?.label).toBe(expected);
  });

  test("labels a one-day festival 오늘 on its date", () => {
    const date = "2027-01-14";
    expect(getFestivalStatus({ start: date, end: date }, date).label).toBe("오늘");
  });

  test("returns undefined for a festival without dates", () => {
    expect(getFestivalStatus(null, "2027-01-14")).toBeUndefined();
  });
});

describe("suggestVisitDate from 2027-07-01", () => {
  test.each([
    ["a later festival", { start: "2027-07-24", end: "2027-07-25" }, "2027-07-24"],
    ["an ongoing festival", { start: "2027-06-30", end: "2027-07-02" }, "2027-07-01"],
    ["a festival without dates", null, "2027-07-01"],
  ])("returns the first possible day of %s", (_, dates, expected) => {
    expect(suggestVisitDate({ dates }, "2027-07-01")).toBe(expected);
  });
});
