import { eq, sql } from "drizzle-orm";

import { CHECKLIST_STEPS } from "@/content/checklists/lists";
import { changeTicks, listTicks } from "@/contract/ticks";
import type { Context } from "@/server/context";

import { applyTickChanges } from "./changes";
import { checklistTicks } from "./tables";

const STEP_IDS = new Set(CHECKLIST_STEPS.map(({ id }) => id));

export function registerTickRoutes(context: Context): void {
  const { route, db } = context;

  const memberTicksQuery = db
    .select()
    .from(checklistTicks)
    .where(eq(checklistTicks.user_id, sql.placeholder("userId")))
    .prepare("ticks_of_member");

  route(listTicks, async ({ member }) => ({
    items: await memberTicksQuery.execute({ userId: member.id }),
    next_cursor: null,
  }));

  route(changeTicks, async ({ member, body: { changes } }) => {
    const knownChanges = changes.filter(({ item_id }) => STEP_IDS.has(item_id));
    const revision = await applyTickChanges(context, member.id, knownChanges);
    const itemIds = changes.map(({ item_id }) => item_id);
    return { revision, refused_item_ids: itemIds.filter((id) => !STEP_IDS.has(id)) };
  });
}
