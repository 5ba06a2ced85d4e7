import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import type { Post } from "@/contract/posts";
import { listSavedPosts, savePost, unsavePost } from "@/contract/savedPosts";
import { useAccount } from "@/hooks/account/useAccount";
import { useMemberGate } from "@/hooks/account/useMemberGate";
import { useFeed } from "@/hooks/api/useFeed";
import { usePostMutation } from "@/hooks/community/usePostMutation";
import { shareText } from "@/hooks/ui/shareText";
import { patchItem } from "@/services/api/cacheUpdates";
import { POST_QUERIES } from "@/services/api/queryGroups";
import { formatKeyDetail } from "@/services/community/postFormat";
import { showToast } from "@/stores/ui/toast";

function SaveButton({ post: { id, saved, trade_status, price_yen } }: { post: Post }): ReactNode {
  const runAsMember = useMemberGate();
  const canPriceDrop = !!price_yen && trade_status !== "sold";
  const saveMutation = usePostMutation(savePost, {
    optimisticUpdate: () => patchItem(POST_QUERIES, id, { saved: true }),
    refreshes: [listSavedPosts],
    onSuccess: () =>
      showToast(
        canPriceDrop
          ? "저장했어요. 가격이 내려가면 알려 드려요"
          : "저장했어요. 마이 탭에서 볼 수 있어요",
      ),
  });
  const unsaveMutation = usePostMutation(unsavePost, {
    optimisticUpdate: () => patchItem(POST_QUERIES, id, { saved: false }),
    refreshes: [listSavedPosts],
  });
  const { mutate } = saved ? unsaveMutation : saveMutation;
  return (
    <IconButton
      icon={saved ? "bookmark" : "bookmarkOutline"}
      label={saved ? "저장 취소" : "글 저장"}
      onPress={() => runAsMember(() => mutate({ params: { id } }))}
    />
  );
}

/** The header buttons that save and share `post`. */
export function PostActions({ post }: { post: Post }): ReactNode {
  const isAuthor = useAccount()?.id === post.author_id;
  const publicUrl = useFeed("config").value?.public_url;

  function sharePost(): void {
    const linkOrBody = publicUrl ? `${publicUrl}/share/posts/${post.id}` : post.body;
    shareText([post.title, formatKeyDetail(post), linkOrBody].filter(Boolean).join("\n"));
  }

  return (
    <>
      {(!isAuthor || post.saved) && <SaveButton post={post} />}
      <IconButton icon="share" label="공유" onPress={sharePost} />
    </>
  );
}
