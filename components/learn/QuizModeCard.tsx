import { useRouter } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconTile, type Tile } from "@/components/ui/IconTile";
import { Surface } from "@/components/ui/Surface";
import type { QuizMode } from "@/contract/study";

const MODE_CARDS: Record<QuizMode, Tile & { title: string; detail: string }> = {
  reading: { icon: "book", hue: "blue", title: "읽기 퀴즈", detail: "보고 뜻 고르기" },
  listening: { icon: "headphones", hue: "purple", title: "듣기 퀴즈", detail: "듣고 뜻 고르기" },
};

export const QuizModeCard = memo(function QuizModeCard({ mode }: { mode: QuizMode }): ReactNode {
  const router = useRouter();
  const { title, detail, ...tile } = MODE_CARDS[mode];
  return (
    <Surface
      onPress={() => router.navigate({ pathname: "/quiz", params: { mode } })}
      style={styles.card}
    >
      <IconTile {...tile} />
      <View>
        <AppText bold>{title}</AppText>
        <AppText variant="caption" ink="muted">
          {detail}
        </AppText>
      </View>
    </Surface>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, alignSelf: "stretch" },
});
