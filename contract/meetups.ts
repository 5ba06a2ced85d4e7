import { z } from "zod";

import { endpoint } from "./endpoint";
import { idParams } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { ATTENDANCE_STATUSES, postDetail, postSummary } from "./posts";

export const MAX_LISTED_MEETUPS = 100;
/** How long before a meetup its reminder is sent. */
export const MEETUP_REMINDER_HOURS = 2;

export const attendMeetup = endpoint({
  method: "PUT",
  url: "/posts/:id/attendance",
  summary: "Attend a meetup, or join its waiting list if it is full",
  access: "publisher",
  params: idParams,
  reply: postDetail,
});

export const leaveMeetup = endpoint({
  method: "DELETE",
  url: "/posts/:id/attendance",
  summary: "Stop attending or waiting for a meetup",
  params: idParams,
  reply: postDetail,
});

export const listAttendees = endpoint({
  method: "GET",
  url: "/posts/:id/attendees",
  summary: "List who attends or waits for a meetup that I host or joined, in order of joining",
  params: idParams,
  query: pageQuery,
  reply: pageOf(
    z.object({ id: z.string(), nickname: z.string(), status: z.enum(ATTENDANCE_STATUSES) }),
  ),
});

export const listMyMeetups = endpoint({
  method: "GET",
  url: "/me/meetups",
  summary: `List the next ${MAX_LISTED_MEETUPS} meetups that I host or joined, soonest first`,
  reply: z.object({
    items: z.array(postSummary.extend({ attendance: postDetail.shape.attendance })),
  }),
});
