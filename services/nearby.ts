import { boxAround, metresBetween, NAMBA_STATION, type Point } from "@/contract/geography";
import type { PlaceSummary } from "@/contract/places";

import type { Api } from "./api/client";
import type { Fix } from "./location";
import { loadPlacesAround } from "./placesInBox";

export const NEARBY_METRES = 1500;

/** Keeps floating point from dropping a place that stands exactly on the edge. */
const EDGE_METRES = 1e-6;
const CENTRAL_COUNT = 10;
/** The last takes in the whole prefecture. */
const CENTRAL_RADII = [NEARBY_METRES, 100_000];

type MeasuredPlace = PlaceSummary & { metres: number };

export interface Nearby {
  /** Nearest first. */
  places: MeasuredPlace[];
  /** Why these are the places nearest Namba Station, and not those around the user. */
  fallback?: "off" | "no_fix" | "none_in_range";
}

async function placesWithin(api: Api, centre: Point, radius: number): Promise<MeasuredPlace[]> {
  const candidates = await loadPlacesAround(api, boxAround(centre, radius), {});
  return candidates
    .map((place) => ({ ...place, metres: metresBetween(centre, place) }))
    .filter(({ metres }) => metres <= radius + EDGE_METRES)
    .sort((one, other) => one.metres - other.metres);
}

async function centralPlaces(api: Api): Promise<MeasuredPlace[]> {
  let places: MeasuredPlace[] = [];
  for (const radius of CENTRAL_RADII) {
    places = await placesWithin(api, NAMBA_STATION, radius);
    if (places.length >= CENTRAL_COUNT) break;
  }
  return places.slice(0, CENTRAL_COUNT);
}

export async function findNearby(api: Api, fix: Fix): Promise<Nearby> {
  if (typeof fix === "string") return { places: await centralPlaces(api), fallback: fix };
  const places = await placesWithin(api, fix, NEARBY_METRES);
  if (places.length > 0) return { places };
  return { places: await centralPlaces(api), fallback: "none_in_range" };
}
