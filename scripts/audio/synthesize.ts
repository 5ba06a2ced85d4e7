import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { Clause, Mora } from "@/services/learn/spoken";

import { buildLabels } from "./labels";
import { toPhonemes } from "./phonemes";
import { runProgram } from "./programs";

/** In seconds. */
export interface Span {
  start: number;
  end: number;
}

export interface Timing {
  /** The part of the wave that becomes the clip. */
  clip: Span;
  /** The span of the last phoneme of `mora`: its vowel, or the whole of ン and ッ. */
  getVowelSpan(mora: Mora): Span;
}

const LABEL_TICKS_PER_SECOND = 10_000_000;
const MARGIN_SECONDS = 0.12;
// A little slow for learners (-r), and quiet enough never to clip (-g). At the usual voicing
// threshold (-u) a final vowel becomes unvoiced and cannot carry a pitch.
const ENGINE_OPTIONS = ["-r", "0.9", "-g", "-10", "-u", "0.15"];

/** Writes voice.wav, with the voice's original pitch, into `directory`. */
export function synthesizeSpeech(directory: string, voicePath: string, clauses: Clause[]): Timing {
  const phonemes = toPhonemes(clauses);
  writeFileSync(path.join(directory, "text.lab"), `${buildLabels(clauses, phonemes).join("\n")}\n`);
  const files = ["-ow", "voice.wav", "-od", "timed.lab", "text.lab"];
  runProgram(directory, "hts_engine", ["-m", voicePath, ...ENGINE_OPTIONS, ...files]);

  const lines = readFileSync(path.join(directory, "timed.lab"), "utf8").trim().split("\n");
  const getSpan = (index: number): Span => {
    const [start, end] = lines.at(index)?.split(" ") ?? [];
    return {
      start: Number(start) / LABEL_TICKS_PER_SECOND,
      end: Number(end) / LABEL_TICKS_PER_SECOND,
    };
  };
  return {
    clip: {
      start: Math.max(0, getSpan(0).end - MARGIN_SECONDS),
      end: getSpan(-1).start + MARGIN_SECONDS,
    },
    getVowelSpan: (mora) => getSpan(phonemes.findLastIndex((phoneme) => phoneme.mora === mora)),
  };
}
