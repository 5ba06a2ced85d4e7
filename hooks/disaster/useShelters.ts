import { useQuery } from "@tanstack/react-query";

import type { Shelter } from "@/contract/shelters";
import { useConnection } from "@/providers/ConnectionProvider";

import { createRefreshQuery, STORED_SHELTERS_QUERY } from "./shelterQueries";

export interface ShelterData {
  /** Undefined until a list has been read or downloaded. */
  items?: Shelter[];
  isLoading: boolean;
  hasSaveFailed: boolean;
  retry(): void;
}

/** Returns the stored list without waiting for the network, and revalidates it. */
export function useShelters(): ShelterData {
  const { api } = useConnection();
  const stored = useQuery(STORED_SHELTERS_QUERY);
  const refresh = useQuery(createRefreshQuery(api));
  const copy = refresh.data?.copy ?? stored.data;
  return {
    items: copy?.items,
    isLoading: !copy && (stored.isPending || refresh.isFetching),
    hasSaveFailed: refresh.data?.isSaved === false,
    retry: () => void refresh.refetch(),
  };
}
