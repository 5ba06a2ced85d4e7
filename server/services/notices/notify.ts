import { and, inArray, sql, type SQLWrapper } from "drizzle-orm";

import type { NoticeKind, NoticeLink } from "@/contract/notices";
import type { PushRequest } from "@/server/contentKind";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";
import { blocks } from "@/server/services/blocks/tables";
import { hasBlocked, isBlockBy } from "@/server/services/blocks/visibility";
import { queuePushes } from "@/server/services/push/queue";

import { NOTICE_CONTENT } from "./content";
import { notices } from "./tables";

export interface NoticeEvent {
  kind: NoticeKind;
  /** The actor's id. Omitted for moderation, to which blocks do not apply. */
  by?: string;
  subject_id: string;
  link: NoticeLink;
  detail?: string;
  dedupe_key?: string;
}

/**
 * Inserts a notice for `to` and queues its push, unless `to` equals or has blocked `by`, or already
 * has a notice with the same `subject_id` and `dedupe_key`. `to` is null for a deleted account.
 */
export async function notify(
  tx: Database,
  { to, by, ...columns }: NoticeEvent & { to: string | null },
  now: Date,
): Promise<void> {
  if (!to || to === by) return;
  if (by && (await tx.$count(blocks, isBlockBy(to, by))) > 0) return;
  const [notice] = await tx
    .insert(notices)
    .values({ user_id: to, ...columns, created_at: now })
    .onConflictDoNothing()
    .returning({ id: notices.id });
  if (!notice) return;
  await queuePushes(tx, NOTICE_CONTENT.type, [{ sourceId: notice.id, userId: to }], now);
}

/** Like `notify`, for each member whose id `recipientIds` selects. Its pushes use the bulk lane. */
export async function notifyMembers(
  tx: Database,
  recipientIds: SQLWrapper,
  { kind, by, subject_id, link, detail, dedupe_key }: NoticeEvent,
  now: Date,
): Promise<void> {
  const actorId = by ?? null;
  const { rows } = await tx.execute<PushRequest>(sql`
    insert into ${notices} (user_id, kind, subject_id, link, detail, dedupe_key, created_at)
    select recipient.id, ${kind}, ${subject_id}::uuid, ${JSON.stringify(link)}::jsonb,
      ${detail ?? null}, ${dedupe_key ?? null}, ${now}::timestamptz
    from ${recipientIds} as recipient (id)
    where recipient.id is distinct from ${actorId} and not ${hasBlocked(sql`recipient.id`, actorId)}
    on conflict do nothing
    returning id as "sourceId", user_id as "userId"`);
  if (rows.length > 0) await queuePushes(tx, NOTICE_CONTENT.type, rows, now, "bulk");
}

/** Clears the link of the notices of `kinds` about `subjectIds`, for those that outlive their subject. */
export async function unlinkNotices(
  tx: Database,
  kinds: readonly NoticeKind[],
  subjectIds: string[],
): Promise<void> {
  await tx
    .update(notices)
    .set({ link: {} })
    .where(and(inArray(notices.kind, kinds), isAnyOf(notices.subject_id, subjectIds)));
}

/** Deletes the notices of `kinds` about `subjectIds`. No foreign key does this when a subject is deleted. */
export async function deleteNotices(
  tx: Database,
  kinds: readonly NoticeKind[],
  subjectIds: string[],
): Promise<void> {
  await tx
    .delete(notices)
    .where(and(inArray(notices.kind, kinds), isAnyOf(notices.subject_id, subjectIds)));
}
