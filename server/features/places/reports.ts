import { and, desc, eq, inArray, lt, type SQL } from "drizzle-orm";

import type { ReportRules, Target } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { ROWS_TO_FETCH } from "@/server/infrastructure/http/paging";
import { joinLines } from "@/server/services/reports/targets";

import { hidePlaceAtThreshold } from "./autoHide";
import { changePlaceStatus, lockPlace, lockPlaces, restorePlace } from "./status";
import { type PlaceRecord, places } from "./tables";
import { maySeePlace } from "./visibility";

export function toPlaceTarget(place: PlaceRecord): Target {
  return {
    ...place,
    target_type: "place",
    author_id: place.owner_id,
    title: place.name,
    body: joinLines(
      place.name_ja,
      place.address,
      place.phone,
      place.hours_text,
      place.description,
      ...place.prices.map(({ name, yen }) => `${name} ${yen}엔`),
      place.website_url,
      place.booking_url,
      place.instagram && `@${place.instagram}`,
    ),
    hidden_reason: place.status === "hidden" ? place.status_reason : null,
  };
}

async function selectTargets(db: Database, ...conditions: SQL[]): Promise<Target[]> {
  const rows = await db
    .select()
    .from(places)
    .where(and(...conditions))
    .orderBy(desc(places.seq))
    .limit(ROWS_TO_FETCH);
  return rows.map(toPlaceTarget);
}

export const PLACE_REPORTS: ReportRules = {
  async lockForReport(tx, id, reporter) {
    const place = await lockPlace(tx, id);
    if (!maySeePlace(reporter, place)) throw new ApiError("not_found");
    return toPlaceTarget(place);
  },
  handleReport: hidePlaceAtThreshold,
  lockForModeration: (tx, id) => lockPlaces(tx, eq(places.id, id)),
  findTargets: (db, ids) => selectTargets(db, inArray(places.id, ids)),
  listHiddenTargets: (db, cursor) =>
    selectTargets(db, eq(places.status, "hidden"), lt(places.seq, cursor)),
  async hideTarget(tx, { id }, reason, now) {
    // Also for a hidden place, so that `reason` replaces the automatic one.
    await changePlaceStatus(tx, await lockPlace(tx, id), { status: "hidden", reason }, now);
  },
  restoreTarget: restorePlace,
};

/** A separate target type, so that corrections have their own card and `hidePlaceAtThreshold` ignores them. */
export const CORRECTION_REPORTS: ReportRules = {
  ...PLACE_REPORTS,
  appendsRepeats: true,
  handleReport: undefined,
  async findTargets(db, ids) {
    const targets = await PLACE_REPORTS.findTargets(db, ids);
    return targets.map((target) => ({ ...target, target_type: "place_correction" }));
  },
};
