import { type Box, OSAKA_PREFECTURE } from "@/contract/geography";
import { listPlaces, type PlaceFilters, type PlaceSummary } from "@/contract/places";

import type { Api } from "./api/client";

/** In degrees: about a kilometre. */
const GRID = 0.01;
const HALF_GRID = GRID / 2;

/** A range that holds the given one, and tells its middle no more exactly than the grid. */
function blur(low: number, high: number): [number, number] {
  const middle = Math.round((low + high) / 2 / GRID) * GRID;
  const reach = (Math.ceil((high - low) / GRID) + 1) * HALF_GRID;
  return [middle - reach, middle + reach];
}

/**
 * What to ask the server for an area that may be centred on the user: a larger box around a rounded
 * centre. Null when it lies outside the prefecture, where no place is.
 */
export function coarseBbox(area: Box): string | null {
  const [left, right] = blur(area.west, area.east);
  const [bottom, top] = blur(area.south, area.north);
  const west = Math.max(left, OSAKA_PREFECTURE.west);
  const south = Math.max(bottom, OSAKA_PREFECTURE.south);
  const east = Math.min(right, OSAKA_PREFECTURE.east);
  const north = Math.min(top, OSAKA_PREFECTURE.north);
  const edges = [west, south, east, north].map((degrees) => degrees.toFixed(3));
  return west <= east && south <= north ? edges.join() : null;
}

/** Every verified place in the area, however many pages that takes, and some beyond its edges. */
export async function loadPlacesAround(
  api: Api,
  area: Box,
  filters: PlaceFilters,
  signal?: AbortSignal,
): Promise<PlaceSummary[]> {
  const bbox = coarseBbox(area);
  if (!bbox) return [];
  const places: PlaceSummary[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.call(listPlaces, { query: { ...filters, bbox, cursor } }, { signal });
    places.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return places;
}
