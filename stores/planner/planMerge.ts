import { splitGraphemes } from "unicode-segmenter/grapheme";

import { type Plan, PLAN_LIMITS, type PlanResult, type PlanVersion } from "@/contract/plans";
import type { Edit } from "@/contract/sync";
import { createEdit, isSameEdit } from "@/stores/sync/edits";
import { pruneTombstones } from "@/stores/sync/tombstones";

import { createPlanEntry, type PlanEntry } from "./planner";

const COPY_SUFFIX = " (사본)";

function createCopy(plan: Plan): PlanEntry {
  const maxLength = PLAN_LIMITS.title - COPY_SUFFIX.length;
  const title = [...splitGraphemes(plan.title)].slice(0, maxLength).join("");
  return createPlanEntry({ ...plan, title: title + COPY_SUFFIX });
}

/** An edit wins over a concurrent deletion, and two concurrent edits become two plans. */
function resolveConflict(localPlan: Plan | null, latest: PlanVersion): PlanEntry[] {
  if (!localPlan) return [latest];
  if (!latest.plan) return [{ ...latest, plan: localPlan, edit: createEdit() }];
  return [latest, createCopy(localPlan)];
}

/** Returns the entries that replace `entry`, given the server's `result` for `sentEdit`. */
export function applyResult(entry: PlanEntry, sentEdit: Edit, result: PlanResult): PlanEntry[] {
  const { id, plan, edit } = entry;
  const hasNewerEdit = !isSameEdit(edit, sentEdit);
  switch (result.outcome) {
    case "saved": {
      const saved = { id, plan, revision: result.revision };
      return [hasNewerEdit ? { ...saved, edit } : saved];
    }
    case "superseded":
      return [hasNewerEdit ? entry : result.latest];
    case "conflict":
      return resolveConflict(plan, result.latest);
    case "refused":
      return hasNewerEdit ? [entry] : [{ ...entry, refusal: result.reason }];
  }
}

/** Merges the server's `versions`. An entry with an unconfirmed edit is resolved when it is pushed. */
export function mergeVersions(entries: PlanEntry[], versions: PlanVersion[]): PlanEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const version of versions) {
    if (!entriesById.get(version.id)?.edit) entriesById.set(version.id, version);
  }
  return pruneTombstones([...entriesById.values()], ({ plan, edit }) => !plan && !edit);
}
