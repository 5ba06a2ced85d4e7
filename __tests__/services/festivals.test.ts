import fc from "fast-check";

import { FESTIVALS, MID_AUTUMN_DATES } from "@/content/festivals";
import { festivalsOfMonth, upcomingFestival } from "@/services/travel/festivals";

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
const find = (id, year, month) => festivalsOfMonth(year, month).find((each) => each.id === id);

test.each(MONTHS)("month %i has three festivals besides the monthly market", (month) => {
  const yearly = festivalsOfMonth(2027, month).filter(({ rule }) => rule.kind !== "monthly");
  expect(yearly.length).toBeGreaterThanOrEqual(3);
});

test("every festival has its own id and is listed in some month", () => {
  const listed = MONTHS.flatMap((month) => festivalsOfMonth(2027, month));
  expect(new Set(listed.map(({ id }) => id)).size).toBe(FESTIVALS.length);
  for (const { dateLabel } of listed)
    expect(dateLabel).toMatch(/^(보통 .+|\d+월 \d+일(–.*\d일)?)$/);
});

test.each([
  ["toka-ebisu", 2027, 1, "2027-01-09", "2027-01-11", "1월 9일–11일"],
  ["doyadoya", 2031, 1, "2031-01-14", "2031-01-14", "1월 14일"],
  ["aizen", 2027, 6, "2027-06-30", "2027-07-02", "6월 30일–7월 2일"],
  ["aizen", 2027, 7, "2027-06-30", "2027-07-02", "6월 30일–7월 2일"],
  ["sumo", 2027, 3, "2027-03-14", "2027-03-28", "3월 14일–28일"],
  ["sumo", 2026, 3, "2026-03-08", "2026-03-22", "3월 8일–22일"],
  ["danjiri", 2027, 9, "2027-09-18", "2027-09-19", "9월 18일–19일"],
  ["danjiri", 2025, 9, "2025-09-13", "2025-09-14", "9월 13일–14일"],
  ["sakai", 2027, 10, "2027-10-16", "2027-10-17", "10월 16일–17일"],
  ["shitennoji-market", 2028, 2, "2028-02-21", "2028-02-22", "2월 21일–22일"],
])("%s in %i-%i runs from %s to %s", (id, year, month, start, end, dateLabel) => {
  expect(find(id, year, month)).toMatchObject({ dates: { start, end }, dateLabel });
});

test("the sumo tournament opens on the second Sunday of March in any year", () => {
  fc.assert(
    fc.property(fc.integer({ min: 2000, max: 2400 }), (year) => {
      const opening = new Date(find("sumo", year, 3).dates.start);
      expect([opening.getUTCDay(), Math.ceil(opening.getUTCDate() / 7)]).toEqual([0, 2]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("a festival with no rule shows its usual period in each of its months, after dated ones", () => {
  for (const month of [3, 4]) {
    expect(find("castle-cherry", 2027, month)).toMatchObject({
      dates: null,
      dateLabel: "보통 3월 말–4월 초",
    });
  }
  expect(find("castle-cherry", 2027, 5)).toBeUndefined();
  expect(festivalsOfMonth(2027, 3).map(({ dates }) => dates?.start)).toEqual([
    "2027-03-14",
    "2027-03-21",
    undefined,
    undefined,
    undefined,
  ]);
});

test("a festival across New Year is listed on both sides with the same dates", () => {
  const festivals = [{ ...FESTIVALS[0], rule: { kind: "fixed", from: "12-31", to: "01-03" } }];
  const expected = [
    { dates: { start: "2027-12-31", end: "2028-01-03" }, dateLabel: "12월 31일–1월 3일" },
  ];
  expect(festivalsOfMonth(2027, 12, festivals)).toMatchObject(expected);
  expect(festivalsOfMonth(2028, 1, festivals)).toMatchObject(expected);
  expect(festivalsOfMonth(2028, 2, festivals)).toEqual([]);
});

test.each([
  ["toka-ebisu", "2027-01-11", "2027-01-09"],
  ["toka-ebisu", "2027-01-12", "2028-01-09"],
  ["shitennoji-market", "2027-12-31", "2028-01-21"],
])("the upcoming %s on %s starts on %s", (id, today, start) => {
  expect(upcomingFestival(id, today).dates.start).toBe(start);
});

test("an upcoming festival without a rule gets no date, and an unknown one is not found", () => {
  expect(upcomingFestival("mint-cherry", "2027-08-01").dates).toBeNull();
  expect(upcomingFestival("nothing", "2027-08-01")).toBeUndefined();
});

test.each([
  ["kangetsu", 2027, [9]],
  ["mozu-tsukimi", 2027, [9]],
  ["kangetsu", 2028, [10]],
])("%s in %i is listed in the months %j", (id, year, expected) => {
  expect(MONTHS.filter((month) => find(id, year, month))).toEqual(expected);
});

test("every mid-autumn date is 8/15 in ICU's Korean lunar calendar", () => {
  const formatter = new Intl.DateTimeFormat("en-u-ca-dangi", {
    month: "numeric",
    day: "numeric",
    timeZone: "Asia/Tokyo",
  });
  const lunarDates = Object.entries(MID_AUTUMN_DATES).map(([year, date]) =>
    formatter.format(new Date(`${year}-${date}T12:00+09:00`)),
  );
  expect(new Set(lunarDates)).toEqual(new Set(["8/15"]));
});
