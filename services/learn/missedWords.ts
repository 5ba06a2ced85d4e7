import type { Word } from "@/content/learning/types";
import { WORDS } from "@/content/learning/words";
import type { Progress } from "@/contract/studyProgress";
import type { WordStats } from "@/contract/wordStats";

import { isInErrorNote } from "./errorNote";

export type MissedWord = Word & WordStats;

/** Returns the uncleared words, most recently missed first. */
export function listMissedWords(statsByWordId: Progress["words"]): MissedWord[] {
  return WORDS.flatMap((word) => {
    const stats = statsByWordId[word.id];
    return stats && isInErrorNote(stats) ? [{ ...word, ...stats }] : [];
  }).sort((a, b) => (b.last_missed_at ?? "").localeCompare(a.last_missed_at ?? ""));
}
