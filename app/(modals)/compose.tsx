import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NewPost } from "@/components/community/NewPost";
import { PostEditor } from "@/components/community/PostEditor";
import { SuspendedScreen } from "@/components/moderation/SuspendedScreen";
import { UpdateRequiredScreen } from "@/components/navigation/UpdateRequiredScreen";
import { boardField } from "@/contract/posts";
import { useAccount } from "@/hooks/account/useAccount";
import { useIsUpdateRequired } from "@/hooks/api/useAppUpdate";

/** Edits the post `id` or, without `id`, creates a post on `board` with `title` filled in. */
export default function ComposeScreen(): ReactNode {
  const { id, board, title: postTitle = "" } = useLocalSearchParams();
  const isUpdateRequired = useIsUpdateRequired();
  const account = useAccount();
  const title = id ? "글 수정" : "글쓰기";
  if (isUpdateRequired) return <UpdateRequiredScreen title={title} />;
  if (account?.suspended_at) return <SuspendedScreen title={title} />;
  return id ? (
    <PostEditor id={String(id)} />
  ) : (
    <NewPost board={boardField.catch("qa").parse(board)} initialTitle={String(postTitle)} />
  );
}
