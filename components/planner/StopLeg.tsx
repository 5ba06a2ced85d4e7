import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, TOUCH_TARGET } from "@/constants/spacing";
import { getWaypoint, type NamedLocation } from "@/contract/plans";
import { openDirections } from "@/hooks/map/openDirections";
import { formatLeg } from "@/services/planner/route";

interface StopLegProps {
  from: NamedLocation;
  to: NamedLocation;
  isFromHotel?: boolean;
}

/** The distance between two stops. It opens transit directions. */
export function StopLeg({ from, to, isFromHotel }: StopLegProps): ReactNode {
  const description = [isFromHotel && "숙소에서", formatLeg(from, to)].filter(Boolean).join(" ");
  return (
    <Touchable
      onPress={() => openDirections(getWaypoint(to), getWaypoint(from))}
      style={styles.leg}
    >
      <Icon name={isFromHotel ? "hotel" : "down"} size={18} ink="muted" />
      <AppText variant="caption" ink="muted" style={styles.description}>
        {description || "앞 장소에서"}
      </AppText>
      <AppText variant="caption" ink="tint" bold>
        가는 길
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  leg: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.lg,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 22,
    paddingVertical: GAP.sm,
  },
  description: { flex: 1 },
});
