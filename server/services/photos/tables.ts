import { sql } from "drizzle-orm";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "@/server/infrastructure/database/columns";
import { users } from "@/server/infrastructure/identity/tables";

export const IS_UNATTACHED = sql`parent_id is null`;

/**
 * A photo is a draft (`draft_expires_at` is set), then attached (`parent_id` is set), and finally
 * unused (both are null). An unused photo is not served, and the cleanup job deletes it.
 */
export const photos = pgTable(
  "photos",
  {
    id: uuid().primaryKey().defaultRandom(),
    uploader_id: uuid().references(() => users.id, { onDelete: "set null" }),
    draft_expires_at: instant(),
    /** The `type` of a `ContentKind`. */
    parent_type: text(),
    parent_id: uuid(),
  },
  (photo) => [
    index().on(photo.uploader_id),
    index().on(photo.parent_id),
    index().on(photo.draft_expires_at).where(IS_UNATTACHED),
  ],
);
