import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDebouncedCallback } from "use-debounce";

import { useWhenReachable } from "@/hooks/api/useWhenReachable";
import { useConnection } from "@/providers/ConnectionProvider";
import { isShelterRefreshDue } from "@/stores/disaster/shelterCopy";

import { createRefreshQuery } from "./shelterQueries";

/** Lets the first screen paint and load before the download starts. */
const PREFETCH_DELAY_MS = 3000;

/** Refreshes the stored shelter list daily, since the network may be down when it is needed. */
export function useShelterPrefetch(): void {
  const { api } = useConnection();
  const queryClient = useQueryClient();
  const schedulePrefetch = useDebouncedCallback(async () => {
    const isDue = await isShelterRefreshDue().catch(() => false);
    if (isDue) await queryClient.prefetchQuery(createRefreshQuery(api));
  }, PREFETCH_DELAY_MS);
  useWhenReachable(schedulePrefetch);
  useEffect(() => () => schedulePrefetch.cancel(), [schedulePrefetch]);
}
