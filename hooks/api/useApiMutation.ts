import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import type { Endpoint, EndpointReply, EndpointInput } from "@/contract/endpoint";
import { useConnection } from "@/providers/ConnectionProvider";
import { invalidateEndpoints } from "@/services/api/cache";
import { getFailureMessage } from "@/services/api/failure";
import { showToast } from "@/stores/ui/toast";

interface Options<Data> {
  /** The endpoints whose cached responses the mutation invalidates. */
  refreshes?: Endpoint[];
  /** Leaves a failure to the caller, such as a form, instead of showing a toast. */
  quiet?: boolean;
  onSuccess?(data: Data): void;
}

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { refreshes = [], quiet, onSuccess }: Options<EndpointReply<E>> = {},
): UseMutationResult<EndpointReply<E>, Error, EndpointInput<E>> {
  const { api } = useConnection();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: EndpointInput<E>) => api.call(endpoint, request),
    onSuccess,
    onError: quiet ? undefined : (error) => showToast(getFailureMessage(error)),
    // Also after a failure, since the server may have applied a request that timed out.
    onSettled: () => invalidateEndpoints(queryClient, refreshes),
  });
}
