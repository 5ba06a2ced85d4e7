import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { StopNumber } from "@/components/map/StopNumber";
import { AppText } from "@/components/ui/AppText";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { GAP } from "@/constants/spacing";
import type { Guide } from "@/content/guides/guide";

export function ProcedureSection({ steps }: Pick<Guide, "steps">): ReactNode {
  return (
    <Section title="이렇게 해요">
      <RowGroup>
        {steps.map(({ title, detail }, index) => (
          <View key={title} style={styles.row}>
            <StopNumber soft value={index + 1} />
            <View style={styles.texts}>
              <AppText bold>{title}</AppText>
              <AppText variant="label" selectable>
                {detail}
              </AppText>
            </View>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP.md, paddingHorizontal: GAP.lg, paddingVertical: GAP.md },
  texts: { flex: 1, gap: GAP.xs, paddingVertical: GAP.xs },
});
