import { SENTENCES } from "@/content/learning/sentences";
import type { Sentence } from "@/content/learning/types";
import { useRecords } from "@/hooks/sync/useRecords";

/** The most recently starred first. */
export function useStarredSentences(): Sentence[] {
  return [...useRecords("starred_sentences")]
    .sort(([, first], [, second]) => second.starred_at.localeCompare(first.starred_at))
    .flatMap(([key]) => SENTENCES.find(({ id }) => String(id) === key) ?? []);
}
