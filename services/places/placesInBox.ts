import { type Box, OSAKA_PREFECTURE } from "@/contract/geography";
import type { Page } from "@/contract/paging";
import {
  listPlacePins,
  listPlaces,
  type PlaceFilters,
  type PlacePin,
  type PlaceSummary,
} from "@/contract/places";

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

async function loadAllPages<Item>(
  loadPage: (cursor?: string) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await loadPage(cursor);
    items.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  return items;
}

/** Requests every page of verified places in `bbox`. A null `bbox` contains none. */
export async function loadPlacesInBox(
  api: Api,
  bbox: string | null,
  filters: PlaceFilters,
  signal?: AbortSignal,
): Promise<PlaceSummary[]> {
  if (!bbox) return [];
  return loadAllPages((cursor) =>
    api.call(listPlaces, { query: { ...filters, bbox, cursor } }, { signal }),
  );
}

interface PinArea {
  bbox: string;
  /** Zooming in cannot shrink `bbox` any further. */
  isSmallest: boolean;
}

/** Returns null when `viewport` lies outside the prefecture. */
export function getPinArea(viewport: Box): PinArea | null {
  const bbox = formatCoarseBbox(viewport);
  const spanDegrees = Math.max(viewport.east - viewport.west, viewport.north - viewport.south);
  return bbox ? { bbox, isSmallest: spanDegrees <= GRID_DEGREES } : null;
}

/** Requests one page of pins, or every page of the smallest area, so that zooming in reveals each place. */
export async function loadPins(
  api: Api,
  area: PinArea | null,
  filters: PlaceFilters,
  signal?: AbortSignal,
): Promise<Page<PlacePin>> {
  if (!area) return { items: [], next_cursor: null };
  const loadPage = (cursor?: string): Promise<Page<PlacePin>> =>
    api.call(listPlacePins, { query: { ...filters, bbox: area.bbox, cursor } }, { signal });
  return area.isSmallest ? { items: await loadAllPages(loadPage), next_cursor: null } : loadPage();
}
