import { type Shortcut, SHORTCUTS } from "@/constants/shortcuts";
import { CHECKLIST_STEPS } from "@/content/checklists/lists";
import type { ChecklistStep } from "@/content/checklists/step";
import { type Festival, FESTIVALS } from "@/content/festivals";
import { ITINERARIES, type Itinerary } from "@/content/itineraries";
import { HELP_CARDS } from "@/content/learning/helpCards";
import { SENTENCES } from "@/content/learning/sentences";
import type { Utterance, Word } from "@/content/learning/types";
import { WORDS } from "@/content/learning/words";
import { WASTE_ITEMS, type WasteItem } from "@/content/waste/items";

import { createSearchIndex, type SearchFields } from "./localSearch";
import { getWasteSearchFields } from "@/services/waste/wasteSearch";

type BundledItem =
  | { kind: "shortcut"; item: Shortcut }
  | { kind: "waste"; item: WasteItem }
  | { kind: "word"; item: Word }
  | { kind: "sentence"; item: Utterance }
  | { kind: "step"; item: ChecklistStep }
  | { kind: "festival"; item: Festival }
  | { kind: "itinerary"; item: Itinerary };

export type BundledResult = BundledItem & { id: number; missingWord?: string };
type BundledKind = BundledItem["kind"];

export interface ResultGroup {
  kind: BundledKind;
  results: BundledResult[];
}

const BUNDLED_ITEMS: BundledItem[] = [
  ...Object.values(SHORTCUTS).map((item) => ({ kind: "shortcut" as const, item })),
  ...WASTE_ITEMS.map((item) => ({ kind: "waste" as const, item })),
  ...WORDS.map((item) => ({ kind: "word" as const, item })),
  ...[...SENTENCES, ...HELP_CARDS].map((item) => ({ kind: "sentence" as const, item })),
  ...CHECKLIST_STEPS.map((item) => ({ kind: "step" as const, item })),
  ...FESTIVALS.map((item) => ({ kind: "festival" as const, item })),
  ...ITINERARIES.map((item) => ({ kind: "itinerary" as const, item })),
];

function getSearchFields({ kind, item }: BundledItem): SearchFields {
  switch (kind) {
    case "shortcut":
      return { names: [item.title], aliases: item.aliases };
    case "waste":
      return getWasteSearchFields(item);
    case "word":
      return { names: [item.ko, item.ja, item.reading] };
    case "sentence":
      return { names: [], text: [item.ko, item.ja, item.reading] };
    case "step":
      return { names: [item.title], text: [item.summary, item.detail] };
    case "festival":
      return { names: [item.name, item.name_ja], text: [item.location, item.description] };
    case "itinerary":
      return {
        names: [item.title, item.area],
        text: [item.summary, ...item.stops.map(({ name }) => name)],
      };
  }
}

const bundledIndex = createSearchIndex<BundledResult>(
  BUNDLED_ITEMS.map((item, id) => ({ ...item, id })),
  getSearchFields,
);
export const BUNDLED_WARM_UP_STEPS = bundledIndex.warmUpSteps;

/** Searches all bundled content for `query`. Groups are ordered by their best match. */
export function searchBundledContent(query: string): ResultGroup[] {
  const results = bundledIndex
    .search(query)
    .map(({ item, missingWord }) => (missingWord ? { ...item, missingWord } : item));
  const kinds = [...new Set(results.map(({ kind }) => kind))];
  return kinds.map((kind) => ({ kind, results: results.filter((result) => result.kind === kind) }));
}
