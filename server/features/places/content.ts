import { eq, not, sql } from "drizzle-orm";

import type { ContentKind } from "@/server/contentKind";
import { deleteParentPhotos } from "@/server/services/photos/attachments";

import { EDIT_PHOTO_PARENT } from "./changes";
import { PLACE_NOTICES } from "./notices";
import { CORRECTION_REPORTS, PLACE_REPORTS } from "./reports";
import { lockPlaces } from "./status";
import { places } from "./tables";
import { IS_LISTED, isEditVisibleTo, isPlaceVisibleTo } from "./visibility";
import { deletePlaces } from "./writing";

export const PLACE_CONTENT: ContentKind = {
  type: "place",
  photos: { idColumn: places.id, urlsColumn: places.photo_urls, isVisibleTo: isPlaceVisibleTo },
  notices: PLACE_NOTICES,
  reports: PLACE_REPORTS,
  async eraseMemberContent(tx, { userId }) {
    const isOwned = eq(places.owner_id, userId);
    // The lock stops a concurrent decision from unlisting a verified place after the delete.
    await lockPlaces(tx, isOwned);
    await deletePlaces(tx, sql`${isOwned} and ${not(IS_LISTED)}`);
    const remainingPlaces = await tx
      .update(places)
      .set({ edit: null, edit_photo_urls: [] })
      .where(isOwned)
      .returning({ id: places.id });
    const remainingIds = remainingPlaces.map(({ id }) => id);
    await deleteParentPhotos(tx, EDIT_PHOTO_PARENT, remainingIds);
  },
};

export const PLACE_EDIT_CONTENT: ContentKind = {
  type: EDIT_PHOTO_PARENT,
  photos: { idColumn: places.id, urlsColumn: places.edit_photo_urls, isVisibleTo: isEditVisibleTo },
};

export const PLACE_CORRECTION_CONTENT: ContentKind = {
  type: "place_correction",
  reports: CORRECTION_REPORTS,
};
