import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { DueDateCard } from "@/components/checklists/DueDateCard";
import { LocationSection } from "@/components/checklists/LocationSection";
import { BringSection } from "@/components/guides/BringSection";
import { ContactSection } from "@/components/guides/ContactSection";
import { ShortcutGroup } from "@/components/navigation/ShortcutGroup";
import { SummaryCard } from "@/components/guides/SummaryCard";
import { UtteranceSection } from "@/components/guides/UtteranceSection";
import { ErrandWords } from "@/components/learn/ErrandWords";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { LinkRow } from "@/components/navigation/LinkRow";
import { AddToPlannerButton } from "@/components/planner/AddToPlannerButton";
import { Badge } from "@/components/ui/Badge";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Footnote } from "@/components/ui/Footnote";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SourceNote } from "@/components/ui/SourceNote";
import { SHORTCUTS } from "@/constants/shortcuts";
import { CHECKLIST_SOURCE, CHECKLIST_STEPS } from "@/content/checklists/lists";
import type { ChecklistStep } from "@/content/checklists/step";
import { useChecklistSettings } from "@/hooks/checklists/useChecklistSettings";
import { useIsStepDone } from "@/hooks/checklists/useIsStepDone";
import { useToday } from "@/hooks/ui/useToday";
import { getDueDate } from "@/services/checklists/checklists";
import { formatClosureNotice } from "@/services/checklists/officeClosure";
import { getStepDateWindow } from "@/services/checklists/stepDateWindow";
import { getUtterances } from "@/services/guides/utterances";
import { createChecklistStop } from "@/services/planner/stopDrafts";
import { setTick } from "@/stores/checklists/checklists";

function StepDetail({ step }: { step: ChecklistStep }): ReactNode {
  const settings = useChecklistSettings();
  const isDone = useIsStepDone(step.id);
  const today = useToday();
  const dueDate = getDueDate(step, settings, today);
  const isAtOffice = typeof step.where === "string";

  return (
    <Screen
      title={step.title}
      footer={
        <ButtonRow>
          <AddToPlannerButton
            kind="soft"
            stop={createChecklistStop(step, settings.ward_id)}
            dateWindow={getStepDateWindow(step, settings, today)}
          />
          <Button
            kind={isDone ? "neutral" : "filled"}
            label={isDone ? "완료 취소" : "완료"}
            onPress={() => setTick(step.id, !isDone)}
          />
        </ButtonRow>
      }
    >
      <ScrollBody>
        <SummaryCard
          summary={step.summary}
          detail={step.detail}
          badge={isDone && <Badge tone="success" label="완료했어요" />}
        />
        <DueDateCard step={step} dueDate={dueDate} isDone={isDone} />
        {dueDate?.isLegal && !isDone && (
          <Banner tone="warning" message={formatClosureNotice(step.where, dueDate.date, today)} />
        )}
        {(step.guide || step.shortcutIds) && (
          <RowGroup>
            {step.guide && (
              <LinkRow
                {...SHORTCUTS.guides}
                title="가이드에서 자세히 보기"
                detail={step.guide.title}
                href={`/guides/${step.guide.id}`}
              />
            )}
            {step.shortcutIds?.map((id) => (
              <LinkRow key={id} {...SHORTCUTS[id]} />
            ))}
          </RowGroup>
        )}
        <BringSection items={step.bring}>
          {isAtOffice && (
            <Footnote>
              재류 자격이나 가족 상황에 따라 창구에서 서류를 더 달라고 할 수 있어요.
            </Footnote>
          )}
        </BringSection>
        <LocationSection where={step.where} />
        <ContactSection helplines={step.helplines} />
        <UtteranceSection utterances={getUtterances(step)} />
        <ErrandWords stepId={step.id} />
        <ShortcutGroup ids={["ask"]} />
        {step.sources?.map((source) => (
          <SourceNote key={source.name} source={source} />
        ))}
        {!step.guide && <SourceNote source={CHECKLIST_SOURCE} />}
      </ScrollBody>
    </Screen>
  );
}

export default function StepScreen(): ReactNode {
  const { id } = useLocalSearchParams();
  const step = CHECKLIST_STEPS.find((candidate) => candidate.id === id);
  return step ? <StepDetail step={step} /> : <NotFoundScreen />;
}
