import { timeField } from "@/contract/planTime";

test.each(["00:00", "09:30", "23:59"])("%s is a valid time", (time) => {
  expect(timeField.parse(time)).toBe(time);
});

test("an empty string parses as null", () => {
  expect(timeField.parse("")).toBeNull();
});

test.each(["24:00", "12:60", "9:30", "1시", "저녁 12시"])("%s is rejected", (input) => {
  expect(timeField.safeParse(input).success).toBe(false);
});
