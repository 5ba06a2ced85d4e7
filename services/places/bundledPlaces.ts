import { applyContactOverrides } from "@/content/contactOverrides";
import { MAIN_CONTACTS } from "@/content/emergency";
import { getExactTerms, type QueryTerm } from "@/content/glossary/exactTerms";
import { getLooseTerms } from "@/content/glossary/looseTerms";
import { foldDocument, hasAllTerms } from "@/content/glossary/searchDocument";
import { parseConsulateHours } from "@/content/places/consulateHours";
import { getPublicPlaceDocument, PLACE_TAGS } from "@/content/places/placeDocument";
import { isMedicalPlace, PUBLIC_PLACES } from "@/content/places/publicPlaces";
import { type Station, STATIONS } from "@/content/places/stations";
import type { PublicPlace } from "@/content/places/types";
import type { ContactOverride } from "@/contract/config";
import type { Instant } from "@/contract/japanTime";
import { getSearchKey } from "@/contract/matching";
import type { PlaceFilters } from "@/contract/places";

import { createPublicEntry, type PlaceEntry } from "./placeEntry";
import { matchesOpeningFilters } from "./placeFilters";

/** The consulate takes its number and hours from the operator's `overrides`. */
export function listPublicPlaces(overrides?: readonly ContactOverride[]): PublicPlace[] {
  const contacts = applyContactOverrides(MAIN_CONTACTS, overrides);
  const consulate = contacts.find(({ id }) => id === "consulate");
  return PUBLIC_PLACES.map((place) =>
    place.id === consulate?.id
      ? { ...place, phone: consulate.number, hours: parseConsulateHours(consulate.hours) }
      : place,
  );
}

const foldedDocumentsById: Record<string, string> = {};

function getFoldedDocument(place: PublicPlace): string {
  return (foldedDocumentsById[place.id] ??= foldDocument(getPublicPlaceDocument(place)));
}

function filterByTerms(places: PublicPlace[], terms: QueryTerm[]): PublicPlace[] {
  if (terms.length === 0) return [];
  return places.filter((place) => hasAllTerms(getFoldedDocument(place), terms));
}

/** Callers sort by distance, so loose matches are returned only in place of exact ones. */
function searchPublicPlaces(places: PublicPlace[], query: string): PublicPlace[] {
  const exactMatches = filterByTerms(places, getExactTerms(query, PLACE_TAGS));
  return exactMatches.length > 0
    ? exactMatches
    : filterByTerms(places, getLooseTerms(query, PLACE_TAGS));
}

/** Applies the filters of GET /places to `places`. Only medical ones have a category. */
export function findPublicEntries(
  places: PublicPlace[],
  filters: PlaceFilters,
  now: Instant,
): PlaceEntry[] {
  const { q, category, korean_spoken, department } = filters;
  const matches = q ? searchPublicPlaces(places, q) : places;
  return matches
    .filter((place) => {
      if (category && !(category === "hospital" && isMedicalPlace(place))) return false;
      if (korean_spoken && !place.koreanSupport?.length) return false;
      return !department || !!place.departments?.includes(department);
    })
    .map((place) => createPublicEntry(place, department))
    .filter((entry) => matchesOpeningFilters(entry, filters, now));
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
