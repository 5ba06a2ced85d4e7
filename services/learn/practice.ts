import type { Kana } from "@/content/learning/kana";
import { isSentence, type Sentence } from "@/content/learning/types";
import type { RecordValue } from "@/contract/collections";

export type PracticeItem = Sentence | Kana;
export type PracticeResults = ReadonlyMap<string, RecordValue<"practice_results">>;

export function getPracticeKey(item: PracticeItem): string {
  return isSentence(item) ? `sentence/${item.id}` : `kana/${item.text}`;
}

export function isUnseen(item: PracticeItem, results: PracticeResults): boolean {
  return !results.has(getPracticeKey(item));
}

export function getCorrectRun(item: PracticeItem, results: PracticeResults): number {
  return results.get(getPracticeKey(item))?.correct_run ?? 0;
}

/** A kana needs a second correct answer, because one among four options can be a guess. */
export function isKnown(item: PracticeItem, results: PracticeResults): boolean {
  const result = results.get(getPracticeKey(item));
  if (!result?.correct_run) return false;
  return isSentence(item) || result.correct_run > 1 || !!result.is_confirmed;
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
