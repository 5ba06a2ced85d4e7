import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { PAGE_SIZE } from "@/contract/paging";
import { usePlanActions } from "@/hooks/planner/usePlanActions";
import { type SavedPlan, usePlans } from "@/hooks/planner/usePlans";
import { useToday } from "@/hooks/ui/useToday";
import { type DateWindow, getDateWarning, suggestPlanDate } from "@/services/planner/dateWindow";
import { canAddStops, STOP_LIMIT_MESSAGE } from "@/services/planner/plans";
import type { StopDraft } from "@/services/planner/stopDrafts";
import { addStop } from "@/stores/planner/planner";
import { confirm } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

import { PlanRow } from "./PlanRow";
import { PlanSheet } from "./PlanSheet";

interface PlanPickerProps {
  stop: StopDraft;
  dateWindow?: DateWindow;
  onClose(): void;
}

/** Asks which plan receives `stop`. With no plans, it opens the new-plan form directly. */
export function PlanPicker({ stop, dateWindow, onClose }: PlanPickerProps): ReactNode {
  const plans = usePlans();
  const today = useToday();
  const { createAndOpenPlan } = usePlanActions();
  const [isCreating, setIsCreating] = useState(plans.length === 0);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  async function addToPlan(plan: SavedPlan): Promise<void> {
    const message = getDateWarning(dateWindow, plan.date);
    if (message && !(await confirm({ title: "그래도 담을까요?", message, label: "담기" }))) return;
    onClose();
    if (!canAddStops(plan, 1)) return showToast(STOP_LIMIT_MESSAGE);
    addStop(plan.id, stop);
    showToast(`‘${plan.title}’에 담았어요`);
  }

  if (isCreating) {
    return (
      <PlanSheet
        title="새 일정에 담기"
        initialValues={{ title: stop.name, date: suggestPlanDate(dateWindow, today) }}
        dateWindow={dateWindow}
        onSave={(header) => createAndOpenPlan(header, [stop])}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="어느 일정에 담을까요?" onClose={onClose}>
      <Button kind="soft" icon="add" label="새 일정에 담기" onPress={() => setIsCreating(true)} />
      <RowGroup>
        {plans.slice(0, visibleCount).map((plan) => (
          <PlanRow key={plan.id} plan={plan} today={today} onPress={() => void addToPlan(plan)} />
        ))}
      </RowGroup>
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
