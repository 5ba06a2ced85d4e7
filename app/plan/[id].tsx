import { useLocalSearchParams } from "expo-router";
import { memo, type ReactNode, useCallback, useState } from "react";

import { MissingPlanScreen } from "@/components/planner/MissingPlanScreen";
import { PlanContent } from "@/components/planner/PlanContent";
import { type PlanScreenSheet, PlanScreenSheets } from "@/components/planner/PlanScreenSheets";
import { DayTabs } from "@/components/trips/DayTabs";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { confirmAndDeletePlan } from "@/hooks/planner/planActions";
import { usePlan } from "@/hooks/planner/usePlans";
import { useLastDefined } from "@/hooks/ui/useLastDefined";
import { canAddStops, STOP_LIMIT_MESSAGE } from "@/services/planner/plans";
import type { TripDay } from "@/services/trips/tripDays";
import { findPlan } from "@/stores/planner/planner";
import { showToast } from "@/stores/ui/toast";

interface PlanFrameProps {
  id: string;
  title: string;
  tripDay?: TripDay;
  onOpenSheet(sheet: PlanScreenSheet): void;
  onDeleted(): void;
}

/** Takes no stops, because new header actions re-render the whole stack, which an edit should not. */
const PlanFrame = memo(function PlanFrame({
  id,
  title,
  tripDay,
  onOpenSheet,
  onDeleted,
}: PlanFrameProps): ReactNode {
  const goBack = useGoBack();

  function openStopForm(): void {
    if (canAddStops(findPlan(id), 1)) onOpenSheet({ kind: "stop" });
    else showToast(STOP_LIMIT_MESSAGE);
  }

  async function requestDeletion(): Promise<void> {
    if (!(await confirmAndDeletePlan(id, title))) return;
    onDeleted();
    goBack();
  }

  return (
    <Screen
      title={tripDay?.trip.title ?? "일정"}
      actions={
        <>
          <IconButton
            icon="share"
            label="일정 공유"
            size={24}
            onPress={() => onOpenSheet({ kind: "share" })}
          />
          {!tripDay && (
            <IconButton icon="trash" label="일정 삭제" size={24} onPress={requestDeletion} />
          )}
        </>
      }
      footer={<Button icon="add" label="장소 추가" onPress={openStopForm} />}
    >
      {tripDay && <DayTabs currentDay={tripDay} />}
      <PlanContent id={id} onOpenSheet={onOpenSheet} />
    </Screen>
  );
});

export default function PlanScreen(): ReactNode {
  const plan = usePlan(useLocalSearchParams<{ id: string }>().id);
  const lastPlan = useLastDefined(plan);
  const [openSheet, setOpenSheet] = useState<PlanScreenSheet>();
  const [isClosing, setIsClosing] = useState(false);
  const startClosing = useCallback(() => setIsClosing(true), []);
  // A form stays open, with its input, when a sync deletes the plan.
  const sheetPlan = openSheet?.kind === "header" || openSheet?.kind === "stop" ? lastPlan : plan;

  return (
    <>
      {plan ? (
        <PlanFrame
          id={plan.id}
          title={plan.title}
          tripDay={plan.tripDay}
          onOpenSheet={setOpenSheet}
          onDeleted={startClosing}
        />
      ) : (
        <MissingPlanScreen isClosing={isClosing} />
      )}
      {openSheet && sheetPlan && (
        <PlanScreenSheets
          plan={sheetPlan}
          openSheet={openSheet}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
