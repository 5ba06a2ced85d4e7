import { and, eq, inArray, ne, or } from "drizzle-orm";

import type { ContentStatus } from "@/contract/posts";
import type { Context } from "@/server/context";
import { signInCodes } from "@/server/features/accounts/tables";
import { comments, posts } from "@/server/features/community/tables";
import { places } from "@/server/features/places/tables";
import type { Database } from "@/server/infrastructure/database/connection";
import { onlyRow } from "@/server/infrastructure/database/results";
import { runWithLockRetry } from "@/server/infrastructure/database/retry";
import { type User, users } from "@/server/infrastructure/identity/tables";
import { photos } from "@/server/services/photos/tables";
import { reports } from "@/server/services/reports/tables";

import { eraseAuthorComments, eraseAuthorPosts } from "./eraseContent";

interface Deletion {
  userId: string;
  /** Whether visible posts and comments are erased too, instead of only losing their author. */
  deleteContent: boolean;
}

/** Locks each post in which a concurrent comment or report could read `userId` and reference it. */
async function lockThreads(tx: Database, userId: string): Promise<void> {
  const ownPostIds = tx.select({ id: posts.id }).from(posts).where(eq(posts.author_id, userId));
  const commentedPostIds = tx
    .select({ id: comments.post_id })
    .from(comments)
    .where(or(eq(comments.author_id, userId), eq(comments.addressee_id, userId)));
  await tx
    .select({ id: posts.id })
    .from(posts)
    .where(inArray(posts.id, ownPostIds.union(commentedPostIds)))
    .orderBy(posts.id)
    .for("no key update");
}

async function deleteUnverifiedPlaces(tx: Database, userId: string): Promise<void> {
  const isOwned = eq(places.owner_id, userId);
  // The lock stops a concurrent edit from making a verified place pending after the delete.
  await tx.select({ id: places.id }).from(places).where(isOwned).for("no key update");
  await tx.delete(places).where(and(isOwned, ne(places.status, "verified")));
}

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
  { db, clock }: Context,
  { userId, deleteContent }: Deletion,
): Promise<void> {
  const statusesToErase: ContentStatus[] = deleteContent ? ["visible", "hidden"] : ["hidden"];
  return runWithLockRetry(db, async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for("update");
    if (!user) return;
    await lockThreads(tx, userId);
    await eraseAuthorComments(tx, userId, statusesToErase);
    await eraseAuthorPosts(tx, userId, statusesToErase);
    await deleteUnverifiedPlaces(tx, userId);
    await tx.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await moveToTombstone(tx, user, clock.now());
    await tx.delete(users).where(eq(users.id, userId));
  });
}
