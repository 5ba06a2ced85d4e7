import { useRouter } from "expo-router";
import { type ReactNode, useMemo } from "react";

import { Banner } from "@/components/ui/Banner";
import { useLedger } from "@/hooks/expenses/useLedger";
import { addStopsToPlan, prepareDay } from "@/hooks/planner/addStops";
import type { SavedPlan } from "@/hooks/planner/usePlans";
import { useRecords } from "@/hooks/sync/useRecords";
import type { TripDay } from "@/services/trips/tripDays";
import { deleteLedger } from "@/stores/expenses/expenses";
import { deletePlan } from "@/stores/planner/planner";
import { getTripDaysByPlanId } from "@/stores/trips/tripDays";
import { confirm } from "@/stores/ui/dialogs";

/** Offers to move the stops of a plan without costs into the trip day that has its date. */
export function JoinTripBanner({ plan }: { plan: SavedPlan }): ReactNode {
  const router = useRouter();
  const { expenses } = useLedger(plan.id);
  const days = getTripDaysByPlanId(useRecords("trips"));
  const matchingDay = useMemo(
    () => [...days.values()].find(({ header }) => header.date === plan.date),
    [days, plan.date],
  );
  if (!matchingDay || plan.stops.length === 0 || expenses.length > 0) return null;

  async function confirmAndJoinDay(day: TripDay): Promise<void> {
    const isConfirmed = await confirm({
      title: "여행에 합칠까요?",
      message: `장소를 모두 ‘${day.header.title}’로 옮기고 이 일정은 지워요.`,
      label: "합치기",
    });
    if (!isConfirmed || !prepareDay(day, plan.stops.length)) return;
    addStopsToPlan(day.planId, plan.stops);
    router.setParams({ id: day.planId });
    deletePlan(plan.id);
    deleteLedger(plan.id);
  }

  return (
    <Banner
      icon="calendar"
      message={`‘${matchingDay.header.title}’와 같은 날이에요`}
      action={{ label: "합치기", onPress: () => confirmAndJoinDay(matchingDay) }}
    />
  );
}
