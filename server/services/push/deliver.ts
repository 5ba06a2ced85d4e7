import { and, eq, inArray, lte, sql } from "drizzle-orm";

import { MINUTE_MS } from "@/contract/japanTime";
import type { Context } from "@/server/context";
import { PUSH_BATCH_SIZE, type PushFailure } from "@/server/infrastructure/pushRelay/sender";

import { buildPushes } from "./build";
import { type PendingPush, pendingPushes, type PushLane, pushTokens } from "./tables";

/** Exceeds the relay timeout, so a lease expires only if its process has crashed. */
const LEASE_MS = MINUTE_MS;
const MAX_BACKOFF_SECONDS = 300;

/** Leases rows due by `dueBy` by moving their `due_at` forward, so no other worker sends them. */
function leaseBatch({ db, clock }: Context, lane: PushLane, dueBy: Date): Promise<PendingPush[]> {
  const leaseEnd = new Date(clock.now().getTime() + LEASE_MS);
  const dueIds = db
    .select({ id: pendingPushes.id })
    .from(pendingPushes)
    .where(and(eq(pendingPushes.lane, lane), lte(pendingPushes.due_at, dueBy)))
    .orderBy(pendingPushes.due_at)
    .limit(PUSH_BATCH_SIZE)
    .for("update", { skipLocked: true });
  return db
    .update(pendingPushes)
    .set({ tries: sql`${pendingPushes.tries} + 1`, due_at: leaseEnd })
    .where(sql`${pendingPushes.id} = any(array${dueIds})`)
    .returning();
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

/** Sends every due push of `lane`. Throws after a transient failure, so that the job queue retries. */
export async function deliverPushes(context: Context, lane: PushLane): Promise<void> {
  const { app, clock, pushSender } = context;
  const startedAt = clock.now();
  let transientFailure: PushFailure | undefined;

  while (true) {
    const batch = await leaseBatch(context, lane, startedAt);
    if (batch.length === 0) break;
    const pushes = await buildPushes(context, batch);
    const failures = pushSender && pushes.length > 0 ? await pushSender.sendPushes(pushes) : [];
    await recordResults(context, batch, failures);
    for (const { reason } of filterFailures(failures, "permanent")) {
      app.log.warn({ reason }, "push rejected");
    }
    const [failure] = filterFailures(failures, "transient");
    // Logged for each batch, because a busy lane's job may not end during an outage.
    if (failure) app.log.warn({ reason: failure.reason }, "push failed");
    transientFailure ??= failure;
  }

  if (transientFailure) {
    throw new Error(`Push ${transientFailure.push.id} failed: ${transientFailure.reason}`);
  }
}
