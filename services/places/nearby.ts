import { metresBetween, type Point } from "@/contract/geography";
import type { Page } from "@/contract/paging";
import {
  listNearestPlaces,
  type NearbyFilters,
  NEAREST_ORDER_TOLERANCE,
  type PlaceSummary,
} from "@/contract/places";
import type { Api } from "@/services/api/client";
import { boxAround, NAMBA_STATION } from "@/services/map/geometry";
import { type Fix, type FixFailure, isFixFailure } from "@/services/map/location";

import { overlapsPrefecture, roundToGrid } from "./placesInBox";

export const NEARBY_RADIUS_METRES = 1500;

/** Keeps floating-point error from excluding a place at exactly the radius. */
const MAX_DISTANCE_METRES = NEARBY_RADIUS_METRES + 1e-6;
const FALLBACK_PLACE_COUNT = 10;
const MIN_PAGE_SIZE = 10;
/** Stopping at a smaller radius would tell the server that the user is within it. */
const MIN_LOADED_RADIUS_METRES = 500;

export type FallbackReason = FixFailure | "none_in_range";

export interface NearbyPlace extends PlaceSummary {
  distanceMetres: number;
  /** Set when `distanceMetres` is measured from Namba Station instead of from the user. */
  fallbackReason?: FallbackReason;
}

/** `items` are sorted by `distanceMetres`. */
export interface NearbyPage extends Page<NearbyPlace> {
  /** Loaded places that a place of a later response may precede. */
  deferredItems: NearbyPlace[];
}

type NearestLoader = (origin: Point, cursor?: string) => Promise<Page<PlaceSummary>>;

function sortByDistance(places: readonly PlaceSummary[], origin: Point): NearbyPlace[] {
  return places
    .map((place) => ({ ...place, distanceMetres: metresBetween(origin, place) }))
    .sort((left, right) => left.distanceMetres - right.distanceMetres);
}

/**
 * The server receives only a rounded `position`, and lists places outwards from there. A place is
 * returned once the loaded circle contains every place that could be nearer to `position`.
 */
async function loadPageAround(
  loadNearest: NearestLoader,
  position: Point,
  previousPage?: NearbyPage,
): Promise<NearbyPage> {
  const gridPoint = { lat: roundToGrid(position.lat), lng: roundToGrid(position.lng) };
  const offsetMetres = metresBetween(position, gridPoint);
  let candidates = previousPage?.deferredItems ?? [];
  let cursor = previousPage?.next_cursor ?? undefined;
  while (true) {
    const { items: loadedItems, next_cursor } = await loadNearest(gridPoint, cursor);
    candidates = sortByDistance([...candidates, ...loadedItems], position).filter(
      (place) => place.distanceMetres <= MAX_DISTANCE_METRES,
    );
    const loadedRadiusMetres =
      metresBetween(gridPoint, loadedItems.at(-1) ?? gridPoint) * (1 - NEAREST_ORDER_TOLERANCE);
    const completeRadiusMetres = loadedRadiusMetres - offsetMetres;
    if (!next_cursor || completeRadiusMetres >= MAX_DISTANCE_METRES)
      return { items: candidates, deferredItems: [], next_cursor: null };

    const items = candidates.filter((place) => place.distanceMetres <= completeRadiusMetres);
    if (items.length >= MIN_PAGE_SIZE && loadedRadiusMetres >= MIN_LOADED_RADIUS_METRES)
      return { items, deferredItems: candidates.slice(items.length), next_cursor };
    cursor = next_cursor;
  }
}

async function loadFallbackPage(
  loadNearest: NearestLoader,
  fallbackReason: FallbackReason,
): Promise<NearbyPage> {
  const page = await loadNearest(NAMBA_STATION);
  const items = sortByDistance(page.items, NAMBA_STATION)
    .slice(0, FALLBACK_PLACE_COUNT)
    .map((place) => ({ ...place, fallbackReason }));
  return { items, deferredItems: [], next_cursor: null };
}

/** Loads the page of places around `fix` that follows `previousPage`, or the first one. */
export async function loadNearbyPage(
  api: Api,
  fix: Fix,
  filters: NearbyFilters,
  { previousPage, signal }: { previousPage?: NearbyPage; signal?: AbortSignal } = {},
): Promise<NearbyPage> {
  const loadNearest: NearestLoader = (origin, cursor) =>
    api.call(listNearestPlaces, { query: { ...filters, ...origin, cursor } }, { signal });

  if (isFixFailure(fix)) return loadFallbackPage(loadNearest, fix);
  if (overlapsPrefecture(boxAround(fix, NEARBY_RADIUS_METRES))) {
    const page = await loadPageAround(loadNearest, fix, previousPage);
    if (previousPage || page.items.length > 0) return page;
  }
  return loadFallbackPage(loadNearest, "none_in_range");
}
