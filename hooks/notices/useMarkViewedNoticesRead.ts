import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";

import type { NoticeLink } from "@/contract/notices";
import { useAccount } from "@/hooks/account/useAccount";

import { useMarkNoticesRead } from "./useMarkNoticesRead";

/**
 * Marks the notices that open `link` as read when `query` loads its content, or finds it changed.
 * A notice that is newer than the fetch stays unread, since the screen does not show its subject.
 */
export function useMarkViewedNoticesRead(link: NoticeLink, query: UseQueryResult): void {
  const memberId = useAccount()?.id;
  const markMutation = useMarkNoticesRead({ quiet: true });
  const fetchStartTime = useRef(0);
  const { isFetching } = query;
  useEffect(() => {
    if (isFetching) fetchStartTime.current = performance.now();
  }, [isFetching]);

  const markNoticesRead = useEffectEvent(() => {
    const min_age_ms = Math.floor(performance.now() - fetchStartTime.current);
    markMutation.mutate({ body: { ...link, min_age_ms } });
  });
  const content = query.isFetchedAfterMount ? query.data : undefined;
  useEffect(() => {
    if (memberId && content) markNoticesRead();
  }, [memberId, content]);
}
