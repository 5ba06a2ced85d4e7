import { and, eq, gt, lte, type SQL } from "drizzle-orm";

import { formatJapanDateTime, HOUR_MS, japanDate } from "@/contract/japanTime";
import { MEETUP_REMINDER_HOURS } from "@/contract/meetups";
import type { Context } from "@/server/context";
import type { Database } from "@/server/infrastructure/database/connection";
import { deleteNotices, type NoticeEvent, notifyMembers } from "@/server/services/notices/notify";

import { lockPostRows } from "./locks";
import { attendances, type PostRow, posts } from "./tables";
import { isUpcomingMeetup } from "./visibility";

/** Notifies the attendees and the waiting list. The subject is `meetup`, unless `event` names another. */
export function notifyParticipants(
  tx: Database,
  meetup: Pick<PostRow, "id">,
  event: Pick<NoticeEvent, "kind"> & Partial<NoticeEvent>,
  now: Date,
): Promise<void> {
  const recipientIds = tx
    .select({ id: attendances.user_id })
    .from(attendances)
    .where(eq(attendances.post_id, meetup.id));
  const subject = { subject_id: meetup.id, link: { post_id: meetup.id } };
  return notifyMembers(tx, recipientIds, { ...subject, ...event }, now);
}

/** A new time or place is always announced, and new text at most once a day. */
export async function notifyMeetupChanges(
  tx: Database,
  meetup: PostRow,
  changes: Partial<PostRow>,
  now: Date,
): Promise<void> {
  if (changes.meet_at) await deleteNotices(tx, ["meetup_reminder"], [meetup.id]);
  if (changes.meet_at || changes.meet_place) {
    const detail = changes.meet_place ? (changes.meet_at ? "시간과 장소가" : "장소가") : "시간이";
    await notifyParticipants(tx, meetup, { kind: "meetup_changed", detail }, now);
  } else if (changes.title || changes.body) {
    const dedupe_key = `meetup_text:${japanDate(now)}`;
    await notifyParticipants(
      tx,
      meetup,
      { kind: "meetup_changed", detail: "내용이", dedupe_key },
      now,
    );
  }
}

/** The time identifies a meetup whose post is deleted or hidden. */
function formatTimeDetail({ meet_at }: PostRow): string | undefined {
  return meet_at ? formatJapanDateTime(meet_at) : undefined;
}

/** Cancels the upcoming meetups among the posts that match `condition`. */
export async function cancelMeetups(tx: Database, condition: SQL, now: Date): Promise<void> {
  const meetups = await tx
    .update(posts)
    .set({ closed: true })
    .where(and(condition, isUpcomingMeetup(now)))
    .returning();
  for (const meetup of meetups) {
    const detail = formatTimeDetail(meetup);
    await notifyParticipants(tx, meetup, { kind: "meetup_cancelled", detail }, now);
  }
}

/** Does nothing unless the post `id` is an upcoming meetup. */
export async function notifyMeetupHidden(tx: Database, id: string, now: Date): Promise<void> {
  const [meetup] = await tx
    .select()
    .from(posts)
    .where(and(eq(posts.id, id), isUpcomingMeetup(now)));
  if (!meetup) return;
  const detail = formatTimeDetail(meetup);
  await notifyParticipants(tx, meetup, { kind: "meetup_hidden", detail, link: {} }, now);
}

/** Reminds the host and attendees of each meetup that starts soon. Idempotent. */
export async function sendMeetupReminders({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const isDue = and(
    isUpcomingMeetup(now),
    lte(posts.meet_at, new Date(now.getTime() + MEETUP_REMINDER_HOURS * HOUR_MS)),
    eq(posts.status, "visible"),
    gt(posts.attendee_count, 0),
  );
  await db.transaction(async (tx) => {
    for (const { id } of await lockPostRows(tx, isDue)) {
      const attendeeIds = tx
        .select({ id: attendances.user_id })
        .from(attendances)
        .where(and(eq(attendances.post_id, id), eq(attendances.status, "attending")));
      const hostId = tx.select({ id: posts.author_id }).from(posts).where(eq(posts.id, id));
      const subject = { subject_id: id, link: { post_id: id }, dedupe_key: "meetup_reminder" };
      await notifyMembers(
        tx,
        hostId.unionAll(attendeeIds),
        { kind: "meetup_reminder", ...subject },
        now,
      );
    }
  });
}
