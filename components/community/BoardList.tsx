import { type ReactNode, useState } from "react";

import { NoResults } from "@/components/search/NoResults";
import { FLOATING_BUTTON_ROOM } from "@/components/ui/FloatingButton";
import { PagedList } from "@/components/ui/PagedList";
import { EmptyState } from "@/components/ui/States";
import { BOARD_ICONS, BOARD_PROMPTS } from "@/constants/boards";
import { listAnnouncements } from "@/contract/announcements";
import { type Board, listPosts, type PostFilters } from "@/contract/posts";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useKeywordAction } from "@/hooks/notices/useKeywordAction";

import { BoardFilters } from "./BoardFilters";
import { NextMeetupCard } from "./NextMeetupCard";
import { PinnedAnnouncements } from "./PinnedAnnouncements";
import { PostRow } from "./PostRow";
import { WorkNotice } from "./WorkNotice";

interface BoardListProps {
  board: Board;
  q?: string;
  header: ReactNode;
}

export function BoardList({ board, q, header }: BoardListProps): ReactNode {
  const [filters, setFilters] = useState<PostFilters>({});
  const isFiltered = Object.values(filters).some((value) => value !== undefined);
  const announcements = useApiPages(listAnnouncements, { query: { board } });
  const pages = useApiPages(listPosts, { query: { board, q, ...filters } }, { keepPrevious: true });
  const hasNothingToFilter =
    !isFiltered && !q && !pages.isPlaceholderData && pages.data?.length === 0;
  const keywordAction = useKeywordAction(q);
  const noMatches = (
    <EmptyState
      icon="search"
      title="조건에 맞는 글이 없어요"
      message="조건을 줄이면 더 많은 글을 볼 수 있어요"
      action={{ label: "조건 지우기", onPress: () => setFilters({}) }}
    />
  );
  const empty = q ? (
    <NoResults query={q} action={keywordAction} />
  ) : (
    <EmptyState
      icon={BOARD_ICONS[board]}
      title="아직 글이 없어요"
      message={BOARD_PROMPTS[board].emptyMessage}
    />
  );
  return (
    <PagedList
      scrollResetKey={q}
      pages={pages}
      refresh={() => Promise.all([pages.refetch(), announcements.refetch()])}
      header={
        <>
          {header}
          {!hasNothingToFilter && (
            <BoardFilters board={board} filters={filters} onChange={setFilters} />
          )}
          {!q && <PinnedAnnouncements announcements={announcements.data ?? []} />}
          {board === "meetup" && !q && <NextMeetupCard />}
          {board === "job" && !q && <WorkNotice />}
        </>
      }
      empty={isFiltered ? noMatches : empty}
      extraBottom={FLOATING_BUTTON_ROOM}
      renderRow={(post) => <PostRow post={post} />}
    />
  );
}
