import type { ReactNode } from "react";

import { Chip } from "@/components/ui/Chip";
import { Inline } from "@/components/ui/Inline";
import { GAP } from "@/constants/spacing";
import { EXPENSE_LIMITS } from "@/contract/expenses";
import type { Traveler } from "@/services/expenses/ledger";
import { showToast } from "@/stores/ui/toast";

interface TravelerChipsProps {
  travelers: Traveler[];
  /** Without `traveler`, the form adds one. */
  onOpenForm(traveler?: Traveler): void;
}

export function TravelerChips({ travelers, onOpenForm }: TravelerChipsProps): ReactNode {
  function startAdding(): void {
    const limit = EXPENSE_LIMITS.travelersPerParent;
    if (travelers.length < limit) onOpenForm();
    else showToast(`일행은 나를 포함해 ${limit}명까지 넣을 수 있어요`);
  }

  return (
    <Inline wrap gap={GAP.sm}>
      {travelers.map((traveler) => (
        <Chip
          key={traveler.id}
          icon="person"
          label={traveler.name}
          onPress={() => onOpenForm(traveler)}
        />
      ))}
      <Chip icon="add" label="일행 추가" onPress={startAdding} />
    </Inline>
  );
}
