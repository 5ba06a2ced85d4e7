import type { ReactNode } from "react";

import { ChoiceRows } from "@/components/ui/ChoiceRows";
import { Sheet } from "@/components/ui/Sheet";
import { POST_WARD_NAMES } from "@/content/postWards";

interface PostWardSheetProps {
  /** "" for no ward. */
  wardId: string;
  /** Labels the first row, which selects no ward. */
  emptyLabel: string;
  onPick(wardId: string): void;
  onClose(): void;
}

export function PostWardSheet({
  wardId,
  emptyLabel,
  onPick,
  onClose,
}: PostWardSheetProps): ReactNode {
  const labels: Record<string, string> = { "": emptyLabel, ...Object.fromEntries(POST_WARD_NAMES) };
  return (
    <Sheet title="거래 지역" onClose={onClose}>
      <ChoiceRows labels={labels} value={wardId} onChange={onPick} />
    </Sheet>
  );
}
