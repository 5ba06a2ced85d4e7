import { type ReactNode, useState } from "react";

import { Chip } from "@/components/ui/Chip";
import { Inline } from "@/components/ui/Inline";
import { GAP } from "@/constants/spacing";
import { EXPENSE_LIMITS } from "@/contract/expenses";
import type { Ledger, Traveler } from "@/services/expenses/ledger";
import { showToast } from "@/stores/ui/toast";

import { TravelerSheet } from "./TravelerSheet";

export function TravelerChips({ ledger }: { ledger: Ledger }): ReactNode {
  const [sheet, setSheet] = useState<{ traveler?: Traveler }>();

  function startAdding(): void {
    const limit = EXPENSE_LIMITS.travelersPerParent;
    if (ledger.travelers.length < limit) setSheet({});
    else showToast(`일행은 나를 포함해 ${limit}명까지 넣을 수 있어요`);
  }

  return (
    <Inline wrap gap={GAP.sm}>
      {ledger.travelers.map((traveler) => (
        <Chip
          key={traveler.id}
          icon="person"
          label={traveler.name}
          onPress={() => setSheet({ traveler })}
        />
      ))}
      <Chip icon="add" label="일행 추가" onPress={startAdding} />
      {sheet && (
        <TravelerSheet
          ledger={ledger}
          traveler={sheet.traveler}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Inline>
  );
}
