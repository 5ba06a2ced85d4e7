import { getChangedFields } from "@/contract/changedFields";
import { placeVersionSchema } from "@/contract/moderation";
import { hasPendingEdit, requiresReview, splitChanges } from "@/contract/placeEdits";
import type { PlaceContent } from "@/contract/places";
import type { Database } from "@/server/infrastructure/database/connection";
import { isModerator } from "@/server/infrastructure/http/access";
import type { Member } from "@/server/infrastructure/identity/sessions";
import { announceQueueItem } from "@/server/services/reports/queueJob";

import { applyChanges, getEditChanges, mergeEdit, proposeChanges, updatePlaceRow } from "./changes";
import { notifyOwner } from "./notices";
import { resolvePin } from "./pin";
import { lockPlace, PENDING_STATE } from "./status";
import type { PlaceRecord } from "./tables";
import { ownsPlace } from "./visibility";
import { lockOwnedPlace } from "./writing";

/** Returns the fields of `input` that differ from `current`, with the pin of a new address. */
async function resolveChanges(
  tx: Database,
  current: PlaceContent,
  input: Partial<PlaceContent>,
): Promise<Partial<PlaceContent>> {
  const newAddress = getChangedFields(current, input).address;
  const pin = newAddress ? await resolvePin(tx, { ...input, address: newAddress }) : {};
  const isHospital = (input.category ?? current.category) === "hospital";
  return getChangedFields(current, { ...input, ...pin, ...(!isHospital && { departments: [] }) });
}

async function saveOwnerChanges(
  tx: Database,
  place: PlaceRecord,
  changes: Partial<PlaceContent>,
): Promise<PlaceRecord> {
  const needsReview = requiresReview(place.status, changes);
  if (place.status === "verified") {
    const { immediate, reviewed } = splitChanges(changes);
    const listing = await applyChanges(tx, place, immediate, place.owner_id);
    return needsReview ? proposeChanges(tx, listing, reviewed) : listing;
  }
  const listing = await applyChanges(tx, await mergeEdit(tx, place), changes, place.owner_id);
  if (!needsReview) return listing;
  const previous_version = placeVersionSchema.parse(place);
  return updatePlaceRow(tx, place.id, { ...PENDING_STATE, previous_version });
}

/**
 * Saves `input` for the place `id`. A moderator's changes apply at once. The owner's are relative
 * to their unapproved edit, and follow the table in docs/places.md.
 */
export async function editPlace(
  tx: Database,
  member: Member,
  id: string,
  input: Partial<PlaceContent>,
): Promise<PlaceRecord> {
  const place = isModerator(member)
    ? await lockPlace(tx, id)
    : await lockOwnedPlace(tx, member, id);
  const isOwner = ownsPlace(member, place);
  const current = isOwner ? { ...place, ...getEditChanges(place) } : place;
  const changes = await resolveChanges(tx, current, input);
  if (Object.keys(changes).length === 0) return place;

  if (isModerator(member)) {
    await applyChanges(tx, isOwner ? await mergeEdit(tx, place) : place, changes, member.id);
  } else {
    const savedPlace = await saveOwnerChanges(tx, place, changes);
    const isInQueue = savedPlace.status === "pending" || hasPendingEdit(savedPlace);
    if (isInQueue && requiresReview(place.status, changes)) await announceQueueItem(tx, member.id);
  }
  return updatePlaceRow(tx, id, { revision: place.revision + 1 });
}

/** Approves or rejects the pending edit of `place`, which stays verified, and notifies its owner. */
export async function decideEdit(
  tx: Database,
  place: PlaceRecord,
  { isApproved, reason }: { isApproved: boolean; reason?: string },
  now: Date,
): Promise<PlaceRecord> {
  await notifyOwner(tx, place, isApproved ? "place_edit_approved" : "place_edit_rejected", now);
  if (isApproved) await mergeEdit(tx, place);
  const rejectedEdit = {
    status: "rejected",
    changes: getEditChanges(place),
    reason: reason || null,
  } as const;
  // `status` does not change, so only `revision` tells another moderator that their card is stale.
  return updatePlaceRow(tx, place.id, {
    edit: isApproved ? null : rejectedEdit,
    revision: place.revision + 1,
  });
}
