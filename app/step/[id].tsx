import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { DueDateCard } from "@/components/checklists/DueDateCard";
import { LocationSection } from "@/components/checklists/LocationSection";
import { UtteranceRow } from "@/components/learn/UtteranceRow";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { LinkRow } from "@/components/navigation/LinkRow";
import { AddToPlannerButton } from "@/components/planner/AddToPlannerButton";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { SourceNote } from "@/components/ui/SourceNote";
import { Surface } from "@/components/ui/Surface";
import { SHORTCUTS } from "@/constants/shortcuts";
import { GAP } from "@/constants/spacing";
import { CHECKLIST_NOTE, CHECKLIST_SOURCE, CHECKLIST_STEPS } from "@/content/checklists/lists";
import type { ChecklistStep } from "@/content/checklists/step";
import { useChecklistSettings } from "@/hooks/checklists/useChecklistSettings";
import { useDoneStepIds } from "@/hooks/checklists/useDoneStepIds";
import { useToday } from "@/hooks/ui/useToday";
import { getDueDate, getStepSentences } from "@/services/checklists/checklists";
import { getStepDateWindow } from "@/services/checklists/stepDateWindow";
import { createChecklistStop } from "@/services/planner/stopDrafts";
import { setTick } from "@/stores/checklists/checklists";

function StepDetail({ step }: { step: ChecklistStep }): ReactNode {
  const settings = useChecklistSettings();
  const isDone = useDoneStepIds().has(step.id);
  const dueDate = getDueDate(step, settings, useToday());
  const sentences = getStepSentences(step);

  return (
    <Screen
      title={step.stage}
      footer={
        <Inline gap={GAP.sm}>
          <AddToPlannerButton
            kind="soft"
            stop={createChecklistStop(step, settings.ward_id)}
            dateWindow={getStepDateWindow(step, settings)}
            style={styles.action}
          />
          <Button
            kind={isDone ? "neutral" : "filled"}
            label={isDone ? "완료 취소" : "완료"}
            onPress={() => setTick(step.id, !isDone)}
            style={styles.action}
          />
        </Inline>
      }
    >
      <ScrollBody>
        <Surface>
          <Inline wrap>
            <AppText variant="title" role="heading" style={styles.title}>
              {step.title}
            </AppText>
            {isDone && <Badge tone="success" label="완료했어요" />}
          </Inline>
          <AppText variant="prose" selectable>
            {step.detail}
          </AppText>
        </Surface>
        <DueDateCard step={step} dueDate={dueDate} isDone={isDone} />
        {step.shortcutIds && (
          <RowGroup>
            {step.shortcutIds.map((id) => (
              <LinkRow key={id} {...SHORTCUTS[id]} />
            ))}
          </RowGroup>
        )}
        {step.bring.length > 0 && (
          <Section title="준비물">
            <RowGroup>
              {step.bring.map((item) => (
                <Row
                  key={item}
                  title={item}
                  leading={<Icon name="document" size={20} ink="muted" />}
                />
              ))}
            </RowGroup>
            <Footnote>{CHECKLIST_NOTE}</Footnote>
          </Section>
        )}
        <LocationSection step={step} />
        {sentences.length > 0 && (
          <Section title="창구에서 할 말">
            <RowGroup>
              {sentences.map((sentence) => (
                <UtteranceRow key={sentence.id} utterance={sentence} />
              ))}
            </RowGroup>
          </Section>
        )}
        <RowGroup>
          <LinkRow {...SHORTCUTS.ask} />
        </RowGroup>
        {(step.guide?.sources ?? [CHECKLIST_SOURCE]).map((source) => (
          <SourceNote key={source.name} source={source} />
        ))}
      </ScrollBody>
    </Screen>
  );
}

export default function StepScreen(): ReactNode {
  const { id } = useLocalSearchParams();
  const step = CHECKLIST_STEPS.find((candidate) => candidate.id === id);
  return step ? <StepDetail step={step} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: GAP.md },
});
