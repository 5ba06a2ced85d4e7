import { MAIN_CONTACTS, SUPPORT_CONTACTS } from "@/content/emergency";
import { FESTIVALS } from "@/content/festivals";
import { ITINERARIES } from "@/content/itineraries";
import { IMMIGRATION_BUREAU, WARDS } from "@/content/wards";

// Written out a second time so that no slip of the hand can change a number unnoticed.
test("the emergency numbers are the published ones", () => {
  expect([...MAIN_CONTACTS, ...SUPPORT_CONTACTS].map(({ id, number }) => [id, number])).toEqual([
    ["fire_ambulance", "119"],
    ["police", "110"],
    ["consulate", "06-4256-2345"],
    ["consulate_night", "090-3050-0746"],
    ["consular_call_center", "+82-2-3210-0404"],
    ["nurse_line", "06-6582-7119"],
    ["child_nurse_line", "06-6765-3650"],
    ["visitor_hotline", "050-3816-2787"],
  ]);
});

test("each of the 24 wards has its own id", () => {
  expect(new Set(WARDS.map(({ id }) => id)).size).toBe(24);
});

test("every office and itinerary stop lies in or next to Osaka City", () => {
  const pins = [
    IMMIGRATION_BUREAU,
    ...WARDS.map(({ office }) => office),
    ...ITINERARIES.flatMap(({ stops }) => stops),
  ];
  expect(
    pins.filter(({ lat, lng }) => !(lat > 34.58 && lat < 34.87 && lng > 135.4 && lng < 135.6)),
  ).toEqual([]);
});

test("every festival's pin lies between Kishiwada and Kyoto", () => {
  const pins = FESTIVALS.filter(({ lat, lng }) => lat || lng);
  expect(
    pins.filter(({ lat, lng }) => !(lat > 34.4 && lat < 35.1 && lng > 135.3 && lng < 135.8)),
  ).toEqual([]);
});

test("each itinerary goes from stop to stop in walks of about a kilometre at most", () => {
  for (const { stops } of ITINERARIES) {
    const degrees = stops
      .slice(1)
      .map(({ lat, lng }, at) => Math.hypot(lat - stops[at].lat, lng - stops[at].lng));
    expect(stops.length).toBeGreaterThanOrEqual(5);
    expect(Math.max(...degrees)).toBeLessThan(0.01);
  }
});
