import { useMutation, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import {
  DEFAULT_SHARE_OPTIONS,
  SHARE_ENDPOINTS,
  type ShareKind,
  type ShareOptions,
} from "@/contract/planShares";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useConnection } from "@/providers/ConnectionProvider";
import { getQueryKey } from "@/services/api/cache";
import { getFailureMessage } from "@/services/api/failure";
import { showToast } from "@/stores/ui/toast";

type ShareState = ShareOptions & { url: string | null };

interface ShareLink {
  query: UseQueryResult<ShareState>;
  /** The options of the latest `saveShare`, until the server has responded. */
  pendingOptions: ShareOptions | null;
  /** Creates or updates the link, or ends it when `options` is null. */
  saveShare(options: ShareOptions | null): void;
}

export function useShareLink(kind: ShareKind, id: string): ShareLink {
  const { api, sync } = useConnection();
  const queryClient = useQueryClient();
  const { getShare, putShare, deleteShare } = SHARE_ENDPOINTS[kind];
  const params = { id };
  const query = useApiQuery(getShare, { params }, { staleTime: 0 });

  const mutation = useMutation({
    scope: { id },
    async mutationFn(options: ShareOptions | null): Promise<ShareState> {
      if (!options) {
        await api.call(deleteShare, { params });
        return { ...DEFAULT_SHARE_OPTIONS, url: null };
      }
      // The link shows the server's copy, which a new member does not have yet.
      await sync.syncNow();
      return api.call(putShare, { params, body: options });
    },
    onSuccess: (share) => queryClient.setQueryData(getQueryKey(getShare, { params }), share),
    onError(error) {
      showToast(getFailureMessage(error));
      // The server may have applied a request that timed out.
      void query.refetch();
    },
  });

  return {
    query,
    pendingOptions: mutation.isPending ? mutation.variables : null,
    saveShare: mutation.mutate,
  };
}
