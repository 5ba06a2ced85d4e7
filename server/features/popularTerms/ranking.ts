import { count, desc, lte, max, sql } from "drizzle-orm";

import { DAY_MS } from "@/contract/japanTime";
import { hasListedMatch } from "@/server/features/places/search";
import type { Database } from "@/server/infrastructure/database/connection";

import { searchLogs, termRanking } from "./tables";

const RANKING_SIZE = 10;

/** Deletes log rows 24 hours or more before `now`, and stores the ranking of the rest. */
export async function rankTerms(db: Database, now: Date): Promise<void> {
  await db.delete(searchLogs).where(lte(searchLogs.created_at, new Date(now.getTime() - DAY_MS)));
  const mostFrequentSpelling = sql<string>`mode() within group (order by ${searchLogs.term})`;
  const candidates = await db
    .select({ term: mostFrequentSpelling })
    .from(searchLogs)
    .groupBy(searchLogs.term_key)
    .orderBy(desc(count()), desc(max(searchLogs.id)));

  const terms: string[] = [];
  for (const { term } of candidates) {
    // The place that matched the term may have been hidden, edited or deleted since the search.
    if (await hasListedMatch(db, term)) terms.push(term);
    if (terms.length === RANKING_SIZE) break;
  }
  const ranking = { terms, ranked_at: now };
  await db
    .insert(termRanking)
    .values(ranking)
    .onConflictDoUpdate({ target: termRanking.id, set: ranking });
}
