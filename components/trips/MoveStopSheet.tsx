import type { ReactNode } from "react";

import { Sheet } from "@/components/ui/Sheet";
import { formatDayNumber } from "@/contract/trips";
import { prepareDay } from "@/hooks/planner/addStops";
import { listTripDays, type TripDay } from "@/services/trips/tripDays";
import { moveStopToDay } from "@/stores/planner/planner";
import { showToast } from "@/stores/ui/toast";

import { DayChoices } from "./DayChoices";

interface MoveStopSheetProps {
  currentDay: TripDay;
  stopId: string;
  onClose(): void;
}

export function MoveStopSheet({ currentDay, stopId, onClose }: MoveStopSheetProps): ReactNode {
  const otherDays = listTripDays(currentDay.trip).filter(
    ({ planId }) => planId !== currentDay.planId,
  );

  function moveToDay(day: TripDay): void {
    onClose();
    if (!prepareDay(day, 1)) return;
    moveStopToDay(currentDay.planId, stopId, day.planId);
    showToast(`${formatDayNumber(day.dayIndex)}로 옮겼어요`);
  }

  return (
    <Sheet title="어느 날로 옮길까요?" onClose={onClose}>
      <DayChoices days={otherDays} onSelect={moveToDay} />
    </Sheet>
  );
}
