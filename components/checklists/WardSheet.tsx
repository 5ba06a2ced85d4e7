import type { ReactNode } from "react";

import { ChoiceRows } from "@/components/ui/ChoiceRows";
import { Footnote } from "@/components/ui/Footnote";
import { Sheet } from "@/components/ui/Sheet";
import { WARDS } from "@/content/wards";
import { useChecklistSettings } from "@/hooks/checklists/useChecklistSettings";
import { saveChecklistSettings } from "@/stores/checklists/settings";

const WARD_LABELS: Record<string, string> = Object.fromEntries(
  WARDS.map(({ id, name_ko }) => [id, name_ko]),
);

/** Saves the ward that the user lives in. */
export function WardSheet({ onClose }: { onClose(): void }): ReactNode {
  const wardId = useChecklistSettings().ward_id;

  function selectWard(selectedWardId: string): void {
    saveChecklistSettings({ ward_id: selectedWardId });
    onClose();
  }

  return (
    <Sheet title="어느 구에 살고 있나요?" onClose={onClose}>
      <Footnote>오사카시 밖에 산다면 그 지역의 시청으로 가세요.</Footnote>
      <ChoiceRows labels={WARD_LABELS} value={wardId} onChange={selectWard} />
    </Sheet>
  );
}
