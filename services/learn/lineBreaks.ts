import { type RubyRun, splitIntoTokens } from "./ruby";

/** An unbreakable unit: a kanji run or one other character. */
export interface TextUnit extends RubyRun {
  /** Trailing characters that must not start a line. */
  suffix: string;
}

const NO_LINE_START = /[、。，．・？！?!…」』）)ー〜ぁぃぅぇぉっゃゅょァィゥェォッャュョ]/;
/** Punctuation, を, or は after a noun in kanji or katakana. */
const SEGMENT_END = /([、。？！を]|[^ぁ-ゖ、。]は)$/;
/** Hiragana other than the polite prefixes お and ご. */
const HIRAGANA_END = /(?![おご])[ぁ-ゖ]$/;
const WORD_START = /^[おご]?[^ぁ-ゖ、。？！]/;
const AUXILIARY_START = /^(くださ|いただ|ありま|おりま|ござい|もらえ|いいで)/;

function splitUnits(runs: RubyRun[]): TextUnit[] {
  const units: TextUnit[] = [];
  for (const token of splitIntoTokens(runs)) {
    const previous = units.at(-1);
    if (previous && !token.ruby && NO_LINE_START.test(token.text)) previous.suffix += token.text;
    else units.push({ ...token, suffix: "" });
  }
  return units;
}

function joinUnits(units: TextUnit[]): string {
  return units.map(({ text, suffix }) => text + suffix).join("");
}

function isSegmentBoundary(before: string, after: string): boolean {
  if (before === "" || SEGMENT_END.test(before)) return true;
  return HIRAGANA_END.test(before) && (WORD_START.test(after) || AUXILIARY_START.test(after));
}

/** Splits `runs` into words with their particles and endings. Lines wrap between segments first. */
export function splitSegments(runs: RubyRun[]): TextUnit[][] {
  const segments: TextUnit[][] = [];
  splitUnits(runs).forEach((unit, index, units) => {
    const before = joinUnits(units.slice(0, index));
    const after = joinUnits(units.slice(index));
    if (isSegmentBoundary(before, after)) segments.push([]);
    segments.at(-1)?.push(unit);
  });
  return segments;
}
