import { getExactTerms, type QueryTerm } from "@/content/glossary/exactTerms";
import { getLooseTerms } from "@/content/glossary/looseTerms";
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

function filterByTerms(terms: QueryTerm[]): PublicPlace[] {
  if (terms.length === 0) return [];
  return PUBLIC_PLACES.filter((place) => hasAllTerms(getFoldedDocument(place), terms));
}

/** Callers sort by distance, so loose matches are returned only in place of exact ones. */
function searchPublicPlaces(query: string): PublicPlace[] {
  const exactMatches = filterByTerms(getExactTerms(query, PLACE_TAGS));
  return exactMatches.length > 0 ? exactMatches : filterByTerms(getLooseTerms(query, PLACE_TAGS));
}

/** Applies the filters of GET /places to the public places. Only medical ones have a category. */
export function findPublicEntries(filters: PlaceFilters, now: Instant): PlaceEntry[] {
  const { q, category, korean_spoken, department } = filters;
  const places = q ? searchPublicPlaces(q) : PUBLIC_PLACES;
  return places
    .filter((place) => {
      if (category && !(category === "hospital" && isMedicalPlace(place))) return false;
      if (korean_spoken && !place.koreanSupport?.length) return false;
      return !department || !!place.departments?.includes(department);
    })
    .map((place) => createPublicEntry(place, department))
    .filter(({ hours }) => matchesOpeningFilters(hours, filters, now));
}

let stationsByKey: Map<string, Station> | undefined;

/** Returns the station that `query` names in any spelling, with or without the suffix 역 or 駅. */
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
  const name = getSearchKey(query).replace(/[역駅]$/, "");
  const [term, ...otherTerms] = getLooseTerms(name);
  const spellings = term && otherTerms.length === 0 ? term.spellings : [];
  return [name, ...spellings.map(({ key }) => key)]
    .map((key) => stationsByKey?.get(key))
    .find(Boolean);
}
