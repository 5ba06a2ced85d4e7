import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { RADIUS } from "@/constants/spacing";
import type { ItineraryStop } from "@/content/itineraries";
import { useDirections } from "@/hooks/useDirections";
import { usePalette } from "@/hooks/usePalette";
import { formatDuration } from "@/services/itineraries";

interface ItineraryStopRowProps {
  stop: ItineraryStop;
  stopNumber: number;
  selected: boolean;
  onPress(): void;
}

export function ItineraryStopRow(props: ItineraryStopRowProps): ReactNode {
  const { stop, stopNumber, selected, onPress } = props;
  const openDirections = useDirections();
  const backgroundColor = usePalette()[selected ? "solid" : "tintSoft"];
  return (
    <Row
      title={stop.name}
      detail={stop.tip}
      badge={<Badge label={formatDuration(stop.minutes)} tone="muted" />}
      onPress={onPress}
      leading={
        <View style={[styles.number, { backgroundColor }]}>
          <AppText
            variant="label"
            ink={selected ? "onSolid" : "tint"}
            bold
            allowFontScaling={false}
          >
            {stopNumber}
          </AppText>
        </View>
      }
      trailing={
        <IconButton
          icon="directions"
          ground="tintSoft"
          label={`${stop.name} 길찾기`}
          onPress={() => openDirections(stop)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  number: {
    alignItems: "center",
    justifyContent: "center",
    width: 28,
    height: 28,
    borderRadius: RADIUS.capsule,
  },
});
