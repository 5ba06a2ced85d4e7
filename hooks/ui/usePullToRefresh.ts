import { useState } from "react";

/** Props for a refresh control that spins only for a pull, not for a refetch in the background. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refetch().finally(() => setRefreshing(false));
    },
  };
}
