import { and, eq, inArray, isNotNull, type SQL, sql } from "drizzle-orm";

import type { ContentStatus } from "@/contract/posts";
import type { AccountDeletion } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";
import { blocks } from "@/server/services/blocks/tables";

import { isJoinedBy, removeAttendance } from "./attendance";
import { updateCommentStatuses } from "./commentStatus";
import { lockMemberThreads, lockPostRows } from "./locks";
import { cancelMeetups } from "./meetupNotices";
import { indexPost } from "./postSearch";
import { erasePosts } from "./postWriting";
import { blockedContent, comments, posts, savedPosts } from "./tables";
import { IS_UNSOLD } from "./visibility";

/** Hidden content is always erased, because only its author could read it. */
function isErasedBy(
  { userId, deleteContent }: AccountDeletion,
  table: typeof posts | typeof comments,
): SQL {
  const statuses: ContentStatus[] = deleteContent ? ["visible", "hidden"] : ["hidden"];
  return sql`${eq(table.author_id, userId)} and ${inArray(table.status, statuses)}`;
}

/** Ends the sales, jobs and meetups of `userId`, for which no one could answer any more. */
async function closeOffers(tx: Database, userId: string, now: Date): Promise<void> {
  const isOwn = eq(posts.author_id, userId);
  await tx.update(posts).set({ trade_status: "sold" }).where(and(isOwn, IS_UNSOLD));
  const jobs = await tx
    .update(posts)
    .set({ closed: true, employer_name: null, employer_address: null, employer_contact: null })
    .where(and(isOwn, isNotNull(posts.wage_text)))
    .returning();
  for (const job of jobs) await indexPost(tx, job);
  await cancelMeetups(tx, isOwn, now);
}

/** Takes `userId` out of the counts and waiting lists of other members' posts. */
async function removeParticipation(tx: Database, userId: string, now: Date): Promise<void> {
  for (const meetup of await lockPostRows(tx, isJoinedBy(userId))) {
    await removeAttendance(tx, meetup, userId, now);
  }
  await tx
    .update(posts)
    .set({ save_count: sql`${posts.save_count} - 1` })
    .from(savedPosts)
    .where(and(eq(savedPosts.post_id, posts.id), eq(savedPosts.user_id, userId)));
}

/** Blocks end with the account, so its posts and comments are hidden from each blocker by their ids. */
async function moveBlocksToContent(tx: Database, userId: string): Promise<void> {
  for (const table of [posts, comments]) {
    const rows = tx
      .select({ blocker_id: blocks.blocker_id, content_id: table.id })
      .from(blocks)
      .innerJoin(table, eq(table.author_id, blocks.blocked_id))
      .where(eq(blocks.blocked_id, userId))
      // Waits for a blocker's concurrent deletion, which would otherwise violate the foreign key.
      .for("key share", { of: blocks });
    await tx.insert(blockedContent).select(rows).onConflictDoNothing();
  }
}

export async function eraseMemberPostsAndComments(
  tx: Database,
  deletion: AccountDeletion,
  now: Date,
): Promise<void> {
  await lockMemberThreads(tx, deletion.userId);
  await updateCommentStatuses(tx, isErasedBy(deletion, comments), "deleted");
  await erasePosts(tx, isErasedBy(deletion, posts), now);
  await moveBlocksToContent(tx, deletion.userId);
  await closeOffers(tx, deletion.userId, now);
  await removeParticipation(tx, deletion.userId, now);
}
