import { memo, type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import type { BaseDateKind } from "@/content/checklists/step";
import type { JapanDate } from "@/contract/japanTime";
import { useChecklistSettings } from "@/hooks/checklists/useChecklistSettings";
import { useToday } from "@/hooks/ui/useToday";
import { useDevice } from "@/providers/DeviceContext";
import { BASE_DATE_LABELS } from "@/services/checklists/checklists";
import { formatDate } from "@/services/ui/format";
import { saveChecklistSettings } from "@/stores/checklists/settings";
import { showMenu } from "@/stores/ui/dialogs";

const HINTS: Record<BaseDateKind, string> = {
  move_in: "일본 집에 들어간 날을 고르면 신고 기한까지 남은 날을 세어 드려요.",
  departure: "일본을 떠나는 날을 고르면 언제까지 무엇을 할지 알려 드려요.",
};

/** Explains the move-in or departure date until it is set. */
export function BaseDateHint({ kind }: { kind: BaseDateKind }): ReactNode {
  const date = useChecklistSettings()[kind];
  return !date && <Footnote>{HINTS[kind]}</Footnote>;
}

/** Shows the move-in or departure date, and opens a calendar to set or clear it. */
export const BaseDateButton = memo(function BaseDateButton({
  kind,
}: {
  kind: BaseDateKind;
}): ReactNode {
  const date = useChecklistSettings()[kind];
  const { DatePicker } = useDevice().controls;
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const label = BASE_DATE_LABELS[kind];
  const prompt = `${label} 정하기`;

  function saveDate(nextDate: JapanDate | null): void {
    saveChecklistSettings({ [kind]: nextDate });
    setIsPicking(false);
  }

  function showDateMenu(): void {
    showMenu(label, [
      { label: "날짜 바꾸기", icon: "calendar", onPress: () => setIsPicking(true) },
      { label: "날짜 지우기", icon: "trash", destructive: true, onPress: () => saveDate(null) },
    ]);
  }

  return (
    <>
      <Button
        kind="plain"
        small
        label={date ? `${label} ${formatDate(date)}` : prompt}
        onPress={date ? showDateMenu : () => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          title={prompt}
          initialValue={date ?? today}
          onPick={saveDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
});
