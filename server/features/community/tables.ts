import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import {
  ANNOUNCEMENT_STATUSES,
  ATTENDANCE_STATUSES,
  BOARDS,
  CONTENT_STATUSES,
  TRADE_STATUSES,
} from "@/contract/posts";
import { places } from "@/server/features/places/tables";
import { instant, sequence } from "@/server/infrastructure/database/columns";
import { createUserIdColumn, users } from "@/server/infrastructure/identity/tables";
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
    ward_id: text(),
    wage_text: text(),
    job_duties: text(),
    workplace: text(),
    employer_name: text(),
    employer_address: text(),
    employer_contact: text(),
    place_id: uuid().references(() => places.id, { onDelete: "set null" }),
    meet_at: instant(),
    meet_place: text(),
    capacity: integer(),
    attendee_count: integer().notNull().default(0),
    waiting_count: integer().notNull().default(0),
    /** A job takes no more applicants, or a meetup is cancelled. */
    closed: boolean().notNull().default(false),
    announcement: text({ enum: ANNOUNCEMENT_STATUSES }),
    save_count: integer().notNull().default(0),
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
    index()
      .on(post.ward_id, post.seq)
      .where(sql`ward_id is not null`),
    index()
      .on(post.price_yen, post.seq)
      .where(sql`price_yen is not null`),
    index()
      .on(post.meet_at)
      .where(sql`meet_at is not null`),
    index()
      .on(post.place_id)
      .where(sql`place_id is not null`),
    index("posts_pinned_index")
      .on(post.board, post.seq)
      .where(sql`announcement = 'pinned'`),
    index("posts_hidden_index")
      .on(post.seq)
      .where(sql`status = 'hidden'`),
  ],
);
export type PostRow = typeof posts.$inferSelect;

export const postSearchEntries = searchTable("post_search", posts.seq);

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
const createPostIdColumn = () =>
  uuid()
    .notNull()
    .references(() => posts.id, { onDelete: "cascade" });

export const savedPosts = pgTable(
  "saved_posts",
  { post_id: createPostIdColumn(), user_id: createUserIdColumn(), seq: sequence() },
  (saved) => [
    primaryKey({ columns: [saved.post_id, saved.user_id] }),
    index().on(saved.user_id, saved.seq),
  ],
);

/** The host has no row. `seq` orders the waiting list. */
export const attendances = pgTable(
  "attendances",
  {
    post_id: createPostIdColumn(),
    user_id: createUserIdColumn(),
    seq: sequence(),
    status: text({ enum: ATTENDANCE_STATUSES }).notNull(),
  },
  (attendance) => [
    primaryKey({ columns: [attendance.user_id, attendance.post_id] }),
    index().on(attendance.post_id, attendance.seq),
  ],
);

/** A deleted comment keeps its row, emptied, since replies and cursors point at it. */
export const comments = pgTable(
  "comments",
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence().unique(),
    post_id: createPostIdColumn(),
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
    index().on(comment.author_id, comment.created_at),
    index().on(comment.addressee_id),
  ],
);
export type CommentRow = typeof comments.$inferSelect;

export const helpfulVotes = pgTable(
  "helpful_votes",
  {
    comment_id: uuid()
      .notNull()
      .references(() => comments.id, { onDelete: "cascade" }),
    user_id: createUserIdColumn(),
  },
  (vote) => [primaryKey({ columns: [vote.comment_id, vote.user_id] }), index().on(vote.user_id)],
);

/** The posts and comments of a deleted account that stay hidden from a member who had blocked it. */
export const blockedContent = pgTable(
  "blocked_content",
  { blocker_id: createUserIdColumn(), content_id: uuid().notNull() },
  (row) => [primaryKey({ columns: [row.blocker_id, row.content_id] })],
);
