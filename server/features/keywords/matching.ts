import { sql } from "drizzle-orm";

import { findEquivalentKeys } from "@/content/glossary/equivalents";
import { getExactTerms } from "@/content/glossary/exactTerms";
import { foldDocument, hasAllTerms } from "@/content/glossary/searchDocument";
import { toKeyText } from "@/contract/matching";
import {
  getPostDocument,
  POST_TAGS,
  type SearchablePost,
} from "@/server/features/community/postSearch";
import type { Database } from "@/server/infrastructure/database/connection";

import { keywordAlerts, STEM_LENGTH } from "./tables";

/** Returns every substring of `text` of up to STEM_LENGTH code points, including the empty one. */
function listStems(text: string): string[] {
  const codePoints = [...text];
  const stems = [""];
  for (let length = 1; length <= STEM_LENGTH; length++) {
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
  const options = { includesEquivalents: alert.with_equivalents, excludesCompounds: true };
  return hasAllTerms(foldedText, getExactTerms(alert.keyword, POST_TAGS, options));
}

/**
 * Returns the ids of the alerts that match `post`. The post's substrings are looked up in the stem
 * index, so the cost depends on the post and its candidates, not on the table size.
 */
export async function findMatchingAlertIds(db: Database, post: SearchablePost): Promise<string[]> {
  const foldedText = foldDocument(getPostDocument(post));
  const keyText = toKeyText(foldedText).replaceAll(" ", "");
  const tagKeys = Object.entries(POST_TAGS).flatMap(([tag, keys]) =>
    keyText.includes(tag) ? keys : [],
  );
  const texts = [keyText, ...new Set(findEquivalentKeys(keyText)), ...tagKeys];
  const stems = [...new Set(texts.flatMap(listStems))];

  const { id, stem, lookup_key, keyword, with_equivalents } = keywordAlerts;
  // The subquery hides the array length, which would make the planner choose a sequential scan.
  const hasStem = sql`${stem} = any((select ${sql.param(stems)}::text[])::text[])`;
  const candidates = await db
    .select({ keyword, with_equivalents, ids: sql<string[]>`json_agg(${id})` })
    .from(keywordAlerts)
    .where(sql`${hasStem} and strpos(${texts.join("\n")}, ${lookup_key}) > 0`)
    .groupBy(keyword, with_equivalents);

  return candidates.filter((alert) => isAlertMatch(alert, foldedText)).flatMap(({ ids }) => ids);
}
