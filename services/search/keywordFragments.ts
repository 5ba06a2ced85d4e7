import { listCloseKeys, type QueryTerm } from "@/content/glossary/exactTerms";
import { listKeywords } from "@/content/glossary/keywords/keywords";

import type { BundledItem } from "./bundledItem";

/** Of a one-word keyword: 보험 covers 보험료, but 오토시 does not cover 오토시모노. */
const MIN_COVERED_SHARE = 0.65;

function hasTerm(text: string, { spellings }: QueryTerm, minKeyLength = 0): boolean {
  return spellings.some(({ key }) => key.length >= minKeyLength && text.includes(key));
}

/** A synonym must be the whole `name`: 공휴일 does not name 야간·휴일 진료소. */
function isNamedBy(name: string, term: QueryTerm): boolean {
  return hasTerm(name, term, name.length) || listCloseKeys(term).some((key) => name.includes(key));
}

/** Whether the query has all of `keyword`, two of its words, or most of its only word. */
function coversKeyword(query: string, terms: QueryTerm[], keyword: string): boolean {
  const compactKeyword = keyword.replaceAll(" ", "");
  const [term, secondTerm] = terms.filter((each) => hasTerm(compactKeyword, each));
  if (!term) return false;
  if (secondTerm || query.replaceAll(" ", "").includes(compactKeyword)) return true;
  const minShare = keyword === compactKeyword ? MIN_COVERED_SHARE : 1;
  return hasTerm(compactKeyword, term, compactKeyword.length * minShare);
}

/**
 * Whether `item` has each of `topics` only inside keywords about something else, as 택시 of 택시 요금 is
 * inside 택시 분실. `terms` are the loose terms of `query`, and include `topics`.
 */
export function hasOnlyKeywordFragments(
  { kind, href, fields: { names, aliases = [] } }: BundledItem,
  query: string,
  terms: QueryTerm[],
  topics: QueryTerm[],
): boolean {
  // The aliases of a guide are topics too, and those of other items are names.
  const keywords = kind === "guide" ? [...aliases, ...listKeywords(href)] : listKeywords(href);
  const allNames = kind === "guide" ? names : [...names, ...aliases];
  const isFragment = (topic: QueryTerm): boolean =>
    keywords.some((keyword) => hasTerm(keyword, topic)) &&
    !allNames.some((name) => isNamedBy(name.toLowerCase(), topic));
  return (
    topics.length > 0 &&
    topics.every(isFragment) &&
    !keywords.some((keyword) => coversKeyword(query, terms, keyword))
  );
}
