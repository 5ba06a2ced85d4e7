import { router } from "expo-router";

import { type Trip, TRIP_LIMITS } from "@/contract/trips";
import { PLAN_LIMIT_MESSAGE } from "@/services/planner/plans";
import type { StopDraft } from "@/services/planner/stopDrafts";
import type { SavedTrip } from "@/services/trips/tripDays";
import { canCreatePlans } from "@/stores/planner/planner";
import { createTrip, deleteTrip } from "@/stores/trips/trips";
import { confirm } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

const TRIP_LIMIT_MESSAGE = `여행은 ${TRIP_LIMITS.trips}개까지 만들 수 있어요. 지난 여행을 지워 주세요`;

/** Shows a toast instead when a limit is reached. */
export function createAndOpenTrip(trip: Trip, stopsByDay: StopDraft[][] = []): void {
  if (!canCreatePlans(stopsByDay.length)) return showToast(PLAN_LIMIT_MESSAGE);
  const savedTrip = createTrip(trip, stopsByDay);
  if (savedTrip) router.navigate(`/trip/${savedTrip.id}`);
  else showToast(TRIP_LIMIT_MESSAGE);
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
