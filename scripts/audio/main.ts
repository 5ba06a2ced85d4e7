import { existsSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { KANA_CLIPS } from "@/content/learning/kana";
import { UTTERANCES } from "@/content/learning/utterances";
import { parseSpoken } from "@/services/learn/spoken";

import { generateClip } from "./generateClip";
import { measureClip, type PitchResult } from "./measure";

const ALL_CLIPS = [...UTTERANCES, ...KANA_CLIPS];

function resolveAssetPath(name: string): string {
  return path.resolve("assets/audio", name);
}

function generateMissingClips(voicePath: string): void {
  const missing = ALL_CLIPS.filter(({ audio_file }) => !existsSync(resolveAssetPath(audio_file)));
  for (const { audio_file, spoken } of missing) {
    generateClip(resolveAssetPath(audio_file), voicePath, parseSpoken(spoken));
  }
  console.log(
    `Generated ${missing.length} of ${ALL_CLIPS.length} clips; the others already exist.`,
  );
}

function reportPitch(voicePath: string): void {
  const totals: Record<string, Record<PitchResult, number>> = {};
  for (const { audio_file, spoken } of UTTERANCES) {
    const results = measureClip(resolveAssetPath(audio_file), voicePath, parseSpoken(spoken));
    const kind = audio_file.replace(/_.*/, "");
    const total = (totals[kind] ??= { matches: 0, differs: 0, unmeasurable: 0 });
    for (const result of results) total[result] += 1;
    if (results.includes("differs")) console.log(audio_file, spoken, results.join(" "));
  }
  console.table(totals);
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { measure: { type: "boolean" } },
});
const [voicePath] = positionals.map((file) => path.resolve(file));

if (!voicePath || !existsSync(voicePath)) {
  console.error(
    "The voice file is missing. Usage: npm run audio -- PATH/mei_normal.htsvoice [--measure]",
  );
  process.exitCode = 1;
} else if (values.measure) {
  reportPitch(voicePath);
} else {
  generateMissingClips(voicePath);
}
