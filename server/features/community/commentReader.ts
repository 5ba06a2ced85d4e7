import { and, eq, exists, not, or, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { z } from "zod";

import type { createComment } from "@/contract/comments";
import type { Page } from "@/contract/paging";
import type { Database } from "@/server/infrastructure/database/connection";
import { createMemberPlaceholder } from "@/server/infrastructure/database/preparedStatements";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { PAGE_LIMIT, toPage } from "@/server/infrastructure/http/paging";
import { users } from "@/server/infrastructure/identity/tables";

import { comments, posts } from "./tables";
import { isCommentPresentFor, mayOpenPost, mayReadComment } from "./visibility";

type CommentView = z.output<typeof createComment.reply>;

interface CommentReader {
  listComments(postId: string, reader: string | null, cursor?: number): Promise<Page<CommentView>>;
  getComment(id: string, reader: string): Promise<CommentView>;
}

const READER_PARAM = createMemberPlaceholder("reader");
const ID_PARAM = sql.placeholder("id");
const isPresent = isCommentPresentFor(READER_PARAM);
const isReadable = mayReadComment(READER_PARAM);

/** What the reader may not see never leaves the database. */
const VIEW_COLUMNS = {
  id: comments.id,
  seq: comments.seq,
  post_id: comments.post_id,
  parent_id: comments.parent_id,
  author_id: users.id,
  author_nickname: users.nickname,
  body: sql<string | null>`case when ${isReadable} then ${comments.body} end`,
  secret: comments.secret,
  addressee_nickname: sql<string | null>`case when ${comments.secret} and ${isReadable} then (
    select addressee.nickname from ${users} addressee where addressee.id = ${comments.addressee_id}) end`,
  deleted: not(isPresent).mapWith(Boolean),
  hidden: sql<boolean>`${comments.status} = 'hidden' and ${isPresent}`,
  hidden_reason: sql<string | null>`
    case when ${comments.author_id} = ${READER_PARAM} then ${comments.hidden_reason} end`,
  created_at: comments.created_at,
  updated_at: comments.updated_at,
};

const THREAD_ORDER = sql`coalesce(${comments.parent_seq}, ${comments.seq}), ${comments.seq}`;
const CURSOR_PARAM = sql`${sql.placeholder("cursor")}::bigint`;
const isAfterCursor = sql`(${THREAD_ORDER}) > (
  coalesce((select parent_seq from ${comments} where seq = ${CURSOR_PARAM}), ${CURSOR_PARAM}), ${CURSOR_PARAM})`;

export function createCommentReader(db: Database): CommentReader {
  // eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
  const selectComments = (...conditions: (SQL | undefined)[]) =>
    db
      .select(VIEW_COLUMNS)
      .from(comments)
      .innerJoin(posts, eq(posts.id, comments.post_id))
      .leftJoin(users, and(eq(users.id, comments.author_id), isReadable))
      .where(and(...conditions));

  const reply = alias(comments, "reply");
  const hasReplies = exists(
    db
      .select({ id: reply.id })
      .from(reply)
      .where(and(eq(reply.parent_id, comments.id), isCommentPresentFor(READER_PARAM, reply))),
  );
  const pageQuery = selectComments(
    eq(comments.post_id, ID_PARAM),
    isAfterCursor,
    sql`${comments.id} is distinct from ${posts.accepted_answer_id}`,
    or(isPresent, hasReplies),
  )
    .orderBy(THREAD_ORDER)
    .limit(PAGE_LIMIT)
    .prepare("comments_of_post");
  const commentQuery = selectComments(eq(comments.id, ID_PARAM), isReadable).prepare(
    "comment_by_id",
  );
  const postQuery = db
    .select({ answerId: posts.accepted_answer_id })
    .from(posts)
    .where(and(eq(posts.id, ID_PARAM), mayOpenPost(READER_PARAM)))
    .prepare("post_of_comments");

  return {
    async listComments(id, reader, cursor = 0) {
      const [post] = await postQuery.execute({ id, reader });
      if (!post) throw new ApiError("not_found");
      const [selected, others] = await Promise.all([
        post.answerId && cursor === 0 ? commentQuery.execute({ id: post.answerId, reader }) : [],
        pageQuery.execute({ id, reader, cursor }).then(toPage),
      ]);
      return { ...others, items: [...selected, ...others.items] };
    },

    async getComment(id, reader) {
      const [comment] = await commentQuery.execute({ id, reader });
      if (!comment) throw new ApiError("not_found");
      return comment;
    },
  };
}
