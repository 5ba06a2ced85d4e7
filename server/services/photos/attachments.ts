import { and, eq, inArray, isNotNull, notInArray, or, type SQL, sql } from "drizzle-orm";
import path from "node:path";

import { buildPath } from "@/contract/endpoint";
import { getPhoto } from "@/contract/photos";
import type { ContentKind } from "@/server/contentKind";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { enqueue } from "@/server/infrastructure/jobs/queue";

import { photoCleanupJob } from "./cleanup";
import { photos } from "./tables";

interface PhotoParent {
  /** The `type` of a `ContentKind` that has `photos`. */
  type: string;
  id: string;
}

/** Clients choose ids, so `parent_id` alone does not identify a parent. */
function hasParent({ type, id }: PhotoParent): SQL | undefined {
  return and(eq(photos.parent_type, type), eq(photos.parent_id, id));
}

async function detachPhotos(tx: Database, condition: SQL | undefined): Promise<void> {
  const { rowCount } = await tx
    .update(photos)
    .set({ parent_type: null, parent_id: null })
    .where(condition);
  if (rowCount) await enqueue(tx, photoCleanupJob, {});
}

/**
 * Attaches `urls` to `parent` and queues the deletion of its other photos. Call it in the transaction
 * that writes `photo_urls`.
 * Throws invalid_input for a URL that is neither attached to `parent` nor a draft of `uploaderId`.
 */
export async function setPhotos(
  tx: Database,
  parent: PhotoParent,
  uploaderId: string | null,
  urls: string[],
): Promise<void> {
  const ids = urls.map((url) => path.posix.basename(url));
  const isAttached = hasParent(parent);
  await detachPhotos(tx, and(isAttached, notInArray(photos.id, ids)));
  if (ids.length === 0) return;

  const isOwnDraft = uploaderId
    ? and(eq(photos.uploader_id, uploaderId), isNotNull(photos.draft_expires_at))
    : undefined;
  const attached = await tx
    .update(photos)
    .set({ parent_type: parent.type, parent_id: parent.id, draft_expires_at: null })
    .where(and(inArray(photos.id, ids), or(isAttached, isOwnDraft)))
    .returning({ id: photos.id });

  const attachedIds = new Set(attached.map((photo) => photo.id));
  const invalidOrdinals = ids.flatMap((id, index) => (attachedIds.has(id) ? [] : [index + 1]));
  if (invalidOrdinals.length > 0) {
    const message = `${invalidOrdinals.join(", ")}번째 사진은 이제 쓸 수 없어요. 지우고 다시 골라 주세요`;
    throw new ApiError("invalid_input", { fields: { photo_urls: message } });
  }
}

/** Attaches all photos of `source` to `destination`, whose rules then decide who sees them. */
export async function movePhotos(
  tx: Database,
  source: PhotoParent,
  destination: PhotoParent,
): Promise<void> {
  await tx
    .update(photos)
    .set({ parent_type: destination.type, parent_id: destination.id })
    .where(hasParent(source));
}

/** Queues the deletion of all photos of `parentIds`. No foreign key does this when a parent is deleted. */
export async function deleteParentPhotos(
  tx: Database,
  parentType: string,
  parentIds: string[],
): Promise<void> {
  await detachPhotos(
    tx,
    and(eq(photos.parent_type, parentType), isAnyOf(photos.parent_id, parentIds)),
  );
}

/** Removes each photo of `uploaderId` from its parent's URL list, and queues its deletion. */
export async function deleteUploaderPhotos(
  tx: Database,
  contentKinds: ContentKind[],
  uploaderId: string,
): Promise<void> {
  const isUploader = eq(photos.uploader_id, uploaderId);
  const uploads = await tx.select().from(photos).where(isUploader);
  for (const { id, parent_type, parent_id } of uploads) {
    const rules = contentKinds.find(({ type }) => type === parent_type)?.photos;
    if (!rules) continue;
    const { idColumn, urlsColumn } = rules;
    const url = buildPath(getPhoto, { id });
    await tx.execute(sql`
      update ${idColumn.table}
      set ${sql.identifier(urlsColumn.name)} = array_remove(${urlsColumn}, ${url})
      where ${idColumn} = ${parent_id}`);
  }
  await detachPhotos(tx, isUploader);
}
