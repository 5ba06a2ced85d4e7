import { useQueryClient } from "@tanstack/react-query";
import { useRouter } from "expo-router";

import { listComments } from "@/contract/comments";
import { getPlace } from "@/contract/places";
import { getPost } from "@/contract/posts";
import type { PushPayload } from "@/contract/push";
import { invalidateEndpoints } from "@/services/api/cache";

import { useAccount } from "@/hooks/account/useAccount";
import { useMarkNoticesRead } from "./useMarkNoticesRead";

/** Returns a function that opens the post or place in `payload` and marks its notices as read. */
export function useOpenNotice(): (payload: PushPayload) => void {
  const router = useRouter();
  const queryClient = useQueryClient();
  const account = useAccount();
  const markReadMutation = useMarkNoticesRead({ quiet: true });

  return (payload) => {
    invalidateEndpoints(queryClient, [getPost, listComments, getPlace]);
    const isPost = "postId" in payload;
    router.navigate(isPost ? `/post/${payload.postId}` : `/place/${payload.placeId}`);
    const body = isPost ? { post_id: payload.postId } : { place_id: payload.placeId };
    if (account) markReadMutation.mutate({ body });
  };
}
