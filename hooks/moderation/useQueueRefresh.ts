import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { getQueueCounts } from "@/contract/moderation";
import type { Pages } from "@/hooks/api/useApiPages";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { invalidateEndpoints } from "@/services/api/cache";

/** Refetches the queue counts after each fetch of `pages`, and `pages` when the counts change. */
export function useQueueRefresh(pages: Pages<unknown>): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    invalidateEndpoints(queryClient, [getQueueCounts]);
  }, [queryClient, pages.dataUpdatedAt]);

  const counts = useApiQuery(getQueueCounts, {}).data;
  const refetchPages = useEffectEvent(() => pages.refetch({ cancelRefetch: false }));
  useEffect(() => {
    void refetchPages();
  }, [counts]);
}
