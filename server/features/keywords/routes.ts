import { and, desc, eq, type SQL } from "drizzle-orm";

import { equivalentsOf } from "@/content/glossary/equivalents";
import {
  addKeyword,
  deleteKeyword,
  listKeywords,
  MAX_KEYWORDS,
  updateKeyword,
} from "@/contract/keywords";
import { matchKey } from "@/contract/matching";
import type { Context } from "@/server/context";
import { matchKeywordsJob } from "@/server/features/community/jobs";
import type { Database } from "@/server/infrastructure/database/connection";
import { onlyRow } from "@/server/infrastructure/database/results";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { lockUser } from "@/server/infrastructure/identity/lock";
import type { Member } from "@/server/infrastructure/identity/sessions";

import { deleteOldPushCounts, notifyKeywordMatches } from "./fanOut";
import { getLookupColumns } from "./lookupKeys";
import { keywordAlerts } from "./tables";

type Alert = typeof keywordAlerts.$inferSelect;

function listAlerts(db: Database, member: Member): Promise<Alert[]> {
  return db
    .select()
    .from(keywordAlerts)
    .where(eq(keywordAlerts.user_id, member.id))
    .orderBy(desc(keywordAlerts.seq));
}

function isOwnAlert(member: Member, id: string): SQL | undefined {
  return and(eq(keywordAlerts.id, id), eq(keywordAlerts.user_id, member.id));
}

function addEquivalents(alert: Alert): Alert & { equivalents: string[] } {
  return { ...alert, equivalents: equivalentsOf(alert.keyword) };
}

export function registerKeywordRoutes(context: Context): void {
  const { route, db, clock, jobs } = context;

  route(listKeywords, async ({ member }) => ({
    items: (await listAlerts(db, member)).map(addEquivalents),
    next_cursor: null,
  }));

  route(addKeyword, ({ member, body: { keyword } }) =>
    db.transaction(async (tx) => {
      // The row lock serializes concurrent requests, which could otherwise exceed MAX_KEYWORDS.
      await lockUser(tx, member.id);
      const alerts = await listAlerts(tx, member);
      const match_key = matchKey(keyword);
      const duplicate = alerts.find((alert) => alert.match_key === match_key);
      if (duplicate) return addEquivalents(duplicate);
      if (alerts.length >= MAX_KEYWORDS) throw new ApiError("too_many_keywords");
      const alert = {
        user_id: member.id,
        keyword,
        match_key,
        ...getLookupColumns(keyword),
        created_at: clock.now(),
      };
      return addEquivalents(onlyRow(await tx.insert(keywordAlerts).values(alert).returning()));
    }),
  );

  route(updateKeyword, async ({ member, params, body }) => {
    const [alert] = await db
      .update(keywordAlerts)
      .set(body)
      .where(isOwnAlert(member, params.id))
      .returning();
    if (!alert) throw new ApiError("not_found");
    return addEquivalents(alert);
  });

  route(deleteKeyword, async ({ member, params }) => {
    const { rowCount } = await db.delete(keywordAlerts).where(isOwnAlert(member, params.id));
    if (!rowCount) throw new ApiError("not_found");
  });

  jobs.handle(matchKeywordsJob, ({ postId }) => notifyKeywordMatches(context, postId));
  jobs.schedule("delete_old_push_counts", "20 19 * * *", () => deleteOldPushCounts(context));
}
