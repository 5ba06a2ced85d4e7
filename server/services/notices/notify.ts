import { and, inArray, sql, type SQLWrapper } from "drizzle-orm";

import type { NoticeKind, NoticeLink } from "@/contract/notices";
import type { PushRequest } from "@/server/contentKind";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";
import { hasBlocked } from "@/server/services/blocks/visibility";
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

async function insertNotices(
  tx: Database,
  recipientIds: SQLWrapper,
  { kind, by, subject_id, link, detail, dedupe_key }: NoticeEvent,
  now: Date,
): Promise<PushRequest[]> {
  const actorId = by ?? null;
  const { rows } = await tx.execute<PushRequest>(sql`
    insert into ${notices} (user_id, kind, subject_id, link, detail, dedupe_key, created_at)
    select recipient.id, ${kind}, ${subject_id}::uuid, ${JSON.stringify(link)}::jsonb,
      ${detail ?? null}, ${dedupe_key ?? null}, ${now}::timestamptz
    from ${recipientIds} as recipient (id)
    where recipient.id is distinct from ${actorId} and not ${hasBlocked(sql`recipient.id`, actorId)}
    on conflict do nothing
    returning id as "sourceId", user_id as "userId"`);
  return rows;
}

/**
 * Inserts a notice for `to` and queues its push, unless `to` equals or has blocked `by`, or already
 * has a notice with the same `subject_id` and `dedupe_key`. `to` is null for a deleted account.
 */
export async function notify(
  tx: Database,
  { to, ...event }: NoticeEvent & { to: string | null },
  now: Date,
): Promise<void> {
  if (!to || to === event.by) return;
  const requests = await insertNotices(tx, sql`(select ${to}::uuid)`, event, now);
  if (requests.length > 0) await queuePushes(tx, NOTICE_CONTENT.type, requests, now);
}

/** Like `notify`, for each member whose id `recipientIds` selects. Its pushes use the bulk lane. */
export async function notifyMembers(
  tx: Database,
  recipientIds: SQLWrapper,
  event: NoticeEvent,
  now: Date,
): Promise<void> {
  const requests = await insertNotices(tx, recipientIds, event, now);
  if (requests.length > 0) await queuePushes(tx, NOTICE_CONTENT.type, requests, now, "bulk");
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
