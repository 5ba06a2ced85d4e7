import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { SHORTCUTS } from "@/constants/shortcuts";
import { type Checklist, CHECKLISTS } from "@/content/checklists/lists";
import { useDoneStepIds } from "@/hooks/checklists/useDoneStepIds";
import { useNextPlan } from "@/hooks/planner/usePlans";
import { useSettlementList } from "@/hooks/checklists/useSettlementList";
import { countDoneSteps } from "@/services/checklists/checklists";
import { formatDate, joinDetails } from "@/services/ui/format";

/** The My tab's links to the planner and the checklists. */
export function PlanningSection(): ReactNode {
  const nextPlan = useNextPlan();
  const doneStepIds = useDoneStepIds();
  const { listId, shortcut } = useSettlementList();

  function formatProgress(checklist: Checklist): string | undefined {
    const doneCount = countDoneSteps(checklist, doneStepIds);
    return doneCount > 0 ? `${checklist.steps.length}개 중 ${doneCount}개 완료` : undefined;
  }

  return (
    <Section title="일정과 준비">
      <RowGroup>
        <LinkRow
          title="내 일정"
          detail={
            nextPlan
              ? joinDetails(formatDate(nextPlan.date), nextPlan.title)
              : "여행이나 하루 일정을 짜 보세요"
          }
          icon="calendar"
          hue="orange"
          href="/planner"
          small
        />
        <LinkRow
          {...shortcut}
          detail={formatProgress(CHECKLISTS[listId]) ?? shortcut.detail}
          small
        />
        <LinkRow
          {...SHORTCUTS.leaving}
          detail={formatProgress(CHECKLISTS.leaving) ?? SHORTCUTS.leaving.detail}
          small
        />
      </RowGroup>
    </Section>
  );
}
