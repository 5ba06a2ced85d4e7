import type { IconName } from "@/constants/icons";
import type { Hue, Tone } from "@/constants/palette";
import { CATEGORY_TILES, PUBLIC_PLACE_TILES } from "@/constants/places";
import {
  getPublicPlaceHours,
  isMedicalPlace,
  KOREAN_SUPPORT_LABELS,
  PUBLIC_PLACE_KIND_LABELS,
} from "@/content/places/publicPlaces";
import type { PublicPlace } from "@/content/places/types";
import type { Department } from "@/contract/departments";
import { metresBetween, type Point } from "@/contract/geography";
import type { Instant } from "@/contract/japanTime";
import { getOpeningState, type OpeningHours } from "@/contract/openingHours";
import { CATEGORY_NAMES, type PlacePin, type PlaceSummary } from "@/contract/places";

/** What a row, a pin and a header show of a member's listing or of a public place. */
export interface PlaceEntry {
  id: string;
  isPublic: boolean;
  name: string;
  kindLabel: string;
  address: string;
  position: Point | null;
  hours: OpeningHours | null;
  hoursByDepartment?: PublicPlace["hoursByDepartment"];
  /** A clinic whose hours are unknown says so in its row. */
  needsHoursWarning: boolean;
  tile: { icon: IconName; hue: Hue };
  koreanBadge?: { label: string; tone?: Tone };
  photoUrl?: string | null;
  missingWord?: string;
}

const OPENING_RANKS = { open: 0, closing_soon: 0, unknown: 1, closed: 2 };

export function createListingEntry(place: PlacePin & Partial<PlaceSummary>): PlaceEntry {
  return {
    id: place.id,
    isPublic: false,
    name: place.name,
    kindLabel: CATEGORY_NAMES[place.category],
    address: place.address ?? "",
    position: { lat: place.lat, lng: place.lng },
    hours: place.opening_hours ?? null,
    needsHoursWarning: place.category === "hospital" && place.opening_hours === null,
    tile: CATEGORY_TILES[place.category],
    koreanBadge: place.korean_spoken ? { label: "한국어" } : undefined,
    photoUrl: place.photo_url,
    missingWord: place.missing_word,
  };
}

/** A clinic without known Korean support says so, since it is listed among those that have it. */
function getKoreanBadge(place: PublicPlace): PlaceEntry["koreanBadge"] {
  const koreanSupport = place.koreanSupport?.[0];
  if (koreanSupport) return { label: KOREAN_SUPPORT_LABELS[koreanSupport] };
  return isMedicalPlace(place) ? { label: "한국어 미확인", tone: "muted" } : undefined;
}

/** With `department`, the entry has that department's hours. */
export function createPublicEntry(place: PublicPlace, department?: Department): PlaceEntry {
  const hours = getPublicPlaceHours(place, department);
  return {
    id: place.id,
    isPublic: true,
    name: place.name_ko,
    kindLabel: PUBLIC_PLACE_KIND_LABELS[place.kind],
    address: place.address,
    position: place.position,
    hours,
    hoursByDepartment: department ? undefined : place.hoursByDepartment,
    needsHoursWarning: isMedicalPlace(place) && !hours,
    tile: PUBLIC_PLACE_TILES[place.kind],
    koreanBadge: getKoreanBadge(place),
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

/** The hours of `entry` and of its departments. It counts as open during any of them. */
export function listEntryHours({
  hours,
  hoursByDepartment = {},
}: PlaceEntry): (OpeningHours | null)[] {
  return [hours, ...Object.values(hoursByDepartment)];
}

/** A stable sort: open at `now`, then unknown, then closed. */
export function sortOpenFirst(entries: PlaceEntry[], now: Instant): PlaceEntry[] {
  const getRank = (hours: OpeningHours | null): number =>
    OPENING_RANKS[getOpeningState(hours, now).status];
  return sortByKey(entries, (entry) => Math.min(...listEntryHours(entry).map(getRank)));
}

function sortByKey(entries: PlaceEntry[], getKey: (entry: PlaceEntry) => number): PlaceEntry[] {
  return entries
    .map((entry) => ({ entry, key: getKey(entry) }))
    .sort((left, right) => left.key - right.key)
    .map(({ entry }) => entry);
}
