import { and, eq, isNotNull, type SQL } from "drizzle-orm";
import { randomInt } from "node:crypto";

import { matchKey } from "@/contract/matching";
import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { IS_NOT_TOMBSTONE, type User, users } from "@/server/infrastructure/identity/tables";

const NICKNAME_STEMS = ["타코야키", "쿠시카츠", "도톤보리", "오사카성", "우메다", "쓰텐카쿠"];

function hasEmail(email: string): SQL | undefined {
  return and(eq(users.email, email), IS_NOT_TOMBSTONE);
}

export function generateNickname(): string {
  return `${NICKNAME_STEMS[randomInt(NICKNAME_STEMS.length)]}${randomInt(1e5, 1e6)}`;
}

export function nicknameColumns(nickname: string): Pick<User, "nickname" | "nickname_key"> {
  return { nickname, nickname_key: matchKey(nickname) };
}

export async function findUserByEmail(db: Database, email: string): Promise<User | undefined> {
  const [user] = await db.select().from(users).where(hasEmail(email));
  return user;
}

/** Throws email_on_hold while the tombstone of a suspended account retains `email`. */
export async function findOrCreateUser(db: Database, email: string, now: Date): Promise<User> {
  const existingUser = await findUserByEmail(db, email);
  if (existingUser) return existingUser;
  const isOnHold = and(eq(users.email, email), isNotNull(users.suspended_at));
  if (await db.$count(users, isOnHold)) throw new ApiError("email_on_hold");

  const nickname = generateNickname();
  const [created] = await db
    .insert(users)
    .values({ email, ...nicknameColumns(nickname), created_at: now })
    .onConflictDoNothing()
    .returning();
  // Nothing is created when the nickname is taken or another request has just made the account.
  return created ?? findOrCreateUser(db, email, now);
}

/** False when no member has the address. */
export async function makeModerator(db: Database, email: string): Promise<boolean> {
  const made = await db.update(users).set({ role: "moderator" }).where(hasEmail(email)).returning();
  return made.length > 0;
}
