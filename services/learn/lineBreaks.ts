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
/** Other boundaries before a word in hiragana. The text that it is tested on has a # at the boundary. */
const HIRAGANA_WORD_BOUNDARY =
  /#かもしれ|くらい#かか|り#わかり|て#いま|に#(なりま|あいま|できま)|たい#のです/;
/** The middle of a compound such as 乗り#換え, where a line must not wrap. */
const COMPOUND_BOUNDARY = /[一-龯][っきしちみりけべれ]#[一-龯]/;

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
  const markedText = `${before}#${after}`;
  if (COMPOUND_BOUNDARY.test(markedText)) return false;
  if (HIRAGANA_WORD_BOUNDARY.test(markedText)) return true;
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

/** The largest font size at which each segment of `runs` fits in `lineWidth`. A character is 1 em wide. */
export function getFittingFontSize(runs: RubyRun[], lineWidth: number): number {
  const maxLength = Math.max(...splitSegments(runs).map((units) => joinUnits(units).length));
  // One point less, because layout rounds the width of each unit up to a whole pixel.
  return Math.floor(lineWidth / maxLength) - 1;
}
