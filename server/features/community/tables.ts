import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { BOARDS, CONTENT_STATUSES, TRADE_STATUSES } from "@/contract/posts";
import { instant, sequence } from "@/server/infrastructure/database/columns";
import { users } from "@/server/infrastructure/identity/tables";
import { searchTable } from "@/server/services/search/searchTable";

/** A deleted post keeps its row, emptied, so that a late retry of its creation can't bring it back. */
export const posts = pgTable(
  "posts",
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence().unique(),
    author_id: uuid().references(() => users.id, { onDelete: "set null" }),
    board: text({ enum: BOARDS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    photo_urls: text().array().notNull().default([]),
    price_yen: integer(),
    trade_status: text({ enum: TRADE_STATUSES }),
    wage_text: text(),
    meet_at: instant(),
    meet_place: text(),
    accepted_answer_id: uuid(),
    /** Of the comments that are neither hidden nor deleted. */
    comment_count: integer().notNull().default(0),
    status: text({ enum: CONTENT_STATUSES }).notNull().default("visible"),
    hidden_reason: text(),
    /** Rises when the content changes, so that a member may report it anew. */
    revision: integer().notNull().default(1),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (post) => [
    index().on(post.board, post.seq),
    index().on(post.author_id, post.seq),
    index("posts_hidden_index")
      .on(post.seq)
      .where(sql`status = 'hidden'`),
  ],
);
export type PostRow = typeof posts.$inferSelect;

export const postSearchEntries = searchTable("post_search", posts.seq);

/** A deleted comment keeps its row, emptied, since replies and cursors point at it. */
export const comments = pgTable(
  "comments",
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence().unique(),
    post_id: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: "cascade" }),
    author_id: uuid().references(() => users.id, { onDelete: "set null" }),
    /** For a reply: the comment that starts its thread, and that comment's `seq`. */
    parent_id: uuid().references((): AnyPgColumn => comments.id, { onDelete: "cascade" }),
    parent_seq: bigint({ mode: "number" }),
    /** For a reply: the member whom it answers, who may read it if it is secret. */
    addressee_id: uuid().references(() => users.id, { onDelete: "set null" }),
    body: text().notNull(),
    secret: boolean().notNull().default(false),
    status: text({ enum: CONTENT_STATUSES }).notNull().default("visible"),
    hidden_reason: text(),
    /** Rises when the text changes, so that a member may report it anew. */
    revision: integer().notNull().default(1),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (comment) => [
    index("comments_thread_order_index").on(
      comment.post_id,
      sql`coalesce(${comment.parent_seq}, ${comment.seq})`,
      comment.seq,
    ),
    index("comments_hidden_index")
      .on(comment.seq)
      .where(sql`status = 'hidden'`),
    index().on(comment.parent_id),
    index().on(comment.author_id),
    index().on(comment.addressee_id),
  ],
);
export type CommentRow = typeof comments.$inferSelect;
