import { getExactTerms, type QueryTerm } from "@/content/glossary/exactTerms";
import { createTypedSpelling } from "@/content/glossary/spellings";
import { foldText, toKeyText } from "@/contract/matching";
import { getSoundKey } from "@/contract/soundKey";

import type { Scores } from "./fieldScores";
import { listCompletions } from "./hangulCompletion";

/** A shorter one sounds like other words by chance. */
const LONG_HANGUL_PHRASE = /^[가-힣]{6,}$/;

/** Returns the term that finds the words of `text` in order, with or without spaces. */
function createPhraseTerm(text: string): QueryTerm {
  const phrase = foldText(text).replace(/ /g, "");
  return { word: phrase, spellings: [createTypedSpelling(phrase)] };
}

/** Also finds `words` by their sound, since Japanese in Hangul has no fixed spacing: 오세와니 나리마스. */
export function createLoosePhraseTerm(words: string[]): QueryTerm {
  const term = createPhraseTerm(words.join(""));
  return LONG_HANGUL_PHRASE.test(term.word)
    ? { ...term, soundKeys: [getSoundKey(term.word)] }
    : term;
}

/** 전자 레인지 is first of all 전자레인지, and only then two words in any order. */
export function listExactTermLists(query: string): QueryTerm[][] {
  const terms = getExactTerms(query);
  return terms.length < 2 ? [terms] : [[createPhraseTerm(query)], terms];
}

export function completeLastTerm(terms: QueryTerm[]): QueryTerm[] {
  return terms.map((term, index) =>
    index < terms.length - 1 ? term : { ...term, spellings: listCompletions(toKeyText(term.word)) },
  );
}

/** Returns the mean score of each item that has an entry in all of `scoresByTerm`. */
export function intersectScores(scoresByTerm: Scores[]): Scores {
  const meanScores: Scores = new Map();
  scoresByTerm.at(-1)?.forEach((_, itemIndex) => {
    let total = 0;
    for (const scores of scoresByTerm) {
      const score = scores.get(itemIndex);
      if (score === undefined) return;
      total += score;
    }
    if (total > 0) meanScores.set(itemIndex, total / scoresByTerm.length);
  });
  return meanScores;
}

/** Returns the values of `matchesByItem`, highest score first, and then in the order of the items. */
export function sortMatches<Match extends { score: number }>(
  matchesByItem: Map<number, Match>,
): Match[] {
  const itemIndexes = Uint32Array.from(matchesByItem.keys()).sort();
  return Array.from(itemIndexes, (index) => matchesByItem.get(index) as Match).sort(
    (a, b) => b.score - a.score,
  );
}
