import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import type { Endpoint, EndpointInput, EndpointReply } from "@/contract/endpoint";
import { useConnection } from "@/providers/ConnectionProvider";
import { ENDPOINT_QUERY_FILTER, invalidateEndpoints } from "@/services/api/cache";
import type { CacheUpdate } from "@/services/api/cacheUpdates";
import { applyOptimisticUpdate, applyUpdate } from "@/services/api/cacheWriter";
import { getFailureMessage } from "@/services/api/failure";
import { showToast } from "@/stores/ui/toast";

export type ApiMutation<E extends Endpoint> = UseMutationResult<
  EndpointReply<E>,
  Error,
  EndpointInput<E>
>;

export interface ApiMutationOptions<E extends Endpoint> {
  /** Changes the cache before the request is sent. A failure rolls the change back. */
  optimisticUpdate?(input: EndpointInput<E>): CacheUpdate;
  /** Changes the cache once the request has succeeded. */
  update?(reply: EndpointReply<E>, input: EndpointInput<E>): CacheUpdate;
  /** The endpoints to refetch, with all their loaded pages, when only the server knows the result. */
  refreshes?: Endpoint[];
  /** Leaves a failure to the caller, such as a form, instead of showing a toast. */
  quiet?: boolean;
  onSuccess?(reply: EndpointReply<E>): void;
}

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { optimisticUpdate, update, refreshes = [], quiet, onSuccess }: ApiMutationOptions<E> = {},
): ApiMutation<E> {
  const { api } = useConnection();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: EndpointInput<E>) => api.call(endpoint, input),
    // Requests of one scope are sent in order, so the last of several quick taps wins.
    scope: optimisticUpdate && { id: endpoint.url },
    onMutate: (input) =>
      optimisticUpdate && applyOptimisticUpdate(queryClient, optimisticUpdate(input)),
    onSuccess(reply, input, pendingUpdate) {
      pendingUpdate?.commit();
      if (update) applyUpdate(queryClient, update(reply, input));
      return onSuccess?.(reply);
    },
    onError(error, _input, pendingUpdate) {
      pendingUpdate?.rollBack();
      // The server may have applied a request that timed out, or rejected one based on stale data.
      if (optimisticUpdate || update) void queryClient.invalidateQueries(ENDPOINT_QUERY_FILTER);
      if (!quiet) showToast(getFailureMessage(error));
    },
    onSettled: () => invalidateEndpoints(queryClient, refreshes),
  });
}
