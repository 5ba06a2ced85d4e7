import type { QueryTerm } from "@/content/glossary/exactTerms";
import { isModifier } from "@/content/glossary/minorWords";

import type { BundledItem } from "./bundledItem";
import { hasOnlyKeywordFragments } from "./keywordFragments";
import { isContextWord } from "./kindProfiles";
import type { NeedMatch } from "./needMatch";
import type { RankedMatch } from "./rankedSearch";
import { MIN_TITLE_WORD_SCORE } from "./weightedScores";

/** Of a match that has its topics only inside keywords about something else. */
const KEYWORD_FRAGMENT_WEIGHT = 0.8;
/** Of a sentence that shares only a modifier with the query. */
const MODIFIER_MATCH_WEIGHT = 0.5;
/** Particles and endings that a loose match ignores, although they reverse the meaning. */
const CONTRADICTIONS: { inQuery: RegExp; inTitle: RegExp }[] = [
  // 사진 찍어 주세요 asks a favour, and 사진 찍어도 되나요 permission.
  { inQuery: /주세요|주실래요|주시겠어요/, inTitle: /도 (?:되나|될까)요/ },
  { inQuery: /한국에서/, inTitle: /한국으로/ },
];

/** Returns the part of `query` that the title of `item` contradicts, if any. */
function findContradictedText(query: string, { fields }: BundledItem): string | undefined {
  const [title = ""] = fields.names;
  return CONTRADICTIONS.find(({ inTitle }) => inTitle.test(title))?.inQuery.exec(query)?.[0];
}

/**
 * Returns a function that checks whether a match of every term also means what `query` means. If not, it
 * returns a partial match, or `undefined` for one that should not be listed.
 */
export function createMatchVerifier(
  query: string,
  terms: QueryTerm[],
  need: NeedMatch | undefined,
): (match: RankedMatch) => RankedMatch | undefined {
  const mainTerms = terms.filter(({ word }) => !isModifier(word));
  const spokenTerms = terms.filter(({ word }) => !isContextWord("sentence", word));
  const hasOnlyModifier = mainTerms.length === 0 && spokenTerms.length === 1;
  // 뭐 입지 consists of stop words, so every match of 옷 would count as complete.
  const ignoredNeed = terms.some(({ word }) => need?.text.includes(word))
    ? undefined
    : need?.text.trim();

  return (match) => {
    const { item, type, score } = match;
    const topics = mainTerms.filter(({ word }) => !isContextWord(item.kind, word));
    if (hasOnlyKeywordFragments(item, query, terms, topics)) {
      if (topics.length === 1 && terms.length > 1) return undefined;
      return { item, type: "partial", score: score * KEYWORD_FRAGMENT_WEIGHT };
    }
    // 아이가 일본어를 못해요 is not answered by every sentence about a child.
    if (item.kind === "sentence" && type === "loose" && hasOnlyModifier)
      return { item, type: "partial", score: score * MODIFIER_MATCH_WEIGHT };
    const isUncertain = type === "loose" && score < MIN_TITLE_WORD_SCORE;
    const missingWord =
      findContradictedText(query, item) ?? (isUncertain ? ignoredNeed : undefined);
    return missingWord ? { item, type: "partial", score, missingWord } : match;
  };
}
