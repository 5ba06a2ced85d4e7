import type { Point } from "@/contract/geography";
import { createPlace, listPlaces, setPlaceStatus } from "@/contract/places";
import type { Caller } from "@/dev/server/callers";
import { NAMBA_STATION } from "@/services/map/geometry";

import type { TestServer } from "./server";

const METRES_PER_DEGREE_OF_LATITUDE = (6_371_000 * Math.PI) / 180;

export const UMEDA_STATION = { lat: 34.7025, lng: 135.4959 };

export function offsetNorth({ lat, lng }: Point, metres: number): Point {
  return { lat: lat + metres / METRES_PER_DEGREE_OF_LATITUDE, lng };
}

export function submitPendingPlace(owner: Caller, fields = {}) {
  const body = { name: "서울치과", category: "hospital", address: "大阪市中央区難波3-1" };
  return owner.call(createPlace, { body: { ...body, ...NAMBA_STATION, ...fields } });
}

export async function submitPlaceStatus(server: TestServer, id: string, body) {
  const moderator = await server.newMember({ moderator: true });
  return moderator.call(setPlaceStatus, { params: { id }, body });
}

/** Registers a place as `owner`, or as a new member, and verifies it. */
export async function createVerifiedPlace(server: TestServer, fields = {}, owner?: Caller) {
  const { id } = await submitPendingPlace(owner ?? (await server.newMember()), fields);
  return submitPlaceStatus(server, id, { status: "verified" });
}

export async function fetchPlaceNames(caller: Caller, query = {}) {
  const { items } = await caller.call(listPlaces, { query });
  return items.map((place) => place.name);
}
