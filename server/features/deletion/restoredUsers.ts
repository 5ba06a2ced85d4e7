import type { Context } from "@/server/context";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import { users } from "@/server/infrastructure/identity/tables";

import { deleteUser } from "./deleteUser";
import { listDeletions } from "./deletionFiles";

/** Repeats each account deletion that a restore has undone. */
export async function deleteRestoredUsers(context: Context): Promise<void> {
  const deletions = await listDeletions(context.photoStore);
  const deletedIds = deletions.map(({ userId }) => userId);
  const rows = await context.db
    .select({ id: users.id })
    .from(users)
    .where(isAnyOf(users.id, deletedIds));
  const restoredIds = new Set(rows.map(({ id }) => id));
  for (const { time, ...deletion } of deletions) {
    if (restoredIds.has(deletion.userId)) await deleteUser(context, deletion, new Date(time));
  }
}
