import { useQueryClient } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { createChat, listChats } from "@/contract/chats";
import type { Post } from "@/contract/posts";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useMemberGate } from "@/hooks/account/useMemberGate";
import { useKeyboardHeight } from "@/hooks/ui/useKeyboardHeight";
import { getChatKey } from "@/services/chat/chatCache";
import { useAccountStore } from "@/stores/account/account";

/** Opens the chat with the author of `post` or, for the author, the list of its chats. */
export function PostChatButton({ post }: { post: Post }): ReactNode {
  const router = useRouter();
  const queryClient = useQueryClient();
  const runAsMember = useMemberGate();
  const isAuthor = useAccount()?.id === post.author_id;
  const isTyping = useKeyboardHeight() > 0;
  const createMutation = useApiMutation(createChat, {
    refreshes: [listChats],
    onSuccess: (chat) => void queryClient.setQueryData(getChatKey(chat.id), chat),
  });

  function openChat(): void {
    // Read from the store, because a guest may have just signed in as the author.
    if (useAccountStore.getState().account?.id === post.author_id) {
      router.navigate({ pathname: "/chats", params: { postId: post.id } });
    } else {
      createMutation.mutate(
        { body: { post_id: post.id } },
        { onSuccess: ({ id }) => router.navigate(`/chat/${id}`) },
      );
    }
  }

  if (post.board === "qa" || post.announcement || post.author_id === null || isTyping) return null;
  return (
    <Button
      kind={isAuthor || post.board === "meetup" ? "soft" : "filled"}
      icon="message"
      label={isAuthor ? "이 글의 채팅 보기" : "채팅하기"}
      busy={createMutation.isPending}
      onPress={() => runAsMember(openChat)}
    />
  );
}
