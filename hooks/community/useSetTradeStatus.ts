import { type PostSummary, type TradeStatus, updatePost } from "@/contract/posts";
import { patchItem } from "@/services/api/cacheUpdates";
import { POST_QUERIES } from "@/services/api/queryGroups";
import { formatTradeStatusChange } from "@/services/community/postFormat";
import { showToast } from "@/stores/ui/toast";

import { usePostMutation } from "./usePostMutation";

/** Returns a function with which a seller marks `sale` open, reserved or sold. */
export function useSetTradeStatus(sale: Pick<PostSummary, "id">): (status: TradeStatus) => void {
  const updateMutation = usePostMutation(updatePost, {
    optimisticUpdate: ({ body }) =>
      patchItem(POST_QUERIES, sale.id, { trade_status: body.trade_status }),
    onSuccess({ trade_status, price_yen }) {
      if (trade_status) showToast(`${formatTradeStatusChange(trade_status, price_yen)} 바꿨어요`);
    },
  });
  return (trade_status) =>
    updateMutation.mutate({ params: { id: sale.id }, body: { trade_status } });
}
