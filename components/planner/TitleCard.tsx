import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";

interface TitleCardProps extends PropsWithChildren {
  title: string;
  summary: string;
}

/** The first card of a plan or trip, with `children` at its end. */
export function TitleCard({ title, summary, children }: TitleCardProps): ReactNode {
  return (
    <Surface style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText variant="label" ink="muted">
          {summary}
        </AppText>
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  texts: { flex: 1, gap: GAP.xs },
});
