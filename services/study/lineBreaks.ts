import type { RubyRun } from "@/services/japanese/ruby";

/** What no line breaks within: a run of kanji or one other character, and the marks that follow. */
export interface Cell extends RubyRun {
  tail: string;
}

const NEVER_STARTS_A_LINE = /[、。，．・？！?!…」』）)ー〜ぁぃぅぇぉっゃゅょァィゥェォッャュョ]/;
const ENDS_A_CLAUSE = /[、。？！]/;
const HIRAGANA = /^[ぁ-ゖ]/;
const POLITE_PREFIX = /^[おご]$/;
const AUXILIARY = /^(くださ|いただ|ありま|ござい|もらえ|いいで)/;

function cellsOf(runs: RubyRun[]): Cell[] {
  const cells: Cell[] = [];
  const pieces = runs.flatMap((run): RubyRun[] =>
    run.ruby ? [run] : Array.from(run.text, (text) => ({ text })),
  );
  for (const piece of pieces) {
    const last = cells.at(-1);
    if (last && !piece.ruby && NEVER_STARTS_A_LINE.test(piece.text)) last.tail += piece.text;
    else cells.push({ ...piece, tail: "" });
  }
  return cells;
}

function startsPhrase(before: Cell, rest: Cell[]): boolean {
  if (ENDS_A_CLAUSE.test(before.tail)) return true;
  if (!HIRAGANA.test(before.text) || POLITE_PREFIX.test(before.text)) return false;
  const text = rest.map((cell) => cell.text + cell.tail).join("");
  return AUXILIARY.test(text) || /^[おご]?[^ぁ-ゖ、。？！]/.test(text);
}

/** Groups text into words with their particles and endings, between which a line breaks best. */
export function phrasesOf(runs: RubyRun[]): Cell[][] {
  const phrases: Cell[][] = [];
  cellsOf(runs).forEach((cell, index, cells) => {
    const before = cells[index - 1];
    if (!before || startsPhrase(before, cells.slice(index))) phrases.push([]);
    phrases.at(-1)?.push(cell);
  });
  return phrases;
}
