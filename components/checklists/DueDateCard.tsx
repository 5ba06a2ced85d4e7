import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import type { ChecklistStep } from "@/content/checklists/step";
import { BASE_DATE_LABELS, type DueDate } from "@/services/checklists/checklists";
import { formatDay } from "@/services/ui/format";

import { BaseDateButton } from "./BaseDateButton";
import { DueBadge } from "./DueBadge";

interface DueDateCardProps {
  step: ChecklistStep;
  /** Null until the step's base date is set. */
  dueDate: DueDate | null;
  isDone: boolean;
}

export function DueDateCard({ step, dueDate, isDone }: DueDateCardProps): ReactNode {
  if (!step.due) return null;
  const kind = step.due.from;
  return (
    <Surface style={styles.card}>
      <Inline spread wrap>
        <AppText variant="label" ink="muted">
          {step.due.legal ? "법으로 정한 기한" : "권장하는 날짜"}
        </AppText>
        <BaseDateButton kind={kind} />
      </Inline>
      {dueDate ? (
        <Inline wrap>
          <AppText variant="heading">{`${formatDay(dueDate.date)}까지`}</AppText>
          {dueDate.isLegal && !isDone && <DueBadge dueDate={dueDate} />}
        </Inline>
      ) : (
        <AppText>{`${BASE_DATE_LABELS[kind]}을 정하면 날짜를 계산해 드려요`}</AppText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: GAP.xs },
});
