import { CHECKLIST_STEPS } from "@/content/checklists/lists";
import { getStepDateWindow } from "@/services/checklists/stepDateWindow";
import { getDateWarning, suggestPlanDate } from "@/services/planner/dateWindow";
import { getFestivalDateWindow } from "@/services/travel/festivalCalendar";
import { upcomingFestival } from "@/services/travel/festivals";

describe("a festival", () => {
  const getWindow = (id, today = "2027-01-09") =>
    getFestivalDateWindow(upcomingFestival(id, today));

  test.each([
    ["tenjin", "2027-07-01", "2027-07-24"],
    ["aizen", "2027-07-01", "2027-07-01"],
    ["higan", "2027-03-01", "2027-03-18"],
    ["higan", "2027-03-25", "2028-03-18"],
    ["kangetsu", "2027-01-09", "2027-09-15"],
  ])("%s on %s suggests %s", (id, today, expected) => {
    expect(suggestPlanDate(getWindow(id, today), today)).toBe(expected);
  });

  test.each(["2027-07-23", "2027-07-26", "2028-07-24"])("warns of a plan on %s", (planDate) => {
    expect(getDateWarning(getWindow("tenjin"), planDate)).toContain(
      "2027년 축제 기간: 7월 24일–25일",
    );
  });

  test.each(["2027-07-24", "2027-07-25"])("accepts a plan on %s", (planDate) => {
    expect(getDateWarning(getWindow("tenjin"), planDate)).toBeUndefined();
  });
});

describe("a checklist step", () => {
  // A Saturday. The Monday after it is a national holiday.
  const TODAY = "2027-01-09";
  const getWindow = (id, baseDate) =>
    getStepDateWindow(
      CHECKLIST_STEPS.find((step) => step.id === id),
      { move_in: baseDate, departure: baseDate },
      TODAY,
    );

  test.each([
    ["14 days before departure", "leaving-moving-out", "2027-03-31", "2027-03-17"],
    [
      "the Monday after a window opens on a Saturday",
      "leaving-moving-out",
      "2027-03-27",
      "2027-03-15",
    ],
    ["the day of departure", "leaving-residence-card", "2027-03-31", "2027-03-31"],
    ["its advised date", "leaving-phone", "2027-03-31", "2027-03-30"],
    ["the next open day without a base date", "leaving-moving-out", null, "2027-01-12"],
    ["the next open day within its window", "moving-in", "2027-01-03", "2027-01-12"],
    ["the next open day after its deadline", "moving-in", "2026-12-01", "2027-01-12"],
    ["today when it needs no office", "leaving-phone", null, TODAY],
  ])("suggests %s", (_, id, baseDate, expected) => {
    expect(suggestPlanDate(getWindow(id, baseDate), TODAY)).toBe(expected);
  });

  test("warns of a plan before its legal window", () => {
    expect(getDateWarning(getWindow("leaving-moving-out", "2027-03-31"), "2027-03-16")).toContain(
      "전출신고",
    );
  });

  test("does not warn when its date is only advice", () => {
    expect(getDateWarning(getWindow("leaving-phone", "2027-03-31"), "2027-03-16")).toBeUndefined();
  });
});
