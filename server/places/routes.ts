import { eq, sql } from "drizzle-orm";

import { getChangedFields, requiresReview } from "@/contract/placeEdits";
import {
  createPlace,
  deletePlace,
  getPlace,
  listMyPlaces,
  listPlaces,
  setPlaceStatus,
  updatePlace,
} from "@/contract/places";
import type { Member } from "@/server/accounts/sessions";
import type { Context } from "@/server/context";
import type { Database } from "@/server/database/connection";
import { onlyRow } from "@/server/database/results";
import { createOnce } from "@/server/http/createOnce";
import { Refusal } from "@/server/http/refusal";
import { resolveReports } from "@/server/reports/openReports";

import { createPlaceLister, listOwnedPlaces } from "./lists";
import { resolvePin } from "./pin";
import { indexPlace } from "./search";
import { changePlaceStatus, lockPlace } from "./status";
import { type PlaceRecord, places } from "./tables";
import { maySeePlace, ownsPlace } from "./visibility";

const PENDING_STATE = { status: "pending", status_reason: null, verified_at: null } as const;

async function lockOwnPlace(tx: Database, member: Member, id: string): Promise<PlaceRecord> {
  const place = await lockPlace(tx, id);
  if (!maySeePlace(member, place)) throw new Refusal("not_found");
  if (!ownsPlace(member, place)) throw new Refusal("forbidden");
  return place;
}

export function registerPlaceRoutes({ route, db, clock, limits }: Context): void {
  const list = createPlaceLister(db);
  const byId = db
    .select()
    .from(places)
    .where(eq(places.id, sql.placeholder("id")))
    .prepare("place_by_id");

  async function readPlace(member: Member | null, id: string): Promise<PlaceRecord> {
    const [place] = await byId.execute({ id });
    if (!place || !maySeePlace(member, place)) throw new Refusal("not_found");
    return place;
  }

  route(listPlaces, ({ query }) => list(query));

  route(listMyPlaces, ({ member, query }) => listOwnedPlaces(db, member.id, query.cursor));

  route(getPlace, ({ member, params }) => readPlace(member, params.id));

  route(createPlace, async ({ member, body }) => {
    const createdId = await createOnce(db, {
      columns: { id: places.id, creator: places.owner_id },
      id: body.id,
      creatorId: member.id,
      async create(id) {
        const pin = resolvePin(body);
        await limits.spend("places", member.id);
        await db.transaction(async (tx) => {
          const values = { ...body, ...pin, id, owner_id: member.id, created_at: clock.now() };
          const place = await tx.insert(places).values(values).returning().then(onlyRow);
          await indexPlace(tx, place);
        });
      },
    });
    return readPlace(member, createdId);
  });

  route(updatePlace, ({ member, params: { id }, body }) =>
    db.transaction(async (tx) => {
      const before = await lockOwnPlace(tx, member, id);
      const { address } = getChangedFields(before, body);
      const pin = address && resolvePin(body);
      const changes = getChangedFields(before, { ...body, ...pin });
      if (Object.keys(changes).length === 0) return before;
      const review = requiresReview(before.status, changes) && PENDING_STATE;
      const place = await tx
        .update(places)
        .set({ ...changes, ...review, revision: before.revision + 1 })
        .where(eq(places.id, id))
        .returning()
        .then(onlyRow);
      await indexPlace(tx, place);
      return place;
    }),
  );

  route(deletePlace, ({ member, params: { id } }) =>
    db.transaction(async (tx) => {
      await lockOwnPlace(tx, member, id);
      await tx.delete(places).where(eq(places.id, id));
    }),
  );

  route(setPlaceStatus, ({ params, body: { revision, ...decision } }) =>
    db.transaction(async (tx) => {
      const place = await lockPlace(tx, params.id);
      if (revision !== undefined && revision !== place.revision) throw new Refusal("wrong_state");
      const hidesOrRestores = place.status === "hidden" || decision.status === "hidden";
      if (hidesOrRestores) {
        await resolveReports(tx, { target_type: "place", target_id: place.id }, clock.now());
      }
      return changePlaceStatus(tx, place, decision, clock.now());
    }),
  );
}
