import type { QueryTerm } from "@/content/glossary/exactTerms";
import { listKeywords } from "@/content/glossary/keywords/keywords";
import { isModifier } from "@/content/glossary/minorWords";

import type { BundledItem } from "./bundledItem";

function hasTerm(text: string, { spellings }: QueryTerm): boolean {
  return spellings.some(({ key }) => text.includes(key));
}

/** Whether the query has all of `keyword`, or two of its words. */
function coversKeyword(query: string, terms: QueryTerm[], keyword: string): boolean {
  const compactKeyword = keyword.replaceAll(" ", "");
  const termCount = terms.filter((term) => hasTerm(compactKeyword, term)).length;
  if (termCount !== 1) return termCount > 1;
  return keyword === compactKeyword || query.replaceAll(" ", "").includes(compactKeyword);
}

/**
 * Whether `item` has each topic of `query` only inside keywords about something else, as 택시 of
 * 택시 요금 is inside 택시 분실. `terms` must be the loose terms of `query`.
 */
export function hasOnlyKeywordFragments(
  { href, fields: { names, aliases = [] } }: BundledItem,
  query: string,
  terms: QueryTerm[],
): boolean {
  const keywords = listKeywords(href);
  if (keywords.length === 0) return false;
  const topics = terms.filter(({ word }) => !isModifier(word));
  const isFragment = (topic: QueryTerm): boolean =>
    ![...names, ...aliases].some((name) => hasTerm(name.toLowerCase(), topic)) &&
    keywords.some((keyword) => hasTerm(keyword, topic));
  return (
    topics.length > 0 &&
    topics.every(isFragment) &&
    !keywords.some((keyword) => coversKeyword(query, terms, keyword))
  );
}
