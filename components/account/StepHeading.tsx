import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { GAP } from "@/constants/spacing";

export function StepHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText variant="figure">{title}</AppText>
      <AppText variant="prose" ink="muted">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: GAP.sm, paddingHorizontal: GAP.xs, paddingVertical: GAP.md },
});
