import { and, eq, lte, not, type SQL, sql } from "drizzle-orm";

import { MINUTE_MS } from "@/contract/japanTime";
import type { ContentKind } from "@/server/contentKind";
import type { Context } from "@/server/context";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import { users } from "@/server/infrastructure/identity/tables";
import { queuePushes } from "@/server/services/push/queue";

import { chatMembers, chatMessages } from "./tables";
import { HAS_UNREAD, mayExchangeMessages } from "./visibility";

/** An open chat marks a message as read within this time, which cancels its push. */
export const PUSH_DELAY_MS = 3000;
/** After a push, further unread messages cause no push for this long. */
export const PUSH_INTERVAL_MS = 5 * MINUTE_MS;
const TIMER_RESOLUTION_MS = 1000;

const { chat_id, user_id, peer_id, push_due_at, pushed_at } = chatMembers;

/** The recipient's `push_due_at` after a message that is sent at `sentAt`. */
export function getPushDueAt(sentAt: SQL): SQL {
  return sql`case when ${pushed_at} > ${sentAt} - ${PUSH_INTERVAL_MS} * interval '1 ms' then null
    else coalesce(${push_due_at}, ${sentAt} + ${PUSH_DELAY_MS} * interval '1 ms') end`;
}

/** A push names the sender and nothing else, because it appears on a lock screen. */
export const CHAT_CONTENT: ContentKind = {
  type: "chat",
  async loadPushes({ db }, requests) {
    const chatIds = requests.map(({ sourceId }) => sourceId);
    const isLastReceived = and(
      eq(chatMessages.chat_id, chat_id),
      eq(chatMessages.number, chatMembers.received_number),
    );
    const shouldPush = and(
      HAS_UNREAD,
      not(chatMembers.muted),
      mayExchangeMessages(user_id, peer_id),
    );
    const rows = await db
      .select({
        sourceId: chat_id,
        userId: user_id,
        nickname: users.nickname,
        createdAt: chatMessages.created_at,
      })
      .from(chatMembers)
      .innerJoin(users, eq(users.id, peer_id))
      .innerJoin(chatMessages, isLastReceived)
      .where(and(isAnyOf(chat_id, chatIds), shouldPush));
    return rows.map(({ nickname, ...row }) => ({
      ...row,
      category: "chat",
      collapseId: row.sourceId,
      title: "새 채팅",
      message: `${nickname}님이 메시지를 보냈어요`,
      payload: { chatId: row.sourceId },
    }));
  },
};

function queueDuePushes({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const dueKeys = tx
      .select({ chat_id, user_id })
      .from(chatMembers)
      .where(lte(push_due_at, now))
      .for("no key update", { skipLocked: true });
    const requests = await tx
      .update(chatMembers)
      .set({ push_due_at: null, pushed_at: now })
      .where(sql`(${chat_id}, ${user_id}) in ${dueKeys}`)
      .returning({ sourceId: chat_id, userId: user_id });
    if (requests.length > 0) await queuePushes(tx, CHAT_CONTENT.type, requests, now);
  });
}

/**
 * Returns a function to call after each message, which queues its push once that is due. A scheduled
 * job covers the timers of a process that has stopped.
 */
export function createPushScheduler(context: Context): () => void {
  const { app, jobs } = context;
  const timersByDueMs = new Map<number, ReturnType<typeof setTimeout>>();
  jobs.schedule("queue_chat_pushes", "* * * * *", () => queueDuePushes(context));
  app.addHook("onClose", async () => timersByDueMs.forEach((timer) => clearTimeout(timer)));

  function handleTimer(dueMs: number): void {
    timersByDueMs.delete(dueMs);
    queueDuePushes(context).catch((error) => app.log.error({ err: error }, "chat pushes failed"));
  }

  return () => {
    // Rounded up, so that the messages of one second share a timer.
    const dueMs =
      Math.ceil((Date.now() + PUSH_DELAY_MS) / TIMER_RESOLUTION_MS) * TIMER_RESOLUTION_MS;
    if (timersByDueMs.has(dueMs)) return;
    timersByDueMs.set(dueMs, setTimeout(handleTimer, dueMs - Date.now(), dueMs));
  };
}
