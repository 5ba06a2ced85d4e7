import { isNull } from "drizzle-orm";
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { NOTICE_KINDS, type NoticeLink } from "@/contract/notices";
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
    /** A row of the table that the `NoticeRules` of `kind` name. */
    subject_id: uuid().notNull(),
    link: jsonb().$type<NoticeLink>().notNull(),
    /** Text that the subject's row does not hold, such as the keyword that matched. */
    detail: text(),
    /** A member gets one notice per subject and key. With a null key, notices can repeat. */
    dedupe_key: text(),
    read_at: instant(),
    created_at: instant().notNull(),
  },
  (notice) => [
    index().on(notice.user_id, notice.seq),
    index("notices_unread").on(notice.user_id, notice.seq).where(isNull(notice.read_at)),
    uniqueIndex("notices_dedupe_unique").on(notice.subject_id, notice.user_id, notice.dedupe_key),
  ],
);
