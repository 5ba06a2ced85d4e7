import { eq } from "drizzle-orm";

import type { AccountDeletion } from "@/server/contentKind";
import type { Context } from "@/server/context";
import { signInCodes } from "@/server/features/accounts/tables";
import type { Database } from "@/server/infrastructure/database/connection";
import { onlyRow } from "@/server/infrastructure/database/results";
import { runWithLockRetry } from "@/server/infrastructure/database/retry";
import { publishEvent } from "@/server/infrastructure/database/topics";
import { recordDeletedSessions } from "@/server/infrastructure/identity/deletedTokens";
import { type User, users } from "@/server/infrastructure/identity/tables";
import { SESSION_ENDED } from "@/server/infrastructure/identity/topics";
import { enqueue } from "@/server/infrastructure/jobs/queue";
import { photos } from "@/server/services/photos/tables";
import { reports } from "@/server/services/reports/tables";
import { addCheckpoint } from "@/server/services/restore/checkpointFiles";
import { waitForStoreWrite } from "@/server/services/restore/storeWrites";

import { type DeletionRecord, WRITE_DELETION_FILE, writeDeletionFile } from "./deletionFiles";

/**
 * Moves the photos and reports of `user` to a tombstone: a nameless `users` row with a new id, which
 * the purge job deletes. It retains `email` only for a suspended member, to block a new sign-up.
 */
async function moveToTombstone(tx: Database, user: User, requestedAt: Date): Promise<void> {
  const { id } = await tx
    .insert(users)
    .values({
      email: user.suspended_at ? user.email : "",
      nickname: "",
      nickname_key: "",
      suspended_at: user.suspended_at,
      deletion_requested_at: requestedAt,
      created_at: requestedAt,
    })
    .returning({ id: users.id })
    .then(onlyRow);
  await tx.update(photos).set({ uploader_id: id }).where(eq(photos.uploader_id, user.id));
  await tx.update(reports).set({ author_id: id }).where(eq(reports.author_id, user.id));
  await tx.update(reports).set({ reporter_id: id }).where(eq(reports.reporter_id, user.id));
}

/**
 * Deletes the `users` row of `userId`, if it still exists. Its foreign keys then delete the member's
 * private data, clear their authorship, and reject any write of theirs that is still in flight.
 * The purge counts from `requestedAt`.
 */
export async function deleteUser(
  { db, clock, contentKinds }: Context,
  deletion: AccountDeletion,
  requestedAt: Date = clock.now(),
): Promise<DeletionRecord> {
  const { userId } = deletion;
  const record = { ...deletion, time: requestedAt.getTime() };
  await runWithLockRetry(db, async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for("update");
    if (!user) return;
    for (const kind of contentKinds) await kind.eraseMemberContent?.(tx, deletion, clock.now());
    await tx.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await moveToTombstone(tx, user, requestedAt);
    await recordDeletedSessions(tx, userId, clock.now());
    await tx.delete(users).where(eq(users.id, userId));
    await enqueue(tx, WRITE_DELETION_FILE, record);
    await publishEvent(tx, SESSION_ENDED, { userId });
  });
  return record;
}

/** Makes a committed deletion survive a restore before it is acknowledged. */
export async function recordDeletion(context: Context, record: DeletionRecord): Promise<void> {
  // The job that `deleteUser` has queued retries a failed write.
  const write = writeDeletionFile(context.photoStore, record);
  await Promise.all([waitForStoreWrite(write, context.app.log), addCheckpoint(context)]);
}
