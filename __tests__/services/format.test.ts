import { formatAgo, formatTime, formatPercent } from "@/services/ui/format";

const NOW = "2027-01-07T14:30:00+09:00";

test.each([
  ["2027-01-07T14:31:00+09:00", "방금 전"],
  ["2027-01-07T14:27:00+09:00", "3분 전"],
  ["2027-01-07T00:00:00+09:00", "14시간 전"],
  ["2027-01-06T23:59:00+09:00", "어제"],
  ["2027-01-05T12:00:00+09:00", "1월 5일"],
  ["2026-12-31T12:00:00+09:00", "2026년 12월 31일"],
])("%s reads as %s", (instant, text) => {
  expect(formatAgo(instant, NOW)).toBe(text);
});

test("a time names its date unless it is today in Japan", () => {
  expect(formatTime("2027-01-06T15:05:00Z", NOW)).toBe("00:05");
  expect(formatTime("2027-01-06T14:05:00Z", NOW)).toBe("1월 6일 23:05");
});

test.each([
  [0, 200, "0%"],
  [1, 300, "1%"],
  [2, 3, "67%"],
  [199, 200, "99%"],
  [200, 200, "100%"],
])("%i of %i is %s", (count, total, expected) => {
  expect(formatPercent(count, total)).toBe(expected);
});
