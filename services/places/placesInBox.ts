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

/** Coarsens a coordinate of the user's position before it is sent. */
export function roundToGrid(degrees: number): number {
  return Math.round(degrees / GRID_DEGREES) * GRID_DEGREES;
}

/** Returns a range that contains `min` to `max` and has its midpoint on the grid. */
function expandToGrid(min: number, max: number): [number, number] {
  const midpoint = roundToGrid((min + max) / 2);
  const cellCount = Math.ceil((max - min) / GRID_DEGREES) + 1;
  const halfSpan = (cellCount * GRID_DEGREES) / 2;
  return [midpoint - halfSpan, midpoint + halfSpan];
}

/** Returns the `bbox` parameter for the part of `area` in the prefecture, or null without one. */
function formatBbox(area: Box): string | null {
  const west = Math.max(area.west, OSAKA_PREFECTURE.west);
  const south = Math.max(area.south, OSAKA_PREFECTURE.south);
  const east = Math.min(area.east, OSAKA_PREFECTURE.east);
  const north = Math.min(area.north, OSAKA_PREFECTURE.north);
  const edges = [west, south, east, north].map((degrees) => degrees.toFixed(6));
  return west <= east && south <= north ? edges.join() : null;
}

/** Covers `area` around a rounded centre, since `area` may be centred on the user. */
function formatCoarseBbox(area: Box): string | null {
  const [west, east] = expandToGrid(area.west, area.east);
  const [south, north] = expandToGrid(area.south, area.north);
  return formatBbox({ west, south, east, north });
}

export function overlapsPrefecture(area: Box): boolean {
  return formatBbox(area) !== null;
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

/** Requests every page of verified places in `area`, which must not reveal the user's position. */
export async function loadPlacesInBox(
  api: Api,
  area: Box,
  filters: PlaceFilters,
  signal?: AbortSignal,
): Promise<PlaceSummary[]> {
  const bbox = formatBbox(area);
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
