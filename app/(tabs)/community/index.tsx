import { useLocalSearchParams, useNavigation, useRouter } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { BoardList } from "@/components/community/BoardList";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { IconButton } from "@/components/ui/IconButton";
import { SearchField } from "@/components/ui/SearchField";
import { Segments } from "@/components/ui/Segments";
import { TabScreen } from "@/components/ui/TabScreen";
import { BOARD_LABELS } from "@/constants/boards";
import { GAP } from "@/constants/spacing";
import { boardField } from "@/contract/posts";
import { useSearchText } from "@/hooks/useSearchText";

type RouteParams = { board?: string; q?: string };

export default function CommunityTab(): ReactNode {
  const router = useRouter();
  const { setParams } = useNavigation<{ setParams(params: RouteParams): void }>();
  const params = useLocalSearchParams<RouteParams>();
  const board = boardField.catch("qa").parse(params.board);
  const { field, query } = useSearchText();
  const { onChangeText } = field;

  // The tab stays mounted, so `q` is consumed and cleared to let the next link set it again.
  useEffect(() => {
    if (params.q === undefined) return;
    onChangeText(String(params.q));
    setParams({ q: undefined });
  }, [params.q, onChangeText, setParams]);

  return (
    <TabScreen
      title="커뮤니티"
      actions={
        <IconButton
          icon="bellAdd"
          label="키워드 알림"
          onPress={() => router.navigate("/keywords")}
        />
      }
    >
      <View style={styles.controls}>
        <Segments labels={BOARD_LABELS} value={board} onChange={(board) => setParams({ board })} />
        <SearchField placeholder={`${BOARD_LABELS[board]} 글 검색`} {...field} />
      </View>
      <BoardList key={board} board={board} q={query} />
      <FloatingButton
        icon="edit"
        label="글쓰기"
        onPress={() => router.navigate({ pathname: "/compose", params: { board } })}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: GAP.md, paddingHorizontal: GAP.lg, paddingTop: GAP.xs, paddingBottom: GAP.sm },
});
