import { index, pgTable, primaryKey, smallint, text, uuid } from "drizzle-orm/pg-core";

import { PUSH_CATEGORIES, PUSH_PLATFORMS } from "@/contract/push";
import { instant, sequence } from "@/server/infrastructure/database/columns";
import { createUserIdColumn, sessions } from "@/server/infrastructure/identity/tables";

export const pushTokens = pgTable("push_tokens", {
  session_id: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: "cascade" }),
  token: text().notNull().unique(),
  platform: text({ enum: PUSH_PLATFORMS }).notNull(),
});

export const pushOptOuts = pgTable(
  "push_opt_outs",
  { user_id: createUserIdColumn(), category: text({ enum: PUSH_CATEGORIES }).notNull() },
  (optOut) => [primaryKey({ columns: [optOut.user_id, optOut.category] })],
);

/** A "bulk" push is one of many with the same cause. Each lane is delivered independently. */
export const PUSH_LANES = ["direct", "bulk"] as const;
export type PushLane = (typeof PUSH_LANES)[number];

/** The outbox: a row for each push and device, until its push is delivered or given up. */
export const pendingPushes = pgTable(
  "pending_pushes",
  {
    id: sequence().primaryKey(),
    /** The `type` of the `ContentKind` whose `loadPushes` builds the push from `source_id`. */
    source_type: text().notNull(),
    source_id: uuid().notNull(),
    /** No foreign key, so that a sign-out can't fail the write that is notifying its member. */
    session_id: uuid().notNull(),
    lane: text({ enum: PUSH_LANES }).notNull().default("direct"),
    tries: smallint().notNull().default(0),
    due_at: instant().notNull(),
  },
  (push) => [index().on(push.lane, push.due_at)],
);
export type PendingPush = typeof pendingPushes.$inferSelect;
