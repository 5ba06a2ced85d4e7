import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { StopNumber } from "@/components/map/StopNumber";
import { AppText } from "@/components/ui/AppText";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { GAP } from "@/constants/spacing";
import type { Guide } from "@/content/guides/guide";

interface ProcedureSectionProps {
  title: string;
  /** Each step is a sentence, or a title with its detail. */
  steps: readonly string[] | Guide["steps"];
}

export function ProcedureSection({ title, steps }: ProcedureSectionProps): ReactNode {
  return (
    <Section title={title}>
      <RowGroup>
        {steps.map((step, index) => (
          <View key={index} accessible style={styles.row}>
            <StopNumber soft value={index + 1} />
            <View style={styles.texts}>
              {typeof step === "string" ? (
                <AppText variant="prose">{step}</AppText>
              ) : (
                <>
                  <AppText bold>{step.title}</AppText>
                  <AppText variant="label" selectable>
                    {step.detail}
                  </AppText>
                </>
              )}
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
