import type { WordStats } from "@/contract/wordStats";

const CORRECT_RUN_TO_CLEAR = 2;

export function isInErrorNote(stats: WordStats | undefined): boolean {
  return !!stats && stats.miss_count > 0 && stats.correct_run < CORRECT_RUN_TO_CLEAR;
}

/** Whether the latest answer removed the word from the error note. */
export function isJustCleared(stats: WordStats | undefined): boolean {
  return !!stats && stats.miss_count > 0 && stats.correct_run === CORRECT_RUN_TO_CLEAR;
}
