import type { Box, Point } from "@/contract/geography";
import { boxAround } from "@/services/map/geometry";
import type { MapPin } from "@/services/map/map";

import type { PlaceEntry } from "./placeEntry";

/** From Tennoji north to Umeda, and east to Tsuruhashi. */
export const CENTRAL_OSAKA: Box = { west: 135.475, south: 34.64, east: 135.545, north: 34.712 };

const STREET_LEVEL_RADIUS_METRES = 300;

/** Returns a map area around `point` that is small enough to tell buildings apart. */
export function getStreetLevelBox(point: Point): Box {
  return boxAround(point, STREET_LEVEL_RADIUS_METRES);
}

/** Returns a pin for each of `entries` that has a position. */
export function createEntryPins(entries: PlaceEntry[]): MapPin[] {
  return entries.flatMap(({ id, name, tile, position }) =>
    position ? [{ id, label: name, mark: tile.icon, hue: tile.hue, ...position }] : [],
  );
}
