import { isNotNull, isNull, sql } from "drizzle-orm";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { NOTICE_KINDS } from "@/contract/notices";
import { comments, posts } from "@/server/features/community/tables";
import { places } from "@/server/features/places/tables";
import { instant, sequence } from "@/server/infrastructure/database/columns";
import { createUserIdColumn } from "@/server/infrastructure/identity/tables";

/** A notice only points at what it is about. Its text is built when it is read or pushed. */
export const notices = pgTable(
  "notices",
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    user_id: createUserIdColumn(),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    post_id: uuid().references(() => posts.id, { onDelete: "cascade" }),
    comment_id: uuid().references(() => comments.id, { onDelete: "cascade" }),
    place_id: uuid().references(() => places.id, { onDelete: "cascade" }),
    /** The reader's own keyword that matched. */
    keyword: text(),
    read_at: instant(),
    created_at: instant().notNull(),
  },
  (notice) => [
    index().on(notice.user_id, notice.seq),
    index("notices_unread").on(notice.user_id, notice.seq).where(isNull(notice.read_at)),
    index().on(notice.post_id),
    index().on(notice.comment_id).where(isNotNull(notice.comment_id)),
    index().on(notice.place_id).where(isNotNull(notice.place_id)),
    uniqueIndex("notices_once_a_post")
      .on(notice.post_id, notice.user_id)
      .where(sql`kind = 'keyword'`),
    uniqueIndex("notices_once_a_comment")
      .on(notice.comment_id, notice.user_id)
      .where(sql`kind in ('comment', 'reply')`),
    uniqueIndex("notices_once_an_answer")
      .on(notice.comment_id)
      .where(sql`kind = 'answer_selected'`),
  ],
);
