import { eq, not, sql } from "drizzle-orm";

import type { ContentKind } from "@/server/contentKind";

import { PLACE_NOTICES } from "./notices";
import { PLACE_REPORTS } from "./reports";
import { lockPlaces } from "./status";
import { places } from "./tables";
import { IS_LISTED, isPlaceVisibleTo } from "./visibility";
import { deletePlaces } from "./writing";

export const PLACE_CONTENT: ContentKind = {
  type: "place",
  photos: { idColumn: places.id, urlsColumn: places.photo_urls, isVisibleTo: isPlaceVisibleTo },
  notices: PLACE_NOTICES,
  reports: PLACE_REPORTS,
  async eraseMemberContent(tx, { userId }) {
    const isOwned = eq(places.owner_id, userId);
    // The lock stops a concurrent edit from making a verified place pending after the delete.
    await lockPlaces(tx, isOwned);
    await deletePlaces(tx, sql`${isOwned} and ${not(IS_LISTED)}`);
  },
};
