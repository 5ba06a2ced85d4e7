import { SENTENCE_CUTS } from "@/content/learning/sentenceCuts";
import { listSentences } from "@/content/learning/sentences";
import type { Sentence } from "@/content/learning/types";

import { type PracticeResults, sortByPriority } from "./practice";
import { rubyOf, splitIntoTokens } from "./ruby";
import { type Random, shuffleItems } from "./shuffle";
import { splitMorae } from "./spoken";

const ROUND_LENGTH = 5;
const DISTRACTOR_COUNT = 2;
const PUNCTUATION = /[、。？]/;
const KANJI_OR_KATAKANA = /[^ぁ-ゖー]/g;
const NOUN_WITH_PARTICLE = /[^ぁ-ゖ][はがをにの]$/;

export type Piece = Pick<Sentence, "ja" | "reading" | "spoken">;

export interface SentenceQuestion {
  item: Sentence;
  /** The sentence's pieces and the distractors, shuffled. */
  pieces: Piece[];
}

export function getPieces({ id, ja, reading, spoken }: Sentence): Piece[] {
  const tokens = splitIntoTokens(rubyOf(ja, reading)).filter(({ text }) => !PUNCTUATION.test(text));
  const morae = splitMorae(spoken);
  return (SENTENCE_CUTS[id]?.split(/[|/]/) ?? []).map((pieceText) => {
    const piece = { ja: "", reading: "" };
    while (piece.ja !== pieceText) {
      const token = tokens.shift();
      if (!token) throw new Error(`Piece "${pieceText}" does not match sentence ${id}.`);
      piece.ja += token.text;
      piece.reading += token.ruby ?? token.text;
    }
    return { ...piece, spoken: morae.splice(0, splitMorae(piece.reading).length).join("") };
  });
}

export function isCorrectOrder({ id }: Sentence, selection: readonly Piece[]): boolean {
  const groups = SENTENCE_CUTS[id]?.split("|").map((group) => group.split("/")) ?? [];
  const allowedTextsByIndex = groups.flatMap((group) => group.map(() => group));
  return (
    selection.length === allowedTextsByIndex.length &&
    selection.every(({ ja }, index) => allowedTextsByIndex[index]?.includes(ja))
  );
}

/** Picks nouns that share no kanji or katakana with `sentence`, so that none is a near synonym. */
function pickDistractors(sentence: Sentence, random: Random): Piece[] {
  const ownCharacters: string[] = sentence.ja.match(KANJI_OR_KATAKANA) ?? [];
  const candidates = listSentences(sentence.situation)
    .flatMap(getPieces)
    .filter(({ ja }) => NOUN_WITH_PARTICLE.test(ja))
    .filter(({ ja }) => !ownCharacters.some((character) => ja.includes(character)));
  const candidatesByText = new Map(candidates.map((piece) => [piece.ja, piece]));
  return shuffleItems([...candidatesByText.values()], random).slice(0, DISTRACTOR_COUNT);
}

export function createSentenceRound(
  sentences: readonly Sentence[],
  results: PracticeResults,
  random: Random = Math.random,
): SentenceQuestion[] {
  return sortByPriority(sentences, results)
    .slice(0, ROUND_LENGTH)
    .map((item) => ({
      item,
      pieces: shuffleItems([...getPieces(item), ...pickDistractors(item, random)], random),
    }));
}
