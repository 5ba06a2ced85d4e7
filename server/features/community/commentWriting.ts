import { and, eq, type SQL, sql } from "drizzle-orm";
import type { z } from "zod";

import { type createComment, NO_READER_ERROR } from "@/contract/comments";
import { HOUR_MS } from "@/contract/japanTime";
import type { Database } from "@/server/infrastructure/database/connection";
import {
  createLiteralLimit,
  defineStatement,
} from "@/server/infrastructure/database/preparedStatements";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { createQuotaError } from "@/server/infrastructure/limits/refusals";
import { hasBlocked } from "@/server/services/blocks/visibility";
import { notify } from "@/server/services/notices/notify";

import { assertNotBlocked } from "./authorBlock";
import { findLiveComment } from "./liveComment";
import { lockPost } from "./locks";
import { notifyParticipants } from "./meetupNotices";
import { type CommentRow, comments, posts } from "./tables";
import { mayOpenPost } from "./visibility";

const HOURLY_COMMENT_QUOTA = 120;

type NewComment = z.output<typeof createComment.body> &
  Record<"id" | "post_id" | "author_id", string>;

/** A reply to the writer's own secret reply continues that conversation, with the same readers. */
function getAddresseeId(target: CommentRow, writerId: string): string | null {
  if (target.author_id !== writerId) return target.author_id;
  return target.secret ? target.addressee_id : null;
}

/** A reply to a reply joins the thread of `target`, which is undefined for a top-level comment. */
function getReplyFields(
  target: CommentRow | undefined,
  writerId: string,
): Pick<CommentRow, "parent_id" | "parent_seq" | "addressee_id"> {
  if (!target) return { parent_id: null, parent_seq: null, addressee_id: null };
  return {
    parent_id: target.parent_id ?? target.id,
    parent_seq: target.parent_seq ?? target.seq,
    addressee_id: getAddresseeId(target, writerId),
  };
}

/** Refuses a secret comment if `readerIds` names no member but its writer. */
function assertHasReader(readerIds: (string | null | undefined)[], writerId: string): void {
  if (readerIds.some((id) => id && id !== writerId)) return;
  throw new ApiError("invalid_input", { fields: { secret: NO_READER_ERROR } });
}

/** Takes the lock of `lockPost`, and reads only what a new comment needs. */
const lockCommentedPost = defineStatement("lock_commented_post", (db) => {
  const { id, board, status, author_id, attendee_count } = posts;
  const writerId = sql.placeholder("author_id");
  const isWriterBlocked = hasBlocked(author_id, writerId);
  // When the oldest comment of the writer's used-up quota was created. It counts stored comments,
  // because a counter in `rate_limits` would add a commit to each.
  const quotaStart: SQL<Date | null> = sql`(
    select created_at from ${comments}
    where author_id = ${writerId} and created_at > ${sql.placeholder("windowStart")}
    order by created_at desc offset ${createLiteralLimit(HOURLY_COMMENT_QUOTA - 1)} limit 1)`.mapWith(
    comments.created_at,
  );
  return db
    .select({ id, board, status, author_id, attendee_count, isWriterBlocked, quotaStart })
    .from(posts)
    .where(and(eq(id, sql.placeholder("post_id")), mayOpenPost(writerId)))
    .for("no key update");
});

const insertComment = defineStatement("insert_comment", (db) => {
  const countUpdate = sql`
    update ${posts} set comment_count = comment_count + 1 where id = ${sql.placeholder("post_id")}`;
  return db
    .with(db.$with("count_update", {}).as(countUpdate))
    .insert(comments)
    .values({
      id: sql.placeholder("id"),
      post_id: sql.placeholder("post_id"),
      author_id: sql.placeholder("author_id"),
      parent_id: sql.placeholder("parent_id"),
      parent_seq: sql.placeholder("parent_seq"),
      addressee_id: sql.placeholder("addressee_id"),
      body: sql.placeholder("body"),
      secret: sql.placeholder("secret"),
      created_at: sql.placeholder("now"),
      updated_at: sql.placeholder("now"),
    });
});

export async function addComment(tx: Database, comment: NewComment, now: Date): Promise<void> {
  const { id, post_id, author_id, parent_id } = comment;
  const windowStart = new Date(now.getTime() - HOUR_MS);
  const [post] = await lockCommentedPost(tx, { post_id, author_id, windowStart });
  if (!post) throw new ApiError("not_found");
  if (post.quotaStart) throw createQuotaError(post.quotaStart.getTime() - windowStart.getTime());
  if (post.status !== "visible") throw new ApiError("wrong_state");
  if (post.board === "qa" && comment.secret)
    throw new ApiError("invalid_input", {
      fields: { secret: "질문에는 비밀 댓글을 달 수 없어요" },
    });
  if (post.isWriterBlocked) throw new ApiError("blocked");
  const target = parent_id ? await findLiveComment(tx, post_id, parent_id, author_id) : undefined;
  const replyFields = getReplyFields(target, author_id);
  const secret = Boolean(comment.secret || target?.secret);
  if (secret) assertHasReader([post.author_id, replyFields.addressee_id], author_id);

  await insertComment(tx, { ...comment, ...replyFields, secret, now });

  // The shared `dedupe_key` gives a post's author who is also the addressee only the first notice.
  const subject = { subject_id: id, link: { post_id }, dedupe_key: "comment", by: author_id };
  await notify(tx, { kind: "reply", to: replyFields.addressee_id ?? null, ...subject }, now);
  await notify(tx, { kind: "comment", to: post.author_id, ...subject }, now);
  const isHostBroadcast = post.attendee_count > 0 && author_id === post.author_id && !parent_id;
  if (isHostBroadcast)
    await notifyParticipants(tx, post, { kind: "host_comment", ...subject }, now);
}

export async function findOwnComment(
  db: Database,
  id: string,
  memberId: string,
): Promise<CommentRow> {
  const [comment] = await db.select().from(comments).where(eq(comments.id, id));
  if (comment?.author_id === memberId && comment.status !== "deleted") return comment;
  throw new ApiError(comment?.status === "visible" ? "forbidden" : "not_found");
}

export async function editComment(
  tx: Database,
  { id, author_id, body }: Pick<NewComment, "id" | "author_id" | "body">,
  now: Date,
): Promise<void> {
  const { post_id } = await findOwnComment(tx, id, author_id);
  await assertNotBlocked(tx, await lockPost(tx, post_id, author_id), author_id);
  // Read again under the lock, so that text is never written into a comment deleted meanwhile.
  const comment = await findOwnComment(tx, id, author_id);
  if (comment.body === body) return;
  await tx
    .update(comments)
    .set({ body, revision: comment.revision + 1, updated_at: now })
    .where(eq(comments.id, id));
}
