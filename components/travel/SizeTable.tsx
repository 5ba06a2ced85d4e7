import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { RowGroup } from "@/components/ui/RowGroup";
import { GAP } from "@/constants/spacing";
import type { SizeChart } from "@/content/sizes";

export function SizeTable({ chart: { heading, rows } }: { chart: SizeChart }): ReactNode {
  return (
    <RowGroup>
      <Inline aria-hidden style={styles.row}>
        {[heading.kr, heading.jp].map((title) => (
          <AppText key={title} variant="caption" ink="muted" bold centered style={styles.cell}>
            {title}
          </AppText>
        ))}
      </Inline>
      {rows.map(({ kr, jp }) => (
        <Inline
          key={kr}
          accessible
          role="group"
          aria-label={`${heading.kr} ${kr}, ${heading.jp} ${jp}`}
          style={styles.row}
        >
          <AppText centered style={styles.cell}>
            {kr}
          </AppText>
          <AppText bold centered style={styles.cell}>
            {jp}
          </AppText>
        </Inline>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GAP.lg, paddingVertical: GAP.md },
  cell: { flex: 1, fontVariant: ["tabular-nums"] },
});
