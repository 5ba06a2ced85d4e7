import { and, eq, gt, isNull, ne, sql } from "drizzle-orm";

import { HOUR_MS } from "@/contract/japanTime";
import type { ContentKind } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";
import { IS_NOT_TOMBSTONE, users } from "@/server/infrastructure/identity/tables";
import { deleteNotices, notify } from "@/server/services/notices/notify";
import { notices } from "@/server/services/notices/tables";

const NOTICE_KIND = "moderation_queue";
/** An unread notice suppresses the next one for this long. */
const REPEAT_INTERVAL_MS = HOUR_MS;
const IS_ACTIVE_MODERATOR = sql`${users.role} = 'moderator' and ${isNull(users.suspended_at)}`;

export const QUEUE_CONTENT: ContentKind = {
  type: NOTICE_KIND,
  notices: {
    kinds: [NOTICE_KIND],
    idColumn: users.id,
    fields: {},
    isVisibleTo: (recipientId) => sql`${eq(users.id, recipientId)} and ${IS_ACTIVE_MODERATOR}`,
    formatNotice: () => ({
      headline: "검토할 항목이 새로 들어왔어요",
      subject: "신고와 장소 검토",
      quote: null,
    }),
  },
};

/** Replaces the queue notice of each moderator except `excludedId`, unless it is recent and unread. */
export async function notifyModerators(
  tx: Database,
  excludedId: string | undefined,
  now: Date,
): Promise<void> {
  const moderators = await tx
    .select({ id: users.id })
    .from(users)
    .where(
      and(IS_ACTIVE_MODERATOR, IS_NOT_TOMBSTONE, excludedId ? ne(users.id, excludedId) : undefined),
    );
  const isRecentAndUnread = and(
    eq(notices.kind, NOTICE_KIND),
    isNull(notices.read_at),
    gt(notices.created_at, new Date(now.getTime() - REPEAT_INTERVAL_MS)),
  );
  for (const { id } of moderators) {
    if (await tx.$count(notices, and(eq(notices.subject_id, id), isRecentAndUnread))) continue;
    await deleteNotices(tx, [NOTICE_KIND], [id]);
    await notify(
      tx,
      { kind: NOTICE_KIND, to: id, subject_id: id, link: {}, dedupe_key: NOTICE_KIND },
      now,
    );
  }
}
