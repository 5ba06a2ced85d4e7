import { type ReactNode, useState } from "react";

import { DayChoices } from "@/components/trips/DayChoices";
import { Button } from "@/components/ui/Button";
import { Labelled } from "@/components/ui/Field";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import type { JapanDate } from "@/contract/japanTime";
import { PAGE_SIZE } from "@/contract/paging";
import { addStopsToPlan, prepareDay } from "@/hooks/planner/addStops";
import { createAndOpenPlan } from "@/hooks/planner/planActions";
import { type SavedPlan, usePlans } from "@/hooks/planner/usePlans";
import { useTrips } from "@/hooks/trips/useTrips";
import { useToday } from "@/hooks/ui/useToday";
import { type DateWindow, getDateWarning, suggestPlanDate } from "@/services/planner/dateWindow";
import type { StopDraft } from "@/services/planner/stopDrafts";
import { getEndDate, listTripDays, type TripDay } from "@/services/trips/tripDays";
import { confirm } from "@/stores/ui/dialogs";

import { PlanRow } from "./PlanRow";
import { PlanSheet } from "./PlanSheet";

interface PlanPickerProps {
  /** The suggested title of a new plan. */
  title: string;
  stops: readonly StopDraft[];
  dateWindow?: DateWindow;
  onClose(): void;
}

/** Asks which plan or trip day receives `stops`. With none, it opens the new-plan form directly. */
export function PlanPicker({ title, stops, dateWindow, onClose }: PlanPickerProps): ReactNode {
  const today = useToday();
  const plans = usePlans().filter(({ tripDay }) => !tripDay);
  const trips = useTrips().filter((trip) => getEndDate(trip) >= today);
  const [isCreating, setIsCreating] = useState(plans.length + trips.length === 0);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  /** Closes the sheet and resolves to true, unless the user declines a date outside `dateWindow`. */
  async function acceptDate(date: JapanDate): Promise<boolean> {
    const message = getDateWarning(dateWindow, date);
    if (message && !(await confirm({ title: "그래도 담을까요?", message, label: "담기" })))
      return false;
    onClose();
    return true;
  }

  async function addToPlan(plan: SavedPlan): Promise<void> {
    if (await acceptDate(plan.date)) addStopsToPlan(plan.id, stops);
  }

  async function addToDay(day: TripDay): Promise<void> {
    if ((await acceptDate(day.header.date)) && prepareDay(day)) addStopsToPlan(day.planId, stops);
  }

  if (isCreating) {
    return (
      <PlanSheet
        title="새 일정에 담기"
        initialValues={{ title, date: suggestPlanDate(dateWindow, today) }}
        dateWindow={dateWindow}
        onSave={(header) => createAndOpenPlan(header, stops)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="어느 일정에 담을까요?" onClose={onClose}>
      <Button kind="soft" icon="add" label="새 일정에 담기" onPress={() => setIsCreating(true)} />
      {trips.map((trip) => (
        <Labelled key={trip.id} label={trip.title}>
          <DayChoices days={listTripDays(trip)} onSelect={(day) => void addToDay(day)} />
        </Labelled>
      ))}
      {plans.length > 0 && (
        <RowGroup>
          {plans.slice(0, visibleCount).map((plan) => (
            <PlanRow key={plan.id} plan={plan} today={today} onPress={() => void addToPlan(plan)} />
          ))}
        </RowGroup>
      )}
      {plans.length > visibleCount && (
        <Button
          kind="plain"
          label="더 보기"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
