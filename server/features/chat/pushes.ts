import { and, eq, isNotNull, lte, not, type SQL, sql } from "drizzle-orm";

import { MINUTE_MS } from "@/contract/japanTime";
import type { ContentKind } from "@/server/contentKind";
import type { Context } from "@/server/context";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import { users } from "@/server/infrastructure/identity/tables";
import { queuePushes } from "@/server/services/push/queue";

import { deleteExpiredPresences, IS_PRESENT } from "./presence";
import { chatMembers, chatMessages } from "./tables";
import { HAS_UNREAD, mayExchangeMessages } from "./visibility";

/** The messages within this time share a push, and a read mark cancels it. */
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
    // A chat can be opened while its push is queued. The push is then held again.
    await db
      .update(chatMembers)
      .set({ push_due_at: sql`${pushed_at}`, pushed_at: null })
      .where(and(isAnyOf(chat_id, chatIds), isNotNull(pushed_at), IS_PRESENT));
    const isLastReceived = and(
      eq(chatMessages.chat_id, chat_id),
      eq(chatMessages.number, chatMembers.received_number),
    );
    const shouldPush = and(
      HAS_UNREAD,
      not(IS_PRESENT),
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

/** The push of an open chat stays due, until the chat is read or no longer open. */
export async function queueDuePushes({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await deleteExpiredPresences(db, now);
  await db.transaction(async (tx) => {
    const dueKeys = tx
      .select({ chat_id, user_id })
      .from(chatMembers)
      .where(and(lte(push_due_at, now), not(IS_PRESENT)))
      .for("no key update", { skipLocked: true });
    const requests = await tx
      .update(chatMembers)
      .set({ push_due_at: null, pushed_at: now })
      .where(sql`(${chat_id}, ${user_id}) in ${dueKeys}`)
      .returning({ sourceId: chat_id, userId: user_id });
    if (requests.length > 0) await queuePushes(tx, CHAT_CONTENT.type, requests, now);
  });
}

/** Returns a function that runs `queueDuePushes` after `PUSH_DELAY_MS`. */
export function createPushScheduler(context: Context): () => void {
  const { app } = context;
  const timersByDueMs = new Map<number, ReturnType<typeof setTimeout>>();
  let latestRun = Promise.resolve();
  app.addHook("onClose", async () => {
    timersByDueMs.forEach((timer) => clearTimeout(timer));
    await latestRun;
  });

  function handleTimer(dueMs: number): void {
    timersByDueMs.delete(dueMs);
    latestRun = latestRun
      .then(() => queueDuePushes(context))
      .catch((error) => app.log.error({ err: error }, "chat pushes failed"));
  }

  return () => {
    // Rounded up, so that the messages of one second share a timer.
    const dueMs =
      Math.ceil((Date.now() + PUSH_DELAY_MS) / TIMER_RESOLUTION_MS) * TIMER_RESOLUTION_MS;
    if (timersByDueMs.has(dueMs)) return;
    timersByDueMs.set(dueMs, setTimeout(handleTimer, dueMs - Date.now(), dueMs).unref());
  };
}
