import { eq, type SQL } from "drizzle-orm";

import type { PlaceStatus } from "@/contract/places";
import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";

import { updatePlaceRow } from "./changes";
import { notifyOwner } from "./notices";
import { type PlaceRecord, places } from "./tables";

export const PENDING_STATE = { status: "pending", status_reason: null, verified_at: null } as const;

const NOTICE_KIND_BY_STATUS = {
  verified: "place_verified",
  rejected: "place_rejected",
  hidden: "place_hidden",
} as const;

interface Decision {
  status: Exclude<PlaceStatus, "pending">;
  /** Shown to the owner of a rejected or hidden place. */
  reason?: string;
}

/** Selects the place `id` with a row lock held until `tx` ends. Throws not_found if there is none. */
export async function lockPlace(tx: Database, id: string): Promise<PlaceRecord> {
  const [place] = await tx.select().from(places).where(eq(places.id, id)).for("no key update");
  if (!place) throw new ApiError("not_found");
  return place;
}

/** Takes the row lock of `lockPlace` for the places that match `condition`. */
export async function lockPlaces(tx: Database, condition: SQL): Promise<void> {
  await tx.select({ id: places.id }).from(places).where(condition).for("no key update");
}

/**
 * Sets the status of `place`, which `tx` must have locked, and notifies its owner. When `status` is
 * unchanged, only `reason` is updated and no notice is sent.
 */
export async function changePlaceStatus(
  tx: Database,
  place: PlaceRecord,
  { status, reason }: Decision,
  now: Date,
): Promise<PlaceRecord> {
  const isRepeat = status === place.status;
  if (isRepeat && (status === "verified" || !reason)) return place;
  if (!isRepeat) {
    const isRestored = place.status === "hidden" && status === "verified";
    const kind = isRestored ? "place_restored" : NOTICE_KIND_BY_STATUS[status];
    await notifyOwner(tx, place, kind, now);
  }
  const statusFields = {
    verified: { status_reason: null, verified_at: now },
    rejected: { status_reason: reason || null, verified_at: null },
    // `verified_at` is kept for `restorePlace`.
    hidden: { status_reason: reason || null },
  }[status];
  return updatePlaceRow(tx, place.id, { status, ...statusFields, previous_version: null });
}

/** Unhides the place `id`. One that was not verified when it was hidden returns to pending. */
export async function restorePlace(tx: Database, id: string, now: Date): Promise<void> {
  const place = await lockPlace(tx, id);
  if (place.verified_at) {
    await changePlaceStatus(tx, place, { status: "verified" }, now);
  } else {
    await updatePlaceRow(tx, id, PENDING_STATE);
    await notifyOwner(tx, place, "place_restored", now);
  }
}
