import { type Box, OSAKA_PREFECTURE } from "@/contract/geography";
import { listPlaces, type PlaceFilters, type PlaceSummary } from "@/contract/places";

import type { Api } from "@/services/api/client";

/** About a kilometre. */
const GRID_DEGREES = 0.01;

/** Returns a range that contains `min` to `max` and has its midpoint on the grid. */
function expandToGrid(min: number, max: number): [number, number] {
  const midpoint = Math.round((min + max) / 2 / GRID_DEGREES) * GRID_DEGREES;
  const cellCount = Math.ceil((max - min) / GRID_DEGREES) + 1;
  const halfSpan = (cellCount * GRID_DEGREES) / 2;
  return [midpoint - halfSpan, midpoint + halfSpan];
}

/**
 * Returns a `bbox` parameter that covers `area` around a rounded centre, since `area` may be centred
 * on the user. Returns null when it lies outside the prefecture.
 */
export function formatCoarseBbox(area: Box): string | null {
  const [left, right] = expandToGrid(area.west, area.east);
  const [bottom, top] = expandToGrid(area.south, area.north);
  const west = Math.max(left, OSAKA_PREFECTURE.west);
  const south = Math.max(bottom, OSAKA_PREFECTURE.south);
  const east = Math.min(right, OSAKA_PREFECTURE.east);
  const north = Math.min(top, OSAKA_PREFECTURE.north);
  const edges = [west, south, east, north].map((degrees) => degrees.toFixed(3));
  return west <= east && south <= north ? edges.join() : null;
}

/** Requests every page of verified places in `bbox`. A null `bbox` contains none. */
export async function loadPlacesInBox(
  api: Api,
  bbox: string | null,
  filters: PlaceFilters,
  signal?: AbortSignal,
): Promise<PlaceSummary[]> {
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
