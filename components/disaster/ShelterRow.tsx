import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Inline } from "@/components/ui/Inline";
import { GAP } from "@/constants/spacing";
import type { Point } from "@/contract/geography";
import { openWalkingDirections } from "@/hooks/map/openDirections";
import {
  formatDirection,
  isWaterHazard,
  mayBeGroundLevel,
  type NearbyShelter,
  type ShelterPurpose,
} from "@/services/disaster/nearestShelters";
import { formatDistance } from "@/services/places/placeFormat";

interface ShelterRowProps {
  item: NearbyShelter;
  origin: Point;
  purpose: ShelterPurpose;
}

export function ShelterRow({
  item: { shelter, distanceMetres },
  origin,
  purpose,
}: ShelterRowProps): ReactNode {
  return (
    <Inline gap={GAP.sm} style={styles.row}>
      <View style={styles.texts}>
        <AppText
          bold
          ink="tint"
        >{`${formatDirection(origin, shelter)} ${formatDistance(distanceMetres)}`}</AppText>
        <AppText japanese bold>
          {shelter.name}
        </AppText>
        <AppText japanese variant="caption" ink="muted">
          {shelter.address}
        </AppText>
        {isWaterHazard(purpose) && mayBeGroundLevel(shelter) && (
          <AppText variant="label" ink="warning" bold>
            높은 건물이 아닐 수 있어요
          </AppText>
        )}
      </View>
      <IconButton
        icon="directions"
        ground="tintSoft"
        label={`${shelter.name} 길찾기`}
        onPress={() => openWalkingDirections(shelter)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GAP.lg, paddingVertical: GAP.md },
  texts: { flex: 1, gap: 2 },
});
