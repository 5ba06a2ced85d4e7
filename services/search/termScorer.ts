import { listEquivalentKeys } from "@/content/glossary/equivalents";
import type { QueryTerm } from "@/content/glossary/exactTerms";
import { findKeysBySound, isKnownWord } from "@/content/glossary/vocabulary";
import { foldText } from "@/contract/matching";
import { createLazy } from "@/contract/memoize";
import { toSoundText } from "@/contract/soundKey";

import { createFieldIndex, type Field } from "./fieldIndex";
import { addSpellingScores, type Scores } from "./fieldScores";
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

export interface SearchFields {
  /** Titles and kana readings. These and `aliases` are also found by sound, romaji and initial consonants. */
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
  scoreTerm(term: QueryTerm): Scores;
  /** For a query that needs all of `terms`. A term's scores may omit the items that lack an earlier one. */
  scoreAllTerms(terms: QueryTerm[]): Scores[];
  warmUpSteps: (() => void)[];
}

/** Scores `items` for one term of a query. Each notation is indexed when a term first needs it. */
export function createTermScorer<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
  weightOverrides: Partial<FieldWeights> = {},
): TermScorer {
  const weights = { ...DEFAULT_WEIGHTS, ...weightOverrides };
  const getItemFields = createLazy(() => items.map(getFields));

  function listFields(kind: FieldKind): Field[] {
    const weight = weights[kind];
    return getItemFields().flatMap((fields, itemIndex) =>
      (fields[kind] ?? []).map((text) => ({ itemIndex, text: foldText(text), weight })),
    );
  }

  const getNames = createLazy(() => listFields("names").concat(listFields("aliases")));
  const getWrittenIndex = createLazy(() =>
    createFieldIndex(getNames().concat(listFields("text"), listFields("context"))),
  );
  const getInitialsIndex = createLazy(() => createFieldIndex(getNames(), toInitials));
  const getSoundIndex = createLazy(() => createFieldIndex(getNames(), toSoundText));
  const getRomajiIndex = createLazy(() => createFieldIndex(getNames(), toLooseRomaji));

  function scoreCandidates(
    { word, spellings, soundKeys = [] }: QueryTerm,
    candidates?: Scores,
  ): Scores {
    const scores: Scores = new Map();
    if (candidates?.size === 0) return scores;
    for (const spelling of spellings)
      addSpellingScores(scores, getWrittenIndex(), spelling, candidates);
    for (const spelling of listInitialsSpellings(word))
      addSpellingScores(scores, getInitialsIndex(), spelling, candidates);
    // One mora, such as 오오 or 페이, sounds like too many unrelated words.
    for (const spelling of soundKeys.filter((key) => key.length > 2).map(createSoundSpelling))
      addSpellingScores(scores, getSoundIndex(), spelling, candidates);
    for (const spelling of listRomajiSpellings(word))
      addSpellingScores(scores, getRomajiIndex(), spelling, candidates);
    return scores;
  }

  // A keystroke changes one word, and `getLooseTerms` returns the same objects for the others.
  const cachedScores = new WeakMap<QueryTerm, Scores>();

  function scoreTerm(term: QueryTerm): Scores {
    const scores = cachedScores.get(term) ?? scoreCandidates(term);
    cachedScores.set(term, scores);
    return scores;
  }

  function scoreAllTerms(terms: QueryTerm[]): Scores[] {
    const scoresByTerm: Scores[] = [];
    for (const term of terms) scoresByTerm.push(scoreCandidates(term, scoresByTerm.at(-1)));
    return scoresByTerm;
  }

  // In the order in which typing needs them.
  const warmUpSteps = [
    getNames,
    getWrittenIndex,
    getInitialsIndex,
    ...GLOSSARY_WARM_UP_STEPS,
    getSoundIndex,
    getRomajiIndex,
  ];
  return { scoreTerm, scoreAllTerms, warmUpSteps };
}
