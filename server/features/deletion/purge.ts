import { eq, inArray, lte } from "drizzle-orm";

import { DAY_MS } from "@/contract/japanTime";
import type { Context } from "@/server/context";
import { posts } from "@/server/features/community/tables";
import { places } from "@/server/features/places/tables";
import type { Database } from "@/server/infrastructure/database/connection";
import { runWithLockRetry } from "@/server/infrastructure/database/retry";
import { users } from "@/server/infrastructure/identity/tables";
import { enqueue } from "@/server/infrastructure/jobs/queue";
import { photoCleanupJob } from "@/server/services/photos/cleanup";
import { photos } from "@/server/services/photos/tables";

/** The daily job can miss one run and still meet the 30 days of the privacy notice. */
const RETENTION_MS = 28 * DAY_MS;

async function purgeTombstone(tx: Database, tombstoneId: string): Promise<void> {
  const isUploader = eq(photos.uploader_id, tombstoneId);
  const postIds = tx.select({ id: photos.post_id }).from(photos).where(isUploader);
  const placeIds = tx.select({ id: photos.place_id }).from(photos).where(isUploader);
  // All photos of a post or place have the same uploader.
  await tx.update(posts).set({ photo_urls: [] }).where(inArray(posts.id, postIds));
  await tx.update(places).set({ photo_urls: [] }).where(inArray(places.id, placeIds));
  await tx.update(photos).set({ post_id: null, place_id: null }).where(isUploader);
  await tx.delete(users).where(eq(users.id, tombstoneId));
  await enqueue(tx, photoCleanupJob, {});
}

/** Deletes each tombstone older than `RETENTION_MS`, with its photos and reports. */
export async function purgeDeletedAccounts({ db, clock }: Context): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - RETENTION_MS);
  const tombstones = await db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletion_requested_at, cutoff));
  for (const { id } of tombstones) await runWithLockRetry(db, (tx) => purgeTombstone(tx, id));
}
