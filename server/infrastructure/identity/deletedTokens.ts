import { eq, lte, sql } from "drizzle-orm";

import { DAY_MS } from "@/contract/japanTime";
import type { Database } from "@/server/infrastructure/database/connection";
import { digest } from "@/server/infrastructure/digest";

import { deletedAccountTokens, sessions } from "./tables";

/** A phone that returns after this period sees only an expired session. */
const RETENTION_MS = 365 * DAY_MS;

/** Must run before the deletion of `userId` removes their sessions. */
export async function recordDeletedSessions(
  tx: Database,
  userId: string,
  now: Date,
): Promise<void> {
  const deleted_at = sql<Date>`${now}::timestamptz`.as("deleted_at");
  await tx
    .insert(deletedAccountTokens)
    .select(
      tx
        .select({ token_hash: sessions.token_hash, deleted_at })
        .from(sessions)
        .where(eq(sessions.user_id, userId)),
    );
}

export async function recordDeletedToken(tx: Database, token: string, now: Date): Promise<void> {
  await tx.insert(deletedAccountTokens).values({ token_hash: digest(token), deleted_at: now });
}

export async function isDeletedToken(db: Database, token: string): Promise<boolean> {
  const isToken = eq(deletedAccountTokens.token_hash, digest(token));
  return (await db.$count(deletedAccountTokens, isToken)) > 0;
}

export async function purgeDeletedTokens(db: Database, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - RETENTION_MS);
  await db.delete(deletedAccountTokens).where(lte(deletedAccountTokens.deleted_at, cutoff));
}
