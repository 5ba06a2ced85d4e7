import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";

interface SummaryCardProps {
  summary: string;
  detail: string;
  badge?: ReactNode;
}

/** The first card of a guide or checklist step, whose name is in the screen's header. */
export function SummaryCard({ summary, detail, badge }: SummaryCardProps): ReactNode {
  return (
    <Surface>
      <Inline wrap>
        <AppText variant="heading" role="heading" style={styles.summary}>
          {summary}
        </AppText>
        {badge}
      </Inline>
      <AppText variant="prose" selectable>
        {detail}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1 },
});
