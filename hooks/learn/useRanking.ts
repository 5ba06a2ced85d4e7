import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { mondayOf } from "@/contract/japanTime";
import { getRanking, type Ranking } from "@/contract/study";
import { getQueryKey } from "@/services/api/cache";
import { useStudyStore } from "@/stores/learn/study";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useToday } from "@/hooks/ui/useToday";

/** This week's ranking, refetched when attempts sync and when a new week starts. */
export function useRanking(): UseQueryResult<Ranking> {
  const queryClient = useQueryClient();
  const revision = useStudyStore((state) => state.revision);
  const weekStart = mondayOf(useToday());
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: getQueryKey(getRanking) });
  }, [queryClient, revision]);
  // `weekStart` is not sent. It keys the cache, so that an earlier week's ranking is never shown.
  return useApiQuery(getRanking, { weekStart });
}
