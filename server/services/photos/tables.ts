import { sql } from "drizzle-orm";
import { index, pgTable, uuid } from "drizzle-orm/pg-core";

import { posts } from "@/server/features/community/tables";
import { places } from "@/server/features/places/tables";
import { instant } from "@/server/infrastructure/database/columns";
import { users } from "@/server/infrastructure/identity/tables";

export const IS_UNATTACHED = sql`post_id is null and place_id is null`;

/**
 * A photo is a draft (`draft_expires_at` is set), then attached (`post_id` or `place_id` is set), and
 * finally unused (all three are null). An unused photo is not served, and the cleanup job deletes it.
 */
export const photos = pgTable(
  "photos",
  {
    id: uuid().primaryKey().defaultRandom(),
    uploader_id: uuid().references(() => users.id, { onDelete: "set null" }),
    draft_expires_at: instant(),
    post_id: uuid().references(() => posts.id, { onDelete: "set null" }),
    place_id: uuid().references(() => places.id, { onDelete: "set null" }),
  },
  (photo) => [
    index().on(photo.uploader_id),
    index().on(photo.post_id),
    index().on(photo.place_id),
    index().on(photo.draft_expires_at).where(IS_UNATTACHED),
  ],
);
