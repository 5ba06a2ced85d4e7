import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { StopNumber } from "@/components/map/StopNumber";
import { AppText } from "@/components/ui/AppText";
import { Inline } from "@/components/ui/Inline";
import { Section } from "@/components/ui/Section";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";

export function StepSection({
  title,
  steps,
}: {
  title: string;
  steps: readonly string[];
}): ReactNode {
  return (
    <Section title={title}>
      <Surface style={styles.card}>
        {steps.map((step, index) => (
          <Inline key={step} accessible gap={GAP.md} style={styles.step}>
            <StopNumber soft value={index + 1} />
            <AppText variant="prose" style={styles.text}>
              {step}
            </AppText>
          </Inline>
        ))}
      </Surface>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.md },
  step: { alignItems: "flex-start" },
  text: { flex: 1, paddingTop: 2 },
});
