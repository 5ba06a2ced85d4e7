import { desc, eq, lt, sql } from "drizzle-orm";
import { createHmac, timingSafeEqual } from "node:crypto";

import type { Checkpoint } from "@/contract/checkpoints";
import { DAY_MS } from "@/contract/japanTime";
import type { Database } from "@/server/infrastructure/database/connection";
import { onlyRow } from "@/server/infrastructure/database/results";
import { endSessionsIf } from "@/server/infrastructure/identity/restore";
import { checkpoints, restoreMarker } from "@/server/infrastructure/identity/tables";

const MAX_AGE_MS = 30 * DAY_MS;
/** Above `MAX_AGE_MS`, so that clock skew cannot make a deleted checkpoint look lost. */
const RETENTION_MS = MAX_AGE_MS + DAY_MS;

async function signCheckpoint(db: Database, time: number): Promise<Checkpoint> {
  const { signing_key } = await db.select().from(restoreMarker).then(onlyRow);
  return { time, signature: createHmac("sha256", signing_key).update(String(time)).digest("hex") };
}

export async function insertCheckpoint(db: Database, now: Date): Promise<Checkpoint> {
  await db.insert(checkpoints).values({ created_at: now }).onConflictDoNothing();
  return signCheckpoint(db, now.getTime());
}

export async function deleteExpiredCheckpoints(db: Database, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - RETENTION_MS);
  await db.delete(checkpoints).where(lt(checkpoints.created_at, cutoff));
}

export async function getLatestCheckpoint(db: Database): Promise<Checkpoint | null> {
  const [latest] = await db
    .select()
    .from(checkpoints)
    .orderBy(desc(checkpoints.created_at))
    .limit(1);
  return latest ? signCheckpoint(db, latest.created_at.getTime()) : null;
}

/** Ends every session if this database issued `checkpoint` and has lost it since. */
export async function endSessionsIfLost(
  db: Database,
  { time, signature }: Checkpoint,
  now: Date,
): Promise<void> {
  if (time > now.getTime() || time < now.getTime() - MAX_AGE_MS) return;
  const createdAt = new Date(time);
  if (await db.$count(checkpoints, eq(checkpoints.created_at, createdAt))) return;

  const expected = await signCheckpoint(db, time);
  if (!timingSafeEqual(Buffer.from(signature), Buffer.from(expected.signature))) return;

  const isNewRestore = sql`coalesce(${restoreMarker.restored_at} < ${createdAt}, true)`;
  await endSessionsIf(db, isNewRestore, now);
}
