import { eq, type SQL } from "drizzle-orm";
import type { z } from "zod";

import { getChangedFields } from "@/contract/changedFields";
import { type Board, type createPost, JOB_FIELDS, type updatePost } from "@/contract/posts";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";
import { onlyRow } from "@/server/infrastructure/database/results";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { enqueue } from "@/server/infrastructure/jobs/queue";
import { unlinkNotices } from "@/server/services/notices/notify";
import { deleteParentPhotos, setPhotos } from "@/server/services/photos/attachments";

import { isUpcoming, rebalanceAttendance } from "./attendance";
import { matchKeywordsJob } from "./jobs";
import type { OwnPost } from "./locks";
import { cancelMeetups, notifyMeetupChanges } from "./meetupNotices";
import { indexPost, postSearch } from "./postSearch";
import { validatePostValues } from "./postValidation";
import { notifyPriceDrop } from "./priceDrops";
import { attendances, type PostRow, posts, savedPosts } from "./tables";

type Identity = Record<"id" | "author_id", string>;
type NewPost = z.output<typeof createPost.body> & Identity;
type NewRow = Omit<typeof posts.$inferInsert, "created_at" | "updated_at"> & Identity;
type Edit = z.output<typeof updatePost.body>;

const COMMON_FIELDS = ["title", "body", "photo_urls"] as const;
const EXTRA_FIELDS: Record<Board, (keyof Edit)[]> = {
  qa: [],
  trade: ["price_yen", "ward_id"],
  job: ["wage_text", ...JOB_FIELDS, "place_id"],
  meetup: ["meet_at", "meet_place", "capacity"],
};

export async function insertPost(tx: Database, row: NewRow, now: Date): Promise<void> {
  const post = await tx
    .insert(posts)
    .values({ ...row, created_at: now, updated_at: now })
    .returning()
    .then(onlyRow);
  await setPhotos(tx, { type: "post", id: post.id }, post.author_id, post.photo_urls);
  await indexPost(tx, post);
}

export async function publishPost(tx: Database, content: NewPost, now: Date): Promise<void> {
  await validatePostValues(tx, { author_id: content.author_id, attendee_count: 0 }, content, now);
  const trade_status = content.board === "trade" ? "open" : null;
  await insertPost(tx, { ...content, trade_status }, now);
  await enqueue(tx, matchKeywordsJob, { postId: content.id });
}

function pickEditableFields({ board, announcement }: PostRow, edit: Edit): Edit {
  const names = [...COMMON_FIELDS, ...(announcement ? [] : EXTRA_FIELDS[board])];
  return Object.fromEntries(names.map((name) => [name, edit[name]]));
}

/** A job can reopen, but the cancellation of a meetup is final. */
async function setClosed(tx: Database, post: PostRow, closed: boolean, now: Date): Promise<void> {
  if (closed === post.closed) return;
  const isJob = post.board === "job" && !post.announcement;
  if (isJob) await tx.update(posts).set({ closed }).where(eq(posts.id, post.id));
  else if (isUpcoming(post, now)) await cancelMeetups(tx, eq(posts.id, post.id), now);
  else throw new ApiError("wrong_state");
}

/** A change of `trade_status` or `closed` alone updates neither `revision` nor `updated_at`. */
export async function editPost(tx: Database, post: OwnPost, edit: Edit, now: Date): Promise<void> {
  const { board = post.board, closed = post.closed, trade_status } = edit;
  if (board !== post.board)
    throw new ApiError("invalid_input", { fields: { board: "게시판은 바꿀 수 없어요" } });
  if (trade_status && !post.trade_status) throw new ApiError("wrong_state");
  if (trade_status) await tx.update(posts).set({ trade_status }).where(eq(posts.id, post.id));
  await setClosed(tx, post, closed, now);

  const changes = getChangedFields(post, pickEditableFields(post, edit));
  if (Object.keys(changes).length === 0) return;
  await validatePostValues(tx, post, changes, now);
  const edited = await tx
    .update(posts)
    .set({ ...changes, revision: post.revision + 1, updated_at: now })
    .where(eq(posts.id, post.id))
    .returning()
    .then(onlyRow);
  await setPhotos(tx, { type: "post", id: post.id }, post.author_id, edited.photo_urls);
  await indexPost(tx, edited);
  await notifyPriceDrop(tx, edited, post.price_yen, now);
  if (isUpcoming(edited, now)) await notifyMeetupChanges(tx, edited, changes, now);
  if ("capacity" in changes) await rebalanceAttendance(tx, edited, now);
}

const ERASED_POST_FIELDS: Partial<PostRow> = {
  status: "deleted",
  title: "",
  body: "",
  photo_urls: [],
  price_yen: null,
  trade_status: null,
  ward_id: null,
  wage_text: null,
  ...Object.fromEntries(JOB_FIELDS.map((name) => [name, null])),
  place_id: null,
  meet_at: null,
  meet_place: null,
  capacity: null,
  attendee_count: 0,
  waiting_count: 0,
  closed: false,
  announcement: null,
  save_count: 0,
  accepted_answer_id: null,
  hidden_reason: null,
};

/** Clears the posts that match `condition`. Each stays as a stub while its `comment_count` is above 0. */
export async function erasePosts(tx: Database, condition: SQL, now: Date): Promise<void> {
  await cancelMeetups(tx, condition, now);
  const erasedPosts = await tx
    .update(posts)
    .set(ERASED_POST_FIELDS)
    .where(condition)
    .returning({ id: posts.id, seq: posts.seq, board: posts.board });
  const ids = erasedPosts.map(({ id }) => id);
  const seqs = erasedPosts.map(({ seq }) => seq);
  await deleteParentPhotos(tx, "post", ids);
  await postSearch.deleteEntries(tx, seqs);
  await tx.delete(savedPosts).where(isAnyOf(savedPosts.post_id, ids));
  const meetupIds = erasedPosts.filter(({ board }) => board === "meetup").map(({ id }) => id);
  if (meetupIds.length === 0) return;
  await tx.delete(attendances).where(isAnyOf(attendances.post_id, meetupIds));
  await unlinkNotices(tx, ["meetup_cancelled"], meetupIds);
}
