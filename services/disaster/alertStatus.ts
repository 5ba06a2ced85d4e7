import type { AlertToken } from "./alertTokens";

/**
 * What the text says about a term. Wrongly reporting that a danger is over is the worst error, so
 * a term is "mentioned" unless one of the exact wordings below follows it.
 */
export type TermStatus =
  "mentioned" | "conditional" | "mixed" | "lifted" | "cancelled" | "replaced" | "negated";

const PARTICLE = "^[」』】)\\]]*(?:を|は|が|の|も|については)?、?";
const TIME = "(?:[\\d年月日時分:本午前後]+(?:に|で|をもって)?、?)?";
const SENTENCE_END = "(?:[。.!\\n】]|$)";
const CLAUSE_END = `(?:が|ので|${SENTENCE_END})`;
const COMPLETED = `(?:(?:し|され|いたし|となり|になり)ました|します)${CLAUSE_END}`;
/** A heading such as 避難指示解除. A wrapped 解除⏎後 or 解除⏎予定 is none. */
const HEADING_END = `(?!\\n[後前時予見])${SENTENCE_END}`;

/** Each pattern is tested against the text that follows a term. The first match applies. */
const SUFFIX_RULES: [TermStatus, RegExp][] = [
  ["mixed", new RegExp(`${PARTICLE}一部[^。\\n]{0,6}解除`)],
  ["lifted", new RegExp(`${PARTICLE}${TIME}(?:すべて|全て)?解除(?:${COMPLETED}|し、|され、)`)],
  ["lifted", new RegExp(`^[」』】)]?[をの]?解除${HEADING_END}`)],
  ["cancelled", new RegExp(`${PARTICLE}取り?消(?:${COMPLETED}|し?${HEADING_END})`)],
  [
    "negated",
    new RegExp(
      `^(?:(?:の|する)(?:心配|おそれ|恐れ|必要|可能性))?[はがも]?(?:ありません${CLAUSE_END}|なし${SENTENCE_END}|ない。)`,
    ),
  ],
  ["negated", new RegExp(`${PARTICLE}発[表令](?:されて|して)いません${SENTENCE_END}`)],
  [
    "conditional",
    new RegExp(
      `${PARTICLE}発[表令](?:する|される|された|の)?(?:可能性|おそれ|見込み|予定|場合|目安)`,
    ),
  ],
  ["conditional", /^(?:(?:等|など)?に(?:留意|相当|切り?替える可能性)|級)/],
];

const LIST_SEPARATOR = /^[」』】)]?(?:・|と|及び|および|並びに)[「『【(]?$/;
const BRACKETS_ONLY = /^[「」『』【】()[\]、:]*$/;
const REPLACED_PARTICLE = /^(?:から|を|は|が)$/;
const REPLACEMENT_SUFFIX = /^[にへ]切り?替(?:え|えられ|わり)ました/;
/** Limits a lifting or a denial to some areas or to the future, or retracts it. */
const QUALIFIER =
  /一部|以外|を除|継続|発[表令]中|引き続き発[表令]|次第|[っれし]たら|明日|誤|訂正|デマ/;

/** True for a list (大雨警報と洪水警報) and for a level with its name (警戒レベル4「避難指示」). */
function sharesPredicate(token: AlertToken, next: AlertToken, separator: string): boolean {
  const isSameLevel = token.term.level !== undefined && token.term.level === next.term.level;
  return LIST_SEPARATOR.test(separator) || (isSameLevel && BRACKETS_ONLY.test(separator));
}

export interface ClassifiedToken extends AlertToken {
  status: TermStatus;
}

function getTokenStatus(text: string, token: AlertToken, next?: ClassifiedToken): TermStatus {
  const suffix = text.slice(token.end);
  const [ownStatus] = SUFFIX_RULES.find(([, pattern]) => pattern.test(suffix)) ?? [];
  if (ownStatus || !next) return ownStatus ?? "mentioned";

  const separator = text.slice(token.end, next.start);
  if (sharesPredicate(token, next, separator)) return next.status;
  if (REPLACED_PARTICLE.test(separator) && REPLACEMENT_SUFFIX.test(text.slice(next.end)))
    return "replaced";
  // A comma separates either the items of a list or two clauses.
  const mayBeLifted = next.status === "lifted" || next.status === "mixed";
  return separator === "、" && mayBeLifted ? "mixed" : "mentioned";
}

/** Adds a status to each of `tokens`, which are the terms of the normalized `text` in order. */
export function classifyTokens(text: string, tokens: readonly AlertToken[]): ClassifiedToken[] {
  const isQualified = QUALIFIER.test(text);
  const classified: ClassifiedToken[] = [];
  // A Japanese predicate comes last, so a status propagates backwards through a list.
  for (const token of [...tokens].reverse()) {
    const status = getTokenStatus(text, token, classified.at(-1));
    classified.push({ ...token, status: isQualified && !mayApply(status) ? "mixed" : status });
  }
  return classified.reverse();
}

/** False when the text says that the term does not apply. */
export function mayApply(status: TermStatus): boolean {
  return status === "mentioned" || status === "conditional" || status === "mixed";
}
