import { getExactTerms } from "@/content/glossary/exactTerms";
import { foldDocument, hasAllTerms } from "@/content/glossary/searchDocument";
import { getPublicPlaceDocument, PLACE_TAGS } from "@/content/places/placeDocument";
import { isMedicalPlace, PUBLIC_PLACES } from "@/content/places/publicPlaces";
import { type Station, STATIONS } from "@/content/places/stations";
import type { PublicPlace } from "@/content/places/types";
import type { Instant } from "@/contract/japanTime";
import { getSearchKey } from "@/contract/matching";
import type { PlaceFilters } from "@/contract/places";

import { createPublicEntry, type PlaceEntry } from "./placeEntry";
import { matchesOpeningFilters } from "./placeFilters";

const foldedDocumentsById: Record<string, string> = {};

function getFoldedDocument(place: PublicPlace): string {
  return (foldedDocumentsById[place.id] ??= foldDocument(getPublicPlaceDocument(place)));
}

/** Applies the filters of GET /places to the public places. Only medical ones have a category. */
export function findPublicEntries(filters: PlaceFilters, now: Instant): PlaceEntry[] {
  const { q, category, korean_spoken, department } = filters;
  const terms = q ? getExactTerms(q, PLACE_TAGS) : undefined;
  return PUBLIC_PLACES.filter((place) => {
    if (category && !(category === "hospital" && isMedicalPlace(place))) return false;
    if (korean_spoken && !place.koreanSupport?.length) return false;
    if (department && !place.departments?.includes(department)) return false;
    return !terms || hasAllTerms(getFoldedDocument(place), terms);
  })
    .map((place) => createPublicEntry(place, department))
    .filter(({ hours }) => matchesOpeningFilters(hours, filters, now));
}

let stationsByKey: Map<string, Station> | undefined;

/** Returns the station that `query` names, with or without the suffix 역 or 駅. */
export function findStationByName(query: string): Station | undefined {
  // A name is set after all aliases, so it wins over another station's alias.
  stationsByKey ??= new Map([
    ...STATIONS.flatMap((station) =>
      station.aliases.map((alias) => [getSearchKey(alias), station] as const),
    ),
    ...STATIONS.flatMap((station) =>
      [station.name_ko, station.name_ja].map((name) => [getSearchKey(name), station] as const),
    ),
  ]);
  return stationsByKey.get(getSearchKey(query).replace(/[역駅]$/, ""));
}
