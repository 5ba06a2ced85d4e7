import { and, count, eq, inArray, max, sql } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";

import { PLAN_LIMITS, type PlanChange, type PlanResult, type PlanVersion } from "@/contract/plans";
import type { Context } from "@/server/context";
import type { Database } from "@/server/infrastructure/database/connection";
import { onlyRow } from "@/server/infrastructure/database/results";
import { digest } from "@/server/infrastructure/digest";
import { type Receipts, runSyncTransaction } from "@/server/services/sync/receipts";

import { dayPlans } from "./tables";

/** What one batch reads and updates in memory before a single write. */
interface BatchState {
  /** The latest version of each plan that the batch names. */
  versions: Map<string, PlanVersion>;
  changedIds: Set<string>;
  planCount: number;
  lastRevision: number;
}

async function loadBatchState(db: Database, userId: string, ids: string[]): Promise<BatchState> {
  const isOwned = eq(dayPlans.user_id, userId);
  const rows = await db
    .select()
    .from(dayPlans)
    .where(and(isOwned, inArray(dayPlans.id, ids)));
  const { planCount, lastRevision } = await db
    .select({ planCount: count(dayPlans.plan), lastRevision: max(dayPlans.revision) })
    .from(dayPlans)
    .where(isOwned)
    .then(onlyRow);
  const versions = new Map(rows.map((row) => [row.id, row]));
  return { versions, changedIds: new Set(), planCount, lastRevision: lastRevision ?? 0 };
}

async function saveBatchState(db: Database, userId: string, state: BatchState): Promise<void> {
  const changed = [...state.versions.values()].filter(({ id }) => state.changedIds.has(id));
  if (changed.length === 0) return;
  await db
    .insert(dayPlans)
    .values(changed.map((version) => ({ ...version, user_id: userId })))
    .onConflictDoUpdate({
      target: [dayPlans.user_id, dayPlans.id],
      set: { revision: sql`excluded.revision`, plan: sql`excluded.plan` },
    });
}

function applyChange(state: BatchState, receipts: Receipts, change: PlanChange): PlanResult {
  const { id, plan, edit } = change;
  if (plan === "invalid") return { outcome: "refused", reason: "invalid" };
  let latest = state.versions.get(id) ?? { id, revision: 0, plan: null };
  const receipt = receipts.getReceipt(edit);
  const planDigest = digest(JSON.stringify(plan));
  const isUnchanged = isDeepStrictEqual(plan, latest.plan);

  if (receipts.isApplied(edit)) {
    if (isUnchanged) return { outcome: "saved", revision: latest.revision };
    // The digest differs when the app was killed before storing a sent edit, and reused its count.
    return { outcome: planDigest === receipt?.digest ? "superseded" : "conflict", latest };
  }
  if (!isUnchanged) {
    // After a lost response, the device doesn't know the revision that its own change produced.
    const baseRevision = Math.max(change.revision, receipt?.revision ?? 0);
    if (baseRevision !== latest.revision) return { outcome: "conflict", latest };
    if (!latest.plan && state.planCount >= PLAN_LIMITS.plans)
      return { outcome: "refused", reason: "too_many" };
    if (!latest.plan) state.planCount += 1;
    if (!plan) state.planCount -= 1;
    state.lastRevision += 1;
    latest = { id, revision: state.lastRevision, plan };
    state.versions.set(id, latest);
    state.changedIds.add(id);
  }
  receipts.addReceipt({ ...edit, revision: latest.revision, digest: planDigest });
  return { outcome: "saved", revision: latest.revision };
}

/** Applies each change that is based on its plan's latest revision. The app resolves conflicts. */
export function applyPlanChanges(
  context: Context,
  userId: string,
  changes: PlanChange[],
): Promise<Record<string, PlanResult>> {
  return runSyncTransaction(context, userId, changes, async (tx, receipts) => {
    const planIds = changes.map(({ id }) => id);
    const state = await loadBatchState(tx, userId, planIds);
    // With the clock as a lower bound, a database restored from a backup reuses no revision.
    state.lastRevision = Math.max(state.lastRevision, context.clock.now().getTime());
    const results: Record<string, PlanResult> = {};
    for (const change of changes) results[change.id] = applyChange(state, receipts, change);
    await saveBatchState(tx, userId, state);
    return results;
  });
}
