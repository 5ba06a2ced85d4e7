import { eq } from "drizzle-orm";

import { getChangedFields } from "@/contract/changedFields";
import { encodeOpenRanges, listHourSlots } from "@/contract/openingRanges";
import type { PlaceContent } from "@/contract/places";
import type { Database } from "@/server/infrastructure/database/connection";
import { onlyRow } from "@/server/infrastructure/database/results";
import { movePhotos, setPhotos } from "@/server/services/photos/attachments";

import { indexPlace } from "./search";
import { type PlaceRecord, places } from "./tables";

/** The parent type of the photos that an unapproved edit adds. */
export const EDIT_PHOTO_PARENT = "place_edit";

/** Returns the columns that are computed from the fields in `content`. */
export function getDerivedColumns({
  opening_hours,
}: Partial<PlaceContent>): Partial<Pick<PlaceRecord, "open_ranges" | "open_hour_slots">> {
  if (!opening_hours) return { open_ranges: opening_hours, open_hour_slots: opening_hours };
  const open_ranges = encodeOpenRanges(opening_hours);
  return { open_ranges, open_hour_slots: listHourSlots(open_ranges) };
}

export function updatePlaceRow(
  tx: Database,
  id: string,
  columns: Partial<Omit<PlaceRecord, "seq">>,
): Promise<PlaceRecord> {
  return tx.update(places).set(columns).where(eq(places.id, id)).returning().then(onlyRow);
}

/** Writes `changes` to the listing itself. New photos must be drafts of `uploaderId`. */
export async function applyChanges(
  tx: Database,
  place: PlaceRecord,
  changes: Partial<PlaceContent>,
  uploaderId: string | null,
): Promise<PlaceRecord> {
  if (Object.keys(changes).length === 0) return place;
  const { id } = place;
  const updatedPlace = await updatePlaceRow(tx, id, { ...changes, ...getDerivedColumns(changes) });
  if (changes.photo_urls)
    await setPhotos(tx, { type: "place", id }, uploaderId, changes.photo_urls);
  await indexPlace(tx, updatedPlace);
  return updatedPlace;
}

/** Returns what `place.edit` would change now, without the photos that have since been deleted. */
export function getEditChanges(place: PlaceRecord): Partial<PlaceContent> {
  const existingUrls = [...place.photo_urls, ...place.edit_photo_urls];
  const photo_urls = place.edit?.changes.photo_urls?.filter((url) => existingUrls.includes(url));
  return getChangedFields(place, { ...place.edit?.changes, photo_urls });
}

/** Adds `newChanges` to the pending edit of `place`. An edit that then changes nothing is removed. */
export async function proposeChanges(
  tx: Database,
  place: PlaceRecord,
  newChanges: Partial<PlaceContent>,
): Promise<PlaceRecord> {
  const { id, owner_id, photo_urls } = place;
  const changes = getChangedFields(place, { ...getEditChanges(place), ...newChanges });
  const edit_photo_urls = changes.photo_urls?.filter((url) => !photo_urls.includes(url)) ?? [];
  await setPhotos(tx, { type: EDIT_PHOTO_PARENT, id }, owner_id, edit_photo_urls);
  const isEmpty = Object.keys(changes).length === 0;
  return updatePlaceRow(tx, id, {
    edit: isEmpty ? null : { status: "pending", changes, reason: null },
    edit_photo_urls,
  });
}

/** Moves the edit of `place`, if it has one, into the listing. */
export async function mergeEdit(tx: Database, place: PlaceRecord): Promise<PlaceRecord> {
  if (!place.edit) return place;
  const { id } = place;
  await movePhotos(tx, { type: EDIT_PHOTO_PARENT, id }, { type: "place", id });
  const placeWithoutEdit = await updatePlaceRow(tx, id, { edit: null, edit_photo_urls: [] });
  return applyChanges(tx, placeWithoutEdit, getEditChanges(place), null);
}
