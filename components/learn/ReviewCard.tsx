import { router } from "expo-router";
import { memo, type ReactNode } from "react";

import { useDailyReview } from "@/hooks/learn/useDailyReview";
import { type DailyReview, formatReviewDay } from "@/services/learn/review";
import { joinDetails } from "@/services/ui/format";

import { StatusCard } from "./StatusCard";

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
  const detail = formatDetail(review);
  if (review?.remainingCount === 0) {
    return (
      <StatusCard tile={{ icon: "check", hue: "green" }} title="오늘의 복습 완료" detail={detail} />
    );
  }
  return (
    <StatusCard
      tile={{ icon: "study", hue: "blue" }}
      title="오늘의 복습"
      detail={detail}
      action={{ label: "복습 시작", onPress: () => router.navigate("/quiz?review=true") }}
    />
  );
});
