import { sql } from "drizzle-orm";

import { findEquivalentKeys } from "@/content/glossary/equivalents";
import { spellingsOf } from "@/content/glossary/spellings";
import { KEYWORD_LENGTH } from "@/contract/keywords";
import { foldText } from "@/contract/matching";
import type { Database } from "@/server/infrastructure/database/connection";

import { keywordAlerts, STEM_LENGTH } from "./tables";

/** Returns every substring of `text` that has the length of a stem, in code points. */
function listStems(text: string): string[] {
  const codePoints = [...text];
  const stems = [];
  for (let length = KEYWORD_LENGTH.min; length <= STEM_LENGTH; length++) {
    for (let start = 0; start + length <= codePoints.length; start++) {
      stems.push(codePoints.slice(start, start + length).join(""));
    }
  }
  return stems;
}

export function isAlertMatch(
  alert: { keyword: string; with_equivalents: boolean },
  foldedText: string,
): boolean {
  const spellings = spellingsOf(alert.keyword);
  const enabledSpellings = alert.with_equivalents ? spellings : spellings.slice(0, 1);
  return enabledSpellings.some(({ pattern }) => new RegExp(pattern, "u").test(foldedText));
}

/**
 * Returns the ids of the alerts that match `title` or `body`. The post's substrings are looked up
 * in the stem index, so the cost depends on the post and its candidates, not on the table size.
 */
export async function findMatchingAlertIds(
  db: Database,
  { title, body }: { title: string; body: string },
): Promise<string[]> {
  const foldedText = foldText(title, body);
  const unspacedText = foldedText.replaceAll(" ", "");
  const equivalentKeys = findEquivalentKeys(unspacedText);
  const stems = [...new Set([unspacedText, ...equivalentKeys].flatMap(listStems))];

  const { id, stem, match_key, keyword, with_equivalents } = keywordAlerts;
  // The subquery hides the array length, which would make the planner choose a sequential scan.
  const hasStem = sql`${stem} = any((select ${sql.param(stems)}::text[])::text[])`;
  const hasKey = sql`strpos(${unspacedText}, ${match_key}) > 0
    or ${match_key} = any(${sql.param(equivalentKeys)})`;
  const candidates = await db
    .select({ keyword, with_equivalents, ids: sql<string[]>`json_agg(${id})` })
    .from(keywordAlerts)
    .where(sql`${hasStem} and (${hasKey})`)
    .groupBy(keyword, with_equivalents);

  return candidates.filter((alert) => isAlertMatch(alert, foldedText)).flatMap(({ ids }) => ids);
}
