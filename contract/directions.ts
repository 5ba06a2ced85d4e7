import type { Point } from "./geography";

/** Coordinates, or a name or address for the map app to search for. */
export type Waypoint = Point | string;

type TravelMode = "transit" | "walking";

export function encodeWaypoint(waypoint: Waypoint): string {
  return typeof waypoint === "string"
    ? encodeURIComponent(waypoint)
    : `${waypoint.lat},${waypoint.lng}`;
}

/**
 * A Google Maps link from `origin`, or without one from the user's position. `mode` defaults to
 * transit if there is an `origin`, and otherwise to the map app's own choice.
 */
export function buildDirectionsUrl(
  destination: Waypoint,
  origin?: Waypoint,
  mode: TravelMode | undefined = origin ? "transit" : undefined,
): string {
  const encode = (waypoint: Waypoint): string => encodeWaypoint(waypoint).replace(",", "%2C");
  let url = `https://www.google.com/maps/dir/?api=1&destination=${encode(destination)}`;
  if (origin) url += `&origin=${encode(origin)}`;
  if (mode) url += `&travelmode=${mode}`;
  return url;
}
