import type { AlertTerm } from "@/content/disaster/alertTerm";
import { ALERT_TERMS } from "@/content/disaster/terms";
import { dropInvisible } from "@/contract/text";

/** One occurrence of a term in normalized text. */
export interface AlertToken {
  term: AlertTerm;
  spelling: string;
  start: number;
  end: number;
}

const TERMS_BY_SPELLING = new Map(
  ALERT_TERMS.flatMap((term) =>
    [term.ja, ...(term.aliases ?? [])].map((spelling) => [spelling, term]),
  ),
);

/** Longest first, so that 津波警報 is not read as 津波. A line may wrap inside a term. */
const TERM_PATTERN = new RegExp(
  [...TERMS_BY_SPELLING.keys()]
    .sort((left, right) => right.length - left.length)
    .map((spelling) => [...spelling].join("\n?"))
    .join("|"),
  "g",
);

/** In レベル3から4に引き上げ, the new level has no レベル of its own. */
const ABBREVIATED_LEVEL = /(レベル[1-5](?:から|→))([1-5])(?![\d時日分月])/g;

/**
 * Folds character widths and removes spaces. Text copied from a screenshot wraps inside sentences,
 * so a line that starts with hiragana is joined to the previous one: 解除⏎されるまで.
 */
export function normalizeAlert(text: string): string {
  return text
    .split(/[\r\n]+/)
    .map((line) => dropInvisible(line).normalize("NFKC").replace(/\s/g, ""))
    .filter(Boolean)
    .join("\n")
    .replace(/\n(?=[ぁ-ん])/g, "")
    .replace(ABBREVIATED_LEVEL, "$1レベル$2");
}

export function tokenizeAlert(normalizedText: string): AlertToken[] {
  return [...normalizedText.matchAll(TERM_PATTERN)].flatMap((match) => {
    const spelling = match[0].replaceAll("\n", "");
    const term = TERMS_BY_SPELLING.get(spelling);
    return term ? [{ term, spelling, start: match.index, end: match.index + match[0].length }] : [];
  });
}
