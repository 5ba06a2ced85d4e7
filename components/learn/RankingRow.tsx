import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Row } from "@/components/ui/Row";
import { GAP, RADIUS } from "@/constants/spacing";
import type { RankingEntry } from "@/contract/study";
import { usePalette } from "@/hooks/ui/usePalette";
import { formatNumber } from "@/services/ui/format";

const MAX_HIGHLIGHTED_RANK = 3;

export function RankingRow({ entry, isOwn }: { entry: RankingEntry; isOwn: boolean }): ReactNode {
  const { warningSoft } = usePalette();
  const isHighlighted = entry.rank <= MAX_HIGHLIGHTED_RANK;
  const score = `${formatNumber(entry.correct_count)}개`;
  return (
    <View accessible role="group" aria-label={`${entry.rank}위, ${entry.nickname}, ${score} 정답`}>
      <Row
        title={entry.nickname}
        value={score}
        badge={isOwn && <Badge label="나" />}
        leading={
          <View style={[styles.rank, isHighlighted && { backgroundColor: warningSoft }]}>
            <AppText variant="label" ink={isHighlighted ? "warning" : "muted"} bold>
              {entry.rank}
            </AppText>
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rank: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: GAP.xs,
    borderRadius: RADIUS.capsule,
  },
});
