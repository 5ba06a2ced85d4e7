import { useQueryClient } from "@tanstack/react-query";
import { useNavigation, useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { createChat, listChats } from "@/contract/chats";
import type { Post } from "@/contract/posts";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useMemberGate } from "@/hooks/account/useMemberGate";
import { getChatKey } from "@/services/chat/chatCache";
import { useAccountStore } from "@/stores/account/account";

/** Opens the chat with the author of `post` or, for the author, the list of its chats. */
export function PostChatButton({ post }: { post: Post }): ReactNode {
  const router = useRouter();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const runAsMember = useMemberGate();
  const isAuthor = useAccount()?.id === post.author_id;
  const createMutation = useApiMutation(createChat, {
    refreshes: [listChats],
    // A callback of `mutate` would not run after a guest's sign-in, which remounts this button.
    onSuccess(chat) {
      queryClient.setQueryData(getChatKey(chat.id), chat);
      if (navigation.isFocused()) router.navigate(`/chat/${chat.id}`);
    },
  });

  function openChat(): void {
    // Read from the store, because a guest may have just signed in as the author.
    if (useAccountStore.getState().account?.id === post.author_id) {
      router.navigate({ pathname: "/chats", params: { postId: post.id } });
    } else {
      createMutation.mutate({ body: { post_id: post.id } });
    }
  }

  // A meetup's main action is attending, and a closed post has none.
  const isMainAction =
    !isAuthor && post.board !== "meetup" && !post.closed && post.trade_status !== "sold";
  return (
    <Button
      kind={isMainAction ? "filled" : "soft"}
      label={isAuthor ? "받은 채팅" : "채팅하기"}
      busy={createMutation.isPending}
      onPress={() => runAsMember(openChat)}
    />
  );
}
