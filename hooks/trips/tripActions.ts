import { router } from "expo-router";

import { type Trip, TRIP_LIMITS } from "@/contract/trips";
import { PLAN_LIMIT_MESSAGE } from "@/services/planner/plans";
import type { StopDraft } from "@/services/planner/stopDrafts";
import type { SavedTrip } from "@/services/trips/tripDays";
import { canCreatePlans } from "@/stores/planner/planner";
import { getRecords, saveRecord } from "@/stores/sync/records";
import { createTrip, deleteTrip } from "@/stores/trips/trips";
import { confirm } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

const TRIP_LIMIT_MESSAGE = `여행은 ${TRIP_LIMITS.trips}개까지 만들 수 있어요. 지난 여행을 지워 주세요`;

/** Returns false, and names the limit in a toast, when a limit is reached. */
export function createAndOpenTrip(trip: Trip, stopsByDay: StopDraft[][] = []): boolean {
  const isWithinPlanLimit = canCreatePlans(stopsByDay.length);
  const savedTrip = isWithinPlanLimit && createTrip(trip, stopsByDay);
  if (savedTrip) router.navigate(`/trip/${savedTrip.id}`);
  else showToast(isWithinPlanLimit ? TRIP_LIMIT_MESSAGE : PLAN_LIMIT_MESSAGE);
  return !!savedTrip;
}

/** A form calls this before it saves, since another device may have deleted the trip meanwhile. */
export function restoreTripIfDeleted({ id, ...trip }: SavedTrip): void {
  if (getRecords("trips").has(id)) return;
  const refusal = saveRecord("trips", id, trip);
  showToast(refusal ? TRIP_LIMIT_MESSAGE : "다른 기기에서 지운 여행이라 새로 만들어 저장했어요");
}

/** Asks for confirmation first, and resolves to whether the trip was deleted. */
export async function confirmAndDeleteTrip({ id, title }: SavedTrip): Promise<boolean> {
  const isConfirmed = await confirm({
    title: "여행을 삭제할까요?",
    message: `‘${title}’의 날짜별 일정과 경비도 함께 지워져요.`,
    label: "삭제",
    destructive: true,
  });
  if (isConfirmed) deleteTrip(id);
  return isConfirmed;
}
