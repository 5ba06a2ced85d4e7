import { eq, type SQL } from "drizzle-orm";
import type { z } from "zod";

import { getChangedFields } from "@/contract/changedFields";
import type { Board, createPost, updatePost } from "@/contract/posts";
import type { Database } from "@/server/infrastructure/database/connection";
import { onlyRow } from "@/server/infrastructure/database/results";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { enqueue } from "@/server/infrastructure/jobs/queue";
import { deleteParentPhotos, setPhotos } from "@/server/services/photos/attachments";

import { matchKeywordsJob } from "./jobs";
import { indexPost, postSearch } from "./postSearch";
import { type PostRow, posts } from "./tables";

const PAST_MEETING = "앞으로 다가올 날짜와 시간을 골라 주세요";

type NewPost = z.output<typeof createPost.body> & { id: string; author_id: string };
type Edit = z.output<typeof updatePost.body>;

const COMMON_FIELDS = ["title", "body", "photo_urls"] as const;
const EXTRA_FIELDS: Record<Board, (keyof Edit)[]> = {
  qa: [],
  trade: ["price_yen"],
  job: ["wage_text"],
  meetup: ["meet_at", "meet_place"],
};

function validateMeetingTime(meetAt: Date | undefined, now: Date): void {
  if (meetAt && meetAt <= now)
    throw new ApiError("invalid_input", { fields: { meet_at: PAST_MEETING } });
}

export async function publishPost(tx: Database, content: NewPost, now: Date): Promise<void> {
  if (content.board === "meetup") validateMeetingTime(content.meet_at, now);
  const trade_status = content.board === "trade" ? "open" : null;
  const post = await tx
    .insert(posts)
    .values({ ...content, trade_status, created_at: now, updated_at: now })
    .returning()
    .then(onlyRow);
  await setPhotos(tx, { type: "post", id: post.id }, post.author_id, post.photo_urls);
  await indexPost(tx, post);
  await enqueue(tx, matchKeywordsJob, { postId: post.id });
}

function pickBoardFields(board: Board, edit: Edit): Edit {
  const names = [...COMMON_FIELDS, ...EXTRA_FIELDS[board]];
  return Object.fromEntries(names.map((name) => [name, edit[name]]));
}

/** A change of `trade_status` alone updates neither `revision` nor `updated_at`. */
export async function editPost(tx: Database, post: PostRow, edit: Edit, now: Date): Promise<void> {
  const { board = post.board, trade_status } = edit;
  if (board !== post.board)
    throw new ApiError("invalid_input", { fields: { board: "게시판은 바꿀 수 없어요" } });
  if (trade_status && board !== "trade") throw new ApiError("wrong_state");
  if (trade_status) await tx.update(posts).set({ trade_status }).where(eq(posts.id, post.id));

  const changes = getChangedFields(post, pickBoardFields(board, edit));
  if (Object.keys(changes).length === 0) return;
  validateMeetingTime(changes.meet_at, now);
  const edited = await tx
    .update(posts)
    .set({ ...changes, revision: post.revision + 1, updated_at: now })
    .where(eq(posts.id, post.id))
    .returning()
    .then(onlyRow);
  await setPhotos(tx, { type: "post", id: post.id }, post.author_id, edited.photo_urls);
  await indexPost(tx, edited);
}

const ERASED_POST_FIELDS: Partial<PostRow> = {
  status: "deleted",
  title: "",
  body: "",
  photo_urls: [],
  price_yen: null,
  trade_status: null,
  wage_text: null,
  meet_at: null,
  meet_place: null,
  accepted_answer_id: null,
  hidden_reason: null,
};

/** Clears the posts that match `condition`. Each stays as a stub while its `comment_count` is above 0. */
export async function erasePosts(tx: Database, condition: SQL): Promise<void> {
  const erasedPosts = await tx
    .update(posts)
    .set(ERASED_POST_FIELDS)
    .where(condition)
    .returning({ id: posts.id, seq: posts.seq });
  const ids = erasedPosts.map(({ id }) => id);
  const seqs = erasedPosts.map(({ seq }) => seq);
  await deleteParentPhotos(tx, "post", ids);
  await postSearch.deleteEntries(tx, seqs);
}
