import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { mondayOf } from "@/contract/japanTime";
import {
  getPreviousRanking,
  getRanking,
  type PreviousRanking,
  type Ranking,
} from "@/contract/study";
import { getQueryKey } from "@/services/api/cache";
import { useStudyStore } from "@/stores/learn/study";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useToday } from "@/hooks/ui/useToday";

export type RankingWeek = "current" | "previous";

/** The ranking of `week`, refetched when attempts sync and when the date changes. */
export function useRanking(
  week: RankingWeek = "current",
): UseQueryResult<Ranking & Partial<PreviousRanking>> {
  const queryClient = useQueryClient();
  const revision = useStudyStore((state) => state.revision);
  const today = useToday();
  const endpoint = week === "current" ? getRanking : getPreviousRanking;
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: getQueryKey(endpoint) });
  }, [queryClient, endpoint, revision, today]);
  // `weekStart` is not sent. It keys the cache, so that an earlier week's ranking is never shown.
  return useApiQuery(endpoint, { weekStart: mondayOf(today) });
}
