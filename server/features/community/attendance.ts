import { and, eq, inArray, or, type SQL, sql } from "drizzle-orm";

import type { Block } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { notify, notifyMembers } from "@/server/services/notices/notify";

import { assertNotBlocked } from "./authorBlock";
import { lockPost, lockPostRows } from "./locks";
import { attendances, type PostRow, posts } from "./tables";

/** `isUpcomingMeetup` for a loaded row. */
export function isUpcoming({ meet_at, closed }: PostRow, now: Date): boolean {
  return meet_at !== null && meet_at > now && !closed;
}

function hasStatus(meetup: PostRow, status: "attending" | "waiting"): SQL | undefined {
  return and(eq(attendances.post_id, meetup.id), eq(attendances.status, status));
}

async function promoteWaitingMembers(tx: Database, meetup: PostRow, now: Date): Promise<void> {
  const attendeeCount = await tx.$count(attendances, hasStatus(meetup, "attending"));
  const vacancyCount =
    meetup.capacity === null ? meetup.waiting_count : meetup.capacity - attendeeCount;
  const promotedIds = tx
    .select({ id: attendances.user_id })
    .from(attendances)
    .where(hasStatus(meetup, "waiting"))
    .orderBy(attendances.seq)
    .limit(vacancyCount);
  if (isUpcoming(meetup, now)) {
    const subject = { subject_id: meetup.id, link: { post_id: meetup.id } };
    await notifyMembers(tx, promotedIds, { kind: "meetup_promoted", ...subject }, now);
  }
  await tx
    .update(attendances)
    .set({ status: "attending" })
    .where(and(eq(attendances.post_id, meetup.id), inArray(attendances.user_id, promotedIds)));
}

/** Fills the vacancies of `meetup` from its waiting list and recounts both. `tx` must have locked it. */
export async function rebalanceAttendance(tx: Database, meetup: PostRow, now: Date): Promise<void> {
  if (meetup.waiting_count > 0) await promoteWaitingMembers(tx, meetup, now);
  await tx
    .update(posts)
    .set({
      attendee_count: tx.$count(attendances, hasStatus(meetup, "attending")),
      waiting_count: tx.$count(attendances, hasStatus(meetup, "waiting")),
    })
    .where(eq(posts.id, meetup.id));
}

/** Idempotent. The post's lock keeps `attendee_count` within `capacity`. */
export async function addAttendance(
  tx: Database,
  postId: string,
  userId: string,
  now: Date,
): Promise<void> {
  const meetup = await lockPost(tx, postId, userId);
  if (meetup.status !== "visible" || !isUpcoming(meetup, now)) throw new ApiError("wrong_state");
  if (meetup.author_id === userId) throw new ApiError("forbidden");
  await assertNotBlocked(tx, meetup, userId);

  const isFull = meetup.capacity !== null && meetup.attendee_count >= meetup.capacity;
  const { rowCount } = await tx
    .insert(attendances)
    .values({ post_id: postId, user_id: userId, status: isFull ? "waiting" : "attending" })
    .onConflictDoNothing();
  if (!rowCount) return;
  const attendee_count = meetup.attendee_count + 1;
  const counts = isFull ? { waiting_count: meetup.waiting_count + 1 } : { attendee_count };
  await tx.update(posts).set(counts).where(eq(posts.id, postId));
  if (isFull) return;

  // With this `dedupe_key`, leaving and rejoining does not notify the host again.
  const count = { detail: String(attendee_count), dedupe_key: `attendee_count:${attendee_count}` };
  const subject = { subject_id: postId, link: { post_id: postId }, ...count };
  await notify(tx, { kind: "meetup_joined", to: meetup.author_id, ...subject }, now);
}

/** Idempotent. `tx` must have locked `meetup`. */
export async function removeAttendance(
  tx: Database,
  meetup: PostRow,
  userId: string,
  now: Date,
): Promise<void> {
  const { rowCount } = await tx
    .delete(attendances)
    .where(and(eq(attendances.post_id, meetup.id), eq(attendances.user_id, userId)));
  if (rowCount) await rebalanceAttendance(tx, meetup, now);
}

/** Matches the meetups that `userId` attends or waits for. */
export function isJoinedBy(userId: string): SQL {
  return sql`${posts.id} in (
    select ${attendances.post_id} from ${attendances} where ${attendances.user_id} = ${userId})`;
}

/** Removes each of the two members from the other's meetups, past ones too: they can get a new date. */
export async function removeBlockedAttendances(
  tx: Database,
  { blockerId, blockedId }: Block,
  now: Date,
): Promise<void> {
  const isShared = or(
    and(eq(posts.author_id, blockerId), isJoinedBy(blockedId)),
    and(eq(posts.author_id, blockedId), isJoinedBy(blockerId)),
  );
  for (const meetup of await lockPostRows(tx, isShared)) {
    await removeAttendance(tx, meetup, meetup.author_id === blockerId ? blockedId : blockerId, now);
  }
}
