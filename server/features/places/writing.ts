import { eq, type SQL } from "drizzle-orm";

import { getChangedFields } from "@/contract/changedFields";
import { placeVersionSchema } from "@/contract/moderation";
import { requiresReview } from "@/contract/placeEdits";
import type { PlaceContent } from "@/contract/places";
import type { Database } from "@/server/infrastructure/database/connection";
import { onlyRow } from "@/server/infrastructure/database/results";
import { ApiError } from "@/server/infrastructure/http/apiError";
import type { Member } from "@/server/infrastructure/identity/sessions";
import { deleteNotices } from "@/server/services/notices/notify";
import { deleteParentPhotos, setPhotos } from "@/server/services/photos/attachments";

import { PLACE_NOTICES } from "./notices";
import { resolvePin } from "./pin";
import { indexPlace } from "./search";
import { lockPlace, PENDING_STATE } from "./status";
import { type PlaceRecord, places } from "./tables";
import { maySeePlace, ownsPlace } from "./visibility";

/** Throws not_found if the place `id` is invisible to `member`, and forbidden if it is another's. */
async function lockOwnedPlace(tx: Database, member: Member, id: string): Promise<PlaceRecord> {
  const place = await lockPlace(tx, id);
  if (!maySeePlace(member, place)) throw new ApiError("not_found");
  if (!ownsPlace(member, place)) throw new ApiError("forbidden");
  return place;
}

export async function insertPlace(tx: Database, values: typeof places.$inferInsert): Promise<void> {
  const place = await tx.insert(places).values(values).returning().then(onlyRow);
  await setPhotos(tx, { type: "place", id: place.id }, place.owner_id, place.photo_urls);
  await indexPlace(tx, place);
}

export async function updateOwnedPlace(
  tx: Database,
  member: Member,
  id: string,
  edit: Partial<PlaceContent>,
): Promise<PlaceRecord> {
  const previous = await lockOwnedPlace(tx, member, id);
  const newAddress = getChangedFields(previous, edit).address;
  const pin = newAddress ? await resolvePin(tx, { ...edit, address: newAddress }) : {};
  const changes = getChangedFields(previous, { ...edit, ...pin });
  if (Object.keys(changes).length === 0) return previous;

  const statusFields = requiresReview(previous.status, changes)
    ? { ...PENDING_STATE, previous_version: placeVersionSchema.parse(previous) }
    : {};
  const place = await tx
    .update(places)
    .set({ ...changes, ...statusFields, revision: previous.revision + 1 })
    .where(eq(places.id, id))
    .returning()
    .then(onlyRow);
  if (changes.photo_urls) await setPhotos(tx, { type: "place", id }, member.id, changes.photo_urls);
  await indexPlace(tx, place);
  return place;
}

/** Deletes the places that match `condition`, with their photos and notices. */
export async function deletePlaces(tx: Database, condition: SQL): Promise<void> {
  const deletedPlaces = await tx.delete(places).where(condition).returning({ id: places.id });
  const ids = deletedPlaces.map(({ id }) => id);
  await deleteParentPhotos(tx, "place", ids);
  await deleteNotices(tx, PLACE_NOTICES.kinds, ids);
}

export async function deleteOwnedPlace(tx: Database, member: Member, id: string): Promise<void> {
  await lockOwnedPlace(tx, member, id);
  await deletePlaces(tx, eq(places.id, id));
}
