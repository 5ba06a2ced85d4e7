import type { SearchDocument } from "@/content/glossary/searchDocument";
import type { SearchTags } from "@/content/glossary/spellings";
import { type Department, DEPARTMENT_NAMES } from "@/contract/departments";
import type { Point } from "@/contract/geography";
import { CATEGORY_NAMES, type Place } from "@/contract/places";

import { isMedicalPlace, PUBLIC_PLACE_KIND_LABELS } from "./publicPlaces";
import { findNearestStation } from "./stations";
import type { PublicPlace } from "./types";

/** Raise it when `getPlaceDocument` or the stations change. The server then reindexes every place. */
export const PLACE_DOCUMENT_VERSION = 3;

export const PLACE_TAGS: SearchTags = {
  TAGKOREAN: ["한국어", "한국말", "한국어가능", "한국인", "한인", "韓国語", "韓国語対応"],
};

export interface SearchablePlace
  extends Point, Pick<Place, "name" | "category" | "address" | "description" | "korean_spoken"> {
  name_ja?: string;
  departments?: readonly Department[];
  prices?: Place["prices"];
}

function listDepartmentNames(departments: readonly Department[] = []): string[] {
  return departments.flatMap((id) => Object.values(DEPARTMENT_NAMES[id]));
}

function listStationNames(position: Point | null): string[] {
  const station = position && findNearestStation(position)?.station;
  return station ? [`${station.name_ko}역`, `${station.name_ja}駅`] : [];
}

export function getPlaceDocument(place: SearchablePlace): SearchDocument {
  return {
    fields: [
      place.name,
      place.name_ja,
      place.address,
      place.description,
      ...(place.prices ?? []).map(({ name }) => name),
      CATEGORY_NAMES[place.category],
      ...listDepartmentNames(place.departments),
      ...listStationNames(place),
    ],
    tags: [place.korean_spoken && "TAGKOREAN"],
  };
}

export function getPublicPlaceDocument(place: PublicPlace): SearchDocument {
  return {
    fields: [
      place.name_ko,
      place.name_ja,
      ...(place.aliases ?? []),
      place.address,
      PUBLIC_PLACE_KIND_LABELS[place.kind],
      isMedicalPlace(place) ? CATEGORY_NAMES.hospital : null,
      ...listDepartmentNames(place.departments),
      ...listStationNames(place.position),
    ],
    tags: [!!place.koreanSupport?.length && "TAGKOREAN"],
  };
}
