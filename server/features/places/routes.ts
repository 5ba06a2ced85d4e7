import { hasPendingEdit } from "@/contract/placeEdits";
import {
  createPlace,
  deletePlace,
  getPlace,
  listMyPlaces,
  listNearestPlaces,
  listPlacePins,
  listPlaces,
  setPlaceStatus,
  updatePlace,
} from "@/contract/places";
import type { Context } from "@/server/context";
import { isModerator } from "@/server/infrastructure/http/access";
import { createOnce } from "@/server/infrastructure/http/createOnce";
import { assertExpectedState, resolveReports } from "@/server/services/reports/openReports";
import { announceQueueItem } from "@/server/services/reports/queueJob";

import { decideEdit, editPlace } from "./editing";
import { createPinLister, createPlaceLister, listOwnedPlaces } from "./lists";
import { createNearestLister } from "./nearest";
import { resolvePin } from "./pin";
import { createPlaceReader } from "./reading";
import { changePlaceStatus, lockPlace } from "./status";
import { places } from "./tables";
import { deleteOwnedPlace, insertPlace } from "./writing";

export function registerPlaceRoutes({ route, db, clock, limits }: Context): void {
  const listVerifiedPlaces = createPlaceLister(db);
  const listPins = createPinLister(db);
  const listNearest = createNearestLister(db);
  const readPlace = createPlaceReader(db);

  route(listPlaces, ({ query }) => listVerifiedPlaces(query, clock.now()));

  route(listPlacePins, ({ query }) => listPins(query, clock.now()));

  route(listNearestPlaces, ({ query }) => listNearest(query, clock.now()));

  route(listMyPlaces, ({ member, query }) => listOwnedPlaces(db, member.id, query.cursor));

  route(getPlace, ({ member, params }) => readPlace(member, params.id));

  route(createPlace, async ({ member, body }) => {
    const createdId = await createOnce(db, {
      columns: { id: places.id, creator: places.owner_id },
      id: body.id,
      creatorId: member.id,
      async create(id) {
        const pin = await resolvePin(db, body);
        const values = { ...body, ...pin, id, owner_id: member.id, created_at: clock.now() };
        if (isModerator(member)) {
          const verification = { status: "verified", verified_at: values.created_at } as const;
          return db.transaction((tx) => insertPlace(tx, { ...values, ...verification }));
        }
        await limits.consumeQuota("places", member.id);
        await db.transaction(async (tx) => {
          await insertPlace(tx, values);
          await announceQueueItem(tx, member.id);
        });
      },
    });
    return readPlace(member, createdId);
  });

  route(updatePlace, ({ member, params, body }) =>
    db.transaction((tx) => editPlace(tx, member, params.id, body)),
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
      if (hasPendingEdit(place) && status !== "hidden")
        return decideEdit(tx, place, { isApproved: status === "verified", reason }, clock.now());
      return changePlaceStatus(tx, place, { status, reason }, clock.now());
    }),
  );
}
