import { eq, sql } from "drizzle-orm";

import type { Context } from "@/server/context";
import type { Database } from "@/server/infrastructure/database/connection";
import { defineStatement } from "@/server/infrastructure/database/preparedStatements";
import { lockUser } from "@/server/infrastructure/identity/lock";

import { revisionRanges } from "./tables";

/** Every restore restarts PostgreSQL, or recreates the database or the table, and so changes this. */
const CURRENT_EPOCH = sql`concat_ws('/',
  extract(epoch from pg_postmaster_start_time()),
  (select oid from pg_database where datname = current_database()),
  pg_relation_filenode('revision_ranges'))`;

type RevisionRange = typeof revisionRanges.$inferSelect;

export interface Revisions {
  /** Returns a revision above all that the member has had, lost ones included. */
  allocateRevision(): number;
  /** Whether `revision` was issued after the backup that the database was restored from. */
  isLost(revision: number): boolean;
}

const selectRanges = defineStatement("revision_ranges", (db) =>
  db
    .select()
    .from(revisionRanges)
    .where(eq(revisionRanges.user_id, sql.placeholder("userId"))),
);

const upsertRange = defineStatement("upsert_revision_range", (db) =>
  db
    .insert(revisionRanges)
    .values({
      user_id: sql.placeholder("userId"),
      epoch: CURRENT_EPOCH,
      first_revision: sql.placeholder("firstRevision"),
      last_revision: sql.placeholder("lastRevision"),
    })
    .onConflictDoUpdate({
      target: [revisionRanges.user_id, revisionRanges.epoch],
      set: { last_revision: sql`excluded.last_revision` },
    }),
);

export function readRevisionRanges(db: Database, userId: string): Promise<RevisionRange[]> {
  return selectRanges(db, { userId });
}

/** Returns the highest revision in `ranges` that is at most `revision`, or 0. */
export function findRetainedRevision(ranges: RevisionRange[], revision: number): number {
  const candidates = ranges
    .filter(({ first_revision }) => first_revision <= revision)
    .map(({ last_revision }) => Math.min(last_revision, revision));
  return Math.max(0, ...candidates);
}

/**
 * Runs `applyChanges` in a transaction that locks the member's row, which serializes their devices,
 * and records the revisions that it allocates.
 */
export function runRevisionTransaction<Result>(
  { db, clock }: Context,
  userId: string,
  applyChanges: (transaction: Database, revisions: Revisions) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const ranges = await readRevisionRanges(tx, userId);
    // With the clock as a lower bound, a restored database reuses no revision.
    const startRevision = Math.max(findRetainedRevision(ranges, Infinity), clock.now().getTime());
    let lastRevision = startRevision;

    const result = await applyChanges(tx, {
      allocateRevision: () => ++lastRevision,
      isLost: (revision) => findRetainedRevision(ranges, revision) < revision,
    });

    if (lastRevision === startRevision) return result;
    await upsertRange(tx, { userId, firstRevision: startRevision + 1, lastRevision });
    return result;
  });
}
