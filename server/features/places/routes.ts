import { eq, sql } from "drizzle-orm";

import {
  createPlace,
  deletePlace,
  getPlace,
  listMyPlaces,
  listPlaces,
  setPlaceStatus,
  updatePlace,
} from "@/contract/places";
import type { Context } from "@/server/context";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { createOnce } from "@/server/infrastructure/http/createOnce";
import type { Member } from "@/server/infrastructure/identity/sessions";
import { assertExpectedState, resolveReports } from "@/server/services/reports/openReports";

import { createPlaceLister, listOwnedPlaces } from "./lists";
import { resolvePin } from "./pin";
import { changePlaceStatus, lockPlace } from "./status";
import { type PlaceRecord, places } from "./tables";
import { maySeePlace } from "./visibility";
import { deleteOwnedPlace, insertPlace, updateOwnedPlace } from "./writing";

export function registerPlaceRoutes({ route, db, clock, limits }: Context): void {
  const listVerifiedPlaces = createPlaceLister(db);
  const selectById = db
    .select()
    .from(places)
    .where(eq(places.id, sql.placeholder("id")))
    .prepare("place_by_id");

  async function readPlace(member: Member | null, id: string): Promise<PlaceRecord> {
    const [place] = await selectById.execute({ id });
    if (!place || !maySeePlace(member, place)) throw new ApiError("not_found");
    return place;
  }

  route(listPlaces, ({ query }) => listVerifiedPlaces(query));

  route(listMyPlaces, ({ member, query }) => listOwnedPlaces(db, member.id, query.cursor));

  route(getPlace, ({ member, params }) => readPlace(member, params.id));

  route(createPlace, async ({ member, body }) => {
    const createdId = await createOnce(db, {
      columns: { id: places.id, creator: places.owner_id },
      id: body.id,
      creatorId: member.id,
      async create(id) {
        const pin = await resolvePin(db, body);
        await limits.consumeQuota("places", member.id);
        const values = { ...body, ...pin, id, owner_id: member.id, created_at: clock.now() };
        await db.transaction((tx) => insertPlace(tx, values));
      },
    });
    return readPlace(member, createdId);
  });

  route(updatePlace, ({ member, params, body }) =>
    db.transaction((tx) => updateOwnedPlace(tx, member, params.id, body)),
  );

  route(deletePlace, ({ member, params }) =>
    db.transaction((tx) => deleteOwnedPlace(tx, member, params.id)),
  );

  route(setPlaceStatus, ({ params, body: { status, reason, ...expected } }) =>
    db.transaction(async (tx) => {
      const place = await lockPlace(tx, params.id);
      const target = { target_type: "place", target_id: place.id } as const;
      await assertExpectedState(tx, { ...place, ...target }, expected);
      const hidesOrRestores = place.status === "hidden" || status === "hidden";
      const hasReadReports = !!expected.latest_report_id;
      if (hidesOrRestores || hasReadReports) await resolveReports(tx, target, clock.now());
      return changePlaceStatus(tx, place, { status, reason }, clock.now());
    }),
  );
}
