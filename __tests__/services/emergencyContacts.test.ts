import { CALL_SCRIPT } from "@/content/learning/callScript";
import { HELP_CARDS } from "@/content/learning/helpCards";
import { arrangeContacts } from "@/services/emergency/contacts";

const OFFICE_NUMBER = "06-4256-2345";
const NIGHT_NUMBER = "090-3050-0746";
const SATURDAY_NOON = "2027-01-09T12:00+09:00";

const getNumbers = (contacts) => contacts.map(({ number }) => number);

test.each([
  ["before opening", "2027-01-08T08:59", NIGHT_NUMBER],
  ["at opening", "2027-01-08T09:00", OFFICE_NUMBER],
  ["just before closing", "2027-01-08T15:59", OFFICE_NUMBER],
  ["at closing", "2027-01-08T16:00", NIGHT_NUMBER],
  ["on a Saturday", "2027-01-09T12:00", NIGHT_NUMBER],
  ["on a Japanese holiday", "2027-01-11T11:00", NIGHT_NUMBER],
  ["on a Korean national day", "2027-03-01T11:00", NIGHT_NUMBER],
  ["on a Korean substitute holiday", "2027-08-16T11:00", NIGHT_NUMBER],
  ["on the day after it", "2027-08-17T11:00", OFFICE_NUMBER],
])("the consulate's button %s (%s) dials %s", (_, japanTime, expected) => {
  const { mainContacts } = arrangeContacts([], `${japanTime}+09:00`);
  expect(getNumbers(mainContacts)).toEqual(["119", "110", expected]);
});

test("the office stays listed out of hours", () => {
  expect(getNumbers(arrangeContacts([], SATURDAY_NOON).supportContacts)).toContain(OFFICE_NUMBER);
});

test("a configured night number reaches the consulate's button", () => {
  const overrides = [{ id: "consulate_night", number: "090-0000-0000" }];
  expect(getNumbers(arrangeContacts(overrides, SATURDAY_NOON).mainContacts)).toContain(
    "090-0000-0000",
  );
});

test.each([
  ["평일 09:00–17:00", "16:30", OFFICE_NUMBER],
  ["평일 ９：００～１７：００", "16:30", OFFICE_NUMBER],
  ["평일 9:00 - 12:00, 13:30 - 16:00", "12:30", NIGHT_NUMBER],
])(
  "with the configured hours %s, the consulate's button at %s dials %s",
  (hours, time, expected) => {
    const overrides = [{ id: "consulate", number: OFFICE_NUMBER, hours }];
    const { mainContacts } = arrangeContacts(overrides, `2027-01-08T${time}+09:00`);
    expect(getNumbers(mainContacts)).toContain(expected);
  },
);

describe("the 119 script", () => {
  const scriptIds = CALL_SCRIPT.flatMap(({ cardIds }) => cardIds);

  test("includes every card of its group", () => {
    expect(
      HELP_CARDS.filter(({ id, group }) => group === "call_119" && !scriptIds.includes(id)),
    ).toEqual([]);
  });

  test("refers only to existing cards", () => {
    expect(HELP_CARDS.map(({ id }) => id)).toEqual(expect.arrayContaining(scriptIds));
  });
});
