import { eq, lte } from "drizzle-orm";

import { DAY_MS } from "@/contract/japanTime";
import type { Context } from "@/server/context";
import { runWithLockRetry } from "@/server/infrastructure/database/retry";
import { purgeDeletedTokens } from "@/server/infrastructure/identity/deletedTokens";
import { users } from "@/server/infrastructure/identity/tables";
import { deleteUploaderPhotos } from "@/server/services/photos/attachments";

/** The daily job can miss one run and still meet the 30 days of the privacy notice. */
const RETENTION_MS = 28 * DAY_MS;

/** Deletes each tombstone older than `RETENTION_MS`, with its photos and reports. */
export async function purgeDeletedAccounts({ db, clock, contentKinds }: Context): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - RETENTION_MS);
  const tombstones = await db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletion_requested_at, cutoff));
  for (const { id } of tombstones) {
    await runWithLockRetry(db, async (tx) => {
      await deleteUploaderPhotos(tx, contentKinds, id);
      await tx.delete(users).where(eq(users.id, id));
    });
  }
  await purgeDeletedTokens(db, clock.now());
}
