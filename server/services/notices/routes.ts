import { and, eq, isNull, lt } from "drizzle-orm";

import { DAY_MS } from "@/contract/japanTime";
import { countUnreadNotices, listNotices, markNoticesRead } from "@/contract/notices";
import type { Context } from "@/server/context";

import { createInboxReader } from "./inbox";
import { notices } from "./tables";

const RETENTION_MS = 90 * DAY_MS;

export function registerNoticeRoutes({ route, db, clock, jobs }: Context): void {
  const inbox = createInboxReader(db);

  route(listNotices, ({ member, query }) => inbox.listNotices(member.id, query.cursor));

  route(countUnreadNotices, ({ member }) => inbox.countUnread(member.id));

  route(markNoticesRead, async ({ member, body: { id, post_id, place_id } }) => {
    await db
      .update(notices)
      .set({ read_at: clock.now() })
      .where(
        and(
          eq(notices.user_id, member.id),
          isNull(notices.read_at),
          id ? eq(notices.id, id) : undefined,
          post_id ? eq(notices.post_id, post_id) : undefined,
          place_id ? eq(notices.place_id, place_id) : undefined,
        ),
      );
  });

  jobs.schedule("delete_old_notices", "10 19 * * *", async () => {
    const cutoff = new Date(clock.now().getTime() - RETENTION_MS);
    await db.delete(notices).where(lt(notices.created_at, cutoff));
  });
}
