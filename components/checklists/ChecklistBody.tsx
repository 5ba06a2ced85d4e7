import type { ReactNode } from "react";

import { ShortcutGroup } from "@/components/navigation/ShortcutGroup";
import { SyncNote } from "@/components/planner/SyncNote";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Footnote } from "@/components/ui/Footnote";
import { Inline } from "@/components/ui/Inline";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { SourceNote } from "@/components/ui/SourceNote";
import { Surface } from "@/components/ui/Surface";
import {
  type Checklist,
  CHECKLIST_NOTE,
  CHECKLIST_SOURCE,
  CHECKLISTS,
} from "@/content/checklists/lists";
import { useChecklistSettings } from "@/hooks/checklists/useChecklistSettings";
import { useDoneStepIds } from "@/hooks/checklists/useDoneStepIds";
import { useToday } from "@/hooks/ui/useToday";
import { countDoneSteps } from "@/services/checklists/checklists";
import { useTickStore } from "@/stores/checklists/checklists";

import { BaseDateButton, BaseDateHint } from "./BaseDateButton";
import { StepRow } from "./StepRow";

/** The progress card and the steps of `checklist`, grouped by stage. Render it in a ScrollBody. */
export function ChecklistBody({ checklist }: { checklist: Checklist }): ReactNode {
  const { title, steps, countsFrom } = checklist;
  const today = useToday();
  const settings = useChecklistSettings();
  const doneStepIds = useDoneStepIds();
  const isSynced = useTickStore(({ ticks }) => ticks.every(({ edit }) => !edit));
  const doneCount = countDoneSteps(checklist, doneStepIds);
  const stages = [...new Set(steps.map(({ stage }) => stage))];

  return (
    <>
      <Surface>
        <Inline spread wrap>
          <AppText variant="figure">
            {doneCount}
            <AppText variant="label" ink="muted">{` / ${steps.length}`}</AppText>
          </AppText>
          {countsFrom && <BaseDateButton kind={countsFrom} />}
        </Inline>
        <ProgressBar label={`${title} 진행률`} done={doneCount} total={steps.length} />
      </Surface>
      {countsFrom && <BaseDateHint kind={countsFrom} />}
      {checklist !== CHECKLISTS.traveler && <ShortcutGroup ids={["deadlines"]} />}
      {stages.map((stage) => (
        <Section key={stage} title={stage}>
          <RowGroup>
            {steps
              .filter((step) => step.stage === stage)
              .map((step) => (
                <StepRow
                  key={step.id}
                  step={step}
                  isDone={doneStepIds.has(step.id)}
                  baseDates={settings}
                  today={today}
                />
              ))}
          </RowGroup>
        </Section>
      ))}
      {doneCount === steps.length && (
        <Banner tone="success" icon="checkCircle" message="모두 마쳤어요. 수고 많으셨어요!" />
      )}
      <SyncNote isSynced={isSynced} />
      <Footnote>{CHECKLIST_NOTE}</Footnote>
      <SourceNote source={CHECKLIST_SOURCE} />
    </>
  );
}
