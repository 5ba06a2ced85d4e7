import type { Kana } from "@/content/learning/kana";
import { isSentence, type Sentence } from "@/content/learning/types";
import type { RecordValue } from "@/contract/collections";

export type PracticeItem = Sentence | Kana;
export type PracticeResults = ReadonlyMap<string, RecordValue<"practice_results">>;

/** A kana needs two, because one correct answer among four options can be a guess. */
const CORRECT_RUN_TO_KNOW = { sentence: 1, kana: 2 };

export function getPracticeKey(item: PracticeItem): string {
  return isSentence(item) ? `sentence/${item.id}` : `kana/${item.text}`;
}

export function isUnseen(item: PracticeItem, results: PracticeResults): boolean {
  return !results.has(getPracticeKey(item));
}

export function getCorrectRun(item: PracticeItem, results: PracticeResults): number {
  return results.get(getPracticeKey(item))?.correct_run ?? 0;
}

export function isKnown(item: PracticeItem, results: PracticeResults): boolean {
  return (
    getCorrectRun(item, results) >= CORRECT_RUN_TO_KNOW[isSentence(item) ? "sentence" : "kana"]
  );
}

export function countKnown(items: readonly PracticeItem[], results: PracticeResults): number {
  return items.filter((item) => isKnown(item, results)).length;
}

/** Returns the items being learned, then the unseen ones, then the known ones from the stalest. */
export function sortByPriority<Item extends PracticeItem>(
  items: readonly Item[],
  results: PracticeResults,
): Item[] {
  const getAnswerTime = (item: Item): string =>
    results.get(getPracticeKey(item))?.answered_at ?? "";
  const seen = items
    .filter((item) => !isUnseen(item, results))
    .sort((first, second) => Date.parse(getAnswerTime(first)) - Date.parse(getAnswerTime(second)));
  return [
    ...seen.filter((item) => !isKnown(item, results)),
    ...items.filter((item) => isUnseen(item, results)),
    ...seen.filter((item) => isKnown(item, results)),
  ];
}
