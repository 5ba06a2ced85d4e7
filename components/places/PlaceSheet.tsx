import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Inline } from "@/components/ui/Inline";
import { Sheet } from "@/components/ui/Sheet";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import { metresBetween, type Point } from "@/contract/geography";
import type { PlaceSummary } from "@/contract/places";
import { openDirections } from "@/hooks/map/openDirections";
import { formatDistance } from "@/services/places/placeFormat";

import { PlaceImage } from "./PlaceImage";
import { PlaceMeta } from "./PlaceMeta";

interface PlaceSheetProps {
  place: PlaceSummary;
  /** The user's position. */
  position?: Point;
  onClose(): void;
}

/** The summary that a map pin opens. */
export function PlaceSheet({ place, position, onClose }: PlaceSheetProps): ReactNode {
  const router = useRouter();

  function openDetail(): void {
    onClose();
    router.navigate({ pathname: "/place/[id]", params: { id: place.id } });
  }

  return (
    <Sheet title={place.name} onClose={onClose}>
      <Surface>
        <Inline gap={GAP.md}>
          <PlaceImage category={place.category} photoUrl={place.photo_url} />
          <View style={styles.texts}>
            <PlaceMeta place={place} />
            <AppText variant="label" japanese>
              {place.address}
            </AppText>
          </View>
          {position && (
            <AppText variant="caption" ink="muted">
              {formatDistance(metresBetween(position, place))}
            </AppText>
          )}
        </Inline>
      </Surface>
      <ButtonRow>
        <Button
          kind="soft"
          icon="directions"
          label="길찾기"
          onPress={() => openDirections(place)}
        />
        <Button label="자세히 보기" onPress={openDetail} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
});
