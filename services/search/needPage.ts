import { isChildWord, isModifier } from "@/content/glossary/minorWords";

import type { NeedMatch } from "./needMatch";
import { MIN_NAME_MATCH_SCORE, type WeightedScore } from "./weightedScores";

const FIRST_WORD_EXTRA_WEIGHT = 0.1;

/** A modifier counts half, and a word for a child does not count. The query's first word breaks a tie. */
function weighWords(words: string[], [firstQueryWord = ""]: string[]): number {
  const countedWords = words.filter((word) => !isChildWord(word));
  const tieBreaker = countedWords.includes(firstQueryWord) ? FIRST_WORD_EXTRA_WEIGHT : 0;
  return countedWords.length - countedWords.filter(isModifier).length / 2 + tieBreaker;
}

/** Returns the page of `need` that lacks the fewest of the other `words`. */
export function findNeedPage(
  { text, hrefs }: NeedMatch,
  words: string[],
  weightedScores: Map<number, WeightedScore>,
  findItemIndex: (href: string) => number,
): { index: number; missingWords: string[] } | undefined {
  const pages = hrefs.map((href) => {
    const index = findItemIndex(href);
    // No other word may make an emergency a partial match, which is listed last: 집에 불났어요.
    if (href === "/emergency" && hrefs.length === 1) return { index, missingWords: [] };
    const match = weightedScores.get(index);
    const isInLongText = words.length === 1 && (match?.score ?? 0) < MIN_NAME_MATCH_SCORE;
    const missingWords = match && !isInLongText ? match.missingWords : words;
    return { index, missingWords: missingWords.filter((word) => !text.includes(word)) };
  });
  const [page] = pages.sort(
    (a, b) => weighWords(a.missingWords, words) - weighWords(b.missingWords, words),
  );
  return page?.index === -1 ? undefined : page;
}
