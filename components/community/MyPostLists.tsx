import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { GroupedList } from "@/components/ui/GroupedList";
import { PagedList } from "@/components/ui/PagedList";
import { EmptyState, FailureBanner, PendingState } from "@/components/ui/States";
import { SwipeToDelete } from "@/components/ui/SwipeToDelete";
import { listMyMeetups } from "@/contract/meetups";
import { listCommentedPosts, listMyPosts } from "@/contract/posts";
import { listSavedPosts } from "@/contract/savedPosts";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useDeletePost } from "@/hooks/community/useDeletePost";
import { usePullToRefresh } from "@/hooks/ui/usePullToRefresh";

import { PostRow } from "./PostRow";

interface ListProps {
  header: ReactNode;
}

export function OwnPosts({ header }: ListProps): ReactNode {
  const router = useRouter();
  const pages = useApiPages(listMyPosts, { query: {} });
  const confirmDeletePost = useDeletePost();
  return (
    <PagedList
      pages={pages}
      header={header}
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

const COLLECTIONS = {
  commented: {
    endpoint: listCommentedPosts,
    icon: "comment",
    title: "아직 댓글 단 글이 없어요",
    message: "댓글이나 답변을 남기면 그 글을 여기에 모아 드려요",
  },
  saved: {
    endpoint: listSavedPosts,
    icon: "bookmark",
    title: "아직 저장한 글이 없어요",
    message: "글 위의 책갈피를 눌러 저장해 보세요. 물건은 가격이 내려가면 알려 드려요",
  },
} as const;

export function CollectedPosts({
  name,
  header,
}: ListProps & { name: keyof typeof COLLECTIONS }): ReactNode {
  const { endpoint, ...emptyState } = COLLECTIONS[name];
  const pages = useApiPages(endpoint, { query: {} }, { staleTime: 0 });
  return (
    <PagedList
      pages={pages}
      header={header}
      empty={<EmptyState {...emptyState} />}
      renderRow={(post) => <PostRow post={post} showsBoard />}
    />
  );
}

export function MyMeetups({ header }: ListProps): ReactNode {
  const router = useRouter();
  const query = useApiQuery(listMyMeetups, {}, { staleTime: 0 });
  const emptyState = (
    <EmptyState
      icon="people"
      title="다가오는 모임이 없어요"
      message="내가 열었거나 참석하는 모임을 날짜순으로 모아 드려요"
      action={{ label: "모임 둘러보기", onPress: () => router.navigate("/community?board=meetup") }}
    />
  );
  return (
    <GroupedList
      {...usePullToRefresh(query.refetch)}
      items={query.data?.items ?? []}
      header={
        <>
          {header}
          {query.isRefetchError && <FailureBanner error={query.error} onRetry={query.refetch} />}
        </>
      }
      empty={query.data ? emptyState : <PendingState query={query} />}
      renderRow={(meetup) => (
        <PostRow
          post={meetup}
          badge={meetup.attendance === "waiting" && <Badge label="대기" tone="warning" />}
        />
      )}
    />
  );
}
