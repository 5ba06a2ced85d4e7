import { and, eq, exists, not, or, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { z } from "zod";

import type { createComment } from "@/contract/comments";
import type { Page } from "@/contract/paging";
import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { PAGE_LIMIT, toPage } from "@/server/infrastructure/http/paging";
import { users } from "@/server/infrastructure/identity/tables";

import { READER_PARAM } from "./postQueries";
import { comments, helpfulVotes, posts } from "./tables";
import { IS_ANSWER, isCommentPresentFor, mayOpenPost, mayReadComment } from "./visibility";

type CommentView = z.output<typeof createComment.reply>;

type Visibility = Record<"isPresent" | "isReadable", SQL>;

interface CommentReader {
  listComments(postId: string, reader: string | null, cursor?: number): Promise<Page<CommentView>>;
  getComment(id: string, reader: string): Promise<CommentView>;
}

const ID_PARAM = sql.placeholder("id");
const VISIBILITY: Visibility = {
  isPresent: isCommentPresentFor(READER_PARAM),
  isReadable: mayReadComment(READER_PARAM),
};
/** For a query that selects only readable comments. Each repeated check adds subplans to start. */
const FULL_VISIBILITY: Visibility = { isPresent: sql`true`, isReadable: sql`true` };
const isVotable = sql`${IS_ANSWER} and ${comments.status} = 'visible'`;
const FROM_VOTES = sql`from ${helpfulVotes} where ${helpfulVotes.comment_id} = ${comments.id}`;

/** What the reader may not see never leaves the database. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
const buildViewColumns = ({ isPresent, isReadable }: Visibility) => ({
  id: comments.id,
  seq: comments.seq,
  post_id: comments.post_id,
  parent_id: comments.parent_id,
  author_id: users.id,
  author_nickname: users.nickname,
  author_role: users.role,
  body: sql<string | null>`case when ${isReadable} then ${comments.body} end`,
  secret: comments.secret,
  addressee_nickname: sql<string | null>`case when ${comments.secret} and ${isReadable} then (
    select addressee.nickname from ${users} addressee where addressee.id = ${comments.addressee_id}) end`,
  deleted: not(isPresent).mapWith(Boolean),
  hidden: sql<boolean>`${comments.status} = 'hidden' and ${isPresent}`,
  hidden_reason: sql<string | null>`
    case when ${comments.author_id} = ${READER_PARAM} then ${comments.hidden_reason} end`,
  helpful_count: sql<number>`case when ${isVotable} then (select count(*)::int ${FROM_VOTES}) else 0 end`,
  helpful: sql<boolean>`${isVotable} and exists (
    select ${FROM_VOTES} and ${helpfulVotes.user_id} = ${READER_PARAM})`,
  created_at: comments.created_at,
  updated_at: comments.updated_at,
});

const THREAD_ID = sql`coalesce(${comments.parent_id}, ${comments.id})`;
const THREAD_SEQ = sql`coalesce(${comments.parent_seq}, ${comments.seq})`;
const THREAD_ORDER = sql`${THREAD_SEQ}, ${comments.seq}`;
const CURSOR_PARAM = sql`${sql.placeholder("cursor")}::bigint`;
const isAfterCursor = sql`(${THREAD_ORDER}) > (
  coalesce((select parent_seq from ${comments} where seq = ${CURSOR_PARAM}), ${CURSOR_PARAM}), ${CURSOR_PARAM})`;

export function createCommentReader(db: Database): CommentReader {
  // eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
  const selectComments = (visibility: Visibility, ...conditions: (SQL | undefined)[]) =>
    db
      .select(buildViewColumns(visibility))
      .from(comments)
      .innerJoin(posts, eq(posts.id, comments.post_id))
      .leftJoin(users, and(eq(users.id, comments.author_id), visibility.isReadable))
      .where(and(...conditions));

  const reply = alias(comments, "reply");
  const hasReplies = exists(
    db
      .select({ id: reply.id })
      .from(reply)
      .where(and(eq(reply.parent_id, comments.id), isCommentPresentFor(READER_PARAM, reply))),
  );
  const pageQuery = selectComments(
    VISIBILITY,
    eq(comments.post_id, ID_PARAM),
    isAfterCursor,
    sql`${THREAD_ID} is distinct from ${posts.accepted_answer_id}`,
    or(VISIBILITY.isPresent, hasReplies),
  )
    .orderBy(THREAD_ORDER)
    .limit(PAGE_LIMIT)
    .prepare("comments_of_post");
  const answerThreadQuery = selectComments(
    VISIBILITY,
    eq(comments.post_id, ID_PARAM),
    sql`${THREAD_SEQ} = (select seq from ${comments} where id = ${sql.placeholder("answerId")})`,
    sql`${comments.seq} > ${CURSOR_PARAM}`,
    or(VISIBILITY.isPresent, hasReplies),
  )
    .orderBy(THREAD_ORDER)
    .limit(PAGE_LIMIT)
    .prepare("comments_of_selected_answer");
  const commentQuery = selectComments(
    FULL_VISIBILITY,
    eq(comments.id, ID_PARAM),
    VISIBILITY.isReadable,
  ).prepare("comment_by_id");
  const postQuery = db
    .select({
      answerId: posts.accepted_answer_id,
      cursorThreadId: sql`(select coalesce(parent_id, id) from ${comments} where seq = ${CURSOR_PARAM})`,
    })
    .from(posts)
    .where(and(eq(posts.id, ID_PARAM), mayOpenPost(READER_PARAM)))
    .prepare("post_of_comments");

  return {
    async listComments(id, reader, cursor = 0) {
      const [post] = await postQuery.execute({ id, reader, cursor });
      if (!post) throw new ApiError("not_found");
      // The selected answer's thread precedes all others.
      const { answerId, cursorThreadId } = post;
      const startsAtAnswer = answerId !== null && (cursor === 0 || cursorThreadId === answerId);
      const [answerThread, otherThreads] = await Promise.all([
        startsAtAnswer ? answerThreadQuery.execute({ id, reader, cursor, answerId }) : [],
        pageQuery.execute({ id, reader, cursor: startsAtAnswer ? 0 : cursor }),
      ]);
      return toPage([...answerThread, ...otherThreads]);
    },

    async getComment(id, reader) {
      const [comment] = await commentQuery.execute({ id, reader });
      if (!comment) throw new ApiError("not_found");
      return comment;
    },
  };
}
