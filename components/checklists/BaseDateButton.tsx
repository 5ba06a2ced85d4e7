import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Calendar } from "@/components/ui/Calendar";
import { Footnote } from "@/components/ui/Footnote";
import { Sheet } from "@/components/ui/Sheet";
import type { JapanDate } from "@/contract/japanTime";
import { BASE_DATE_LABELS, type BaseDateKind } from "@/services/checklists/checklists";
import { formatDate } from "@/services/ui/format";
import { useChecklistSettingsStore } from "@/stores/checklists/checklists";

const HINTS: Record<BaseDateKind, string> = {
  move_in: "일본 집에 들어간 날을 고르면 신고 기한까지 남은 날을 세어 드려요.",
  departure: "일본을 떠나는 날을 고르면 언제까지 무엇을 할지 알려 드려요.",
};

/** Shows the move-in or departure date, and opens a calendar to set or clear it. */
export function BaseDateButton({ kind }: { kind: BaseDateKind }): ReactNode {
  const date = useChecklistSettingsStore((state) => state[kind]);
  const [isPicking, setIsPicking] = useState(false);
  const label = BASE_DATE_LABELS[kind];
  const prompt = `${label} 정하기`;

  function saveDate(nextDate: JapanDate | null): void {
    useChecklistSettingsStore.setState({ [kind]: nextDate });
    setIsPicking(false);
  }

  return (
    <>
      <Button
        kind="plain"
        small
        label={date ? `${label} ${formatDate(date)}` : prompt}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet title={prompt} onClose={() => setIsPicking(false)}>
          <Footnote>{HINTS[kind]}</Footnote>
          <Calendar value={date} onChange={saveDate} />
          {date && <Button kind="neutral" label="날짜 지우기" onPress={() => saveDate(null)} />}
        </Sheet>
      )}
    </>
  );
}
