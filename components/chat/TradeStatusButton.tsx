import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import type { IconName } from "@/constants/icons";
import { type Post, TRADE_STATUSES, type TradeStatus } from "@/contract/posts";
import { useSetTradeStatus } from "@/hooks/community/useSetTradeStatus";
import { formatTradeStatusChange } from "@/services/community/postFormat";
import { showMenu } from "@/stores/ui/dialogs";

const STATUS_ICONS: Record<TradeStatus, IconName> = {
  open: "tag",
  reserved: "clock",
  sold: "checkCircle",
};

/** Lets the seller change the status of a sale without leaving the chat. */
export function TradeStatusButton({ post }: { post: Post }): ReactNode {
  const setTradeStatus = useSetTradeStatus(post);
  const choices = TRADE_STATUSES.filter((status) => status !== post.trade_status).map((status) => ({
    label: `${formatTradeStatusChange(status, post.price_yen)} 바꾸기`,
    icon: STATUS_ICONS[status],
    onPress: () => setTradeStatus(status),
  }));
  return (
    <Button kind="soft" small label="상태 변경" onPress={() => showMenu("거래 상태", choices)} />
  );
}
