import { EVERYONE } from "@/content/checklists/everyone";
import { formatCountdown, getDueDate } from "@/services/checklists/checklists";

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
