import type { AccentPhrase, Clause } from "@/services/learn/spoken";

import type { Phoneme } from "./phonemes";

// The label format is HTS_TTS_JPN, as Open JTalk writes it. Its fields B to D hold parts of speech,
// which a spoken form doesn't have; "xx" stands for any value that is unknown or doesn't apply.
const PARTS_OF_SPEECH = "B:xx-xx_xx/C:xx_xx+xx/D:xx+xx_xx";

/** A phoneme's position in a list. A silence lies between items and has no `current`. */
interface ListPosition<Item> {
  before: Item[];
  current?: Item;
  after: Item[];
}

function countMorae(phrases: AccentPhrase[]): number {
  return phrases.flatMap(({ morae }) => morae).length;
}

function flattenPhrases(clauses: Clause[]): AccentPhrase[] {
  return clauses.flatMap(({ phrases }) => phrases);
}

function splitAtIndex<Item>(items: Item[], index: number, isSilence: boolean): ListPosition<Item> {
  const after = items.slice(index + 1);
  return isSilence
    ? { before: items.slice(0, index + 1), after }
    : { before: items.slice(0, index), current: items[index], after };
}

/** The label format encodes an unaccented phrase as one accented on its last mora. */
function getAccentType({ morae, nucleus }: AccentPhrase): number {
  return nucleus || morae.length;
}

function formatMoraField({ mora }: Phoneme, phrase?: AccentPhrase): string {
  if (!mora || !phrase) return "A:xx+xx+xx";
  const index = phrase.morae.indexOf(mora);
  return `A:${index + 1 - getAccentType(phrase)}+${index + 1}+${phrase.morae.length - index}`;
}

function formatPhraseFields(
  clauses: Clause[],
  { before, current, after }: ListPosition<AccentPhrase>,
): string {
  const siblings = clauses.find(({ phrases }) => current && phrases.includes(current))?.phrases;
  const formatPhrase = (phrase: AccentPhrase | undefined, separator: string): string => {
    if (!phrase) return `xx_xx${separator}xx_xx`;
    const isQuestion = clauses.some(
      ({ phrases, question }) => question && phrases.at(-1) === phrase,
    );
    return `${phrase.morae.length}_${getAccentType(phrase)}${separator}${Number(isQuestion)}_xx`;
  };
  const formatSameClauseFlag = (phrase?: AccentPhrase): number | string =>
    phrase && siblings ? Number(siblings.includes(phrase)) : "xx";
  const formatPosition = (): string => {
    if (!current || !siblings) return "xx_xx|xx_xx";
    const preceding = siblings.slice(0, siblings.indexOf(current));
    const remaining = siblings.slice(preceding.length);
    return `${preceding.length + 1}_${remaining.length}|${countMorae(preceding) + 1}_${countMorae(remaining)}`;
  };
  return [
    `E:${formatPhrase(before.at(-1), "!")}-${formatSameClauseFlag(before.at(-1))}`,
    `F:${formatPhrase(current, "#")}@${formatPosition()}`,
    `G:${formatPhrase(after[0], "%")}_${formatSameClauseFlag(after[0])}`,
  ].join("/");
}

function formatClauseFields({ before, current, after }: ListPosition<Clause>): string {
  const formatClauseSize = (clause: Clause | undefined, separator: string): string =>
    (clause ? [clause.phrases.length, countMorae(clause.phrases)] : ["xx", "xx"]).join(separator);
  const formatPosition = (): string => {
    if (!current) return "xx+xx&xx-xx|xx+xx";
    const preceding = flattenPhrases(before);
    const remaining = flattenPhrases([current, ...after]);
    const byClause = `${before.length + 1}+${after.length + 1}`;
    return `${byClause}&${preceding.length + 1}-${remaining.length}|${countMorae(preceding) + 1}+${countMorae(remaining)}`;
  };
  return [
    `H:${formatClauseSize(before.at(-1), "_")}`,
    `I:${formatClauseSize(current, "-")}@${formatPosition()}`,
    `J:${formatClauseSize(after[0], "_")}`,
  ].join("/");
}

/** Returns one full-context label per item of `phonemes`, as input for hts_engine. */
export function buildLabels(clauses: Clause[], phonemes: Phoneme[]): string[] {
  const phrases = flattenPhrases(clauses);
  return phonemes.map((phoneme, index) => {
    const getName = (offset: number): string => phonemes[index + offset]?.name ?? "xx";
    const isSilence = !phoneme.mora;
    const latest = phoneme.mora ?? phonemes[index - 1]?.mora;
    const containsLatestMora = ({ morae }: AccentPhrase): boolean =>
      morae.some((mora) => mora === latest);
    const inPhrases = splitAtIndex(phrases, phrases.findIndex(containsLatestMora), isSilence);
    const clauseIndex = clauses.findIndex((clause) => clause.phrases.some(containsLatestMora));
    return [
      `${getName(-2)}^${getName(-1)}-${getName(0)}+${getName(1)}=${getName(2)}`,
      formatMoraField(phoneme, inPhrases.current),
      PARTS_OF_SPEECH,
      formatPhraseFields(clauses, inPhrases),
      formatClauseFields(splitAtIndex(clauses, clauseIndex, isSilence)),
      `K:${clauses.length}+${phrases.length}-${countMorae(phrases)}`,
    ].join("/");
  });
}
