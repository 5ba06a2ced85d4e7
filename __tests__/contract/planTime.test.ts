import { timeField } from "@/contract/planTime";

test.each([
  ["", null],
  ["9", "09:00"],
  ["930", "09:30"],
  ["１４：３０", "14:30"],
  ["14시 5분", "14:05"],
  ["오후 2시 반", "14:30"],
  ["오전 12시", "00:00"],
  ["낮 11시", "11:00"],
  ["밤 12시", "00:00"],
  ["午後3時", "15:00"],
  ["2:30 PM", "14:30"],
  ["정오", "12:00"],
])("%j parses as %j", (input, expected) => {
  expect(timeField.parse(input)).toBe(expected);
});

test.each(["25시", "12:60", "오전 14시", "점심쯤"])("%j is rejected", (input) => {
  expect(timeField.safeParse(input).success).toBe(false);
});
