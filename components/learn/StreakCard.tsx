import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import { useDeferredProgress } from "@/hooks/learn/useDeferredProgress";
import { useToday } from "@/hooks/ui/useToday";
import { formatNumber } from "@/services/ui/format";
import { getCurrentStreak } from "@/services/learn/stats";

import { WeekStrip } from "./WeekStrip";

function formatStreakHint(streak: number, todayCount: number): string {
  if (todayCount > 0) return `오늘 ${formatNumber(todayCount)}문제를 풀었어요`;
  return streak > 0 ? "오늘 한 문제만 풀어도 이어져요" : "한 문제만 풀어도 기록이 시작돼요";
}

export const StreakCard = memo(function StreakCard(): ReactNode {
  const today = useToday();
  const { days } = useDeferredProgress();
  const streak = getCurrentStreak(days, today);
  return (
    <Surface style={styles.card}>
      <Inline gap={GAP.md}>
        <Icon name="flame" size={44} hue={streak > 0 ? "orange" : "gray"} />
        <View style={styles.texts}>
          <AppText variant="figure">{formatNumber(streak)}일 연속</AppText>
          <AppText variant="caption" ink="muted">
            {formatStreakHint(streak, days[today]?.questions ?? 0)}
          </AppText>
        </View>
      </Inline>
      <WeekStrip days={days} today={today} />
    </Surface>
  );
});

const styles = StyleSheet.create({
  card: { gap: GAP.md },
  texts: { flex: 1 },
});
