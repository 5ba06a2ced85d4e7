import { useRouter } from "expo-router";
import { Share } from "react-native";

import { type Plan, PLAN_LIMITS, type PlanHeader } from "@/contract/plans";
import { formatNumber } from "@/services/ui/format";
import { formatPlanText } from "@/services/planner/plans";
import type { StopDraft } from "@/services/planner/stopDrafts";
import { confirm } from "@/stores/ui/dialogs";
import { canCreatePlans, createPlan, deletePlan } from "@/stores/planner/planner";
import { showToast } from "@/stores/ui/toast";

import type { SavedPlan } from "./usePlans";

const PLAN_LIMIT_MESSAGE = `일정은 ${formatNumber(PLAN_LIMITS.plans)}개까지 만들 수 있어요. 지난 일정을 지워 주세요`;

interface PlanActions {
  openPlan(id: string): void;
  /** Shows a toast instead when the plan limit is reached. */
  createAndOpenPlan(header: PlanHeader, stops?: readonly StopDraft[]): void;
  /** Asks for confirmation first, and resolves to whether `plan` was deleted. */
  confirmAndDeletePlan(plan: SavedPlan): Promise<boolean>;
  sharePlan(plan: Plan): void;
}

async function confirmAndDeletePlan({ id, title }: SavedPlan): Promise<boolean> {
  const isConfirmed = await confirm({
    title: "일정을 삭제할까요?",
    message: `‘${title}’에 담은 장소와 메모도 함께 지워져요.`,
    label: "삭제",
    destructive: true,
  });
  if (isConfirmed) deletePlan(id);
  return isConfirmed;
}

function sharePlan(plan: Plan): void {
  Share.share({ message: formatPlanText(plan) }).catch(() => showToast("공유 창을 열지 못했어요"));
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

  return { openPlan, createAndOpenPlan, confirmAndDeletePlan, sharePlan };
}
