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
import { photos } from "@/server/services/photos/tables";
import { reports } from "@/server/services/reports/tables";

/**
 * Moves the photos and reports of `user` to a tombstone: a nameless `users` row with a new id, which
 * the purge job deletes. It retains `email` only for a suspended member, to block a new sign-up.
 */
async function moveToTombstone(tx: Database, user: User, now: Date): Promise<void> {
  const { id } = await tx
    .insert(users)
    .values({
      email: user.suspended_at ? user.email : "",
      nickname: "",
      nickname_key: "",
      suspended_at: user.suspended_at,
      deletion_requested_at: now,
      created_at: now,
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
 */
export function deleteUser(
  { db, clock, contentKinds }: Context,
  deletion: AccountDeletion,
): Promise<void> {
  const { userId } = deletion;
  return runWithLockRetry(db, async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for("update");
    if (!user) return;
    for (const kind of contentKinds) await kind.eraseMemberContent?.(tx, deletion, clock.now());
    await tx.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await moveToTombstone(tx, user, clock.now());
    await recordDeletedSessions(tx, userId, clock.now());
    await tx.delete(users).where(eq(users.id, userId));
    await publishEvent(tx, SESSION_ENDED, { userId });
  });
}
