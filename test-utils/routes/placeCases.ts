import { randomUUID } from "node:crypto";

import { createHours, MON_TO_FRI } from "@/content/places/hours";
import { addressPoints } from "@/server/features/addresses/tables";
import { NAMBA_STATION } from "@/services/map/geometry";
import { createTarget } from "@/test-utils/moderation";
import { submitPendingPlace } from "@/test-utils/places";

import {
  type Actors,
  getIdParams,
  MEMBERS,
  MODERATORS,
  OWNER,
  PUBLIC,
  PUBLISHERS,
  PUBLISHING_OWNER,
  type RouteCase,
} from "./routeCase";

const PLACE_FIELDS = {
  name: "난바식당",
  category: "restaurant",
  address: "大阪市中央区難波3-2",
  description: "설명",
  phone: "06-1234-5678",
  hours_text: "11:00~21:00",
  korean_spoken: true,
  photo_urls: [],
  name_ja: "難波食堂",
  opening_hours: createHours([MON_TO_FRI.slice(0, 1), "11:00-21:00"]),
  departments: [],
  prices: [{ name: "김치찌개", yen: 980 }],
  website_url: "https://example.jp",
  booking_url: "https://example.jp/reserve",
  instagram: "namba",
  ...NAMBA_STATION,
};

async function createVerifiedPlaceParams({ owner, moderator }: Actors) {
  return { id: (await createTarget("place", owner, moderator)).target_id };
}

async function createGeocodeRequest({ server }: Actors) {
  const point = { city: "大阪市中央区", town: "難波", chome: "3", block: "2", ...NAMBA_STATION };
  await server.db.insert(addressPoints).values(point).onConflictDoNothing();
  return { query: { address: PLACE_FIELDS.address } };
}

export const PLACE_CASES: RouteCase[] = [
  [
    "GET /share/places/:id",
    PUBLIC,
    async (actors) => ({ params: await createVerifiedPlaceParams(actors) }),
  ],
  [
    "GET /places",
    PUBLIC,
    () => ({
      query: {
        q: "치과",
        category: "hospital",
        korean_spoken: "true",
        department: "dentistry",
        open_now: "true",
        open_on: "2027-01-10",
        bbox: "135,34,136,35",
        cursor: "99",
      },
    }),
  ],
  [
    "GET /place-pins",
    PUBLIC,
    () => ({ query: { q: "치과", bbox: "135,34,136,35", cursor: "99" } }),
  ],
  [
    "GET /nearest-places",
    PUBLIC,
    () => ({ query: { lat: "34.67", lng: "135.5", category: "hospital", cursor: "0.01" } }),
  ],
  ["GET /me/places", MEMBERS, () => ({ query: { cursor: "99" } })],
  [
    "GET /places/:id",
    { ...PUBLIC, guest: "not_found", other: "not_found" },
    async ({ owner }) => ({ params: await getIdParams(submitPendingPlace(owner)) }),
  ],
  ["POST /places", PUBLISHERS, () => ({ body: { ...PLACE_FIELDS, id: randomUUID() } })],
  [
    "PATCH /places/:id",
    { ...PUBLISHING_OWNER, moderator: "ok" },
    async (actors) => ({ params: await createVerifiedPlaceParams(actors), body: PLACE_FIELDS }),
  ],
  [
    "DELETE /places/:id",
    OWNER,
    async (actors) => ({ params: await createVerifiedPlaceParams(actors) }),
  ],
  [
    "PUT /places/:id/status",
    MODERATORS,
    async ({ owner }) => ({
      params: await getIdParams(submitPendingPlace(owner)),
      body: { status: "rejected", reason: "주소가 달라요", revision: 1 },
    }),
  ],
  [
    "GET /places/:id/recommendations",
    PUBLIC,
    async (actors) => ({ params: await createVerifiedPlaceParams(actors) }),
  ],
  [
    "GET /places/:id/tips",
    PUBLIC,
    async (actors) => ({
      params: await createVerifiedPlaceParams(actors),
      query: { cursor: "99" },
    }),
  ],
  [
    "PUT /places/:id/recommendation",
    { ...PUBLISHERS, owner: "forbidden" },
    async (actors) => ({
      params: await createVerifiedPlaceParams(actors),
      body: { tip: "친절해요" },
    }),
  ],
  [
    "DELETE /places/:id/recommendation",
    MEMBERS,
    async (actors) => ({ params: await createVerifiedPlaceParams(actors) }),
  ],
  ["GET /geocode", PUBLIC, createGeocodeRequest],
  ["GET /shelters", PUBLIC],
  ["GET /popular-terms", PUBLIC],
  ["POST /searches", PUBLIC, () => ({ body: { term: "치과" } })],
];
