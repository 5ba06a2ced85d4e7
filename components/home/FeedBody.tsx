import type { UseQueryResult } from "@tanstack/react-query";
import type { PropsWithChildren, ReactNode } from "react";
import { RefreshControl } from "react-native";

import { ScrollBody } from "@/components/ui/ScrollBody";
import { FailureBanner } from "@/components/ui/States";
import { usePullToRefresh } from "@/hooks/ui/usePullToRefresh";

/** The scrolling body around a cached feed value, with pull to refresh and the refresh error. */
export function FeedBody({
  query,
  children,
}: PropsWithChildren<{ query: UseQueryResult }>): ReactNode {
  const refresh = usePullToRefresh(query.refetch);
  return (
    <ScrollBody keyboardDismissMode="on-drag" refreshControl={<RefreshControl {...refresh} />}>
      {query.isError && <FailureBanner error={query.error} onRetry={query.refetch} />}
      {children}
    </ScrollBody>
  );
}
