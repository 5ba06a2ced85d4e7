import { and, eq, lt, sql } from "drizzle-orm";

import { addDays, japanDate } from "@/contract/japanTime";
import { MAX_DAILY_KEYWORD_PUSHES } from "@/contract/keywords";
import type { NoticeLink } from "@/contract/notices";
import type { PushRequest } from "@/server/contentKind";
import type { Context } from "@/server/context";
import { type PostRow, posts } from "@/server/features/community/tables";
import type { Database } from "@/server/infrastructure/database/connection";
import { sessions } from "@/server/infrastructure/identity/tables";
import { hasBlocked } from "@/server/services/blocks/visibility";
import { NOTICE_CONTENT } from "@/server/services/notices/content";
import { notices } from "@/server/services/notices/tables";
import { queuePushes } from "@/server/services/push/queue";
import { pushTokens } from "@/server/services/push/tables";

import { findMatchingAlertIds } from "./matching";
import { keywordAlerts, keywordPushCounts } from "./tables";

/** Inserts one notice of `post` per owner of `alertIds`. Returns the ids of the new rows only. */
async function insertNotices(
  tx: Database,
  post: PostRow,
  alertIds: string[],
  now: Date,
): Promise<string[]> {
  const { id, seq, user_id, keyword } = keywordAlerts;
  const link: NoticeLink = { post_id: post.id };
  const { rows } = await tx.execute<{ id: string }>(sql`
    insert into ${notices} (user_id, kind, subject_id, link, detail, dedupe_key, created_at)
    select distinct on (${user_id})
      ${user_id}, 'keyword', ${post.id}::uuid, ${JSON.stringify(link)}::jsonb,
      ${keyword}, 'keyword', ${now}::timestamptz
    from ${keywordAlerts}
    where ${id} = any(${sql.param(alertIds)})
      and ${user_id} is distinct from ${post.author_id}
      and not ${hasBlocked(user_id, post.author_id)}
    order by ${user_id}, ${seq}
    on conflict do nothing
    returning id`);
  return rows.map((row) => row.id);
}

/**
 * Increments the daily counter of each recipient who has a push token and quota left, and returns
 * the pushes of their notices. Counters are locked in `user_id` order to prevent deadlocks.
 */
async function consumePushQuota(
  tx: Database,
  noticeIds: string[],
  now: Date,
): Promise<PushRequest[]> {
  const { rows } = await tx.execute<PushRequest>(sql`
    with new_notices as (
      select id, user_id from ${notices} where id = any(${sql.param(noticeIds)})),
    incremented as (
      insert into ${keywordPushCounts} as counter (user_id, japan_date, pushes)
      select user_id, ${japanDate(now)}, 1 from new_notices
      where exists (
        select from ${sessions} join ${pushTokens} on ${pushTokens.session_id} = ${sessions.id}
        where ${sessions.user_id} = new_notices.user_id)
      order by user_id
      on conflict (user_id, japan_date) do update set pushes = counter.pushes + 1
        where counter.pushes < ${MAX_DAILY_KEYWORD_PUSHES}
      returning user_id)
    select id as "sourceId", user_id as "userId" from new_notices join incremented using (user_id)`);
  return rows;
}

/** Notifies the members whose keywords match the post `postId`. Idempotent. */
export async function notifyKeywordMatches({ db, clock }: Context, postId: string): Promise<void> {
  const [post] = await db
    .select()
    .from(posts)
    .where(and(eq(posts.id, postId), eq(posts.status, "visible")));
  if (!post) return;
  const alertIds = await findMatchingAlertIds(db, post);
  if (alertIds.length === 0) return;

  const now = clock.now();
  await db.transaction(async (tx) => {
    const noticeIds = await insertNotices(tx, post, alertIds, now);
    const pushRequests = await consumePushQuota(tx, noticeIds, now);
    await queuePushes(tx, NOTICE_CONTENT.type, pushRequests, now, "bulk");
  });
}

export async function deleteOldPushCounts({ db, clock }: Context): Promise<void> {
  const yesterday = addDays(japanDate(clock.now()), -1);
  await db.delete(keywordPushCounts).where(lt(keywordPushCounts.japan_date, yesterday));
}
