import { useRouter } from "expo-router";

import type { PlanHeader } from "@/contract/plans";
import { PLAN_LIMIT_MESSAGE } from "@/services/planner/plans";
import type { StopDraft } from "@/services/planner/stopDrafts";
import { deleteLedger } from "@/stores/expenses/expenses";
import { confirm } from "@/stores/ui/dialogs";
import { canCreatePlans, createPlan, deletePlan } from "@/stores/planner/planner";
import { showToast } from "@/stores/ui/toast";

import type { SavedPlan } from "./usePlans";

interface PlanActions {
  openPlan(id: string): void;
  /** Shows a toast instead when the plan limit is reached. */
  createAndOpenPlan(header: PlanHeader, stops?: readonly StopDraft[]): void;
  /** Asks for confirmation first, and resolves to whether `plan` was deleted. */
  confirmAndDeletePlan(plan: SavedPlan): Promise<boolean>;
}

async function confirmAndDeletePlan({ id, title }: SavedPlan): Promise<boolean> {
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

export function usePlanActions(): PlanActions {
  const router = useRouter();

  function openPlan(id: string): void {
    router.navigate(`/plan/${id}`);
  }

  function createAndOpenPlan(header: PlanHeader, stops?: readonly StopDraft[]): void {
    if (canCreatePlans(1)) openPlan(createPlan(header, stops));
    else showToast(PLAN_LIMIT_MESSAGE);
  }

  return { openPlan, createAndOpenPlan, confirmAndDeletePlan };
}
