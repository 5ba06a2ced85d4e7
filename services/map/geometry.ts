import {
  type Box,
  EARTH_RADIUS_METRES,
  type Point,
  RADIANS_PER_DEGREE,
} from "@/contract/geography";

export const NAMBA_STATION: Point = { lat: 34.6668, lng: 135.5003 };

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
