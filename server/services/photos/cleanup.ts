import { and, eq, isNull, lte, not, or } from "drizzle-orm";
import { z } from "zod";

import type { Context } from "@/server/context";
import type { Job } from "@/server/infrastructure/jobs/queue";
import { isPhotoInOpenReport } from "@/server/services/reports/openReports";

import { getPhotoFileNames } from "./fileNames";
import { IS_UNATTACHED, photos } from "./tables";

/** Runs hourly, and after each transaction that detaches a photo. */
export const photoCleanupJob: Job<object> = { name: "delete_unused_photos", payload: z.object({}) };

/** Deletes the files before the row, so that the next cleanup finds what a crash leaves. */
async function deletePhoto({ db, photoStore }: Context, photoId: string): Promise<void> {
  for (const fileName of Object.values(getPhotoFileNames(photoId))) {
    await photoStore.deleteFile(fileName);
  }
  await db.delete(photos).where(eq(photos.id, photoId));
}

/** Deletes detached photos, expired drafts and the drafts of deleted uploaders, unless reported. */
export async function deleteUnusedPhotos(context: Context): Promise<void> {
  const { db, clock } = context;
  // Clearing the expiry first stops a concurrent request from attaching the draft.
  const isStale = or(lte(photos.draft_expires_at, clock.now()), isNull(photos.uploader_id));
  await db.update(photos).set({ draft_expires_at: null }).where(and(IS_UNATTACHED, isStale));

  const unusedPhotos = await db
    .select({ id: photos.id })
    .from(photos)
    .where(
      and(IS_UNATTACHED, isNull(photos.draft_expires_at), not(isPhotoInOpenReport(photos.id))),
    );
  for (const photo of unusedPhotos) await deletePhoto(context, photo.id);
}
