import { canAddStops, PLAN_LIMIT_MESSAGE, STOP_LIMIT_MESSAGE } from "@/services/planner/plans";
import type { StopDraft } from "@/services/planner/stopDrafts";
import type { TripDay } from "@/services/trips/tripDays";
import { addStop, findPlan } from "@/stores/planner/planner";
import { ensureDayPlan } from "@/stores/trips/trips";
import { showToast } from "@/stores/ui/toast";

/** Makes sure that `day` has a plan with room for `stopCount` more stops, or names the limit in a toast. */
export function prepareDay(day: TripDay, stopCount = 0): boolean {
  const hasPlan = ensureDayPlan(day);
  const isReady = hasPlan && canAddStops(findPlan(day.planId), stopCount);
  if (!isReady) showToast(hasPlan ? STOP_LIMIT_MESSAGE : PLAN_LIMIT_MESSAGE);
  return isReady;
}

/** Appends all of `stops` or none, and reports the result in a toast. */
export function addStopsToPlan(planId: string, stops: readonly StopDraft[]): void {
  const plan = findPlan(planId);
  if (!plan) return;
  if (!canAddStops(plan, stops.length)) return showToast(STOP_LIMIT_MESSAGE);
  addStop(planId, ...stops);
  showToast(`‘${plan.title}’에 담았어요`);
}
