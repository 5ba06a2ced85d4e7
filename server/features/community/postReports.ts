import { and, desc, eq, inArray, lt, type SQL } from "drizzle-orm";

import type { ReportRules, Target } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";
import { onlyRow } from "@/server/infrastructure/database/results";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { ROWS_TO_FETCH } from "@/server/infrastructure/http/paging";
import { deleteNotices, notify } from "@/server/services/notices/notify";
import { joinLines } from "@/server/services/reports/targets";

import { lockPost, lockPosts } from "./locks";
import { notifyMeetupHidden } from "./meetupNotices";
import { listPostExtras } from "./postFormat";
import { setPostStatus } from "./postStatus";
import { type PostRow, posts } from "./tables";

function toTarget(post: PostRow): Target {
  const body = joinLines(...listPostExtras(post).map(({ text }) => text), post.body);
  return { ...post, target_type: "post", body };
}

async function selectTargets(db: Database, ...conditions: SQL[]): Promise<Target[]> {
  const rows = await db
    .select()
    .from(posts)
    .where(and(...conditions))
    .orderBy(desc(posts.seq))
    .limit(ROWS_TO_FETCH);
  return rows.map(toTarget);
}

export const POST_REPORTS: ReportRules = {
  async lockForReport(tx, id, reporter) {
    const post = await lockPost(tx, id, reporter.id);
    if (post.status !== "visible") throw new ApiError("not_found");
    return toTarget(post);
  },
  lockForModeration: (tx, id) => lockPosts(tx, eq(posts.id, id)),
  findTargets: (db, ids) => selectTargets(db, inArray(posts.id, ids)),
  listHiddenTargets: (db, cursor) =>
    selectTargets(db, eq(posts.status, "hidden"), lt(posts.seq, cursor)),
  async hideTarget(tx, { id, author_id, status }, reason, now) {
    if (status === "hidden") return;
    await setPostStatus(tx, id, "hidden", reason);
    const link = { post_id: id };
    await notify(tx, { kind: "post_hidden", to: author_id, subject_id: id, link }, now);
    await notifyMeetupHidden(tx, id, now);
  },
  async restoreTarget(tx, id, now) {
    const { author_id } = await selectTargets(tx, eq(posts.id, id)).then(onlyRow);
    await setPostStatus(tx, id, "visible");
    await deleteNotices(tx, ["meetup_hidden"], [id]);
    const link = { post_id: id };
    await notify(tx, { kind: "post_restored", to: author_id, subject_id: id, link }, now);
  },
};
