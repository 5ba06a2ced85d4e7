import { eq, sql } from "drizzle-orm";

import { CHECKLIST_STEPS } from "@/content/checklists/lists";
import { changeTicks, listTicks } from "@/contract/ticks";
import type { Context } from "@/server/context";
import { runSyncTransaction } from "@/server/services/sync/receipts";

import { checklistTicks } from "./tables";

const STEP_IDS = new Set(CHECKLIST_STEPS.map(({ id }) => id));

export function registerTickRoutes(context: Context): void {
  const { route, db } = context;

  const memberTicksQuery = db
    .select({ item_id: checklistTicks.item_id, done: checklistTicks.done })
    .from(checklistTicks)
    .where(eq(checklistTicks.user_id, sql.placeholder("userId")))
    .prepare("ticks_of_member");

  route(listTicks, async ({ member }) => ({
    items: await memberTicksQuery.execute({ userId: member.id }),
    next_cursor: null,
  }));

  route(changeTicks, async ({ member, body: { changes } }) => {
    await runSyncTransaction(context, member.id, changes, async (tx, receipts) => {
      const doneByItemId = new Map<string, boolean>();
      for (const { item_id, done, edit } of changes) {
        if (!STEP_IDS.has(item_id) || receipts.isApplied(edit)) continue;
        doneByItemId.set(item_id, done);
        receipts.addReceipt(edit);
      }
      if (doneByItemId.size === 0) return;
      await tx
        .insert(checklistTicks)
        .values([...doneByItemId].map(([item_id, done]) => ({ user_id: member.id, item_id, done })))
        .onConflictDoUpdate({
          target: [checklistTicks.user_id, checklistTicks.item_id],
          set: { done: sql`excluded.done` },
        });
    });
    const itemIds = changes.map(({ item_id }) => item_id);
    return { refused_item_ids: itemIds.filter((id) => !STEP_IDS.has(id)) };
  });
}
