import { and } from "drizzle-orm";

import { findMeetupChange, toSharedStop } from "@/contract/meetupStops";
import type { Plan } from "@/contract/plans";
import { posts } from "@/server/features/community/tables";
import { isPostLiveFor } from "@/server/features/community/visibility";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";

type Day = Pick<Plan, "date" | "stops">;

/** Updates each stop made from a meetup. */
export async function applyMeetupChanges(db: Database, days: Day[]): Promise<Day[]> {
  const postIds = days.flatMap(({ stops }) => stops).flatMap(({ meetup }) => meetup?.post_id ?? []);
  if (postIds.length === 0) return days;
  const { id, title, meet_at, meet_place, closed } = posts;
  const rows = await db
    .select({ id, title, meet_at, meet_place, closed })
    .from(posts)
    .where(and(isAnyOf(id, postIds), isPostLiveFor(null)));
  const postsById = new Map(rows.map((post) => [post.id, post]));

  return days.map(({ date, stops }) => ({
    date,
    stops: stops.map((stop) => {
      if (!stop.meetup) return stop;
      const change = findMeetupChange(stop, date, postsById.get(stop.meetup.post_id) ?? null);
      return toSharedStop(stop, change);
    }),
  }));
}
