import { useRouter } from "expo-router";
import { memo, type ReactNode, useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Chip, ChipBar } from "@/components/ui/Chip";
import type { Stop } from "@/contract/plans";
import { formatDistance } from "@/services/places/placeFormat";
import { measureRoute, sortByProximity } from "@/services/planner/route";
import type { TripDay } from "@/services/trips/tripDays";
import { findPlan, orderStops } from "@/stores/planner/planner";
import { usePlannerStore } from "@/stores/planner/planStore";
import { showToast } from "@/stores/ui/toast";

import { ItinerarySheet } from "./ItinerarySheet";

const MIN_SORTABLE_STOP_COUNT = 3;

interface SortResult {
  previousIds: string[];
  sortedIds: string[];
  savedMetres: number;
}

function getIds(stops: Stop[]): string[] {
  return stops.map(({ id }) => id);
}

function isCurrentOrder(planId: string, stopIds: string[]): boolean {
  return getIds(findPlan(planId)?.stops ?? []).join() === stopIds.join();
}

interface PlanToolsProps {
  id: string;
  tripDay?: TripDay;
  stopCount: number;
}

export const PlanTools = memo(function PlanTools({
  id,
  tripDay,
  stopCount,
}: PlanToolsProps): ReactNode {
  const router = useRouter();
  const [isPickingItinerary, setIsPickingItinerary] = useState(false);
  const [lastSort, setLastSort] = useState<SortResult>();
  const canUndoSort = usePlannerStore(() => !!lastSort && isCurrentOrder(id, lastSort.sortedIds));

  function sortStops(): void {
    const stops = findPlan(id)?.stops ?? [];
    const sorted = sortByProximity(stops);
    const sortedIds = getIds(sorted);
    if (isCurrentOrder(id, sortedIds))
      return showToast("바꿀 순서가 없어요. 첫 장소와 시간을 정한 곳은 그대로 둬요");
    orderStops(id, sortedIds);
    setLastSort({
      previousIds: getIds(stops),
      sortedIds,
      savedMetres: measureRoute(stops) - measureRoute(sorted),
    });
  }

  function openExpenses(): void {
    router.navigate({
      pathname: "/expenses/[id]",
      params: { id: tripDay?.trip.id ?? id, day: tripDay?.dayIndex ?? 0 },
    });
  }

  return (
    <>
      <ChipBar>
        {stopCount >= MIN_SORTABLE_STOP_COUNT && (
          <Chip icon="swap" label="가까운 순으로 정리" onPress={sortStops} />
        )}
        <Chip icon="route" label="코스 담기" onPress={() => setIsPickingItinerary(true)} />
        <Chip icon="yen" label="경비" onPress={openExpenses} />
        <Chip icon="camera" label="명소" onPress={() => router.navigate("/sights")} />
      </ChipBar>
      {lastSort && canUndoSort && (
        <Banner
          icon="route"
          message={`동선이 ${formatDistance(lastSort.savedMetres)} 줄었어요`}
          action={{ label: "되돌리기", onPress: () => orderStops(id, lastSort.previousIds) }}
        />
      )}
      {isPickingItinerary && (
        <ItinerarySheet planId={id} onClose={() => setIsPickingItinerary(false)} />
      )}
    </>
  );
});
