import { toHiragana } from "wanakana";

import { NEW_WORD_ORDER } from "@/content/learning/newWordOrder";
import type { Word, WordTopic } from "@/content/learning/types";
import { getWords } from "@/content/learning/words";
import { type JapanDate, japanDate } from "@/contract/japanTime";
import type { Progress } from "@/contract/studyProgress";

import { isInErrorNote } from "./errorNote";
import { getDailyReview } from "./review";
import { pickOptions, type Random, shuffleItems } from "./shuffle";

const ROUND_LENGTH = 10;
const MISSED_WORD_WEIGHT = 2;

/** Which words a round asks. */
export type RoundSource =
  | { kind: "random" | "errorNote" | "review" }
  | { kind: "topic"; topic: WordTopic }
  | { kind: "words"; wordIds: readonly number[] };

export interface QuizQuestion {
  word: Word;
  options: Word[];
}

interface RoundOptions {
  words: readonly Word[];
  statsByWordId: Progress["words"];
  source?: RoundSource;
  today?: JapanDate;
  random?: Random;
}

function isAmbiguousPair(a: Word, b: Word): boolean {
  return a.ko === b.ko || toHiragana(a.reading) === toHiragana(b.reading);
}

/** Prefers distractors from the topic of `word`, which makes them plausible. */
function createQuestion(word: Word, words: readonly Word[], random: Random): QuizQuestion {
  const shuffled = shuffleItems(words, random);
  const sameTopic = shuffled.filter(({ topic }) => topic === word.topic);
  const otherTopics = shuffled.filter(({ topic }) => topic !== word.topic);
  return {
    word,
    options: pickOptions(word, [...sameTopic, ...otherTopics], isAmbiguousPair, random),
  };
}

/** Returns one round of due words, filled up with new words. */
function listReviewWords(statsByWordId: Progress["words"], today: JapanDate): Word[] {
  const { dueWordIds, newWordCount } = getDailyReview(statsByWordId, today);
  const newWords = NEW_WORD_ORDER.filter(({ id }) => !statsByWordId[id]).slice(0, newWordCount);
  return [...getWords(dueWordIds), ...newWords].slice(0, ROUND_LENGTH);
}

export function createRound({
  words,
  statsByWordId,
  source = { kind: "random" },
  today = japanDate(Date.now()),
  random = Math.random,
}: RoundOptions): QuizQuestion[] {
  const isMissed = (word: Word): boolean => isInErrorNote(statsByWordId[word.id]);

  function listCandidates(): readonly Word[] {
    switch (source.kind) {
      case "random":
        return words;
      case "errorNote":
        return words.filter(isMissed);
      case "review":
        return listReviewWords(statsByWordId, today);
      case "topic":
        return words.filter(({ topic }) => topic === source.topic);
      case "words":
        return words.filter(({ id }) => source.wordIds.includes(id));
    }
  }

  return shuffleItems(listCandidates(), random, (word) => (isMissed(word) ? MISSED_WORD_WEIGHT : 1))
    .slice(0, ROUND_LENGTH)
    .map((word) => createQuestion(word, words, random));
}
