import { eq } from "drizzle-orm";

import type { PlaceStatus } from "@/contract/places";
import type { Database } from "@/server/database/connection";
import { onlyRow } from "@/server/database/results";
import { Refusal } from "@/server/http/refusal";
import { notify } from "@/server/notices/notify";

import { type PlaceRecord, places } from "./tables";

interface Decision {
  status: Exclude<PlaceStatus, "pending">;
  /** Shown to the owner of a rejected or hidden place. */
  reason?: string;
}

/** Selects the place `id` with a row lock held until `tx` ends. Throws not_found if there is none. */
export async function lockPlace(tx: Database, id: string): Promise<PlaceRecord> {
  const [place] = await tx.select().from(places).where(eq(places.id, id)).for("no key update");
  if (!place) throw new Refusal("not_found");
  return place;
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
    const kind = `place_${isRestored ? "restored" : status}` as const;
    await notify(tx, { kind, to: place.owner_id, place_id: place.id }, now);
  }
  const statusFields =
    status === "verified"
      ? { status_reason: null, verified_at: now }
      : { status_reason: reason || null, verified_at: null };
  return tx
    .update(places)
    .set({ status, ...statusFields })
    .where(eq(places.id, place.id))
    .returning()
    .then(onlyRow);
}
