import { listBlocks, unblockMember } from "@/contract/blocks";
import { type ApiMutation, useApiMutation } from "@/hooks/api/useApiMutation";
import { COMMUNITY_QUERIES } from "@/services/api/queryGroups";
import { showToast } from "@/stores/ui/toast";

export function useUnblockMember(): ApiMutation<typeof unblockMember> {
  return useApiMutation(unblockMember, {
    refreshes: [...COMMUNITY_QUERIES, listBlocks],
    onSuccess: () => showToast("차단을 풀었어요"),
  });
}
