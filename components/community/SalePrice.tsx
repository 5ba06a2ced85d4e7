import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { GAP } from "@/constants/spacing";
import { convertAmount } from "@/contract/rate";
import { useFeed } from "@/hooks/api/useFeed";
import { formatPrice } from "@/services/community/postFormat";
import { formatNumber } from "@/services/ui/format";

/** The price in yen and, once the phone has a rate, in won. */
export function SalePrice({ priceYen }: { priceYen: number }): ReactNode {
  const wonPerYen = useFeed("rate").value?.rate;
  return (
    <Inline gap={GAP.sm} wrap>
      <AppText variant="title" ink={priceYen === 0 ? "tint" : "text"}>
        {formatPrice(priceYen)}
      </AppText>
      {priceYen > 0 && !!wonPerYen && (
        <AppText variant="label" ink="muted">
          {`약 ${formatNumber(convertAmount(priceYen, "JPY", wonPerYen))}원`}
        </AppText>
      )}
    </Inline>
  );
}
