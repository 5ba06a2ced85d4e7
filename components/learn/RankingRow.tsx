import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { MenuButton } from "@/components/ui/MenuButton";
import { Row } from "@/components/ui/Row";
import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import type { RankingEntry } from "@/contract/study";
import { usePalette } from "@/hooks/ui/usePalette";
import { formatNumber } from "@/services/ui/format";
import type { MenuChoices } from "@/stores/ui/dialogs";

const MAX_HIGHLIGHTED_RANK = 3;

interface RankingRowProps {
  entry: RankingEntry;
  isOwn: boolean;
  /** Not offered on the viewer's own row. */
  menuChoices: MenuChoices;
}

export function RankingRow({ entry, isOwn, menuChoices }: RankingRowProps): ReactNode {
  const { warningSoft } = usePalette();
  const isHighlighted = entry.rank <= MAX_HIGHLIGHTED_RANK;
  const score = `${formatNumber(entry.correct_count)}개`;
  return (
    <View style={styles.row}>
      <View
        accessible
        role="group"
        style={styles.summary}
        aria-label={`${entry.rank}위, ${entry.nickname}, ${score} 정답`}
      >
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
      <View style={styles.menu}>
        {!isOwn && <MenuButton small label={`${entry.nickname}님 메뉴`} choices={menuChoices} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  summary: { flex: 1 },
  menu: { width: TOUCH_TARGET, marginLeft: -GAP.lg },
  rank: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: GAP.xs,
    borderRadius: RADIUS.capsule,
  },
});
