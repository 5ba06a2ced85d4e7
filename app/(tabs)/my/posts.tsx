import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import { PostRow } from "@/components/community/PostRow";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { EmptyState } from "@/components/ui/States";
import { SwipeToDelete } from "@/components/ui/SwipeToDelete";
import { listMyPosts } from "@/contract/posts";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useDeletePost } from "@/hooks/community/useDeletePost";

function MyPosts(): ReactNode {
  const router = useRouter();
  const pages = useApiPages(listMyPosts, { query: {} });
  const confirmDeletePost = useDeletePost();
  return (
    <PagedList
      pages={pages}
      empty={
        <EmptyState
          icon="document"
          title="아직 쓴 글이 없어요"
          message="궁금한 것을 묻거나 안 쓰는 물건을 올려 보세요"
          action={{ label: "글쓰기", onPress: () => router.navigate("/compose") }}
        />
      }
      renderRow={(post) => (
        <SwipeToDelete key={post.id} onDelete={() => confirmDeletePost(post)}>
          <PostRow post={post} showsBoard />
        </SwipeToDelete>
      )}
    />
  );
}

export default function MyPostsScreen(): ReactNode {
  return (
    <Screen title="내가 쓴 글">
      <MembersOnly reason="로그인하면 내가 쓴 글을 모아 볼 수 있어요">
        <MyPosts />
      </MembersOnly>
    </Screen>
  );
}
