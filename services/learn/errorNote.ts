import type { Word } from "@/content/learning/types";
import { WORDS } from "@/content/learning/words";
import type { Progress } from "@/contract/studyProgress";
import type { WordStats } from "@/contract/wordStats";

const CORRECT_RUN_TO_CLEAR = 2;

export type MissedWord = Word & WordStats;

export function isInErrorNote(stats: WordStats | undefined): boolean {
  return !!stats && stats.miss_count > 0 && stats.correct_run < CORRECT_RUN_TO_CLEAR;
}

/** Whether the latest answer removed the word from the error note. */
export function isJustCleared(stats: WordStats | undefined): boolean {
  return !!stats && stats.miss_count > 0 && stats.correct_run === CORRECT_RUN_TO_CLEAR;
}

/** Returns the uncleared words, most recently missed first. */
export function listMissedWords(statsByWordId: Progress["words"]): MissedWord[] {
  return WORDS.flatMap((word) => {
    const stats = statsByWordId[word.id];
    return stats && isInErrorNote(stats) ? [{ ...word, ...stats }] : [];
  }).sort((a, b) => (b.last_missed_at ?? "").localeCompare(a.last_missed_at ?? ""));
}
