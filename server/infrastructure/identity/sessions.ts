import { eq, getTableColumns, lte, sql } from "drizzle-orm";
import { randomBytes } from "node:crypto";

import { DAY_MS, HOUR_MS } from "@/contract/japanTime";
import type { Clock } from "@/server/infrastructure/clock";
import {
  createArrayPlaceholder,
  createBatchedLookup,
} from "@/server/infrastructure/database/batching";
import type { Database } from "@/server/infrastructure/database/connection";
import { createLiteralLimit } from "@/server/infrastructure/database/preparedStatements";
import { digest } from "@/server/infrastructure/digest";

import { sessions, type User, users } from "./tables";

const MAX_IDLE_MS = 90 * DAY_MS;
/** Use is recorded this coarsely, so that reads stay reads. */
const TOUCH_AFTER_MS = HOUR_MS;

/** The signed-in caller. */
export type Member = User & { session_id: string };
export type MemberFinder = (token: string) => Promise<Member | null>;

export async function openSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db
    .insert(sessions)
    .values({ token_hash: digest(token), user_id: userId, last_used_at: now });
  return token;
}

/** Has no cache, so that a sign-out or a suspension applies at once on every server. */
export function createMemberFinder(db: Database, clock: Clock): MemberFinder {
  // The limit keeps this a subquery, which runs on the indexes once for each lookup.
  const sessionMember = db
    .select({
      ...getTableColumns(users),
      session_id: sql<string>`${sessions.id}`.as("session_id"),
      last_used_at: sessions.last_used_at,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.user_id))
    .where(eq(sessions.token_hash, sql`lookups.token_hash`))
    .limit(createLiteralLimit(1))
    .as("member");
  const tokenHashesParam = createArrayPlaceholder("tokenHashes", "text");
  const statement = db
    .select()
    .from(sql`unnest(${tokenHashesParam}) with ordinality as lookups(token_hash)`)
    .leftJoinLateral(sessionMember, sql`true`)
    .orderBy(sql`lookups.ordinality`)
    .prepare("members_by_token");
  const findByTokenHash = createBatchedLookup((tokenHashes: readonly string[]) =>
    statement.execute({ tokenHashes }),
  );

  return async (token) => {
    const { member } = await findByTokenHash(digest(token));
    if (!member) return null;
    const now = clock.now();
    const idle = now.getTime() - member.last_used_at.getTime();
    if (idle >= MAX_IDLE_MS) return null;
    if (idle >= TOUCH_AFTER_MS) {
      await db
        .update(sessions)
        .set({ last_used_at: now })
        .where(eq(sessions.id, member.session_id));
    }
    return member;
  };
}

export async function deleteIdleSessions(db: Database, now: Date): Promise<void> {
  await db
    .delete(sessions)
    .where(lte(sessions.last_used_at, new Date(now.getTime() - MAX_IDLE_MS)));
}
