import { useRouter } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MissingWordNote } from "@/components/search/MissingWordNote";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { Touchable } from "@/components/ui/Touchable";
import { GAP } from "@/constants/spacing";
import type { PlaceSummary } from "@/contract/places";
import { formatDistance } from "@/services/places/placeFormat";

import { PlaceImage } from "./PlaceImage";
import { PlaceMeta } from "./PlaceMeta";

interface PlaceRowProps {
  place: PlaceSummary;
  distanceMetres?: number;
}

/** A verified place in a list. A tap opens its detail screen. */
export const PlaceRow = memo(function PlaceRow({
  place,
  distanceMetres,
}: PlaceRowProps): ReactNode {
  const router = useRouter();
  return (
    <Touchable
      style={styles.row}
      onPress={() => router.navigate({ pathname: "/place/[id]", params: { id: place.id } })}
    >
      <PlaceImage category={place.category} photoUrl={place.photo_url} />
      <View style={styles.texts}>
        <Inline gap={GAP.xs}>
          <AppText bold numberOfLines={2} style={styles.name}>
            {place.name}
          </AppText>
          <View role="img" aria-label="인증됨">
            <Icon name="verified" size={17} />
          </View>
        </Inline>
        <PlaceMeta place={place} />
        <MissingWordNote word={place.missing_word} />
      </View>
      {distanceMetres !== undefined && (
        <AppText variant="caption" ink="muted">
          {formatDistance(distanceMetres)}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.md,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.md,
  },
  texts: { flex: 1, gap: 2 },
  name: { flexShrink: 1 },
});
