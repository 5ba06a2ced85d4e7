import { eq } from "drizzle-orm";
import type { z } from "zod";

import { type createComment, NO_READER_ERROR } from "@/contract/comments";
import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { notify } from "@/server/services/notices/notify";

import { assertNotBlocked } from "./authorBlock";
import { findLiveComment } from "./liveComment";
import { lockPost } from "./locks";
import { notifyParticipants } from "./meetupNotices";
import { type CommentRow, comments, posts } from "./tables";

type NewComment = z.output<typeof createComment.body> &
  Record<"id" | "post_id" | "author_id", string>;

/** A reply to the writer's own secret reply continues that conversation, with the same readers. */
function getAddresseeId(target: CommentRow, writerId: string): string | null {
  if (target.author_id !== writerId) return target.author_id;
  return target.secret ? target.addressee_id : null;
}

/** A reply to a reply joins the thread of `target`. */
function getReplyFields(target: CommentRow, writerId: string): Partial<CommentRow> {
  return {
    parent_id: target.parent_id ?? target.id,
    parent_seq: target.parent_seq ?? target.seq,
    addressee_id: getAddresseeId(target, writerId),
    ...(target.secret && { secret: true }),
  };
}

/** Refuses a secret comment if `readerIds` names no member but its writer. */
function assertHasReader(readerIds: (string | null | undefined)[], writerId: string): void {
  if (readerIds.some((id) => id && id !== writerId)) return;
  throw new ApiError("invalid_input", { fields: { secret: NO_READER_ERROR } });
}

export async function addComment(tx: Database, comment: NewComment, now: Date): Promise<void> {
  const { id, post_id, author_id, parent_id, secret } = comment;
  const post = await lockPost(tx, post_id, author_id);
  if (post.status !== "visible") throw new ApiError("wrong_state");
  if (post.board === "qa" && secret)
    throw new ApiError("invalid_input", {
      fields: { secret: "질문에는 비밀 댓글을 달 수 없어요" },
    });
  await assertNotBlocked(tx, post, author_id);
  const replyFields = parent_id
    ? getReplyFields(await findLiveComment(tx, post_id, parent_id, author_id), author_id)
    : {};
  if (secret || replyFields.secret) {
    assertHasReader([post.author_id, replyFields.addressee_id], author_id);
  }

  await tx
    .insert(comments)
    .values({ ...comment, ...replyFields, created_at: now, updated_at: now });
  await tx
    .update(posts)
    .set({ comment_count: post.comment_count + 1 })
    .where(eq(posts.id, post_id));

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
