import type { Point } from "./geography";

/** Coordinates, or a name or address for the map app to search for. */
export type Waypoint = Point | string;

export function encodeWaypoint(waypoint: Waypoint): string {
  return typeof waypoint === "string"
    ? encodeURIComponent(waypoint)
    : `${waypoint.lat},${waypoint.lng}`;
}

/** A Google Maps link: by transit from `origin`, or without one from the user's position. */
export function buildDirectionsUrl(destination: Waypoint, origin?: Waypoint): string {
  const encode = (waypoint: Waypoint): string => encodeWaypoint(waypoint).replace(",", "%2C");
  const url = `https://www.google.com/maps/dir/?api=1&destination=${encode(destination)}`;
  return origin ? `${url}&origin=${encode(origin)}&travelmode=transit` : url;
}
