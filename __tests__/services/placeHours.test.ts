import { createHours, MON_TO_FRI } from "@/content/places/hours";
import { PUBLIC_PLACES } from "@/content/places/publicPlaces";
import { formatHours } from "@/contract/hoursFormat";
import { openingHoursField } from "@/contract/openingHours";
import {
  createHoursDraft,
  hoursDraftSchema,
  insertBreak,
  toggleScheduleDay,
} from "@/services/places/hoursDraft";
import { formatOpeningState } from "@/services/places/openingStateFormat";

const HOURS = createHours([MON_TO_FRI, "09:00-12:00", "16:00-19:00"], [["sat"], "22:00-05:00"]);

test.each([
  ["2027-01-19T09:00", "영업 중", "12:00까지"],
  ["2027-01-19T11:45", "곧 마감", "12:00까지"],
  ["2027-01-19T13:00", "닫힘", "16:00에 열어요"],
  ["2027-01-19T20:00", "닫힘", "내일 09:00에 열어요"],
  ["2027-01-23T23:00", "영업 중", "내일 05:00까지"],
  ["2027-01-11T10:00", "영업시간 확인 필요", undefined],
])("at %s in Japan a row says %s, %s", (time, label, detail) => {
  const text = formatOpeningState(HOURS, `${time}+09:00`);
  expect([text.label, text.detail]).toEqual([label, detail]);
});

test("weekdays with equal periods share a line", () => {
  expect(formatHours(HOURS).split("\n")).toEqual([
    "월–금 09:00–12:00, 16:00–19:00",
    "토 22:00–다음 날 05:00",
    "일 휴무",
    "공휴일 확인 필요",
    "연말연시 확인 필요",
  ]);
});

describe("the hours form", () => {
  test("saves the hours of every public place unchanged", () => {
    const schedules = PUBLIC_PLACES.flatMap((place) => [
      place.hours,
      ...Object.values(place.hoursByDepartment ?? {}),
    ]);
    for (const hours of schedules.filter(Boolean))
      expect(hoursDraftSchema.parse(createHoursDraft(hours))).toEqual(
        openingHoursField.parse(hours),
      );
  });

  test("moves a day from one schedule to another", () => {
    const schedules = toggleScheduleDay(createHoursDraft(HOURS).schedules, 1, "fri");
    expect(schedules.map(({ days }) => days.join())).toEqual(["mon,tue,wed,thu", "sat,fri"]);
  });

  test("inserts a break in the middle of a range", () => {
    expect(insertBreak({ opens: "09:00", closes: "19:00" })).toEqual([
      { opens: "09:00", closes: "14:00" },
      { opens: "15:00", closes: "19:00" },
    ]);
  });

  test("inserts the break of an overnight range before midnight", () => {
    expect(insertBreak({ opens: "18:00", closes: "05:00" })).toEqual([
      { opens: "18:00", closes: "22:00" },
      { opens: "23:00", closes: "05:00" },
    ]);
  });

  test("says where to enter a reopening after midnight", () => {
    const ranges = [
      { opens: "18:00", closes: "23:30" },
      { opens: "00:30", closes: "05:00" },
    ];
    const draft = { ...createHoursDraft(null), schedules: [{ days: ["fri"], ranges }] };
    expect(hoursDraftSchema.safeParse(draft).error.issues[0].message).toContain("다음 요일");
  });

  test("refuses a schedule without days", () => {
    const draft = createHoursDraft(HOURS);
    const schedules = toggleScheduleDay(draft.schedules, 1, "sat");
    expect(hoursDraftSchema.safeParse({ ...draft, schedules }).success).toBe(false);
  });
});
