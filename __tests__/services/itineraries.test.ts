import { existsSync } from "node:fs";

import { ITINERARIES } from "@/content/itineraries";
import { formatDuration, formatItineraryMeta } from "@/services/travel/itineraries";

test.each([
  [20, "20분"],
  [60, "1시간"],
  [75, "1시간 15분"],
])("%i minutes is formatted as %s", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test("the meta line sums the minutes of the stops", () => {
  const itinerary = { area: "미나미", stops: [{ minutes: 50 }, { minutes: 90 }] };
  expect(formatItineraryMeta(itinerary)).toBe("미나미 · 2곳 · 약 2시간 20분");
});

test.each(ITINERARIES)("$id has a cover illustration", ({ id }) => {
  expect(existsSync(`assets/itineraries/${id}.svg`)).toBe(true);
});
