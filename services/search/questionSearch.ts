import { getLooseTerms } from "@/content/glossary/looseTerms";
import { isLikelyNoun } from "@/content/glossary/wordForms";

import type { BundledItem } from "./bundledItem";
import { listGuideItems } from "./items/helpItems";
import { createRankedIndex } from "./rankedSearch";

/** Above the score of a word that occurs only in a guide's long text. */
const MIN_COMPLETE_SCORE = 0.33;
/** The server needs all terms or all but one, which a whole sentence rarely shares with another. */
const MAX_TOPIC_WORD_COUNT = 2;

const guideIndex = createRankedIndex(listGuideItems());
export const GUIDE_WARM_UP_STEPS = guideIndex.warmUpSteps;

/** Returns the guides that may answer a question with `title`, best first. */
export function findRelatedGuides(title: string): BundledItem[] {
  return guideIndex
    .search(title, getLooseTerms(title))
    .filter(({ type, score }) => type === "partial" || score >= MIN_COMPLETE_SCORE)
    .map(({ item }) => item);
}

/** Returns the leading nouns of `title`, as a query for similar questions. */
export function getTopicQuery(title: string): string {
  return getLooseTerms(title)
    .map(({ word }) => word)
    .filter(isLikelyNoun)
    .slice(0, MAX_TOPIC_WORD_COUNT)
    .join(" ");
}
