/** A position in degrees. */
export interface Point {
  lat: number;
  lng: number;
}

/** An area between two parallels and two meridians, its edges included. */
export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The prefecture's outermost points, rounded outwards. */
export const OSAKA_PREFECTURE: Box = { west: 135.09, south: 34.27, east: 135.75, north: 35.06 };

export function isInBox({ lat, lng }: Point, box: Box): boolean {
  return lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;
}

export const EARTH_RADIUS_METRES = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The distance along the earth's surface, by the haversine formula. */
export function metresBetween(from: Point, to: Point): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const sum = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(sum)));
}
