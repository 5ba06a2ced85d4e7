import { listKeywords } from "@/content/glossary/keywords/keywords";
import { BROAD_TOPICS_BY_HREF, RELATED_TOPICS_BY_HREF } from "@/content/glossary/relatedTopics";
import { getSearchKey } from "@/contract/matching";
import { createLazy } from "@/contract/memoize";

import type { BundledItem } from "./bundledItem";
import { groupByNumber } from "./grouping";

/** A shorter topic occurs inside other words by chance, so it must start a word. */
const MIN_INNER_TOPIC_LENGTH = 3;
/** A topic this long is a compound, which outranks the partial matches of its parts: 국제학교. */
const MIN_COMPOUND_LENGTH = 4;
const SCORES = { compound: 0.62, word: 0.44, broad: 0.26 };

interface Topic {
  key: string;
  itemIndex: number;
  score: number;
}

interface TopicIndex {
  /** Finds the topics in `query` that are not part of a longer one. `words` are its loose terms. */
  findTopics(query: string, words: string[]): Topic[];
  warmUp(): void;
}

function isCompound(key: string): boolean {
  return key.length >= MIN_COMPOUND_LENGTH;
}

/** Returns the related topics of a page, and the compounds among its names and keywords. */
function listTopics({ kind, href, row, fields }: BundledItem, itemIndex: number): Topic[] {
  if (kind === "contact" || kind === "station") return [];
  const names = row.type === "link" ? [...fields.names, ...(fields.aliases ?? [])] : [];
  const keys = [
    ...(RELATED_TOPICS_BY_HREF[href]?.split(" ") ?? []),
    ...[...names, ...listKeywords(href)].map(getSearchKey).filter(isCompound),
  ];
  const broadKeys = BROAD_TOPICS_BY_HREF[href]?.split(" ") ?? [];
  return [
    ...keys.map((key) => ({
      key,
      itemIndex,
      score: SCORES[isCompound(key) ? "compound" : "word"],
    })),
    ...broadKeys.map((key) => ({ key, itemIndex, score: SCORES.broad })),
  ];
}

/** Creates the lookup of the page that is related to a query, whatever its other words. */
export function createTopicIndex(items: readonly BundledItem[]): TopicIndex {
  const getEntriesByFirstCharCode = createLazy(() =>
    groupByNumber(items.flatMap(listTopics).entries(), ([, { key }]) => key.charCodeAt(0)),
  );

  /** Returns the topics that start with a character of `text`, in the order of `items`, which breaks ties. */
  function listCandidates(text: string): Topic[] {
    const charCodes = new Set(text.split("").map((character) => character.charCodeAt(0)));
    return [...charCodes]
      .flatMap((charCode) => getEntriesByFirstCharCode()[charCode] ?? [])
      .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
      .map(([, topic]) => topic);
  }

  function findTopics(query: string, words: string[]): Topic[] {
    const queryKey = getSearchKey(query);
    const topics = listCandidates(queryKey + words.join("")).filter(({ key }) =>
      key.length < MIN_INNER_TOPIC_LENGTH
        ? words.some((word) => word.startsWith(key))
        : queryKey.includes(key),
    );
    return topics.filter(
      ({ key }) => !topics.some((other) => other.key !== key && other.key.includes(key)),
    );
  }

  return { findTopics, warmUp: getEntriesByFirstCharCode };
}
