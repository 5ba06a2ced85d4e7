import { and, eq, gt, inArray, not, sql } from "drizzle-orm";

import {
  attendMeetup,
  leaveMeetup,
  listAttendees,
  listMyMeetups,
  MAX_LISTED_MEETUPS,
} from "@/contract/meetups";
import type { Post } from "@/contract/posts";
import type { Context } from "@/server/context";
import { createLiteralLimit } from "@/server/infrastructure/database/preparedStatements";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { PAGE_LIMIT, toPage } from "@/server/infrastructure/http/paging";
import { users } from "@/server/infrastructure/identity/tables";
import { hasBlocked } from "@/server/services/blocks/visibility";

import { addAttendance, removeAttendance } from "./attendance";
import { lockPost } from "./locks";
import { sendMeetupReminders } from "./meetupNotices";
import { IS_SHOWN_AUTHOR, READER_PARAM, SUMMARY_COLUMNS } from "./postQueries";
import { createPostReader } from "./postReader";
import { attendances, posts } from "./tables";
import { isPostLiveFor, isUpcomingMeetup } from "./visibility";

export function registerMeetupRoutes(context: Context): void {
  const { route, db, clock, jobs } = context;
  const reader = createPostReader(context);

  const attendeesQuery = db
    .select({
      id: users.id,
      nickname: users.nickname,
      status: attendances.status,
      seq: attendances.seq,
    })
    .from(attendances)
    .innerJoin(users, eq(users.id, attendances.user_id))
    .where(
      and(
        eq(attendances.post_id, sql.placeholder("id")),
        gt(attendances.seq, sql.placeholder("cursor")),
        not(hasBlocked(READER_PARAM, users.id)),
      ),
    )
    .orderBy(attendances.seq)
    .limit(PAGE_LIMIT)
    .prepare("attendees_of_meetup");

  const isUpcoming = isUpcomingMeetup(sql.placeholder("now"));
  const isOwnAttendance = eq(attendances.user_id, READER_PARAM);
  const joinedIds = db.select({ id: attendances.post_id }).from(attendances).where(isOwnAttendance);
  const hostedIds = db
    .select({ id: posts.id })
    .from(posts)
    .where(and(eq(posts.author_id, READER_PARAM), isUpcoming));
  const ownMeetupsQuery = db
    .select({ ...SUMMARY_COLUMNS, attendance: attendances.status })
    .from(posts)
    .leftJoin(users, IS_SHOWN_AUTHOR)
    .leftJoin(attendances, and(eq(attendances.post_id, posts.id), isOwnAttendance))
    .where(
      and(
        inArray(posts.id, joinedIds.unionAll(hostedIds)),
        isUpcoming,
        isPostLiveFor(READER_PARAM),
      ),
    )
    .orderBy(posts.meet_at, posts.seq)
    .limit(createLiteralLimit(MAX_LISTED_MEETUPS))
    .prepare("meetups_of_member");

  route(attendMeetup, async ({ params: { id }, member }) => {
    await db.transaction((tx) => addAttendance(tx, id, member.id, clock.now()));
    return reader.getPost(id, member.id);
  });

  route(leaveMeetup, async ({ params: { id }, member }) => {
    await db.transaction(async (tx) =>
      removeAttendance(tx, await lockPost(tx, id, member.id), member.id, clock.now()),
    );
    return reader.getPost(id, member.id);
  });

  route(listAttendees, async ({ params: { id }, query: { cursor = 0 }, member }) => {
    const { text } = await reader.getPost(id, member.id);
    const meetup: Post = JSON.parse(text);
    if (meetup.author_id !== member.id && !meetup.attendance) throw new ApiError("forbidden");
    return toPage(await attendeesQuery.execute({ id, cursor, reader: member.id }));
  });

  route(listMyMeetups, async ({ member }) => ({
    items: await ownMeetupsQuery.execute({ reader: member.id, now: clock.now() }),
  }));

  jobs.schedule("send_meetup_reminders", "*/5 * * * *", () => sendMeetupReminders(context));
}
