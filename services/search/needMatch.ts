import { isChildWord } from "@/content/glossary/minorWords";
import { NEEDS, PEDIATRICS_HREF } from "@/content/glossary/needs";

const NEED_RULES = NEEDS.map(([stems, ...hrefs]) => {
  const alternatives = stems.replace(/, /g, "|").replace(/ /g, " ?");
  return { pattern: new RegExp(`(?:^| )(?:${alternatives})\\S*`, "g"), hrefs };
});
/** 고장난 선풍기 버리기 and 기침 일본어로 do ask for the waste item and the word. */
const DISPOSAL_OR_TRANSLATION =
  /(?<![잃잊]어 ?)버[리려릴림]|폐기|처분|일본어|일본말|뜻|말하기|표현/;

export interface NeedMatch {
  /** The parts of the query that state the need. */
  text: string;
  hrefs: string[];
}

/** Makes pediatrics the default page of a child's symptom, and no page of an adult's. 병원 fits any page. */
function getSymptomNeed({ text, hrefs }: NeedMatch, words: string[]): NeedMatch {
  const childWords = words.filter((word) => isChildWord(word) || word.startsWith("소아"));
  const adultHrefs = hrefs.filter((href) => href !== PEDIATRICS_HREF);
  return {
    text: [text, ...childWords, "병원"].join(" "),
    hrefs: childWords.length > 0 ? [PEDIATRICS_HREF, ...adultHrefs] : adultHrefs,
  };
}

/** Finds the need that `query` states. `words` are its loose terms, in which compounds are split. */
export function findNeed(query: string, words: string[]): NeedMatch | undefined {
  if (DISPOSAL_OR_TRANSLATION.test(query)) return undefined;
  const splitQuery = words.join(" ");
  for (const { pattern, hrefs } of NEED_RULES) {
    const text = (query.match(pattern) ?? splitQuery.match(pattern))?.join(" ");
    if (!text) continue;
    return hrefs.includes(PEDIATRICS_HREF)
      ? getSymptomNeed({ text, hrefs }, words)
      : { text, hrefs };
  }
  return undefined;
}
