import type { Clause, Mora } from "@/services/learn/spoken";

import { runFfmpeg, withTemporaryDirectory, runPraat } from "./programs";
import { type Span, synthesizeSpeech } from "./synthesize";

export type PitchResult = "matches" | "differs" | "unmeasurable";

interface MeasuredMora {
  high: boolean;
  semitones: number;
}

const MIN_MARKED_CHANGE_SEMITONES = 1;
const MAX_UNMARKED_FALL_SEMITONES = 2;

/** Checks that the pitch of `morae` changes where `high` changes, and has no earlier fall. */
function checkPitchPattern(morae: MeasuredMora[]): PitchResult {
  if (morae.length < 2) return "unmeasurable";
  const matches = morae.every((mora, index) => {
    const previous = morae[index - 1] ?? mora;
    const rise = mora.semitones - previous.semitones;
    if (mora.high === previous.high) return !mora.high || -rise < MAX_UNMARKED_FALL_SEMITONES;
    return (mora.high ? rise : -rise) >= MIN_MARKED_CHANGE_SEMITONES;
  });
  return matches ? "matches" : "differs";
}

/**
 * Returns the median pitch of the second half of a vowel, where it has reached its target. With
 * `isQuestion` it uses the first quarter, before the interrogative rise.
 */
function getVowelPitch(
  frames: number[][],
  { start, end }: Span,
  isQuestion: boolean,
): number | undefined {
  const pitches = frames.flatMap(([time = 0, pitch = 0]) =>
    time >= start && time <= end ? [pitch] : [],
  );
  const part = isQuestion
    ? pitches.slice(0, Math.ceil(pitches.length / 4))
    : pitches.slice(Math.floor(pitches.length / 2));
  return part.sort((a, b) => a - b)[Math.floor(part.length / 2)];
}

/** Returns a result per accent phrase. Timings come from synthesis, so recordings are unsupported. */
export function measureClip(file: string, voicePath: string, clauses: Clause[]): PitchResult[] {
  return withTemporaryDirectory((directory) => {
    const { clip, getVowelSpan } = synthesizeSpeech(directory, voicePath, clauses);
    runFfmpeg(directory, [
      "-i",
      file,
      "-af",
      `adelay=${Math.round(clip.start * 1000)}`,
      "clip.wav",
    ]);
    const frames = runPraat(directory, "trackPitch.praat")
      .split("\n")
      .map((line) => line.split(" ").map(Number));
    return clauses.flatMap(({ phrases, question }) => {
      const questionMora = question ? phrases.at(-1)?.morae.at(-1) : undefined;
      const measureMora = (mora: Mora): MeasuredMora[] => {
        if (mora.devoiced || mora.kana === "ッ") return [];
        const semitones = getVowelPitch(frames, getVowelSpan(mora), mora === questionMora);
        return semitones === undefined ? [] : [{ high: mora.high, semitones }];
      };
      return phrases.map(({ morae }) => checkPitchPattern(morae.flatMap(measureMora)));
    });
  });
}
