import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { StopNumber } from "@/components/map/StopNumber";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { GAP, TOUCH_TARGET } from "@/constants/spacing";
import type { Stop } from "@/contract/plans";
import { formatStopDetail } from "@/services/planner/plans";

interface StopCardProps {
  stop: Stop;
  index: number;
  onPress(): void;
}

/** Starts a drag on touch. It is not a button: screen reader users move a stop from its menu. */
function DragHandle({ index }: { index: number }): ReactNode {
  const startDrag = useReorderableDrag();
  return (
    <View
      testID={`drag-handle-${index}`}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      style={styles.handle}
    >
      <Icon name="drag" ink="muted" />
    </View>
  );
}

export function StopCard({ stop, index, onPress }: StopCardProps): ReactNode {
  return (
    <RowGroup>
      <Row
        title={stop.name}
        detail={formatStopDetail(stop)}
        badge={stop.time && <Badge label={stop.time} />}
        onPress={onPress}
        leading={<StopNumber value={index + 1} />}
        trailing={<DragHandle index={index} />}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: "flex-end",
    justifyContent: "center",
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    paddingRight: GAP.xs,
  },
});
