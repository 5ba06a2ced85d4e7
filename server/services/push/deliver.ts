import { inArray, lte, sql } from "drizzle-orm";

import { HOUR_MS, MINUTE_MS } from "@/contract/japanTime";
import { getPushPayload } from "@/contract/push";
import type { Context } from "@/server/context";
import {
  type Push,
  PUSH_BATCH_SIZE,
  type PushFailure,
} from "@/server/infrastructure/pushRelay/sender";
import { findVisibleNotices } from "@/server/services/notices/inbox";

import { pendingPushes, pushTokens } from "./tables";

/** Exceeds the relay timeout, so a lease expires only if its process has crashed. */
const LEASE_MS = MINUTE_MS;
const PUSH_TTL_MS = 3 * HOUR_MS;
const MAX_BACKOFF_SECONDS = 300;

type PendingPush = typeof pendingPushes.$inferSelect;

/** Leases rows due by `dueBy` by moving their `due_at` forward, so no other worker sends them. */
function leaseBatch({ db, clock }: Context, dueBy: Date): Promise<PendingPush[]> {
  const leaseEnd = new Date(clock.now().getTime() + LEASE_MS);
  const dueIds = db
    .select({ id: pendingPushes.id })
    .from(pendingPushes)
    .where(lte(pendingPushes.due_at, dueBy))
    .orderBy(pendingPushes.due_at)
    .limit(PUSH_BATCH_SIZE)
    .for("update", { skipLocked: true });
  return db
    .update(pendingPushes)
    .set({ tries: sql`${pendingPushes.tries} + 1`, due_at: leaseEnd })
    .where(sql`${pendingPushes.id} = any(array${dueIds})`)
    .returning();
}

/** Skips rows of `batch` whose token is gone, or whose notice is invisible, read or expired. */
async function buildPushes({ db, clock }: Context, batch: PendingPush[]): Promise<Push[]> {
  const noticeIds = batch.map((row) => row.notice_id);
  const sessionIds = batch.map((row) => row.session_id);
  const notices = await findVisibleNotices(db, noticeIds);
  const devices = await db
    .select()
    .from(pushTokens)
    .where(inArray(pushTokens.session_id, sessionIds));
  const expiryCutoff = new Date(clock.now().getTime() - PUSH_TTL_MS);

  return batch.flatMap((row) => {
    const notice = notices.find(({ id }) => id === row.notice_id);
    const device = devices.find(({ session_id }) => session_id === row.session_id);
    if (!device || !notice || notice.read || notice.created_at < expiryCutoff) return [];
    return {
      id: row.id,
      token: device.token,
      platform: device.platform,
      noticeId: notice.id,
      title: notice.headline,
      message: notice.quote ?? notice.subject,
      payload: getPushPayload(notice),
    };
  });
}

function filterFailures(failures: PushFailure[], kind: PushFailure["kind"]): PushFailure[] {
  return failures.filter((failure) => failure.kind === kind);
}

/** Reschedules transient failures, and deletes the other rows of `batch` and unregistered tokens. */
async function recordResults(
  { db, clock }: Context,
  batch: PendingPush[],
  failures: PushFailure[],
): Promise<void> {
  const retryIds = filterFailures(failures, "transient").map(({ push }) => push.id);
  const finishedIds = batch.map(({ id }) => id).filter((id) => !retryIds.includes(id));
  const invalidTokens = filterFailures(failures, "unregistered").map(({ push }) => push.token);
  const backoff = sql`least(2 ^ ${pendingPushes.tries}, ${MAX_BACKOFF_SECONDS}) * interval '1s'`;

  await db.delete(pendingPushes).where(inArray(pendingPushes.id, finishedIds));
  await db.delete(pushTokens).where(inArray(pushTokens.token, invalidTokens));
  await db
    .update(pendingPushes)
    .set({ due_at: sql`${clock.now()}::timestamptz + ${backoff}` })
    .where(inArray(pendingPushes.id, retryIds));
}

/** Sends every due push. Throws after a transient failure, so that the job queue retries. */
export async function deliverPushes(context: Context): Promise<void> {
  const { app, clock, pushSender } = context;
  const startedAt = clock.now();
  let transientFailure: PushFailure | undefined;

  while (true) {
    const batch = await leaseBatch(context, startedAt);
    if (batch.length === 0) break;
    const pushes = await buildPushes(context, batch);
    const failures = pushSender && pushes.length > 0 ? await pushSender.sendPushes(pushes) : [];
    await recordResults(context, batch, failures);
    for (const { reason } of filterFailures(failures, "permanent")) {
      app.log.warn({ reason }, "push rejected");
    }
    transientFailure ??= filterFailures(failures, "transient")[0];
  }

  if (transientFailure) {
    throw new Error(`Push ${transientFailure.push.id} failed: ${transientFailure.reason}`);
  }
}
