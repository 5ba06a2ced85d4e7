import { and, eq, isNull, lt, lte, sql } from "drizzle-orm";

import { DAY_MS } from "@/contract/japanTime";
import { countUnreadNotices, listNotices, markNoticesRead } from "@/contract/notices";
import type { Context } from "@/server/context";

import { createInboxReader } from "./inbox";
import { notices } from "./tables";

const RETENTION_MS = 90 * DAY_MS;

export function registerNoticeRoutes(context: Context): void {
  const { route, db, clock, jobs } = context;
  const inbox = createInboxReader(context);

  route(listNotices, ({ member, query }) => inbox.listNotices(member.id, query.cursor));

  route(countUnreadNotices, ({ member }) => inbox.countUnread(member.id));

  route(markNoticesRead, async ({ member, body: { id, min_age_ms, ...link } }) => {
    const now = clock.now();
    await db
      .update(notices)
      .set({ read_at: now })
      .where(
        and(
          eq(notices.user_id, member.id),
          isNull(notices.read_at),
          id ? eq(notices.id, id) : undefined,
          min_age_ms ? lte(notices.created_at, new Date(now.getTime() - min_age_ms)) : undefined,
          sql`${notices.link} @> ${JSON.stringify(link)}`,
        ),
      );
  });

  jobs.schedule("delete_old_notices", "10 19 * * *", async () => {
    const cutoff = new Date(clock.now().getTime() - RETENTION_MS);
    await db.delete(notices).where(lt(notices.created_at, cutoff));
  });
}
