import { type ReactNode, useMemo, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapCard } from "@/components/map/MapCard";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Inline } from "@/components/ui/Inline";
import { FailureBanner } from "@/components/ui/States";
import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { type Box, isInBox, OSAKA_PREFECTURE, type Point } from "@/contract/geography";
import type { PlaceFilters } from "@/contract/places";
import { isPointOutsideOsaka } from "@/contract/prefecture";
import { useMapFocus } from "@/hooks/map/useMapFocus";
import { usePlacePins } from "@/hooks/places/usePlacePins";
import { usePublicEntries } from "@/hooks/places/usePublicEntries";
import { useRevealMatches } from "@/hooks/places/useRevealMatches";
import { usePalette } from "@/hooks/ui/usePalette";
import { boxAround } from "@/services/map/geometry";
import { NEARBY_RADIUS_METRES } from "@/services/places/nearby";
import { createListingEntry, type PlaceEntry } from "@/services/places/placeEntry";
import { CENTRAL_OSAKA, createEntryPins } from "@/services/places/placePins";
import { formatNumber, joinDetails } from "@/services/ui/format";

import { LocateButton } from "./LocateButton";
import { PlaceSheet } from "./PlaceSheet";

interface PlaceMapProps {
  filters: PlaceFilters;
  isPublicOnly: boolean;
  /** The user's position, on which the map opens if it is in the prefecture. */
  position?: Point;
}

function getFocus(position?: Point): Box {
  const isInOsaka = position && !isPointOutsideOsaka(position);
  return isInOsaka ? boxAround(position, NEARBY_RADIUS_METRES) : CENTRAL_OSAKA;
}

function formatPlaceCount(visibleCount: number, isPartial: boolean): string {
  const count = formatNumber(visibleCount);
  if (!isPartial) return `이 지역 ${count}곳`;
  return joinDetails(visibleCount > 0 && `${count}곳 이상`, "확대하면 모두 보여요");
}

export function PlaceMap({ filters, isPublicOnly, position }: PlaceMapProps): ReactNode {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const [mapFocus, moveMap] = useMapFocus(getFocus(position));
  const [viewport, setViewport] = useState(mapFocus.focus);
  const [selectedPlace, setSelectedPlace] = useState<PlaceEntry>();
  const { data, error, isFetching, refetch } = usePlacePins(
    isPublicOnly ? null : viewport,
    filters,
  );
  const publicEntries = usePublicEntries(filters);
  useRevealMatches({ filters, isPublicOnly, publicEntries, viewport, moveMap });
  const entries = useMemo(
    () => [...(data?.items.map(createListingEntry) ?? []), ...publicEntries],
    [data, publicEntries],
  );
  const pins = useMemo(() => createEntryPins(entries), [entries]);
  const visibleCount = pins.filter((pin) => isInBox(pin, viewport)).length;
  const isPartial = !!data?.next_cursor;

  return (
    <View style={[styles.container, { paddingBottom: bottom + GAP.md }]}>
      {error && <FailureBanner error={error} onRetry={refetch} />}
      <MapCard
        {...mapFocus}
        clustered
        partial={isPartial}
        pins={pins}
        selectedId={selectedPlace?.id}
        userPosition={position}
        onViewChange={setViewport}
        onPressPin={(id) => setSelectedPlace(entries.find((entry) => entry.id === id))}
      >
        {!error && (
          <Inline
            aria-live="polite"
            gap={GAP.sm}
            style={[styles.status, { backgroundColor: palette.card }]}
          >
            {isFetching && <ActivityIndicator aria-hidden color={palette.muted} />}
            <AppText variant="label" bold maxFontSizeMultiplier={1.3} style={styles.statusText}>
              {isFetching ? "찾는 중" : formatPlaceCount(visibleCount, isPartial)}
            </AppText>
            {!isFetching && !isPartial && visibleCount === 0 && (
              <Button
                kind="plain"
                small
                label="넓게 보기"
                onPress={() => moveMap(OSAKA_PREFECTURE)}
              />
            )}
          </Inline>
        )}
        <LocateButton isOsakaOnly onLocate={(point) => moveMap(getFocus(point))} />
      </MapCard>
      {selectedPlace && (
        <PlaceSheet
          pinEntry={selectedPlace}
          position={position}
          onClose={() => setSelectedPlace(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: GAP.sm, paddingHorizontal: GAP.lg, paddingTop: GAP.xs },
  status: {
    position: "absolute",
    top: GAP.md,
    left: GAP.md,
    // Stays clear of `LocateButton` on a 320-point screen.
    maxWidth: "74%",
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GAP.lg,
    borderRadius: RADIUS.capsule,
  },
  statusText: { flexShrink: 1 },
});
