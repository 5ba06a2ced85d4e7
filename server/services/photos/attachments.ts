import { and, eq, inArray, isNotNull, notInArray, or } from "drizzle-orm";
import path from "node:path";

import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { enqueue } from "@/server/infrastructure/jobs/queue";

import { photoCleanupJob } from "./cleanup";
import { photos } from "./tables";

type Parent = { post_id: string } | { place_id: string };

/**
 * Attaches `urls` to `parent` and queues the deletion of its other photos. Call it in the transaction
 * that writes `photo_urls`, while the parent row exists; before deleting the parent, pass no URLs.
 * Throws invalid_input for a URL that is neither attached to `parent` nor a draft of `uploaderId`.
 */
export async function setPhotos(
  tx: Database,
  parent: Parent,
  uploaderId: string | null,
  urls: string[],
): Promise<void> {
  const ids = urls.map((url) => path.posix.basename(url));
  const isAttached =
    "post_id" in parent ? eq(photos.post_id, parent.post_id) : eq(photos.place_id, parent.place_id);

  const detached = await tx
    .update(photos)
    .set({ post_id: null, place_id: null })
    .where(and(isAttached, notInArray(photos.id, ids)));
  if (detached.rowCount) await enqueue(tx, photoCleanupJob, {});
  if (ids.length === 0) return;

  const isOwnDraft = uploaderId
    ? and(eq(photos.uploader_id, uploaderId), isNotNull(photos.draft_expires_at))
    : undefined;
  const attached = await tx
    .update(photos)
    .set({ ...parent, draft_expires_at: null })
    .where(and(inArray(photos.id, ids), or(isAttached, isOwnDraft)))
    .returning({ id: photos.id });

  const attachedIds = new Set(attached.map((photo) => photo.id));
  const invalidOrdinals = ids.flatMap((id, index) => (attachedIds.has(id) ? [] : [index + 1]));
  if (invalidOrdinals.length > 0) {
    const message = `${invalidOrdinals.join(", ")}번째 사진은 이제 쓸 수 없어요. 지우고 다시 골라 주세요`;
    throw new ApiError("invalid_input", { fields: { photo_urls: message } });
  }
}
