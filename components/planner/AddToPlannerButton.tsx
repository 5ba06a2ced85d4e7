import { useNavigation } from "expo-router";
import { type ComponentProps, type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import type { JapanDate } from "@/contract/japanTime";
import { usePlanActions } from "@/hooks/usePlanActions";
import { useToday } from "@/hooks/useToday";
import type { StopDraft } from "@/stores/planner";

import { PlanPicker } from "./PlanPicker";

const LABEL = "내 일정에 담기";

type ButtonAppearance = Pick<ComponentProps<typeof Button>, "kind" | "small" | "style">;

interface AddToPlannerButtonProps extends ButtonAppearance {
  stop: StopDraft;
  /** The date suggested for a new plan. Defaults to today, as does a past date. */
  date?: JapanDate;
}

/** Adds `stop` (a place, festival or checklist step) to a chosen plan or to a new one. */
export function AddToPlannerButton({
  stop,
  date,
  ...appearance
}: AddToPlannerButtonProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Button {...appearance} icon="calendar" label={LABEL} onPress={() => setIsPicking(true)} />
      {isPicking && <PlanPicker stop={stop} date={date} onClose={() => setIsPicking(false)} />}
    </>
  );
}

interface AddItineraryButtonProps extends ButtonAppearance {
  title: string;
  stops: readonly StopDraft[];
}

/** Copies `stops` into a new plan dated today, and opens that plan. */
export function AddItineraryButton({
  title,
  stops,
  ...appearance
}: AddItineraryButtonProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { createAndOpenPlan } = usePlanActions();

  function addItinerary(): void {
    // The second tap of a double tap arrives after the new plan's screen has taken the focus.
    if (navigation.isFocused()) createAndOpenPlan({ title, date: today }, stops);
  }

  return <Button {...appearance} icon="calendar" label={LABEL} onPress={addItinerary} />;
}
