import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Inline } from "@/components/ui/Inline";
import { Sheet } from "@/components/ui/Sheet";
import { FailureBanner } from "@/components/ui/States";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import type { Point } from "@/contract/geography";
import { getPlace } from "@/contract/places";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { openDirections } from "@/hooks/map/openDirections";
import {
  createListingEntry,
  getEntryDistance,
  getEntryHref,
  type PlaceEntry,
} from "@/services/places/placeEntry";
import { formatDistance } from "@/services/places/placeFormat";

import { OpeningLine } from "./OpeningLine";
import { PlaceImage } from "./PlaceImage";
import { PlaceMeta } from "./PlaceMeta";

interface PlaceSheetProps {
  /** A listing's pin has no address, hours or photo, so the sheet loads them. */
  pinEntry: PlaceEntry;
  /** The user's position. */
  position?: Point;
  onClose(): void;
}

/** The summary that a map pin opens. */
export function PlaceSheet({ pinEntry, position, onClose }: PlaceSheetProps): ReactNode {
  const router = useRouter();
  const {
    data: place,
    error,
    isLoading,
    refetch,
  } = useApiQuery(getPlace, { params: { id: pinEntry.id } }, { enabled: !pinEntry.isPublic });
  const entry = place ? createListingEntry({ ...place, photo_url: place.photo_urls[0] }) : pinEntry;
  const distanceMetres = getEntryDistance(entry, position);

  function openDetail(): void {
    onClose();
    router.navigate(getEntryHref(entry));
  }

  return (
    <Sheet title={entry.name} onClose={onClose}>
      {error && <FailureBanner error={error} onRetry={refetch} />}
      <Surface>
        <Inline gap={GAP.md}>
          <PlaceImage tile={entry.tile} photoUrl={entry.photoUrl} />
          <View style={styles.texts}>
            {entry.hours && <OpeningLine hours={entry.hours} />}
            <PlaceMeta entry={entry} />
          </View>
          {distanceMetres !== undefined && (
            <AppText variant="caption" ink="muted">
              {formatDistance(distanceMetres)}
            </AppText>
          )}
        </Inline>
        {isLoading ? (
          <AppText variant="label" ink="muted">
            주소를 불러오는 중이에요
          </AppText>
        ) : (
          <AppText variant="label" japanese>
            {entry.address}
          </AppText>
        )}
      </Surface>
      <ButtonRow>
        <Button
          kind="soft"
          icon="directions"
          label="길찾기"
          onPress={() => openDirections(entry.position ?? entry.address)}
        />
        <Button label="자세히 보기" onPress={openDetail} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
});
