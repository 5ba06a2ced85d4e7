import { formatPlanText, sortByDate } from "@/services/planner/plans";

test("upcoming plans sort soonest first, ahead of past plans", () => {
  const plans = ["2027-01-01", "2027-02-01", "2027-01-07", "2027-01-08"].map((date) => ({ date }));
  const sortedDates = sortByDate(plans, "2027-01-08").map(({ date }) => date);
  expect(sortedDates).toEqual(["2027-01-08", "2027-02-01", "2027-01-07", "2027-01-01"]);
});

test("shared text has the title, the date, and a stop's time and indented memo lines", () => {
  const stops = [{ name: "구청", time: "09:30", memo: "여권\n재류카드" }];
  const text = formatPlanText({ title: "전입", date: "2027-01-08", stops });
  expect(text).toBe("전입\n1월 8일 (금)\n\n1. 09:30 구청\n   여권\n   재류카드");
});
