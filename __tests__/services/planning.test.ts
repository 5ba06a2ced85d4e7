import { EVERYONE } from "@/content/checklists/everyone";
import { formatCountdown, getDueDate } from "@/services/checklists";
import { formatPlanText, sortPlans } from "@/services/plans";

test("upcoming plans sort soonest first, ahead of past plans", () => {
  const plans = ["2027-01-01", "2027-02-01", "2027-01-07", "2027-01-08"].map((date) => ({ date }));
  const sortedDates = sortPlans(plans, "2027-01-08").map(({ date }) => date);
  expect(sortedDates).toEqual(["2027-01-08", "2027-02-01", "2027-01-07", "2027-01-01"]);
});

test("shared text includes a stop's time and indented memo lines", () => {
  const stops = [{ name: "구청", time: "09:30", memo: "여권\n재류카드" }];
  const text = formatPlanText({ title: "전입", date: "2027-01-08", stops });
  expect(text).toContain("1. 09:30 구청\n   여권\n   재류카드");
});

test.each([
  ["2027-01-07", "D-10"],
  ["2027-01-17", "오늘까지"],
  ["2027-01-19", "2일 지남"],
])("after moving in on 2027-01-03, the 14-day countdown on %s is %s", (today, expected) => {
  const dueDate = getDueDate(EVERYONE.movingIn, { move_in: "2027-01-03", departure: null }, today);
  expect(formatCountdown(dueDate.remainingDays)).toBe(expected);
});

test("a departure date gives a move-in step no due date", () => {
  const baseDates = { move_in: null, departure: "2027-03-01" };
  expect(getDueDate(EVERYONE.movingIn, baseDates, "2027-01-07")).toBeNull();
});
