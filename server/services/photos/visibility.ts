import { eq, sql } from "drizzle-orm";

import { posts } from "@/server/features/community/tables";
import { mayOpenPost } from "@/server/features/community/visibility";
import { places } from "@/server/features/places/tables";
import { maySeePlace } from "@/server/features/places/visibility";
import type { Database } from "@/server/infrastructure/database/connection";
import { createMemberPlaceholder } from "@/server/infrastructure/database/preparedStatements";
import { isModerator } from "@/server/infrastructure/http/access";
import type { Member } from "@/server/infrastructure/identity/sessions";

import { photos } from "./tables";

type VisibilityCheck = (viewer: Member | null, photoId: string) => Promise<boolean>;

/** A photo is visible to those who can view its post or place; a draft, to its uploader only. */
export function createPhotoVisibilityCheck(db: Database): VisibilityCheck {
  const photoById = db
    .select({
      photo: photos,
      canOpenPost: mayOpenPost(createMemberPlaceholder("viewerId")),
      place: { status: places.status, owner_id: places.owner_id },
    })
    .from(photos)
    .leftJoin(posts, eq(posts.id, photos.post_id))
    .leftJoin(places, eq(places.id, photos.place_id))
    .where(eq(photos.id, sql.placeholder("photoId")))
    .prepare("photo_by_id");

  return async (viewer, photoId) => {
    const [row] = await photoById.execute({ photoId, viewerId: viewer?.id ?? null });
    if (!row) return false;
    const { photo, canOpenPost, place } = row;
    if (place) return maySeePlace(viewer, place);
    if (photo.post_id) return canOpenPost || isModerator(viewer);
    return photo.draft_expires_at !== null && photo.uploader_id === viewer?.id;
  };
}
