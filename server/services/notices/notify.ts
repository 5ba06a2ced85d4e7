import type { NoticeKind } from "@/contract/notices";
import type { Database } from "@/server/infrastructure/database/connection";
import { blocks } from "@/server/services/blocks/tables";
import { isBlockBy } from "@/server/services/blocks/visibility";
import { queuePushes } from "@/server/services/push/queue";

import { notices } from "./tables";

type Subject =
  | {
      kind: "comment" | "reply" | "answer_selected" | "comment_hidden";
      post_id: string;
      comment_id: string;
    }
  | { kind: "post_hidden"; post_id: string }
  | { kind: Extract<NoticeKind, `place_${string}`>; place_id: string };

type NoticeEvent = Subject & {
  /** The recipient's id, or null for a deleted account. */
  to: string | null;
  /** The actor's id. Omitted for moderation, to which blocks do not apply. */
  by?: string;
};

/**
 * Inserts a notice for `to` and queues its push, unless `to` equals or has blocked `by`. A comment
 * has at most one notice per recipient, so send its "reply" notice before its "comment" notice.
 */
export async function notify(
  tx: Database,
  { to, by, ...subject }: NoticeEvent,
  now: Date,
): Promise<void> {
  if (!to || to === by) return;
  if (by && (await tx.$count(blocks, isBlockBy(to, by))) > 0) return;
  const [notice] = await tx
    .insert(notices)
    .values({ user_id: to, ...subject, created_at: now })
    .onConflictDoNothing()
    .returning({ id: notices.id });
  if (notice) await queuePushes(tx, [notice.id], now);
}
