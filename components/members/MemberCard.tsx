import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Hairline } from "@/components/ui/Hairline";
import { IconTile } from "@/components/ui/IconTile";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import { startOfDate } from "@/contract/japanTime";
import type { MemberProfile } from "@/contract/members";
import { formatNumber } from "@/services/ui/format";

import { StaffBadge } from "./StaffBadge";

function Statistic({ label, count }: { label: string; count: number }): ReactNode {
  return (
    <View accessible style={styles.fill}>
      <AppText variant="heading" centered>
        {formatNumber(count)}
      </AppText>
      <AppText variant="caption" ink="muted" centered>
        {label}
      </AppText>
    </View>
  );
}

export function MemberCard({ member }: { member: MemberProfile }): ReactNode {
  return (
    <Surface style={styles.card}>
      <Inline gap={GAP.md}>
        <IconTile icon="person" hue="blue" size={56} />
        <View style={styles.fill}>
          <Inline wrap>
            <AppText variant="title" role="heading" style={styles.nickname}>
              {member.nickname}
            </AppText>
            <StaffBadge role={member.role} />
          </Inline>
          <AppText variant="caption" ink="muted">
            {startOfDate(`${member.joined_month}-01`).format("YYYY년 M월 가입")}
          </AppText>
        </View>
      </Inline>
      {!member.blocked && (
        <>
          <Hairline />
          <Inline style={styles.statistics}>
            <Statistic label="쓴 글" count={member.post_count} />
            <Statistic label="거래 완료" count={member.sold_count} />
            <Statistic label="채택된 답변" count={member.selected_answer_count} />
          </Inline>
        </>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.md },
  fill: { flex: 1, gap: 2 },
  nickname: { flexShrink: 1 },
  statistics: { alignItems: "flex-start" },
});
