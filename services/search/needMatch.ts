import { isChildWord } from "@/content/glossary/minorWords";
import { NEEDS, PEDIATRICS_HREF } from "@/content/glossary/needs";

const NEED_RULES = NEEDS.map(([stems, ...hrefs]) => {
  const alternatives = stems.replace(/, /g, "|").replace(/ /g, " ?");
  return { pattern: new RegExp(`(?:^| )(?:${alternatives})\\S*`), hrefs };
});
/** 고장난 선풍기 버리기 and 기침 일본어로 do ask for the waste item and the word. */
const DISPOSAL_OR_TRANSLATION = /(?<![잃잊]어 ?)버[리려릴림]|폐기|처분|일본어|일본말|뜻/;

export interface NeedMatch {
  /** The part of the query that states the need. */
  text: string;
  hrefs: string[];
}

/** Finds the need that `query` states. `words` are its loose terms, in which compounds are split. */
export function findNeed(query: string, words: string[]): NeedMatch | undefined {
  if (DISPOSAL_OR_TRANSLATION.test(query)) return undefined;
  const splitQuery = words.join(" ");
  for (const { pattern, hrefs } of NEED_RULES) {
    const [text] = pattern.exec(query) ?? pattern.exec(splitQuery) ?? [];
    if (!text) continue;
    const childWords = hrefs.includes(PEDIATRICS_HREF) ? words.filter(isChildWord) : [];
    if (childWords.length === 0) return { text, hrefs };
    return { text: [text, ...childWords].join(" "), hrefs: [PEDIATRICS_HREF, ...hrefs] };
  }
  return undefined;
}
