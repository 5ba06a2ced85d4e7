import { toHiragana } from "wanakana";

import type { Word } from "@/content/learning/types";
import type { Progress } from "@/contract/studyProgress";

import { isInErrorNote } from "./errorNote";

const ROUND_LENGTH = 10;
const OPTION_COUNT = 4;
const MISSED_WORD_WEIGHT = 2;

/** Returns a number in [0, 1). */
type Random = () => number;

export interface QuizQuestion {
  word: Word;
  options: Word[];
}

interface RoundOptions {
  words: readonly Word[];
  statsByWordId: Progress["words"];
  /** Asks only error note words, so the round may be shorter than `ROUND_LENGTH`. */
  isRetry?: boolean;
  random?: Random;
}

/** Efraimidis-Spirakis: any prefix of the result is a weighted sample without replacement. */
function shuffleWords(
  words: readonly Word[],
  random: Random,
  getWeight: (word: Word) => number = () => 1,
): Word[] {
  return words
    .map((word) => ({ word, sortKey: random() ** (1 / getWeight(word)) }))
    .sort((a, b) => b.sortKey - a.sortKey)
    .map(({ word }) => word);
}

function isAmbiguousPair(a: Word, b: Word): boolean {
  return a.ko === b.ko || toHiragana(a.reading) === toHiragana(b.reading);
}

/** Prefers distractors from the topic of `word`, which makes them plausible. */
function pickOptions(word: Word, words: readonly Word[], random: Random): Word[] {
  const shuffled = shuffleWords(words, random);
  const sameTopic = shuffled.filter(({ topic }) => topic === word.topic);
  const otherTopics = shuffled.filter(({ topic }) => topic !== word.topic);
  const options = [word];
  for (const candidate of [...sameTopic, ...otherTopics]) {
    if (options.length === OPTION_COUNT) break;
    if (!options.some((option) => isAmbiguousPair(option, candidate))) options.push(candidate);
  }
  return shuffleWords(options, random);
}

export function createRound({
  words,
  statsByWordId,
  isRetry,
  random = Math.random,
}: RoundOptions): QuizQuestion[] {
  const isMissed = (word: Word): boolean => isInErrorNote(statsByWordId[word.id]);
  const pool = isRetry ? words.filter(isMissed) : words;
  return shuffleWords(pool, random, (word) => (isMissed(word) ? MISSED_WORD_WEIGHT : 1))
    .slice(0, ROUND_LENGTH)
    .map((word) => ({ word, options: pickOptions(word, words, random) }));
}
