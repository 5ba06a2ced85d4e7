import type { Box, Point } from "@/contract/geography";

export const NAMBA_STATION: Point = { lat: 34.6668, lng: 135.5003 };

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The distance along the earth's surface, by the haversine formula. */
export function metresBetween(from: Point, to: Point): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const sum = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(sum)));
}

/** The smallest box that holds every point within `metres` of the centre. */
export function boxAround({ lat, lng }: Point, metres: number): Box {
  const angle = metres / EARTH_RADIUS_METRES;
  const height = angle / RADIANS_PER_DEGREE;
  const sine = Math.sin(angle) / Math.cos(lat * RADIANS_PER_DEGREE);
  const width = Math.asin(Math.min(1, sine)) / RADIANS_PER_DEGREE;
  return { west: lng - width, south: lat - height, east: lng + width, north: lat + height };
}

/** The smallest box that holds one or more points, with `metres` to spare around each. */
export function boxHolding(points: readonly Point[], metres: number): Box {
  const boxes = points.map((point) => boxAround(point, metres));
  return {
    west: Math.min(...boxes.map((box) => box.west)),
    south: Math.min(...boxes.map((box) => box.south)),
    east: Math.max(...boxes.map((box) => box.east)),
    north: Math.max(...boxes.map((box) => box.north)),
  };
}
