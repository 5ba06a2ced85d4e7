import { type QueryFunctionContext, queryOptions } from "@tanstack/react-query";

import type { Api } from "@/services/api/client";
import {
  fetchShelterCopy,
  readShelterCopy,
  saveShelterCopy,
  type ShelterCopy,
} from "@/stores/disaster/shelterCopy";

interface Refresh {
  copy: ShelterCopy;
  /** False if the write failed, as on a full phone. */
  isSaved: boolean;
}

interface RefreshQuery {
  queryKey: string[];
  queryFn(context: QueryFunctionContext): Promise<Refresh>;
}

export const STORED_SHELTERS_QUERY = queryOptions({
  queryKey: ["shelters", "stored"],
  queryFn: readShelterCopy,
  staleTime: Infinity,
  structuralSharing: false,
});

/** The screen and the background refresh share this query, so their writes never overlap. */
export function createRefreshQuery(api: Api): RefreshQuery {
  return {
    queryKey: ["shelters", "refresh"],
    async queryFn({ client }) {
      const stored = await client.ensureQueryData(STORED_SHELTERS_QUERY);
      const copy = await fetchShelterCopy(api, stored);
      try {
        await saveShelterCopy(copy, stored);
      } catch {
        return { copy, isSaved: false };
      }
      client.setQueryData(STORED_SHELTERS_QUERY.queryKey, copy);
      return { copy, isSaved: true };
    },
  };
}
