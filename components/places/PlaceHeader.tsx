import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import type { PlaceEntry } from "@/services/places/placeEntry";

import { PlaceMeta } from "./PlaceMeta";

/** The detail screen's first card. It needs only the fields of a list item. */
export function PlaceHeader({
  entry,
  children,
}: PropsWithChildren<{ entry: PlaceEntry }>): ReactNode {
  return (
    <Surface style={styles.card}>
      <Inline gap={GAP.md}>
        <IconTile {...entry.tile} size={56} />
        <View style={styles.texts}>
          <AppText variant="title" role="heading" selectable>
            {entry.name}
          </AppText>
          <PlaceMeta entry={entry} />
        </View>
      </Inline>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.md },
  texts: { flex: 1, gap: 2 },
});
