import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import { useDailyReview } from "@/hooks/learn/useDailyReview";
import { type DailyReview, formatReviewDay } from "@/services/learn/review";
import { joinDetails } from "@/services/ui/format";

function formatDetail(review: DailyReview | undefined): string {
  if (!review) return "잊을 때쯤 다시 물어봐요";
  const { dueWordIds, newWordCount, remainingCount, daysUntilNextReview } = review;
  if (remainingCount === 0) return `${formatReviewDay(daysUntilNextReview)} 다시 만나요`;
  return joinDetails(
    dueWordIds.length > 0 && `복습할 단어 ${dueWordIds.length}개`,
    newWordCount > 0 && `새 단어 ${newWordCount}개`,
  );
}

export const ReviewCard = memo(function ReviewCard(): ReactNode {
  const review = useDailyReview();
  const isComplete = review?.remainingCount === 0;
  return (
    <Surface style={styles.card}>
      <Inline gap={GAP.md}>
        {isComplete ? <IconTile icon="check" hue="green" /> : <IconTile icon="study" hue="blue" />}
        <View style={styles.texts}>
          <AppText variant="heading" role="heading">
            {isComplete ? "오늘의 복습 완료" : "오늘의 복습"}
          </AppText>
          <AppText variant="label" ink="muted">
            {formatDetail(review)}
          </AppText>
        </View>
      </Inline>
      {!isComplete && (
        <Button label="복습 시작" onPress={() => router.navigate("/quiz?review=true")} />
      )}
    </Surface>
  );
});

const styles = StyleSheet.create({
  card: { gap: GAP.lg },
  texts: { flex: 1, gap: 2 },
});
