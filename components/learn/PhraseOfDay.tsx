import { useRouter } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Surface } from "@/components/ui/Surface";
import { Touchable } from "@/components/ui/Touchable";
import { GAP } from "@/constants/spacing";
import { phraseOfDay } from "@/content/learning/phrases";
import { useToday } from "@/hooks/ui/useToday";
import { formatDate, joinDetails } from "@/services/ui/format";

import { PhraseHeading } from "./PhraseHeading";
import { PlayButton } from "./PlayButton";
import { UtteranceText } from "./UtteranceText";

export const PhraseOfDay = memo(function PhraseOfDay(): ReactNode {
  const router = useRouter();
  const today = useToday();
  const phrase = phraseOfDay(today);
  return (
    <Surface style={styles.card}>
      <Touchable
        accessibilityHint="설명과 지난 한마디를 열어요"
        onPress={() => router.navigate("/phrases")}
        style={styles.body}
      >
        <PhraseHeading title={joinDetails("오늘의 한마디", formatDate(today))} phrase={phrase} />
        <UtteranceText utterance={phrase} size={26} />
      </Touchable>
      <PlayButton utterance={phrase} />
    </Surface>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  body: { flex: 1, gap: GAP.xs },
});
