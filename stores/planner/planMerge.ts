import { hasChanges } from "@/contract/changedFields";
import type { Plan, PlanResult, PlanVersion } from "@/contract/plans";
import type { Edit } from "@/contract/sync";
import { addCopySuffix } from "@/services/planner/plans";
import { mergePlans } from "@/services/planner/threeWayMerge";
import { createEdit, isSameEdit } from "@/stores/sync/edits";
import { getTripDaysByPlanId } from "@/stores/trips/tripDays";

import { createPlanEntry } from "./planner";
import type { PlanEntry } from "./planStore";

const MAX_SENT_VERSIONS = 5;

export type SentChange = PlanVersion & { edit: Edit; is_resend?: boolean };

export function markAsSent(entry: PlanEntry): PlanEntry {
  const { plan, edit, sentVersions = [] } = entry;
  if (!plan || !edit || sentVersions.at(-1)?.count === edit.count) return entry;
  const version = { count: edit.count, plan };
  return { ...entry, sentVersions: [...sentVersions, version].slice(-MAX_SENT_VERSIONS) };
}

/** Queues an `entry` whose revision a restore has lost. The server's plan no longer derives from its `base`. */
export function markAsLost(entry: PlanEntry): PlanEntry {
  if (entry.edit) return { ...entry, base: undefined };
  return { ...entry, edit: createEdit(), isResend: true };
}

/** The latest version that both `entry` and the server's plan derive from, if the phone has it. */
export function getMergeBase(entry: PlanEntry, result: PlanResult): Plan | undefined {
  const appliedCount = result.outcome === "conflict" ? result.applied_count : undefined;
  return entry.sentVersions?.find(({ count }) => count === appliedCount)?.plan ?? entry.base;
}

/** An edit wins over a concurrent deletion. Two edits of one field also keep `local` as a copy. */
function resolveConflict(
  base: Plan | undefined,
  local: Plan | null,
  latest: PlanVersion,
): PlanEntry[] {
  if (!local) return [latest];
  if (!latest.plan) return [{ ...latest, plan: local, edit: createEdit() }];
  // A day's title and date come from its trip, so they never conflict.
  const header = getTripDaysByPlanId().get(latest.id)?.header;
  const { merged, hasConflict } = mergePlans(
    base,
    { ...local, ...header },
    { ...latest.plan, ...header },
  );
  const entry = hasChanges(latest.plan, merged)
    ? { ...latest, plan: merged, edit: createEdit(), base: latest.plan }
    : latest;
  if (!hasConflict) return [entry];
  return [entry, createPlanEntry({ ...local, title: addCopySuffix(local.title) })];
}

/** Returns the entries that replace `entry`, given the server's `result` for `sent`. */
export function applyResult(entry: PlanEntry, sent: SentChange, result: PlanResult): PlanEntry[] {
  const { id, plan, edit } = entry;
  const hasNewerEdit = !isSameEdit(edit, sent.edit);
  switch (result.outcome) {
    case "saved": {
      const saved = { id, plan, revision: result.revision };
      return [hasNewerEdit ? { ...saved, edit, base: sent.plan ?? undefined } : saved];
    }
    case "superseded":
      return [hasNewerEdit ? entry : result.latest];
    case "conflict":
      return resolveConflict(getMergeBase(entry, result), plan, result.latest);
    case "refused":
      return hasNewerEdit ? [entry] : [{ ...entry, refusal: result.reason }];
  }
}
