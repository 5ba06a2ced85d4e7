import { type ReactNode, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MapCard } from "@/components/map/MapCard";
import { Chip } from "@/components/ui/Chip";
import { GAP } from "@/constants/spacing";
import type { ItineraryStop } from "@/content/itineraries";
import { boxAround, boxHolding } from "@/services/map/geometry";
import type { MapPin } from "@/services/map/map";

const WINDOW_HEIGHT_RATIO = 0.32;
const SELECTED_STOP_RADIUS_METRES = 120;

interface ItineraryMapProps {
  stops: readonly ItineraryStop[];
  /** The stop to zoom in on, or null to show the whole route. */
  selectedName: string | null;
  onSelect(name: string | null): void;
}

export function ItineraryMap({ stops, selectedName, onSelect }: ItineraryMapProps): ReactNode {
  const { height } = useWindowDimensions();
  const pins = useMemo(
    () =>
      stops.map(({ name, lat, lng }, index): MapPin => {
        return { id: name, lat, lng, label: `${index + 1}. ${name}`, mark: index + 1, hue: "blue" };
      }),
    [stops],
  );
  const selectedStop = stops.find(({ name }) => name === selectedName);
  const focus = selectedStop
    ? boxAround(selectedStop, SELECTED_STOP_RADIUS_METRES)
    : boxHolding(stops, 0);
  return (
    <MapCard
      joined
      pins={pins}
      focus={focus}
      selectedId={selectedName}
      onPressPin={onSelect}
      height={height * WINDOW_HEIGHT_RATIO}
      style={styles.map}
    >
      {selectedStop && (
        <View style={styles.reset}>
          <Chip icon="route" label="전체 코스" onPress={() => onSelect(null)} />
        </View>
      )}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  map: { marginHorizontal: GAP.lg, marginBottom: GAP.sm },
  reset: { position: "absolute", top: GAP.sm, right: GAP.md },
});
