import { formatDialString } from "@/services/emergency/dialer";

test.each([
  ["０６（００００）００００", "0600000000"],
  ["+82-2-3210-0404", "+82232100404"],
  ["（＋８１） 6 0000 0000", "+81600000000"],
  ["110", "110"],
])("%s is dialed as %s", (phoneNumber, expected) => {
  expect(formatDialString(phoneNumber)).toBe(expected);
});
