import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import type { Post, TradeStatus } from "@/contract/posts";
import { useSetTradeStatus } from "@/hooks/community/useSetTradeStatus";
import { formatTradeStatusChange } from "@/services/community/postFormat";

/** The usual next step comes first. */
const NEXT_STATUSES: Record<TradeStatus, TradeStatus[]> = {
  open: ["reserved", "sold"],
  reserved: ["sold", "open"],
  sold: ["open"],
};

/** The seller's buttons that change `trade_status`. */
export function SaleActions({ sale }: { sale: Post }): ReactNode {
  const setTradeStatus = useSetTradeStatus(sale);
  if (!sale.trade_status) return null;
  return NEXT_STATUSES[sale.trade_status].map((status, index) => (
    <Button
      key={status}
      kind={index === 0 && status !== "open" ? "soft" : "neutral"}
      small
      label={`${formatTradeStatusChange(status, sale.price_yen)} 바꾸기`}
      onPress={() => setTradeStatus(status)}
    />
  ));
}
