import { and, desc, eq, inArray, lt, type SQL } from "drizzle-orm";

import type { ReportRules, Target } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { ROWS_TO_FETCH } from "@/server/infrastructure/http/paging";
import { notify } from "@/server/services/notices/notify";
import { hasTarget } from "@/server/services/reports/openReports";
import { reports } from "@/server/services/reports/tables";

import { setCommentStatus } from "./commentStatus";
import { findLiveComment } from "./liveComment";
import { lockCommentPost, lockPost } from "./locks";
import { type CommentRow, comments, type PostRow, posts } from "./tables";

function toTarget(comment: CommentRow, post: Pick<PostRow, "title" | "status">): Target {
  const { post_id, secret } = comment;
  const context = {
    post_id,
    post_title: post.title,
    post_hidden: post.status === "hidden",
    secret,
  };
  return { ...comment, target_type: "comment", title: "", photo_urls: [], comment: context };
}

async function selectTargets(db: Database, ...conditions: SQL[]): Promise<Target[]> {
  const rows = await db
    .select({ comment: comments, post: { title: posts.title, status: posts.status } })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.post_id))
    .where(and(...conditions))
    .orderBy(desc(comments.seq))
    .limit(ROWS_TO_FETCH);
  return rows.map(({ comment, post }) => toTarget(comment, post));
}

async function getComment(db: Database, id: string): Promise<CommentRow> {
  const [comment] = await db.select().from(comments).where(eq(comments.id, id));
  if (!comment) throw new ApiError("not_found");
  return comment;
}

/** Moderators read hidden comments, so hiding must not reveal an unreported secret one. */
async function assertReported(db: Database, id: string): Promise<void> {
  const reportCount = await db.$count(
    reports,
    hasTarget({ target_type: "comment", target_id: id }),
  );
  if (reportCount === 0) throw new ApiError("forbidden");
}

export const COMMENT_REPORTS: ReportRules = {
  async lockForReport(tx, id, reporter) {
    const { post_id } = await getComment(tx, id);
    const post = await lockPost(tx, post_id, reporter.id);
    return toTarget(await findLiveComment(tx, post_id, id, reporter.id), post);
  },
  lockForModeration: lockCommentPost,
  findTargets: (db, ids) => selectTargets(db, inArray(comments.id, ids)),
  listHiddenTargets: (db, cursor) =>
    selectTargets(db, eq(comments.status, "hidden"), lt(comments.seq, cursor)),
  async hideTarget(tx, { id, author_id, status }, reason, now) {
    if (status === "hidden") return;
    const { post_id, secret } = await getComment(tx, id);
    if (secret) await assertReported(tx, id);
    await setCommentStatus(tx, id, "hidden", reason);
    const link = { post_id };
    await notify(tx, { kind: "comment_hidden", to: author_id, subject_id: id, link }, now);
  },
  async restoreTarget(tx, id, now) {
    const { post_id, author_id } = await getComment(tx, id);
    await setCommentStatus(tx, id, "visible");
    const link = { post_id };
    await notify(tx, { kind: "comment_restored", to: author_id, subject_id: id, link }, now);
  },
};
