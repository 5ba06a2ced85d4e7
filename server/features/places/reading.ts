import { eq, sql } from "drizzle-orm";

import type { Database } from "@/server/infrastructure/database/connection";
import { isModerator } from "@/server/infrastructure/http/access";
import { ApiError } from "@/server/infrastructure/http/apiError";
import type { Member } from "@/server/infrastructure/identity/sessions";

import { getEditChanges } from "./changes";
import { type PlaceRecord, places } from "./tables";
import { maySeePlace, ownsPlace } from "./visibility";

/** Returns the place `id` as `member` may see it. Throws not_found if they may not. */
type PlaceReader = (member: Member | null, id: string) => Promise<PlaceRecord>;

export function createPlaceReader(db: Database): PlaceReader {
  const selectById = db
    .select()
    .from(places)
    .where(eq(places.id, sql.placeholder("id")))
    .prepare("place_by_id");

  return async (member, id) => {
    const [place] = await selectById.execute({ id });
    if (!place || !maySeePlace(member, place)) throw new ApiError("not_found");
    if (!place.edit) return place;
    const maySeeEdit = ownsPlace(member, place) || isModerator(member);
    return {
      ...place,
      edit: maySeeEdit ? { ...place.edit, changes: getEditChanges(place) } : null,
    };
  };
}
