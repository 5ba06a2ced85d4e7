import { and, eq, inArray, isNotNull, sql } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";

import { MAX_PAGE_BYTES } from "@/contract/paging";
import { type Plan, PLAN_LIMITS, type PlanChange, type PlanResult } from "@/contract/plans";
import { countJsonBytes } from "@/contract/sync";
import type { Context } from "@/server/context";
import type { Database } from "@/server/infrastructure/database/connection";
import { digest } from "@/server/infrastructure/digest";
import { addCheckpoint } from "@/server/services/restore/checkpointFiles";
import { endShares } from "@/server/services/shareLinks/endShares";
import { runSyncTransaction, type SyncState } from "@/server/services/sync/receipts";

import { dayPlans, type PlanRow } from "./tables";

const EMPTY_ROW = { revision: 0, plan: null, recovered_revision: 0, is_resent: false };

/** What one batch reads and updates in memory before a single write. */
interface BatchState {
  /** The latest version of each plan that the batch names. */
  versions: Map<string, PlanRow>;
  changedIds: Set<string>;
  deletedOrRestoredIds: string[];
  /** Counted only for a batch that creates a plan. */
  planCount: number;
}

function countPlans(db: Database, userId: string): Promise<number> {
  return db.$count(dayPlans, and(eq(dayPlans.user_id, userId), isNotNull(dayPlans.plan)));
}

async function loadBatchState(
  db: Database,
  userId: string,
  changes: PlanChange[],
): Promise<BatchState> {
  const ids = changes.map(({ id }) => id);
  const rows = await db
    .select()
    .from(dayPlans)
    .where(and(eq(dayPlans.user_id, userId), inArray(dayPlans.id, ids)));
  const versions = new Map(rows.map((row) => [row.id, row]));
  const createsPlan = changes.some(({ id, plan }) => plan && !versions.get(id)?.plan);
  const planCount = createsPlan ? await countPlans(db, userId) : 0;
  return { versions, changedIds: new Set(), deletedOrRestoredIds: [], planCount };
}

async function saveBatchState(db: Database, userId: string, state: BatchState): Promise<void> {
  const changed = [...state.versions.values()].filter(({ id }) => state.changedIds.has(id));
  if (changed.length === 0) return;
  await db
    .insert(dayPlans)
    .values(changed.map((version) => ({ ...version, user_id: userId })))
    .onConflictDoUpdate({
      target: [dayPlans.user_id, dayPlans.id],
      set: {
        revision: sql`excluded.revision`,
        plan: sql`excluded.plan`,
        recovered_revision: sql`excluded.recovered_revision`,
        is_resent: sql`excluded.is_resent`,
      },
    });
}

/** Whether the version at `lostRevision` was derived from `row`, and so can replace it. */
function isAncestorOf(row: PlanRow, lostRevision: number): boolean {
  return (row.is_resent ? row.recovered_revision : row.revision) <= lostRevision;
}

/** An app omits the fields that it doesn't know, which must not erase them. */
function keepOmittedFields(plan: Plan | null, stored: Plan | null): Plan | null {
  if (!plan || !stored) return plan;
  const storedStops = new Map(stored.stops.map((stop) => [stop.id, stop]));
  const stops = plan.stops.map((stop) => ({ ...storedStops.get(stop.id), ...stop }));
  return { ...stored, ...plan, stops };
}

function applyChange(
  state: BatchState,
  { receipts, revisions }: SyncState,
  change: PlanChange,
): PlanResult {
  const { id, edit, is_resend = false } = change;
  if (change.plan === "invalid") return { outcome: "refused", reason: "invalid" };
  let latest = state.versions.get(id) ?? { ...EMPTY_ROW, id };
  const receipt = receipts.getReceipt(edit);
  const planDigest = digest(JSON.stringify(change.plan));
  const plan = keepOmittedFields(change.plan, latest.plan);
  const isUnchanged = isDeepStrictEqual(plan, latest.plan);

  if (receipts.isApplied(edit)) {
    if (isUnchanged) return { outcome: "saved", revision: latest.revision };
    // The digest differs when the app was killed before storing a sent edit, and reused its count.
    return { outcome: planDigest === receipt?.digest ? "superseded" : "conflict", latest };
  }
  if (is_resend && change.revision <= latest.recovered_revision)
    return { outcome: "superseded", latest };

  // After a lost response, the device doesn't know the revision that its own change produced.
  const baseRevision = Math.max(change.revision, receipt?.revision ?? 0);
  const isBaseLost = revisions.isLost(baseRevision);
  const isFastForward = isBaseLost
    ? isAncestorOf(latest, baseRevision)
    : baseRevision === latest.revision;
  if (!isUnchanged && !isFastForward)
    return { outcome: "conflict", latest, applied_count: receipt?.count };
  if (!isUnchanged || isBaseLost) {
    if (plan && !latest.plan && state.planCount >= PLAN_LIMITS.plans)
      return { outcome: "refused", reason: "too_many" };
    if (!latest.plan) state.planCount += 1;
    if (!plan) state.planCount -= 1;
    if (state.versions.has(id) && !(plan && latest.plan)) state.deletedOrRestoredIds.push(id);
    latest = {
      id,
      plan,
      revision: revisions.allocateRevision(),
      recovered_revision: Math.max(latest.recovered_revision, isBaseLost ? baseRevision : 0),
      is_resent: is_resend && isFastForward,
    };
    state.versions.set(id, latest);
    state.changedIds.add(id);
  }
  receipts.addReceipt({ ...edit, revision: latest.revision, digest: planDigest });
  return { outcome: "saved", revision: latest.revision };
}

/** Applies each change that is based on its plan's latest revision. The app resolves conflicts. */
export async function applyPlanChanges(
  context: Context,
  userId: string,
  changes: PlanChange[],
): Promise<Record<string, PlanResult>> {
  let hasEndedShare = false;
  const committedResults = await runSyncTransaction(
    context,
    userId,
    changes,
    async (tx, syncState) => {
      const state = await loadBatchState(tx, userId, changes);
      const results: Record<string, PlanResult> = {};
      let byteCount = 0;
      for (const change of changes) {
        // Each conflict returns a whole plan. The app sends the remaining changes again.
        if (byteCount > MAX_PAGE_BYTES) break;
        results[change.id] = applyChange(state, syncState, change);
        byteCount += countJsonBytes(results[change.id]);
      }
      await saveBatchState(tx, userId, state);
      hasEndedShare = await endShares(tx, userId, "plan", state.deletedOrRestoredIds);
      return results;
    },
  );
  if (hasEndedShare) await addCheckpoint(context);
  return committedResults;
}
