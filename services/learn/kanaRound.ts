import { type Kana, type KanaScript, listKana, LOOK_ALIKE_PAIRS } from "@/content/learning/kana";

import { hangulOf } from "./hangul";
import { getCorrectRun, type PracticeResults, sortByPriority } from "./practice";
import { pickOptions, type Random, shuffleItems } from "./shuffle";

const CHART_QUESTION_COUNT = 6;

export interface KanaQuestion {
  item: Kana;
  /** What the question shows. The options show the other. */
  prompt: "glyph" | "sound";
  options: Kana[];
}

/** On its own, ん has no syllable to attach to as a final consonant. */
export function getKanaHangul({ spoken }: Kana): string {
  return spoken === "ン" ? "응" : hangulOf(spoken);
}

function isLookAlike(script: KanaScript, first: Kana, second: Kana): boolean {
  const pairs = LOOK_ALIKE_PAIRS[script];
  return pairs.includes(first.text + second.text) || pairs.includes(second.text + first.text);
}

function isHomophone(first: Kana, second: Kana): boolean {
  return first.spoken === second.spoken;
}

/** Returns the look-alike pair whose weaker kana has the shortest correct run. */
function pickLookAlikePair(script: KanaScript, results: PracticeResults): Kana[] {
  const allKana = listKana(script);
  const getMinRun = (pair: Kana[]): number =>
    Math.min(...pair.map((kana) => getCorrectRun(kana, results)));
  const [weakestPair = []] = LOOK_ALIKE_PAIRS[script]
    .map((pair) => allKana.filter(({ text }) => pair.includes(text)))
    .sort((first, second) => getMinRun(first) - getMinRun(second));
  return weakestPair;
}

/** Asks the next kana of the chart once, and one look-alike pair in both directions. */
export function createKanaRound(
  script: KanaScript,
  results: PracticeResults,
  random: Random = Math.random,
): KanaQuestion[] {
  const allKana = listKana(script);
  const pair = pickLookAlikePair(script, results);
  const roundKana = sortByPriority(allKana, results)
    .filter((kana) => !pair.includes(kana))
    .slice(0, CHART_QUESTION_COUNT)
    .concat(pair);

  function createQuestion(item: Kana, prompt: KanaQuestion["prompt"]): KanaQuestion {
    const lookAlikes = allKana.filter((kana) => isLookAlike(script, item, kana));
    // A kana that has not been taught could be ruled out without reading `item`.
    const candidates = [...lookAlikes, ...shuffleItems(roundKana, random)];
    return { item, prompt, options: pickOptions(item, candidates, isHomophone, random) };
  }

  return [
    ...shuffleItems(roundKana, random).map((kana) => createQuestion(kana, "glyph")),
    ...shuffleItems(pair, random).map((kana) => createQuestion(kana, "sound")),
  ];
}
