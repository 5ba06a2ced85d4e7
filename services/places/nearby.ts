import { metresBetween, type Point } from "@/contract/geography";
import type { PlaceFilters, PlaceSummary } from "@/contract/places";
import type { Api } from "@/services/api/client";
import { boxAround, NAMBA_STATION } from "@/services/map/geometry";
import { type Fix, type FixFailure, isFixFailure } from "@/services/map/location";

import { formatCoarseBbox, loadPlacesInBox } from "./placesInBox";

export const NEARBY_RADIUS_METRES = 1500;

/** Keeps floating-point error from excluding a place at exactly the radius. */
const TOLERANCE_METRES = 1e-6;
const FALLBACK_PLACE_COUNT = 10;
/** The last covers the whole prefecture. */
const FALLBACK_RADII_METRES = [NEARBY_RADIUS_METRES, 6000, 100_000];

type NearbyPlace = PlaceSummary & { distanceMetres: number };

export type FallbackReason = FixFailure | "none_in_range";

export interface Nearby {
  /** Sorted by `distanceMetres`. */
  items: NearbyPlace[];
  /** Set when `items` are measured from Namba Station instead of from the user. */
  fallbackReason?: FallbackReason;
}

function sortByDistance(places: readonly PlaceSummary[], centre: Point): NearbyPlace[] {
  return places
    .map((place) => ({ ...place, distanceMetres: metresBetween(centre, place) }))
    .sort((left, right) => left.distanceMetres - right.distanceMetres);
}

export async function findNearbyPlaces(
  api: Api,
  fix: Fix,
  filters: PlaceFilters,
  signal?: AbortSignal,
): Promise<Nearby> {
  async function findPlacesWithin(centre: Point, radiusMetres: number): Promise<NearbyPlace[]> {
    const bbox = formatCoarseBbox(boxAround(centre, radiusMetres));
    const candidates = await loadPlacesInBox(api, bbox, filters, signal);
    return sortByDistance(candidates, centre).filter(
      (place) => place.distanceMetres <= radiusMetres + TOLERANCE_METRES,
    );
  }

  async function findFallbackPlaces(fallbackReason: FallbackReason): Promise<Nearby> {
    let items: NearbyPlace[] = [];
    for (const radiusMetres of FALLBACK_RADII_METRES) {
      items = await findPlacesWithin(NAMBA_STATION, radiusMetres);
      if (items.length >= FALLBACK_PLACE_COUNT) break;
    }
    return { items: items.slice(0, FALLBACK_PLACE_COUNT), fallbackReason };
  }

  if (isFixFailure(fix)) return findFallbackPlaces(fix);
  const items = await findPlacesWithin(fix, NEARBY_RADIUS_METRES);
  return items.length > 0 ? { items } : findFallbackPlaces("none_in_range");
}
