import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { CATEGORY_TILES } from "@/constants/places";
import { GAP } from "@/constants/spacing";
import type { PlaceBase } from "@/contract/places";

import { PlaceMeta } from "./PlaceMeta";

/** The detail screen's first card. It needs only the fields of a list item. */
export function PlaceHeader({
  place,
  children,
}: PropsWithChildren<{ place: PlaceBase }>): ReactNode {
  return (
    <Surface style={styles.card}>
      <Inline gap={GAP.md}>
        <IconTile {...CATEGORY_TILES[place.category]} size={56} />
        <View style={styles.texts}>
          <AppText variant="title" role="heading" selectable>
            {place.name}
          </AppText>
          <PlaceMeta place={place} />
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
