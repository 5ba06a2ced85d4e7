import { router } from "expo-router";
import type { ReactNode } from "react";

import { SyncNote } from "@/components/planner/SyncNote";
import { TickFirstSyncBanner } from "@/components/sync/FirstSyncBanner";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { IconButton } from "@/components/ui/IconButton";
import { Inline } from "@/components/ui/Inline";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { SourceNote } from "@/components/ui/SourceNote";
import { Surface } from "@/components/ui/Surface";
import { SHORTCUTS } from "@/constants/shortcuts";
import { type Checklist, CHECKLIST_SOURCE, CHECKLISTS } from "@/content/checklists/lists";
import { useChecklistSettings } from "@/hooks/checklists/useChecklistSettings";
import { useDoneStepIds } from "@/hooks/checklists/useDoneStepIds";
import { useToday } from "@/hooks/ui/useToday";
import { countDoneSteps } from "@/services/checklists/checklists";
import { useTickStore } from "@/stores/checklists/checklists";
import { selectEntries, useRecordStore } from "@/stores/sync/recordStore";

import { BaseDateButton, BaseDateHint } from "./BaseDateButton";
import { StepRow } from "./StepRow";

const DEADLINES_BUTTON = (
  <IconButton
    icon="bell"
    label={SHORTCUTS.deadlines.title}
    onPress={() => router.navigate(SHORTCUTS.deadlines.href)}
  />
);

function ChecklistSyncNote(): ReactNode {
  const areTicksSynced = useTickStore(({ ticks }) => ticks.every(({ edit }) => !edit));
  const areSettingsSynced = useRecordStore((state) =>
    selectEntries(state, "checklist_settings").every(({ pending }) => !pending),
  );
  const hasRefusal = useTickStore(({ ticks }) => ticks.some(({ isRefused }) => isRefused));
  return <SyncNote isSynced={areTicksSynced && areSettingsSynced} hasRefusal={hasRefusal} />;
}

function ProgressCard({ checklist }: { checklist: Checklist }): ReactNode {
  const { steps, countsFrom } = checklist;
  const doneCount = countDoneSteps(checklist, useDoneStepIds());
  return (
    <Surface>
      <Inline spread wrap>
        <AppText variant="figure">
          {doneCount}
          <AppText variant="label" ink="muted">{` / ${steps.length}`}</AppText>
        </AppText>
        {countsFrom && <BaseDateButton kind={countsFrom} />}
      </Inline>
      <ProgressBar label={`${checklist.title} 진행률`} done={doneCount} total={steps.length} />
    </Surface>
  );
}

function CompletionBanner({ checklist }: { checklist: Checklist }): ReactNode {
  const doneCount = countDoneSteps(checklist, useDoneStepIds());
  if (doneCount < checklist.steps.length) return null;
  return <Banner tone="success" icon="checkCircle" message="모두 마쳤어요. 수고 많으셨어요!" />;
}

interface ChecklistScreenProps {
  title: string;
  checklist: Checklist;
  /** Precedes the progress card. */
  header?: ReactNode;
}

/** The progress card and the steps of `checklist`, grouped by stage. A tick does not re-render it. */
export function ChecklistScreen({ title, checklist, header }: ChecklistScreenProps): ReactNode {
  const { steps, countsFrom } = checklist;
  const today = useToday();
  const settings = useChecklistSettings();
  const stages = [...new Set(steps.map(({ stage }) => stage))];

  return (
    <Screen title={title} actions={checklist !== CHECKLISTS.traveler && DEADLINES_BUTTON}>
      <ScrollBody>
        {header}
        <TickFirstSyncBanner />
        <ProgressCard checklist={checklist} />
        {countsFrom && <BaseDateHint kind={countsFrom} />}
        {stages.map((stage) => (
          <Section key={stage} title={stage}>
            <RowGroup>
              {steps
                .filter((step) => step.stage === stage)
                .map((step) => (
                  <StepRow key={step.id} step={step} baseDates={settings} today={today} />
                ))}
            </RowGroup>
          </Section>
        ))}
        <CompletionBanner checklist={checklist} />
        <ChecklistSyncNote />
        <SourceNote source={CHECKLIST_SOURCE} />
      </ScrollBody>
    </Screen>
  );
}
