import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { type Post, TRADE_STATUSES, updatePost } from "@/contract/posts";
import { usePostMutation } from "@/hooks/community/usePostMutation";
import { patchItem } from "@/services/api/cacheUpdates";
import { POST_QUERIES } from "@/services/api/queryGroups";
import { showMenu } from "@/stores/ui/dialogs";

/** Lets the seller change the status of a sale without leaving the chat. */
export function TradeStatusButton({ post }: { post: Post }): ReactNode {
  const { id } = post;
  const updateMutation = usePostMutation(updatePost, {
    optimisticUpdate: ({ body }) =>
      patchItem(POST_QUERIES, id, { trade_status: body.trade_status }),
  });
  const noun = post.price_yen === 0 ? "나눔" : "판매";
  const options = {
    open: { label: `${noun} 중`, icon: "tag" },
    reserved: { label: "예약중", icon: "clock" },
    sold: { label: `${noun} 완료`, icon: "checkCircle" },
  } as const;
  const choices = TRADE_STATUSES.filter((status) => status !== post.trade_status).map((status) => ({
    ...options[status],
    onPress: () => updateMutation.mutate({ params: { id }, body: { trade_status: status } }),
  }));

  return (
    <Button
      kind="soft"
      small
      label="상태 변경"
      onPress={() => showMenu("거래 상태 바꾸기", choices)}
    />
  );
}
