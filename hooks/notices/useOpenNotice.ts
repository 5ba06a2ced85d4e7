import { useQueryClient } from "@tanstack/react-query";
import { useRouter } from "expo-router";

import { listComments } from "@/contract/comments";
import { getPlace } from "@/contract/places";
import { getPost } from "@/contract/posts";
import type { PushPayload } from "@/contract/push";
import { invalidateEndpoints } from "@/services/api/cache";
import { INBOX_QUERIES } from "@/services/api/queryGroups";

import { useAccount } from "@/hooks/account/useAccount";
import { useMarkNoticesRead } from "./useMarkNoticesRead";

/**
 * Returns a function that opens the post, place or chat in `payload` and marks its notices as read.
 * It opens the inbox when `payload` has none of them.
 */
export function useOpenNotice(): (payload: PushPayload) => void {
  const router = useRouter();
  const queryClient = useQueryClient();
  const account = useAccount();
  const markReadMutation = useMarkNoticesRead({ quiet: true });

  return (payload) => {
    invalidateEndpoints(queryClient, [getPost, listComments, getPlace]);
    if ("postId" in payload) {
      router.navigate(`/post/${payload.postId}`);
      if (account) markReadMutation.mutate({ body: { post_id: payload.postId } });
    } else if ("placeId" in payload) {
      router.navigate(`/place/${payload.placeId}`);
      if (account) markReadMutation.mutate({ body: { place_id: payload.placeId } });
    } else if ("chatId" in payload) {
      router.navigate(`/chat/${payload.chatId}`);
    } else {
      invalidateEndpoints(queryClient, INBOX_QUERIES);
      router.navigate("/inbox");
    }
  };
}
