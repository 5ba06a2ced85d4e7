import { router } from "expo-router";

import type { PlanHeader } from "@/contract/plans";
import { PLAN_LIMIT_MESSAGE } from "@/services/planner/plans";
import type { StopDraft } from "@/services/planner/stopDrafts";
import { deleteLedger } from "@/stores/expenses/expenses";
import {
  canCreatePlans,
  createPlan,
  deletePlan,
  findPlan,
  restorePlan,
} from "@/stores/planner/planner";
import { confirm } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

import type { SavedPlan } from "./usePlans";

/** Returns false, and names the limit in a toast, when the plan limit is reached. */
export function createAndOpenPlan(header: PlanHeader, stops?: readonly StopDraft[]): boolean {
  const isWithinPlanLimit = canCreatePlans(1);
  if (isWithinPlanLimit) router.navigate(`/plan/${createPlan(header, stops)}`);
  else showToast(PLAN_LIMIT_MESSAGE);
  return isWithinPlanLimit;
}

/** Asks for confirmation first, and resolves to whether the plan was deleted. */
export async function confirmAndDeletePlan(id: string, title: string): Promise<boolean> {
  const isConfirmed = await confirm({
    title: "일정을 삭제할까요?",
    message: `‘${title}’에 담은 장소와 메모, 경비도 함께 지워져요.`,
    label: "삭제",
    destructive: true,
  });
  if (!isConfirmed) return false;
  deletePlan(id);
  deleteLedger(id);
  return true;
}

/** A form calls this before it saves, since another device may have deleted `plan` meanwhile. */
export function restorePlanIfDeleted(plan: SavedPlan): void {
  if (findPlan(plan.id)) return;
  restorePlan(plan.id, plan);
  showToast("다른 기기에서 지운 일정을 되살렸어요");
}
