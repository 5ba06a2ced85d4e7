import type { Utterance } from "./types";

/** One entry as it is written in these files. Saved answers and links hold the id: never renumber. */
export type Row<More extends unknown[] = []> = [
  id: number,
  ja: string,
  reading: string,
  spoken: string,
  ko: string,
  ...more: More,
];

export function getAudioFile(kind: string, id: number): string {
  return `${kind}_${String(id).padStart(3, "0")}.mp3`;
}

export function utteranceOf(
  kind: "word" | "sentence" | "phrase" | "help",
  [id, ja, reading, spoken, ko]: Row<unknown[]>,
): Utterance & { id: number } {
  return { id, ja, reading, spoken, ko, audio_file: getAudioFile(kind, id) };
}
