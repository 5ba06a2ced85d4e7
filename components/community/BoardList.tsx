import type { ReactNode } from "react";

import { FLOATING_BUTTON_ROOM } from "@/components/ui/FloatingButton";
import { PagedList } from "@/components/ui/PagedList";
import { EmptyState } from "@/components/ui/States";
import { BOARD_ICONS, BOARD_PROMPTS } from "@/constants/boards";
import { type Board, listPosts } from "@/contract/posts";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useKeywordAction } from "@/hooks/notices/useKeywordAction";

import { PostRow } from "./PostRow";
import { WorkNotice } from "./WorkNotice";

interface BoardListProps {
  board: Board;
  q?: string;
  header: ReactNode;
}

export function BoardList({ board, q, header }: BoardListProps): ReactNode {
  const pages = useApiPages(listPosts, { query: { board, q } }, { keepPrevious: true });
  const keywordAction = useKeywordAction(q);
  const empty = q ? (
    <EmptyState
      icon="search"
      title="검색 결과가 없어요"
      message="더 짧은 말로 찾거나 다른 게시판을 살펴보세요"
      action={keywordAction}
    />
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
      header={
        <>
          {header}
          {board === "job" && !q && <WorkNotice />}
        </>
      }
      empty={empty}
      extraBottom={FLOATING_BUTTON_ROOM}
      renderRow={(post) => <PostRow post={post} />}
    />
  );
}
