import { desc, eq, lt, lte, sql } from "drizzle-orm";
import { createHmac, timingSafeEqual } from "node:crypto";

import type { Checkpoint } from "@/contract/checkpoints";
import { DAY_MS, MINUTE_MS } from "@/contract/japanTime";
import type { Database } from "@/server/infrastructure/database/connection";

import { endSessionsIf } from "./restore";
import { checkpoints, restoreMarker } from "./tables";

/** A newer checkpoint may not have reached a standby, whose promotion would look like a restore. */
const MIN_AGE_MS = MINUTE_MS;
const MAX_AGE_MS = 30 * DAY_MS;
/** Above `MAX_AGE_MS`, so that clock skew cannot make a deleted checkpoint look lost. */
const RETENTION_MS = MAX_AGE_MS + DAY_MS;

function signTime(time: number, signingKey: string): Buffer {
  return createHmac("sha256", signingKey).update(String(time)).digest();
}

export async function addCheckpoint(db: Database, now: Date): Promise<void> {
  await db.insert(checkpoints).values({ created_at: now }).onConflictDoNothing();
  const cutoff = new Date(now.getTime() - RETENTION_MS);
  await db.delete(checkpoints).where(lt(checkpoints.created_at, cutoff));
}

export async function getLatestCheckpoint(db: Database, now: Date): Promise<Checkpoint | null> {
  const [latest] = await db
    .select({ createdAt: checkpoints.created_at, signingKey: restoreMarker.signing_key })
    .from(checkpoints)
    .crossJoin(restoreMarker)
    .where(lte(checkpoints.created_at, new Date(now.getTime() - MIN_AGE_MS)))
    .orderBy(desc(checkpoints.created_at))
    .limit(1);
  if (!latest) return null;
  const time = latest.createdAt.getTime();
  return { time, signature: signTime(time, latest.signingKey).toString("hex") };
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

  const [marker] = await db.select().from(restoreMarker);
  if (!marker) return;
  if (!timingSafeEqual(Buffer.from(signature, "hex"), signTime(time, marker.signing_key))) return;

  const isNewRestore = sql`coalesce(${restoreMarker.restored_at} < ${createdAt}, true)`;
  await endSessionsIf(db, isNewRestore, now);
}
