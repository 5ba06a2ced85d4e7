import type { Point } from "@/contract/geography";

/** Options for `openApp` that grant the location permission and set the position. */
export function grantLocation({ lat, lng }: Point) {
  return { permissions: ["geolocation"], geolocation: { latitude: lat, longitude: lng } };
}
