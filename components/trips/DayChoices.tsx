import type { ReactNode } from "react";

import { Chip } from "@/components/ui/Chip";
import { Inline } from "@/components/ui/Inline";
import { GAP } from "@/constants/spacing";
import { formatDayNumber } from "@/contract/trips";
import type { TripDay } from "@/services/trips/tripDays";
import { formatDay, joinDetails } from "@/services/ui/format";

interface DayChoicesProps {
  days: TripDay[];
  onSelect(day: TripDay): void;
}

export function DayChoices({ days, onSelect }: DayChoicesProps): ReactNode {
  return (
    <Inline wrap gap={GAP.sm}>
      {days.map((day) => (
        <Chip
          key={day.planId}
          label={joinDetails(formatDayNumber(day.dayIndex), formatDay(day.header.date))}
          onPress={() => onSelect(day)}
        />
      ))}
    </Inline>
  );
}
