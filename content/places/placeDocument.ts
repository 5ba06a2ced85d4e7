import type { SearchDocument } from "@/content/glossary/searchDocument";
import type { SearchTags } from "@/content/glossary/spellings";
import { type Department, DEPARTMENT_NAMES } from "@/contract/departments";
import type { Point } from "@/contract/geography";
import { CATEGORY_NAMES, type Place } from "@/contract/places";

import { findNearestStation } from "./stations";

/** Raise it when `getPlaceDocument` or the stations change. The server then reindexes every place. */
export const PLACE_DOCUMENT_VERSION = 1;

export const PLACE_TAGS: SearchTags = {
  TAGKOREAN: ["한국어", "한국말", "한국어가능", "한국인", "한인", "韓国語", "韓国語対応"],
};

export interface SearchablePlace
  extends Point, Pick<Place, "name" | "category" | "address" | "description" | "korean_spoken"> {
  departments?: readonly Department[];
}

export function getPlaceDocument(place: SearchablePlace): SearchDocument {
  const station = findNearestStation(place)?.station;
  return {
    fields: [
      place.name,
      place.address,
      place.description,
      CATEGORY_NAMES[place.category],
      ...(place.departments ?? []).flatMap((id) => Object.values(DEPARTMENT_NAMES[id])),
      ...(station ? [`${station.name_ko}역`, `${station.name_ja}駅`] : []),
    ],
    tags: [place.korean_spoken && "TAGKOREAN"],
  };
}
