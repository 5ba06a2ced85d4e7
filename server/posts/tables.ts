import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { BOARDS, CONTENT_STATUSES, TRADE_STATUSES } from "@/contract/posts";
import { users } from "@/server/accounts/tables";
import { instant, sequence } from "@/server/database/columns";
import { searchTable } from "@/server/search/searchTable";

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
