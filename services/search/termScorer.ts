import type { QueryTerm } from "@/content/glossary/exactTerms";
import { foldText } from "@/contract/matching";
import { listSoundKeys } from "@/contract/soundKey";

import { createFieldIndex, type FieldIndex, type ItemFilter, type Scores } from "./fieldIndex";
import {
  createSoundSpelling,
  listInitialsSpellings,
  listRomajiSpellings,
  toInitials,
  toLooseRomaji,
} from "./notations";

const ITEMS_PER_WARM_UP_STEP = 25;
/** Paragraphs are not indexed by sound, which would double the time to build the index. */
const MAX_SOUND_TEXT_LENGTH = 40;

export interface SearchFields {
  /** Titles and kana readings. These and `aliases` are also found by romaji and initial consonants. */
  names: readonly string[];
  aliases?: readonly string[];
  /** Longer text. */
  text?: readonly string[];
  /** Words that a query may add to an item's name, such as 버리기 for a waste item. */
  context?: readonly string[];
}

type FieldKind = keyof SearchFields;
/** From 0 to 1. An item that matches only in fields of weight 0 is not a result. */
export type FieldWeights = Record<FieldKind, number>;

interface TermScorer {
  scoreTerm(term: QueryTerm, isCandidate: ItemFilter): Scores;
  warmUpSteps: (() => void)[];
}

/** Scores `items` for one term of a query. Each notation is indexed when a term first needs it. */
export function createTermScorer<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
  weights: FieldWeights,
): TermScorer {
  const allKinds = Object.keys(weights) as FieldKind[];
  const foldedFieldsByItem: { kind: FieldKind; folded: string }[][] = [];

  function foldFields(item: Item): { kind: FieldKind; folded: string }[] {
    const fields = getFields(item);
    return allKinds.flatMap((kind) =>
      [...new Set(fields[kind])].map((text) => ({ kind, folded: foldText(text) })),
    );
  }

  function createIndex(kinds: FieldKind[], convert: (folded: string) => string): FieldIndex {
    return createFieldIndex(items.length, (index) =>
      (foldedFieldsByItem[index] ??= foldFields(items[index] as Item))
        .filter(({ kind }) => kinds.includes(kind))
        .map(({ kind, folded }) => ({ text: convert(folded), weight: weights[kind] })),
    );
  }

  const written = createIndex(allKinds, (folded) => folded);
  const initials = createIndex(["names", "aliases"], toInitials);
  const sounds = createIndex(["names", "aliases", "text"], (folded) =>
    folded.length > MAX_SOUND_TEXT_LENGTH ? "" : listSoundKeys(folded).join(" "),
  );
  const romaji = createIndex(["names", "aliases"], toLooseRomaji);
  const stepCount = Math.ceil(items.length / ITEMS_PER_WARM_UP_STEP);

  return {
    scoreTerm({ word, spellings, soundKeys = [] }, isCandidate) {
      const scores: Scores = new Map();
      written.addScores(scores, spellings, isCandidate);
      initials.addScores(scores, listInitialsSpellings(word), isCandidate);
      sounds.addScores(scores, soundKeys.map(createSoundSpelling), isCandidate);
      romaji.addScores(scores, listRomajiSpellings(word), isCandidate);
      return scores;
    },
    warmUpSteps: [written, initials, sounds, romaji].flatMap((index) =>
      Array.from(
        { length: stepCount },
        (_, step) => () => index.build((step + 1) * ITEMS_PER_WARM_UP_STEP),
      ),
    ),
  };
}
