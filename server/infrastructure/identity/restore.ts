import { ne, type SQL, sql } from "drizzle-orm";

import type { Database } from "@/server/infrastructure/database/connection";

import { restoreMarker, sessions } from "./tables";

const NEW_MARKER = {
  id: 1,
  fingerprint: sql`concat('restore_marker'::regclass::oid, '/', pg_current_xact_id()::xid)`,
};

/**
 * If the marker matches `isRestored`, replaces it and ends every session, since a backup also holds
 * the sessions that have ended after it.
 */
export function endSessionsIf(db: Database, isRestored: SQL, now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    const [marker] = await tx.delete(restoreMarker).where(isRestored).returning();
    if (!marker) return;
    await tx.delete(sessions);
    await tx.insert(restoreMarker).values({ ...marker, ...NEW_MARKER, restored_at: now });
  });
}

/**
 * Ends every session if the database was restored from a dump. A restore inserts the marker in
 * another transaction, so its fingerprint no longer matches its system columns. A restart, a
 * failover, a snapshot and pg_upgrade preserve them.
 */
export async function endRestoredSessions(db: Database, now: Date): Promise<void> {
  await endSessionsIf(db, ne(restoreMarker.fingerprint, sql`concat(tableoid, '/', xmin)`), now);
  await db.insert(restoreMarker).values(NEW_MARKER).onConflictDoNothing();
}
