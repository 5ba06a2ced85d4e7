import { copyFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { Clause } from "@/services/learn/spoken";

import { buildPitchContour } from "./contour";
import { runFfmpeg, withTemporaryDirectory, runPraat } from "./programs";
import { type Span, synthesizeSpeech, type Timing } from "./synthesize";

const CONTOUR_STEP_SECONDS = 0.01;
const TARGET_LUFS = -19;
const MAX_PEAK_DBFS = -2;
/** `ebur128` measures 400 ms blocks, and reports silence for a kana that is shorter. */
const LOUDNESS_FILTER = "apad=whole_dur=0.6,ebur128=peak=sample";
const MP3_OPTIONS = ["-ac", "1", "-ar", "24000", "-b:a", "48k", "-id3v2_version", "0", "-bitexact"];

/** The synthesized pitch often contradicts the marked accent, so the contour is replaced. */
function replacePitch(directory: string, clauses: Clause[], timing: Timing): void {
  const getHertz = buildPitchContour(clauses, timing);
  const rows = ["time\thertz"];
  for (let time = timing.clip.start; time < timing.clip.end; time += CONTOUR_STEP_SECONDS) {
    rows.push(`${time.toFixed(3)}\t${getHertz(time).toFixed(1)}`);
  }
  writeFileSync(path.join(directory, "contour.tsv"), `${rows.join("\n")}\n`);
  runPraat(directory, "replacePitch.praat");
}

function encodeMp3(directory: string, { start, end }: Span): void {
  const input = ["-ss", String(start), "-to", String(end), "-i", "pitched.wav"];
  const report = runFfmpeg(directory, [...input, "-af", LOUDNESS_FILTER, "-f", "null", "-"]);
  const lufs = Number(/Integrated loudness:\s+I:\s+(\S+)/.exec(report)?.[1]);
  const peakDbfs = Number(/Peak:\s+(\S+)/.exec(report)?.[1]);
  runFfmpeg(directory, [
    ...input,
    "-af",
    `volume=${Math.min(TARGET_LUFS - lufs, MAX_PEAK_DBFS - peakDbfs)}dB`,
    ...MP3_OPTIONS,
    "clip.mp3",
  ]);
}

export function generateClip(file: string, voicePath: string, clauses: Clause[]): void {
  withTemporaryDirectory((directory) => {
    const timing = synthesizeSpeech(directory, voicePath, clauses);
    replacePitch(directory, clauses, timing);
    encodeMp3(directory, timing.clip);
    copyFileSync(path.join(directory, "clip.mp3"), file);
  });
}
