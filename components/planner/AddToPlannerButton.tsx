import { type ComponentProps, type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import type { DateWindow } from "@/services/planner/dateWindow";
import type { StopDraft } from "@/services/planner/stopDrafts";

import { PlanPicker } from "./PlanPicker";

type ButtonAppearance = Pick<ComponentProps<typeof Button>, "kind" | "style">;

interface AddToPlannerButtonProps extends ButtonAppearance {
  stop: StopDraft;
  /** Sets the date suggested for a new plan, and warns of a plan outside it. */
  dateWindow?: DateWindow;
}

/** Adds `stop` (a place, festival or checklist step) to a chosen plan or to a new one. */
export function AddToPlannerButton({
  stop,
  dateWindow,
  ...appearance
}: AddToPlannerButtonProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Button
        {...appearance}
        icon="calendar"
        label="내 일정에 담기"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PlanPicker
          title={stop.name}
          stops={[stop]}
          dateWindow={dateWindow}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
