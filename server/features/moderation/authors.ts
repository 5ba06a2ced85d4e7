import { and, desc, eq, isNotNull, sql } from "drizzle-orm";

import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";
import { defineStatement } from "@/server/infrastructure/database/preparedStatements";
import { publishEvent } from "@/server/infrastructure/database/topics";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { IS_NOT_TOMBSTONE, type User, users } from "@/server/infrastructure/identity/tables";
import { SUSPENSION_CHANGED } from "@/server/infrastructure/identity/topics";

type Author = Pick<User, "id" | "nickname" | "suspended_at">;
export type WithAuthor<Item> = Item & { author: Author | null };

const AUTHOR_COLUMNS = { id: users.id, nickname: users.nickname, suspended_at: users.suspended_at };

const selectAuthors = defineStatement("authors_by_id", (db) =>
  db
    .select(AUTHOR_COLUMNS)
    .from(users)
    .where(and(isAnyOf(users.id, sql.placeholder("authorIds")), IS_NOT_TOMBSTONE)),
);

/** Adds `author` to each of `items`, with one query. It is null for a deleted account. */
export async function attachAuthors<Item extends { author_id: string | null }>(
  db: Database,
  items: Item[],
): Promise<WithAuthor<Item>[]> {
  const authorIds = items.flatMap((item) => item.author_id ?? []);
  const authors = await selectAuthors(db, { authorIds });
  return items.map((item) => ({
    ...item,
    author: authors.find((author) => author.id === item.author_id) ?? null,
  }));
}

export function selectSuspendedMembers(db: Database): Promise<Author[]> {
  return db
    .select(AUTHOR_COLUMNS)
    .from(users)
    .where(and(isNotNull(users.suspended_at), IS_NOT_TOMBSTONE))
    .orderBy(desc(users.suspended_at));
}

/** A null `suspendedAt` lifts the suspension. Suspending again keeps the first timestamp. */
export async function setSuspension(
  db: Database,
  memberId: string,
  suspendedAt: Date | null,
): Promise<void> {
  const { rowCount } = await db
    .update(users)
    .set({ suspended_at: suspendedAt && sql`coalesce(${users.suspended_at}, ${suspendedAt})` })
    .where(and(eq(users.id, memberId), IS_NOT_TOMBSTONE));
  if (!rowCount) throw new ApiError("not_found");
  await publishEvent(db, SUSPENSION_CHANGED, { userId: memberId });
}
