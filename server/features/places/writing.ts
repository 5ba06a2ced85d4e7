import { eq, inArray, type SQL } from "drizzle-orm";

import type { Database } from "@/server/infrastructure/database/connection";
import { onlyRow } from "@/server/infrastructure/database/results";
import { ApiError } from "@/server/infrastructure/http/apiError";
import type { Member } from "@/server/infrastructure/identity/sessions";
import { deleteNotices } from "@/server/services/notices/notify";
import { deleteParentPhotos, setPhotos } from "@/server/services/photos/attachments";

import { EDIT_PHOTO_PARENT, getDerivedColumns } from "./changes";
import { PLACE_NOTICES } from "./notices";
import { indexPlace } from "./search";
import { lockPlace } from "./status";
import { type PlaceRecord, places, recommendations } from "./tables";
import { deleteRecommendations } from "./tipContent";
import { maySeePlace, ownsPlace } from "./visibility";

/** Throws not_found if the place `id` is invisible to `member`, and forbidden if it is another's. */
export async function lockOwnedPlace(
  tx: Database,
  member: Member,
  id: string,
): Promise<PlaceRecord> {
  const place = await lockPlace(tx, id);
  if (!maySeePlace(member, place)) throw new ApiError("not_found");
  if (!ownsPlace(member, place)) throw new ApiError("forbidden");
  return place;
}

export async function insertPlace(tx: Database, values: typeof places.$inferInsert): Promise<void> {
  const departments = values.category === "hospital" ? values.departments : [];
  const place = await tx
    .insert(places)
    .values({ ...values, departments, ...getDerivedColumns(values) })
    .returning()
    .then(onlyRow);
  await setPhotos(tx, { type: "place", id: place.id }, place.owner_id, place.photo_urls);
  await indexPlace(tx, place);
}

/** Deletes the places that match `condition`, with their photos, recommendations and notices. */
export async function deletePlaces(tx: Database, condition: SQL): Promise<void> {
  const placeIds = tx.select({ id: places.id }).from(places).where(condition);
  await deleteRecommendations(tx, inArray(recommendations.place_id, placeIds));
  const deletedPlaces = await tx.delete(places).where(condition).returning({ id: places.id });
  const ids = deletedPlaces.map(({ id }) => id);
  await deleteParentPhotos(tx, "place", ids);
  await deleteParentPhotos(tx, EDIT_PHOTO_PARENT, ids);
  await deleteNotices(tx, PLACE_NOTICES.kinds, ids);
}

export async function deleteOwnedPlace(tx: Database, member: Member, id: string): Promise<void> {
  await lockOwnedPlace(tx, member, id);
  await deletePlaces(tx, eq(places.id, id));
}
