import { getTableName, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import type { Context } from "@/server/context";

/** Only a phone that has missed more deletions than this keeps a deleted item. */
const MAX_TOMBSTONES_PER_MEMBER = 5000;

type SyncedTable = PgTable & Record<"user_id" | "revision", PgColumn>;

/** Daily deletes each member's oldest rows of `table` that match `isTombstone`, beyond the limit. */
export function scheduleTombstoneCleanup(
  { db, jobs }: Context,
  table: SyncedTable,
  isTombstone: SQL,
): void {
  jobs.schedule(`delete_excess_tombstones_of_${getTableName(table)}`, "50 18 * * *", async () => {
    await db.execute(sql`
      with tombstones as (
        select user_id, revision,
          row_number() over (partition by user_id order by revision desc) as position
        from ${table} where ${isTombstone})
      delete from ${table} where ${isTombstone} and (user_id, revision) in (
        select user_id, revision from tombstones where position > ${MAX_TOMBSTONES_PER_MEMBER})`);
  });
}
