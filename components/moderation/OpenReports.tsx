import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoStrip } from "@/components/photos/PhotoStrip";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { GAP, RADIUS } from "@/constants/spacing";
import type { OpenReport } from "@/contract/moderation";
import { usePalette } from "@/hooks/ui/usePalette";
import { formatAgo, formatNumber, joinDetails } from "@/services/ui/format";
import { formatNickname } from "@/services/community/postFormat";

interface OpenReportsProps {
  reports: OpenReport[];
  /** Can exceed `reports.length`. */
  totalCount: number;
}

export function OpenReports({ reports, totalCount }: OpenReportsProps): ReactNode {
  const { fill, separator } = usePalette();
  const earlierTexts = new Set(reports.flatMap((report) => report.reported_text ?? []));
  const removedPhotoUrls = new Set(reports.flatMap((report) => report.removed_photo_urls));
  return (
    <View style={[styles.panel, { backgroundColor: fill }]}>
      {reports.map(({ id, reason, reporter_nickname, created_at }) => (
        <View key={id} style={styles.report}>
          <Icon name="flag" size={18} ink="danger" />
          <View style={styles.texts}>
            <AppText variant="label">{reason}</AppText>
            <AppText variant="caption" ink="muted">
              {joinDetails(formatNickname(reporter_nickname), formatAgo(created_at))}
            </AppText>
          </View>
        </View>
      ))}
      {totalCount > reports.length && (
        <AppText variant="caption" ink="muted">
          이 밖에 신고 {formatNumber(totalCount - reports.length)}건
        </AppText>
      )}
      {[...earlierTexts].map((text) => (
        <View key={text} style={[styles.evidence, { borderColor: separator }]}>
          <AppText variant="caption" ink="muted" bold>
            신고 당시 내용
          </AppText>
          <AppText variant="label">{text}</AppText>
        </View>
      ))}
      {removedPhotoUrls.size > 0 && (
        <View style={[styles.evidence, { borderColor: separator }]}>
          <AppText variant="caption" ink="muted" bold>
            신고 뒤에 지운 사진
          </AppText>
          <PhotoStrip small urls={[...removedPhotoUrls]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: GAP.sm, padding: GAP.md, borderRadius: RADIUS.control },
  report: { flexDirection: "row", gap: GAP.sm },
  texts: { flex: 1 },
  evidence: { gap: 2, paddingTop: GAP.sm, borderTopWidth: StyleSheet.hairlineWidth },
});
