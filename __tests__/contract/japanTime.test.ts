import { addDays, daysBetween, japanDate, mondayOf, startOfDate } from "@/contract/japanTime";

test("the date turns over at 15:00 UTC", () => {
  expect(japanDate("2027-01-05T14:59:59Z")).toBe("2027-01-05");
  expect(japanDate("2027-01-05T15:00:00Z")).toBe("2027-01-06");
  expect(startOfDate("2027-01-06").toISOString()).toBe("2027-01-05T15:00:00.000Z");
});

test("a week runs from Monday to Sunday", () => {
  expect(mondayOf("2027-01-10")).toBe("2027-01-04");
  expect(mondayOf("2027-01-11")).toBe("2027-01-11");
});

test("days are counted across months and leap years", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
  expect(daysBetween("2024-01-01", "2025-01-01")).toBe(366);
  expect(daysBetween("2027-01-07", "2027-01-05")).toBe(-2);
});
