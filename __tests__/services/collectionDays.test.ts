import {
  buildCollectionReminders,
  formatCollectionDate,
  listCollections,
} from "@/services/waste/collectionDays";

const [SUNDAY, TUESDAY, FRIDAY] = [0, 2, 5];
const FRIDAY_DATE = "2027-01-08";

function getUpcomingDates(weekdaysByStream, startDate, count = 1) {
  return listCollections(weekdaysByStream, startDate, count).map(({ date }) => date);
}

test("there is no collection until a weekday is set", () => {
  expect(getUpcomingDates({ regular: [] }, FRIDAY_DATE)).toEqual([]);
});

test("the next collection can be in the following week", () => {
  expect(getUpcomingDates({ regular: [TUESDAY] }, FRIDAY_DATE)).toEqual(["2027-01-12"]);
});

test("a collection on `startDate` is included", () => {
  expect(getUpcomingDates({ plastic: [FRIDAY] }, FRIDAY_DATE, 2)).toEqual([
    FRIDAY_DATE,
    "2027-01-15",
  ]);
});

test.each([
  ["2027-01-08", /^오늘$/],
  ["2027-01-09", /^내일$/],
  ["2027-01-12", /1월 12일 \(화\)$/],
])("the collection date %s is formatted relative to today", (date, expected) => {
  expect(formatCollectionDate(date, FRIDAY_DATE)).toMatch(expected);
});

test("a reminder occurs at 20:00 Japan time on the day before", () => {
  const [reminder] = buildCollectionReminders({ regular: [SUNDAY] }, FRIDAY_DATE);
  expect(reminder.occursAt).toEqual(new Date("2027-01-09T20:00:00+09:00"));
});

test("streams on the same weekday share one reminder", () => {
  const weekdaysByStream = { regular: [TUESDAY, FRIDAY], plastic: [TUESDAY] };
  const reminders = buildCollectionReminders(weekdaysByStream, FRIDAY_DATE);
  expect(reminders.slice(0, 2).map(({ body }) => body)).toEqual([
    "일반 쓰레기, 플라스틱",
    "일반 쓰레기",
  ]);
});

test("there is no collection on 1 to 3 January", () => {
  const everyDay = { regular: [0, 1, 2, 3, 4, 5, 6] };
  expect(getUpcomingDates(everyDay, "2026-12-31", 2)).toEqual(["2026-12-31", "2027-01-04"]);
});

test("no reminder announces a collection on 1 January", () => {
  const [reminder] = buildCollectionReminders({ regular: [FRIDAY] }, "2026-12-28");
  expect(reminder.occursAt).toEqual(new Date("2027-01-07T20:00:00+09:00"));
});

test("only the last reminder asks the user to open the app", () => {
  const reminders = buildCollectionReminders({ regular: [TUESDAY, FRIDAY] }, FRIDAY_DATE);
  expect(reminders.filter(({ body }) => body.includes("앱을 열면"))).toEqual([reminders.at(-1)]);
});
