import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Chip, ChipBar } from "@/components/ui/Chip";
import { ListControls } from "@/components/ui/ListControls";
import { formatDayNumber } from "@/contract/trips";
import { prepareDay } from "@/hooks/planner/addStops";
import { listTripDays, type TripDay } from "@/services/trips/tripDays";

/** Switches the plan screen between the days of a trip. */
export function DayTabs({ currentDay: { trip, planId } }: { currentDay: TripDay }): ReactNode {
  const router = useRouter();

  function showDay(day: TripDay): void {
    if (prepareDay(day)) router.setParams({ id: day.planId });
  }

  return (
    <ListControls>
      <ChipBar>
        <Chip label="전체" onPress={() => router.dismissTo(`/trip/${trip.id}`)} />
        {listTripDays(trip).map((day) => (
          <Chip
            key={day.planId}
            label={formatDayNumber(day.dayIndex)}
            selected={day.planId === planId}
            onPress={() => showDay(day)}
          />
        ))}
      </ChipBar>
    </ListControls>
  );
}
