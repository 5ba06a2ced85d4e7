import type { Clause } from "@/services/learn/spoken";

import type { Timing } from "./synthesize";

// The Fujisaki model: log pitch is a base, plus one phrase command per clause, plus one accent
// command per run of high morae. Times are in seconds, and heights in natural-log units.
const BASE_HZ = 215;
const PHRASE_COMMAND = { height: 0.2, rate: 3, lead: 0.25 };
const ACCENT_COMMAND = {
  height: 0.38,
  minHeight: 0.26,
  unaccentedFactor: 0.8,
  downstepFactor: 0.85,
  rate: 22,
  ceiling: 0.9,
};
const ACCENT_LEAD = { rise: 0.09, riseOnFirstMora: 0.15, fall: 0.035 };
const QUESTION_HEIGHT = 0.55;

type Curve = (time: number) => number;

function createPhraseCurve(start: number): Curve {
  return (time) => {
    const elapsed = Math.max(0, time - start);
    return (
      PHRASE_COMMAND.height *
      PHRASE_COMMAND.rate ** 2 *
      elapsed *
      Math.exp(-PHRASE_COMMAND.rate * elapsed)
    );
  };
}

function createAccentCurve(height: number, start: number, end: number): Curve {
  const getStepResponse = (elapsed: number): number => {
    const progress = ACCENT_COMMAND.rate * Math.max(0, elapsed);
    return Math.min(1 - (1 + progress) * Math.exp(-progress), ACCENT_COMMAND.ceiling);
  };
  return (time) => height * (getStepResponse(time - start) - getStepResponse(time - end));
}

function buildClauseCurves({ phrases, question }: Clause, { getVowelSpan }: Timing): Curve[] {
  const starts = phrases.flatMap(({ morae }) => morae.map((mora) => getVowelSpan(mora).start));
  const curves = [createPhraseCurve(Math.min(...starts) - PHRASE_COMMAND.lead)];
  const final = phrases.at(-1)?.morae.at(-1);
  let height = ACCENT_COMMAND.height;
  for (const [index, { morae, nucleus }] of phrases.entries()) {
    const high = morae.filter((mora) => mora.high).map(getVowelSpan);
    const [first, last] = [high[0], high.at(-1)];
    if (!first || !last) continue;
    const lead = morae[0]?.high ? ACCENT_LEAD.riseOnFirstMora : ACCENT_LEAD.rise;
    // `start` must not overlap the pitch fall that ends the previous phrase.
    const previous = phrases[index - 1]?.morae.at(-1);
    const start = Math.max(
      first.start - lead,
      previous ? getVowelSpan(previous).end - ACCENT_LEAD.fall : 0,
    );
    // On the last mora of a clause, an early `end` would be heard as an accent nucleus.
    const end = last.end - (final?.high && morae.includes(final) ? 0 : ACCENT_LEAD.fall);
    curves.push(
      createAccentCurve(
        Math.max(
          ACCENT_COMMAND.minHeight,
          nucleus ? height : height * ACCENT_COMMAND.unaccentedFactor,
        ),
        start,
        end,
      ),
    );
    if (nucleus) height *= ACCENT_COMMAND.downstepFactor;
  }
  if (question && final) {
    const { start, end } = getVowelSpan(final);
    const rise = QUESTION_HEIGHT - (final.high ? ACCENT_COMMAND.minHeight : 0);
    curves.push(createAccentCurve(rise, start, end));
  }
  return curves;
}

/** Returns the target pitch in Hz as a function of time, from the accents marked in `clauses`. */
export function buildPitchContour(clauses: Clause[], timing: Timing): Curve {
  const curves = clauses.flatMap((clause) => buildClauseCurves(clause, timing));
  return (time) => BASE_HZ * Math.exp(curves.reduce((sum, curve) => sum + curve(time), 0));
}
