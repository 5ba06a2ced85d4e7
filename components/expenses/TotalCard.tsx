import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Surface } from "@/components/ui/Surface";
import { formatMoney } from "@/contract/costFormat";
import type { Totals } from "@/contract/settlement";

export function TotalCard({ totals: { JPY, KRW } }: { totals: Totals }): ReactNode {
  const [mainTotal, otherTotal] = [
    KRW !== null && formatMoney(KRW, "KRW"),
    JPY !== null && formatMoney(JPY, "JPY"),
  ].filter(Boolean);
  return (
    <Surface style={{ gap: 0 }}>
      <AppText variant="caption" ink="muted">
        모두 합쳐
      </AppText>
      {mainTotal && (
        <AppText variant="figure" maxFontSizeMultiplier={1.3}>
          {mainTotal}
        </AppText>
      )}
      <AppText variant={otherTotal ? "heading" : "label"} ink="muted">
        {otherTotal ?? "환율을 받으면 엔과 원으로 모두 합쳐 드려요"}
      </AppText>
    </Surface>
  );
}
