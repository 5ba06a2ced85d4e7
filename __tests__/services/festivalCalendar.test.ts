import {
  getFestivalStatus,
  listRemainingFestivals,
  parseMonthParam,
} from "@/services/travel/festivalCalendar";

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

describe("listRemainingFestivals", () => {
  const listIds = (today) => listRemainingFestivals(today).map(({ id }) => id);

  test("includes a festival on its last day", () => {
    expect(listIds("2027-01-11")).toContain("toka-ebisu");
  });

  test("excludes a festival that has ended", () => {
    expect(listIds("2027-01-12")).not.toContain("toka-ebisu");
  });

  test("includes an undated festival until its usual period ends", () => {
    expect(listIds("2027-04-10")).toContain("castle-cherry");
  });

  test.each([
    ["castle-cherry", "2027-04-11"],
    ["setsubun", "2027-02-04"],
    ["kangetsu", "2027-09-16"],
  ])("excludes %s on %s", (id, today) => {
    expect(listIds(today)).not.toContain(id);
  });
});
