import type { ReactNode } from "react";

import { Chip } from "@/components/ui/Chip";
import { getEpochDay } from "@/contract/epochDay";
import { DAY_LABELS } from "@/contract/hoursFormat";
import { addDays, type JapanDate } from "@/contract/japanTime";
import { getDayType } from "@/contract/openingHours";
import type { PlaceFilters } from "@/contract/places";
import { useToday } from "@/hooks/ui/useToday";
import { formatDay, joinDetails } from "@/services/ui/format";
import { showMenu } from "@/stores/ui/dialogs";

const SELECTABLE_DAY_COUNT = 14;

export type OpeningFilter = Pick<PlaceFilters, "open_now" | "open_on">;

interface OpeningChipsProps {
  value: OpeningFilter;
  /** Always sets both fields, since the two filters exclude each other. */
  onChange(value: OpeningFilter): void;
}

function formatDayChoice(date: JapanDate, today: JapanDate): string {
  const { kind } = getDayType(getEpochDay(date));
  return joinDetails(
    formatDay(date),
    date === today && "오늘",
    kind !== "regular" && DAY_LABELS[kind],
  );
}

export function OpeningChips({
  value: { open_now, open_on },
  onChange,
}: OpeningChipsProps): ReactNode {
  const today = useToday();
  const selectDate = (date?: JapanDate): void => onChange({ open_now: undefined, open_on: date });

  function showDays(): void {
    const dates = Array.from({ length: SELECTABLE_DAY_COUNT }, (_, offset) =>
      addDays(today, offset),
    );
    showMenu(
      "언제 여는 곳을 찾을까요?",
      dates.map((date) => ({
        label: formatDayChoice(date, today),
        icon: "calendar",
        onPress: () => selectDate(date),
      })),
    );
  }

  return (
    <>
      <Chip
        label="지금 영업 중"
        icon={open_now && "check"}
        selected={!!open_now}
        onPress={() => onChange({ open_now: open_now ? undefined : "true", open_on: undefined })}
      />
      <Chip
        label={open_on ? `${formatDay(open_on)} 영업` : "여는 날"}
        icon={open_on ? "check" : "calendar"}
        selected={!!open_on}
        onPress={open_on ? () => selectDate() : showDays}
      />
    </>
  );
}
