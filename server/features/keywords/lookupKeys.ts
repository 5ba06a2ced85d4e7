import { eq, lt } from "drizzle-orm";

import { splitQuery, toKeyText } from "@/contract/matching";
import type { Context } from "@/server/context";
import {
  ANALYSIS_VERSION,
  REINDEX_BATCH_SIZE,
  scheduleReindexing,
} from "@/server/services/search/reindexing";

import { keywordAlerts } from "./tables";

/** A post needs every word of `keyword`, so the longest word is enough to find the alert. */
export function getLookupColumns(keyword: string): { lookup_key: string; lookup_version: number } {
  const [longestWord = ""] = splitQuery(keyword).sort((a, b) => b.length - a.length);
  return { lookup_key: toKeyText(longestWord), lookup_version: ANALYSIS_VERSION };
}

export function scheduleKeywordReindexing(context: Context): void {
  scheduleReindexing(context, "reindex_keywords", async (tx) => {
    const alerts = await tx
      .select()
      .from(keywordAlerts)
      .where(lt(keywordAlerts.lookup_version, ANALYSIS_VERSION))
      .orderBy(keywordAlerts.lookup_version)
      .limit(REINDEX_BATCH_SIZE)
      .for("update", { skipLocked: true });
    for (const { id, keyword } of alerts)
      await tx.update(keywordAlerts).set(getLookupColumns(keyword)).where(eq(keywordAlerts.id, id));
    return alerts.length;
  });
}
