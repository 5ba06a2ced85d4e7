import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Surface } from "@/components/ui/Surface";
import { formatMoney } from "@/contract/costFormat";
import type { Totals } from "@/contract/settlement";

export function TotalCard({ totals: { JPY, KRW } }: { totals: Totals }): ReactNode {
  return (
    <Surface style={{ gap: 0 }}>
      <AppText variant="caption" ink="muted">
        모두 합쳐
      </AppText>
      {KRW !== null && (
        <AppText variant="figure" maxFontSizeMultiplier={1.3}>
          {formatMoney(KRW, "KRW")}
        </AppText>
      )}
      {JPY !== null && (
        <AppText variant="heading" ink="muted">
          {formatMoney(JPY, "JPY")}
        </AppText>
      )}
      {(JPY === null || KRW === null) && (
        <AppText variant="label" ink="muted">
          환율을 받으면 엔과 원으로 모두 합쳐 드려요
        </AppText>
      )}
    </Surface>
  );
}
