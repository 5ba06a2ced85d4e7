import { router, useLocalSearchParams, useNavigation } from "expo-router";
import type { ReactNode } from "react";

import { ChatListButton } from "@/components/chat/ChatListButton";
import { BoardList } from "@/components/community/BoardList";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { IconButton } from "@/components/ui/IconButton";
import { Segments } from "@/components/ui/Segments";
import { TabScreen } from "@/components/ui/TabScreen";
import { BOARD_LABELS } from "@/constants/boards";
import { type Board, boardField } from "@/contract/posts";
import { useIsUpdateRequired } from "@/hooks/api/useAppUpdate";
import { useSearchLink } from "@/hooks/search/useSearchLink";
import { useSearchText } from "@/hooks/search/useSearchText";

const HEADER_ACTIONS = (
  <>
    <IconButton icon="bellAdd" label="키워드 알림" onPress={() => router.navigate("/keywords")} />
    <ChatListButton />
  </>
);

export default function CommunityTab(): ReactNode {
  const { setParams } = useNavigation<{ setParams(params: { board: Board }): void }>();
  const board = boardField.catch("qa").parse(useLocalSearchParams().board);
  const isUpdateRequired = useIsUpdateRequired();
  const { field, query } = useSearchText();
  useSearchLink(field.onChangeText);

  return (
    <TabScreen
      title="커뮤니티"
      actions={HEADER_ACTIONS}
      search={{ ...field, placeholder: `${BOARD_LABELS[board]} 글 검색` }}
    >
      <BoardList
        key={board}
        board={board}
        q={query}
        header={
          <Segments
            labels={BOARD_LABELS}
            value={board}
            onChange={(board) => setParams({ board })}
          />
        }
      />
      {!isUpdateRequired && (
        <FloatingButton
          icon="edit"
          label="글쓰기"
          onPress={() => router.navigate({ pathname: "/compose", params: { board } })}
        />
      )}
    </TabScreen>
  );
}
