import { router } from "expo-router";
import type { ReactNode } from "react";

import { DueBadge } from "@/components/checklists/DueBadge";
import { Badge } from "@/components/ui/Badge";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { CHECKLIST_STEPS } from "@/content/checklists/lists";
import type { ChecklistStep } from "@/content/checklists/step";
import type { Guide } from "@/content/guides/guide";
import { useChecklistSettings } from "@/hooks/checklists/useChecklistSettings";
import { useIsStepDone } from "@/hooks/checklists/useIsStepDone";
import { useToday } from "@/hooks/ui/useToday";
import { getDueDate } from "@/services/checklists/checklists";

function StatusBadge({ step }: { step: ChecklistStep }): ReactNode {
  const isDone = useIsStepDone(step.id);
  const dueDate = getDueDate(step, useChecklistSettings(), useToday());
  if (isDone) return <Badge tone="success" label="완료했어요" />;
  return dueDate && <DueBadge dueDate={dueDate} />;
}

/** Links to the checklist steps that take their text from `guide`. */
export function ErrandSection({ guide }: { guide: Guide }): ReactNode {
  const steps = CHECKLIST_STEPS.filter((step) => step.guide === guide);
  if (steps.length === 0) return null;
  return (
    <Section title="체크리스트에서 챙기기">
      <RowGroup>
        {steps.map((step) => (
          <Row
            key={step.id}
            title={step.title}
            detail={step.summary}
            badge={<StatusBadge step={step} />}
            onPress={() => router.navigate(`/step/${step.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
