import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import type { NoticeLink } from "@/contract/notices";
import { useAccount } from "@/hooks/account/useAccount";

import { useMarkNoticesRead } from "./useMarkNoticesRead";

/** Marks the notices that open `link` as read when `query` loads its content, or finds it changed. */
export function useMarkViewedNoticesRead(link: NoticeLink, query: UseQueryResult): void {
  const memberId = useAccount()?.id;
  const markMutation = useMarkNoticesRead({ quiet: true });
  const markNoticesRead = useEffectEvent(() => markMutation.mutate({ body: link }));
  const content = query.isFetchedAfterMount ? query.data : undefined;
  useEffect(() => {
    if (memberId && content) markNoticesRead();
  }, [memberId, content]);
}
