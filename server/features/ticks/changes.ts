import { eq, sql } from "drizzle-orm";

import type { TickChange } from "@/contract/ticks";
import type { Context } from "@/server/context";
import { runSyncTransaction } from "@/server/services/sync/receipts";

import { checklistTicks } from "./tables";

/** Applies `changes` in order, and returns their revision. A resend never replaces a later change. */
export function applyTickChanges(
  context: Context,
  userId: string,
  changes: TickChange[],
): Promise<number> {
  return runSyncTransaction(context, userId, changes, async (tx, { receipts, revisions }) => {
    const revision = revisions.allocateRevision();
    const rows = await tx.select().from(checklistTicks).where(eq(checklistTicks.user_id, userId));
    const ticksByItemId = new Map(rows.map((tick) => [tick.item_id, tick]));

    for (const { item_id, done, edit, lost_revision } of changes) {
      if (receipts.isApplied(edit)) continue;
      receipts.addReceipt(edit);
      const original_revision = lost_revision ?? revision;
      const storedRevision = ticksByItemId.get(item_id)?.original_revision ?? 0;
      if (lost_revision !== undefined && lost_revision < storedRevision) continue;
      ticksByItemId.set(item_id, { user_id: userId, item_id, done, revision, original_revision });
    }

    const changedTicks = [...ticksByItemId.values()].filter((tick) => tick.revision === revision);
    if (changedTicks.length === 0) return revision;
    await tx
      .insert(checklistTicks)
      .values(changedTicks)
      .onConflictDoUpdate({
        target: [checklistTicks.user_id, checklistTicks.item_id],
        set: {
          revision,
          done: sql`excluded.done`,
          original_revision: sql`excluded.original_revision`,
        },
      });
    return revision;
  });
}
