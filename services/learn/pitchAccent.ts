import type { Word } from "@/content/learning/types";

import { parseSpoken, splitMorae } from "./spoken";

export interface PitchAccent {
  /** The morae as `reading` spells them. */
  morae: { kana: string; isHigh: boolean }[];
  /** The mora, counted from 1, after which the pitch falls; 0 when it never does. */
  nucleus: number;
}

export function getPitchAccent({ reading, spoken }: Word): PitchAccent {
  const phrase = parseSpoken(spoken)[0]?.phrases[0];
  if (!phrase) throw new Error(`spoken "${spoken}" has no accent phrase.`);
  const writtenMorae = splitMorae(reading);
  return {
    morae: phrase.morae.map(({ kana, high }, index) => ({
      kana: writtenMorae[index] ?? kana,
      isHigh: high,
    })),
    nucleus: phrase.nucleus,
  };
}
