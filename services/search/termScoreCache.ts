import type { QueryTerm } from "@/content/glossary/exactTerms";

import type { Scores } from "./fieldIndex";

type ScoreTerms = (terms: QueryTerm[]) => Scores[];

/** Scores each term on its own. A keystroke changes one word, so the previous call's scores are reused. */
export function cacheTermScores(scoreTerms: ScoreTerms): ScoreTerms {
  let previousScores = new Map<string, Scores>();
  return (terms) => {
    const entries = terms.map((term) => {
      const key = JSON.stringify(term);
      return [key, previousScores.get(key) ?? (scoreTerms([term])[0] as Scores)] as const;
    });
    previousScores = new Map(entries);
    return entries.map(([, scores]) => scores);
  };
}
