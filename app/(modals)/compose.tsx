import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NewPost } from "@/components/community/NewPost";
import { PostEditor } from "@/components/community/PostEditor";
import { boardField } from "@/contract/posts";

/** Edits the post `id` or, without `id`, creates a post on `board`. */
export default function ComposeScreen(): ReactNode {
  const { id, board } = useLocalSearchParams();
  return id ? (
    <PostEditor id={String(id)} />
  ) : (
    <NewPost board={boardField.catch("qa").parse(board)} />
  );
}
