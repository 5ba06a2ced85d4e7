import { toHiragana } from "wanakana";

import { isStopWord, listConjugations, listNounStems } from "@/contract/koreanGrammar";
import { splitQuery, toKeyText } from "@/contract/matching";
import { getSoundKey } from "@/contract/soundKey";
import { isSingleSyllable } from "@/contract/wordPattern";

import { listPhraseKeys, type QueryTerm } from "./exactTerms";
import { createRecentCache, memoizeRecent } from "./recentCache";
import {
  createPrefixSpelling,
  createTypedSpelling,
  createWordSpelling,
  listEquivalentSpellings,
  listTagSpellings,
  type SearchTags,
  type Spelling,
} from "./spellings";
import { findKeysBySound, isKnownWord, listRelatedKeys } from "./vocabulary";
import {
  isKnownForm,
  listBaseForms,
  splitCompound,
  switchKeyboardLayout,
  VERB_MARK,
} from "./wordForms";

/** Bounds the cost of a search. A query with more terms has exact matches only. */
const MAX_TERM_COUNT = 8;
const SIMILARITY = { baseForm: 0.95, sameSound: 0.9, related: 0.7 };
/** Sentence punctuation. The period of 1.5 and the comma of 1,300 separate nothing. */
const SEPARATOR = /[\s?!~/()[\]"“”·・…、。？！]+|[.,](?!\d)/;
/** The app prints a long vowel as a hyphen: 코-자. */
const LONG_VOWEL_MARK = /([가-힣])-/g;
/** Elsewhere, 사고 is an accident. */
const PURCHASE_WISH = /사고 ?(?=싶)/g;

export interface LooseTerm extends Required<QueryTerm> {
  /** Whether a partial match may lack this term. */
  isOptional: boolean;
}

interface QueryWord {
  typed: string;
  /** `typed` in the right keyboard layout. */
  intended: string;
  /** The words that `intended` is a compound of. */
  parts: { part: string; isOptional: boolean }[];
}

type Variants = Pick<LooseTerm, "spellings" | "soundKeys">;

function listSpellings(key: string, similarity: number, tags: SearchTags): Spelling[] {
  if (key.endsWith(VERB_MARK)) {
    return listConjugations(key.slice(0, -1)).map((form) => createPrefixSpelling(form, similarity));
  }
  // A synonym at the end of a word is mostly chance: 치통 in 김치통.
  const isKoreanSynonym = similarity === SIMILARITY.related && /^[가-힣]{2,}$/.test(key);
  return [
    isKoreanSynonym ? createPrefixSpelling(key, similarity) : createWordSpelling(key, similarity),
    ...listEquivalentSpellings(key, similarity),
    ...listTagSpellings(key, tags),
  ];
}

/** Returns no key for a `word` whose sound would match mostly unrelated words. */
function listWordSoundKeys(word: string): string[] {
  if (/^[a-z]{4,}$/.test(word)) {
    const kana = toHiragana(word.replace(/m(?=[bmp])/g, "n"));
    return /[a-z]/.test(kana) ? [] : [getSoundKey(kana)];
  }
  if (!/^[가-힣]{2,}$/.test(word)) return [];
  const soundKey = getSoundKey(word);
  // Final nasals are merged, but they tell short Korean words apart: 전기 and 정기.
  const isAmbiguous = word.length === 2 && /n(?![aeiouy])/.test(soundKey) && isKnownWord(word);
  return isAmbiguous ? [] : [soundKey];
}

function getVariants(word: string, tags: SearchTags): Variants {
  const key = toKeyText(word);
  const baseKeys = listBaseForms(word).map(toKeyText);
  const soundKeys = [word, ...baseKeys].flatMap(listWordSoundKeys);
  const sameSoundKeys = isKnownForm(word) ? [] : soundKeys.flatMap(findKeysBySound);
  const relatedKeys = new Set([key, ...baseKeys, ...sameSoundKeys].flatMap(listRelatedKeys));
  const spellings = [
    isSingleSyllable(word) ? createWordSpelling(key, 1) : createTypedSpelling(word),
    ...listEquivalentSpellings(key),
    ...listTagSpellings(key, tags),
    ...baseKeys.flatMap((baseKey) => listSpellings(baseKey, SIMILARITY.baseForm, tags)),
    ...[...relatedKeys].flatMap((relatedKey) => {
      const isSameSound = sameSoundKeys.includes(relatedKey);
      return listSpellings(relatedKey, SIMILARITY[isSameSound ? "sameSound" : "related"], tags);
    }),
  ];
  return { spellings, soundKeys };
}

/** Keeps the most similar spelling of each key. */
function mergeVariants(variants: Variants[]): Variants {
  const spellingByKey = new Map<string, Spelling>();
  for (const spelling of variants.flatMap(({ spellings }) => spellings)) {
    const bestSimilarity = spellingByKey.get(spelling.key)?.similarity ?? 0;
    if (spelling.similarity > bestSimilarity) spellingByKey.set(spelling.key, spelling);
  }
  const soundKeys = new Set(variants.flatMap((variant) => variant.soundKeys));
  return { spellings: [...spellingByKey.values()], soundKeys: [...soundKeys] };
}

function listParts(word: string): QueryWord["parts"] {
  return splitCompound(word).map((part, _, parts) => ({
    part,
    // Without its other parts, only a known word is worth searching for.
    isOptional: parts.every((other) => other === part || isKnownForm(other)),
  }));
}

const parseRawWord = memoizeRecent((rawWord): QueryWord[] =>
  splitQuery(rawWord).map((typed) => {
    const intended = switchKeyboardLayout(rawWord) ?? typed;
    return { typed, intended, parts: listParts(intended) };
  }),
);

/** Whether the words joined in `key` are one known word, however it is spelled: 덴시 렌지. */
const isKnownPhrase = memoizeRecent(
  (key): boolean => isKnownForm(key) || listWordSoundKeys(key).flatMap(findKeysBySound).length > 0,
);

const getCachedVariants = createRecentCache<Variants>();
const getCachedTerm = createRecentCache<LooseTerm>();

/** Removes the particle of a known noun, for display. */
function getDisplayWord(word: string): string {
  return [word, ...listNounStems(word)].find(isKnownWord) ?? word;
}

/**
 * Returns the terms of a loose match. Compounds are split and stop words removed, and each term has
 * the base forms, synonyms and other spellings of its word.
 */
export function getLooseTerms(query: string, tags: SearchTags = {}): LooseTerm[] {
  const rawWords = query
    .normalize("NFC")
    .replace(LONG_VOWEL_MARK, "$1")
    .replace(PURCHASE_WISH, "")
    .split(SEPARATOR);
  const words = rawWords.flatMap(parseRawWord);
  const intendedWords = words.map(({ intended }) => intended);
  const allParts = words.flatMap(({ typed, intended, parts }, index) => {
    const [, ...phraseKeys] = listPhraseKeys(intendedWords, index);
    // A text that has the whole compound or phrase matches each of its parts.
    const wholes = [typed, intended, ...phraseKeys.filter(isKnownPhrase)];
    return parts.map(({ part, isOptional }) => ({ part, wholes, isOptional }));
  });
  const contentParts = allParts.filter(({ part }) => !isStopWord(part));
  const parts = contentParts.length > 0 ? contentParts : allParts;
  if (parts.length > MAX_TERM_COUNT) return [];

  return parts.map(({ part, wholes, isOptional: isOptionalPart }) => {
    const forms = [...new Set([part, ...wholes])];
    const isOptional = isOptionalPart && parts.length > 1;
    const cacheKey = JSON.stringify([forms, isOptional, tags]);
    return getCachedTerm(cacheKey, () => ({
      word: getDisplayWord(part),
      ...mergeVariants(
        forms.map((word) =>
          getCachedVariants(JSON.stringify([word, tags]), () => getVariants(word, tags)),
        ),
      ),
      isOptional,
    }));
  });
}
