import { and, inArray, sql, type SQLWrapper } from "drizzle-orm";

import type { NoticeKind, NoticeLink } from "@/contract/notices";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";
import { defineStatement } from "@/server/infrastructure/database/preparedStatements";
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

/** Execute it with the values of `toPlaceholderValues`. Its rows are push requests. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
function buildNoticeInsert(db: Database, recipientIds: SQLWrapper) {
  const actorId = sql.placeholder("by");
  const insert = sql`
    insert into ${notices} (user_id, kind, subject_id, link, detail, dedupe_key, created_at)
    select recipient.id, ${sql.placeholder("kind")}, ${sql.placeholder("subject_id")}::uuid,
      ${sql.placeholder("link")}::jsonb, ${sql.placeholder("detail")},
      ${sql.placeholder("dedupe_key")}, ${sql.placeholder("now")}::timestamptz
    from ${recipientIds} as recipient (id)
    where recipient.id is distinct from ${actorId} and not ${hasBlocked(sql`recipient.id`, actorId)}
    on conflict do nothing
    returning id, user_id`;
  return db
    .with(db.$with("inserted", {}).as(insert))
    .select({ sourceId: sql<string>`id`, userId: sql<string>`user_id` })
    .from(sql`inserted`);
}

function toPlaceholderValues(event: NoticeEvent, now: Date): Record<string, unknown> {
  const { kind, subject_id, link, by = null, detail = null, dedupe_key = null } = event;
  return { kind, subject_id, link: JSON.stringify(link), by, detail, dedupe_key, now };
}

const insertNotice = defineStatement("insert_notice", (db) =>
  buildNoticeInsert(db, sql`(select ${sql.placeholder("to")}::uuid)`),
);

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
  const requests = await insertNotice(tx, { ...toPlaceholderValues(event, now), to });
  if (requests.length > 0) await queuePushes(tx, NOTICE_CONTENT.type, requests, now);
}

/** Like `notify`, for each member whose id `recipientIds` selects. Its pushes use the bulk lane. */
export async function notifyMembers(
  tx: Database,
  recipientIds: SQLWrapper,
  event: NoticeEvent,
  now: Date,
): Promise<void> {
  const requests = await buildNoticeInsert(tx, recipientIds).execute(
    toPlaceholderValues(event, now),
  );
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
