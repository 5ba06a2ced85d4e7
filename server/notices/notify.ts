import { sql } from "drizzle-orm";

import type { NoticeKind } from "@/contract/notices";
import { hasBlocked } from "@/server/blocks/visibility";
import type { Database } from "@/server/database/connection";
import { queuePushes } from "@/server/push/queue";

import { notices } from "./tables";

type Subject =
  | {
      kind: "comment" | "reply" | "answer_selected" | "comment_hidden";
      post_id: string;
      comment_id: string;
    }
  | { kind: "post_hidden"; post_id: string }
  | { kind: Extract<NoticeKind, `place_${string}`>; place_id: string };

type Occasion = Subject & {
  /** Null for a member who has left. */
  to: string | null;
  /** The member who acted. Left out for moderation, which no block silences. */
  by?: string;
};

/**
 * Puts a notice in a member's inbox and queues its push, unless they did the thing themselves or
 * have blocked who did. A comment reaches a member once, so tell of a "reply" before a "comment".
 */
export async function notify(
  tx: Database,
  { to, by, ...subject }: Occasion,
  now: Date,
): Promise<void> {
  if (!to || to === by) return;
  if (by && (await tx.execute(sql`select where ${hasBlocked(to, by)}`)).rowCount) return;
  const [notice] = await tx
    .insert(notices)
    .values({ user_id: to, ...subject, created_at: now })
    .onConflictDoNothing()
    .returning({ id: notices.id });
  if (notice) await queuePushes(tx, [notice.id], now);
}
