import { useRouter } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Inline } from "@/components/ui/Inline";
import { Row } from "@/components/ui/Row";
import { Tick } from "@/components/ui/Tick";
import { Touchable } from "@/components/ui/Touchable";
import { GAP } from "@/constants/spacing";
import type { ChecklistStep } from "@/content/checklists/step";
import type { JapanDate } from "@/contract/japanTime";
import { useIsStepDone } from "@/hooks/checklists/useIsStepDone";
import { type BaseDates, getDueDate } from "@/services/checklists/checklists";
import { formatClosureNotice } from "@/services/checklists/officeClosure";
import { setTick } from "@/stores/checklists/checklists";

import { DueBadge } from "./DueBadge";

interface StepRowProps {
  step: ChecklistStep;
  baseDates: BaseDates;
  today: JapanDate;
}

function StepCheckbox({ step, baseDates, today }: StepRowProps): ReactNode {
  const isDone = useIsStepDone(step.id);
  const dueDate = getDueDate(step, baseDates, today);
  const closureNotice =
    dueDate?.isLegal && !isDone && formatClosureNotice(step.where, dueDate.date, today);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      onPress={() => setTick(step.id, !isDone)}
      style={styles.checkbox}
    >
      <Row
        title={step.title}
        detail={closureNotice ? `${step.summary}\n${closureNotice}` : step.summary}
        leading={<Tick isOn={isDone} />}
        badge={dueDate && !isDone && <DueBadge dueDate={dueDate} />}
      />
    </Touchable>
  );
}

/** A tap on the row toggles the step. The button at its end opens the step's detail. */
export const StepRow = memo(function StepRow({ step, baseDates, today }: StepRowProps): ReactNode {
  const router = useRouter();
  return (
    <Inline gap={0} style={styles.row}>
      <StepCheckbox step={step} baseDates={baseDates} today={today} />
      <IconButton
        icon="info"
        size={22}
        label={`${step.title} 자세히`}
        onPress={() => router.navigate(`/step/${step.id}`)}
      />
    </Inline>
  );
});

const styles = StyleSheet.create({
  row: { paddingRight: GAP.sm },
  checkbox: { flex: 1, marginRight: -GAP.md },
});
