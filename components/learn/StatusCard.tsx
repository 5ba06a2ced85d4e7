import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { type Action, Button } from "@/components/ui/Button";
import { IconTile, type Tile } from "@/components/ui/IconTile";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";

interface StatusCardProps {
  tile: Tile;
  title: string;
  detail: string;
  action?: Action;
}

export function StatusCard({ tile, title, detail, action }: StatusCardProps): ReactNode {
  return (
    <Surface style={styles.card}>
      <Inline gap={GAP.md}>
        <IconTile {...tile} />
        <View style={styles.texts}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="label" ink="muted">
            {detail}
          </AppText>
        </View>
      </Inline>
      {action && <Button {...action} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.lg },
  texts: { flex: 1, gap: 2 },
});
