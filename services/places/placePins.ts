import { CATEGORY_TILES } from "@/constants/places";
import type { Box, Point } from "@/contract/geography";
import type { PlaceBase } from "@/contract/places";
import { boxAround } from "@/services/map/geometry";
import type { MapPin } from "@/services/map/map";

/** From Tennoji north to Umeda, and east to Tsuruhashi. */
export const CENTRAL_OSAKA: Box = { west: 135.475, south: 34.64, east: 135.545, north: 34.712 };

const STREET_LEVEL_RADIUS_METRES = 300;

/** Returns a map area around `point` that is small enough to tell buildings apart. */
export function getStreetLevelBox(point: Point): Box {
  return boxAround(point, STREET_LEVEL_RADIUS_METRES);
}

export function createPlacePin({ id, name, category, lat, lng }: PlaceBase): MapPin {
  const { icon, hue } = CATEGORY_TILES[category];
  return { id, label: name, mark: icon, hue, lat, lng };
}
