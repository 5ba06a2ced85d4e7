import type { IconName } from "@/constants/icons";
import type { Hue } from "@/constants/palette";
import { CATEGORY_TILES, PUBLIC_PLACE_TILES } from "@/constants/places";
import {
  getPublicPlaceHours,
  KOREAN_SUPPORT_LABELS,
  PUBLIC_PLACE_KIND_LABELS,
} from "@/content/places/publicPlaces";
import type { PublicPlace } from "@/content/places/types";
import type { Department } from "@/contract/departments";
import { metresBetween, type Point } from "@/contract/geography";
import type { Instant } from "@/contract/japanTime";
import { getOpeningState, type OpeningHours } from "@/contract/openingHours";
import { CATEGORY_NAMES, type PlaceBase, type PlaceSummary } from "@/contract/places";

/** What a row, a pin and a header show of a member's listing or of a public place. */
export interface PlaceEntry {
  id: string;
  isPublic: boolean;
  name: string;
  kindLabel: string;
  address: string;
  position: Point | null;
  hours: OpeningHours | null;
  tile: { icon: IconName; hue: Hue };
  koreanLabel?: string;
  photoUrl?: string | null;
  missingWord?: string;
}

const OPENING_RANKS = { open: 0, closing_soon: 0, unknown: 1, closed: 2 };

export function createListingEntry(
  place: Omit<PlaceBase, "status"> & Partial<PlaceSummary>,
): PlaceEntry {
  return {
    id: place.id,
    isPublic: false,
    name: place.name,
    kindLabel: CATEGORY_NAMES[place.category],
    address: place.address,
    position: { lat: place.lat, lng: place.lng },
    hours: place.opening_hours,
    tile: CATEGORY_TILES[place.category],
    koreanLabel: place.korean_spoken ? "한국어" : undefined,
    photoUrl: place.photo_url,
    missingWord: place.missing_word,
  };
}

/** With `department`, the entry has that department's hours. */
export function createPublicEntry(place: PublicPlace, department?: Department): PlaceEntry {
  const koreanSupport = place.koreanSupport?.[0];
  return {
    id: place.id,
    isPublic: true,
    name: place.name_ko,
    kindLabel: PUBLIC_PLACE_KIND_LABELS[place.kind],
    address: place.address,
    position: place.position,
    hours: getPublicPlaceHours(place, department),
    tile: PUBLIC_PLACE_TILES[place.kind],
    koreanLabel: koreanSupport && KOREAN_SUPPORT_LABELS[koreanSupport],
  };
}

export function getEntryHref({
  id,
  isPublic,
}: PlaceEntry): `/public-places/${string}` | `/place/${string}` {
  return isPublic ? `/public-places/${id}` : `/place/${id}`;
}

/** Undefined without `origin`, or for an entry that has no position. */
export function getEntryDistance({ position }: PlaceEntry, origin?: Point): number | undefined {
  return position && origin ? metresBetween(origin, position) : undefined;
}

/** Nearest first. Entries without a position come last. */
export function sortEntriesByDistance(entries: PlaceEntry[], origin: Point): PlaceEntry[] {
  return sortByKey(entries, (entry) => getEntryDistance(entry, origin) ?? Number.MAX_VALUE);
}

/** A stable sort: open at `now`, then unknown, then closed. */
export function sortOpenFirst(entries: PlaceEntry[], now: Instant): PlaceEntry[] {
  return sortByKey(entries, ({ hours }) => OPENING_RANKS[getOpeningState(hours, now).status]);
}

function sortByKey(entries: PlaceEntry[], getKey: (entry: PlaceEntry) => number): PlaceEntry[] {
  return entries
    .map((entry) => ({ entry, key: getKey(entry) }))
    .sort((left, right) => left.key - right.key)
    .map(({ entry }) => entry);
}
