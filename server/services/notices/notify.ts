import { and, inArray } from "drizzle-orm";

import type { NoticeKind, NoticeLink } from "@/contract/notices";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";
import { blocks } from "@/server/services/blocks/tables";
import { isBlockBy } from "@/server/services/blocks/visibility";
import { queuePushes } from "@/server/services/push/queue";

import { NOTICE_CONTENT } from "./content";
import { notices } from "./tables";

interface NoticeEvent {
  kind: NoticeKind;
  /** The recipient's id, or null for a deleted account. */
  to: string | null;
  /** The actor's id. Omitted for moderation, to which blocks do not apply. */
  by?: string;
  subject_id: string;
  link: NoticeLink;
  detail?: string;
  dedupe_key?: string;
}

/**
 * Inserts a notice for `to` and queues its push, unless `to` equals or has blocked `by`, or already
 * has a notice with the same `subject_id` and `dedupe_key`.
 */
export async function notify(
  tx: Database,
  { to, by, ...columns }: NoticeEvent,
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
