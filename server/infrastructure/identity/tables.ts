import { isNotNull, isNull } from "drizzle-orm";
import { boolean, index, pgTable, smallint, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { PROFILE_TYPES, ROLES } from "@/contract/account";
import { instant } from "@/server/infrastructure/database/columns";

export const UNIQUE_NICKNAME = "users_nickname_key_unique";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    nickname: text().notNull(),
    nickname_key: text().notNull(),
    nickname_chosen: boolean().notNull().default(false),
    role: text({ enum: ROLES }).notNull().default("member"),
    profile_type: text({ enum: PROFILE_TYPES }),
    suspended_at: instant(),
    deletion_requested_at: instant(),
    created_at: instant().notNull(),
  },
  (user) => [
    index().on(user.suspended_at).where(isNotNull(user.suspended_at)),
    uniqueIndex("users_email_unique").on(user.email).where(isNull(user.deletion_requested_at)),
    uniqueIndex(UNIQUE_NICKNAME).on(user.nickname_key).where(isNull(user.deletion_requested_at)),
  ],
);
export type User = typeof users.$inferSelect;

/** Excludes the tombstones of deleted accounts. */
export const IS_NOT_TOMBSTONE = isNull(users.deletion_requested_at);

/** A required reference to a user, whose deletion also deletes the row. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
export const createUserIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    token_hash: text().notNull().unique(),
    user_id: createUserIdColumn(),
    last_used_at: instant().notNull(),
  },
  (session) => [index().on(session.user_id)],
);

/** The sessions and deletion codes of deleted accounts, whose holders are told of the deletion. */
export const deletedAccountTokens = pgTable("deleted_account_tokens", {
  token_hash: text().primaryKey(),
  deleted_at: instant().notNull(),
});

/** One row, with which `endRestoredSessions` detects a restore. */
export const restoreMarker = pgTable("restore_marker", {
  id: smallint().primaryKey(),
  /** The table's OID and the id of the transaction that inserted the row. */
  fingerprint: text().notNull(),
  /** Signs checkpoints. It outlives the row, so that a second restore of one backup is detected. */
  signing_key: uuid().notNull().defaultRandom(),
  /** When the last restore was detected. */
  restored_at: instant(),
});

/** One that a phone or the photo store holds and this table lacks proves a restore. */
export const checkpoints = pgTable("checkpoints", { created_at: instant().primaryKey() });
