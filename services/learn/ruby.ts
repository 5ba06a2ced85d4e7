import { isKanji } from "wanakana";

export interface RubyRun {
  text: string;
  /** The kana to draw above a run of kanji. */
  ruby?: string;
}

interface Run {
  text: string;
  kanji: boolean;
}

const USUAL_KANA_PER_KANJI = 2;

function runsOf(ja: string): Run[] {
  const runs: Run[] = [];
  for (const character of ja) {
    const kanji = isKanji(character);
    const last = runs.at(-1);
    if (last?.kanji === kanji) last.text += character;
    else runs.push({ text: character, kanji });
  }
  return runs;
}

/** Every way to share the reading out, given that the runs between kanji stand in it unchanged. */
function alignments([run, ...rest]: Run[], reading: string): RubyRun[][] {
  if (!run) return reading ? [] : [[]];
  const { text, kanji } = run;
  if (!kanji && !reading.startsWith(text)) return [];
  const heads: RubyRun[] = kanji
    ? Array.from(reading, (_, index) => ({ text, ruby: reading.slice(0, index + 1) }))
    : [{ text }];
  return heads.flatMap((head) =>
    alignments(rest, reading.slice((head.ruby ?? text).length)).map((tail) => [head, ...tail]),
  );
}

function unevenness(runs: RubyRun[]): number {
  return runs.reduce(
    (sum, { text, ruby }) =>
      ruby ? sum + (ruby.length - text.length * USUAL_KANA_PER_KANJI) ** 2 : sum,
    0,
  );
}

/**
 * Splits the text so that each run of kanji carries its part of the reading. Where several splits
 * fit (一日に against いちにちに), the most even wins; where none does, the reading spans the text.
 */
export function rubyOf(ja: string, reading: string): RubyRun[] {
  const [best] = alignments(runsOf(ja), reading).sort((a, b) => unevenness(a) - unevenness(b));
  return best ?? [{ text: ja, ruby: reading }];
}

/** Keeps each kanji run whole, and splits the other runs into characters. */
export function splitIntoTokens(runs: RubyRun[]): RubyRun[] {
  return runs.flatMap((run) => (run.ruby ? [run] : Array.from(run.text, (text) => ({ text }))));
}
