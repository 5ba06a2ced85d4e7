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
