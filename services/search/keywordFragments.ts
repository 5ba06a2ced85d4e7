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
 * Returns a test of whether an item has each topic of `query` only inside keywords about something else,
 * as 택시 of 택시 요금 is inside 택시 분실. `terms` must be the loose terms of `query`.
 */
export function createFragmentTest(
  query: string,
  terms: QueryTerm[],
): (item: BundledItem) => boolean {
  const topics = terms.filter(({ word }) => !isModifier(word));
  return ({ kind, href, fields: { names, aliases = [] } }) => {
    // The aliases of a guide are topics too, and those of other items are names.
    const keywords = kind === "guide" ? [...aliases, ...listKeywords(href)] : listKeywords(href);
    const allNames = kind === "guide" ? names : [...names, ...aliases];
    const isFragment = (topic: QueryTerm): boolean =>
      keywords.some((keyword) => hasTerm(keyword, topic)) &&
      !allNames.some((name) => hasTerm(name.toLowerCase(), topic));
    return (
      topics.length > 0 &&
      topics.every(isFragment) &&
      !keywords.some((keyword) => coversKeyword(query, terms, keyword))
    );
  };
}
