import { listEquivalentKeys } from "@/content/glossary/equivalents";
import type { QueryTerm } from "@/content/glossary/exactTerms";
import { findKeysBySound, isKnownWord } from "@/content/glossary/vocabulary";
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

const DEFAULT_WEIGHTS: FieldWeights = { names: 1, aliases: 0.9, text: 0.4, context: 0 };
/** Each lookup builds one table of the glossary. */
const GLOSSARY_WARM_UP_STEPS = [listEquivalentKeys, isKnownWord, findKeysBySound].map(
  (lookUp) => (): void => void lookUp(""),
);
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
  /** Scores each term, but only for the items that lack at most `maxMissingCount` earlier terms. */
  scoreTerms(terms: QueryTerm[], maxMissingCount?: number): Scores[];
  warmUpSteps: (() => void)[];
}

/** Scores `items` for one term of a query. Each notation is indexed when a term first needs it. */
export function createTermScorer<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
  weightOverrides: Partial<FieldWeights> = {},
): TermScorer {
  const weights = { ...DEFAULT_WEIGHTS, ...weightOverrides };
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

  function scoreTerm(
    { word, spellings, soundKeys = [] }: QueryTerm,
    isCandidate: ItemFilter,
  ): Scores {
    const scores: Scores = new Map();
    written.addScores(scores, spellings, isCandidate);
    initials.addScores(scores, listInitialsSpellings(word), isCandidate);
    sounds.addScores(scores, soundKeys.map(createSoundSpelling), isCandidate);
    romaji.addScores(scores, listRomajiSpellings(word), isCandidate);
    return scores;
  }

  function scoreTerms(terms: QueryTerm[], maxMissingCount = 0): Scores[] {
    const matchCounts = new Uint8Array(items.length);
    return terms.map((term, termIndex) => {
      const minMatchCount = termIndex - maxMissingCount;
      const scores = scoreTerm(term, (index) => (matchCounts[index] ?? 0) >= minMatchCount);
      scores.forEach((_, index) => (matchCounts[index] = (matchCounts[index] ?? 0) + 1));
      return scores;
    });
  }

  const buildSteps = [written, initials, sounds, romaji].flatMap((index) =>
    Array.from(
      { length: stepCount },
      (_, step) => () => index.build((step + 1) * ITEMS_PER_WARM_UP_STEP),
    ),
  );
  return { scoreTerms, warmUpSteps: [...GLOSSARY_WARM_UP_STEPS, ...buildSteps] };
}
