import { ne, sql } from "drizzle-orm";

import type { Database } from "@/server/infrastructure/database/connection";

import { restoreMarker, sessions } from "./tables";

/**
 * Ends every session if the database was restored from a dump, which also holds the sessions that
 * have ended since. A restore inserts the marker in another transaction, so its fingerprint no
 * longer matches its system columns. A restart, a failover and pg_upgrade preserve them.
 */
export function endRestoredSessions(db: Database): Promise<void> {
  return db.transaction(async (tx) => {
    const restoredMarkers = await tx
      .delete(restoreMarker)
      .where(ne(restoreMarker.fingerprint, sql`concat(tableoid, '/', xmin)`))
      .returning();
    if (restoredMarkers.length > 0) await tx.delete(sessions);
    const fingerprint = sql`concat('restore_marker'::regclass::oid, '/', pg_current_xact_id()::xid)`;
    await tx.insert(restoreMarker).values({ id: 1, fingerprint }).onConflictDoNothing();
  });
}
