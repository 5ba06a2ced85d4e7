import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import type { Stop } from "@/contract/plans";
import { usePalette } from "@/hooks/usePalette";

interface StopCardProps {
  stop: Stop;
  index: number;
  onPress(): void;
}

export function StopCard({ stop, index, onPress }: StopCardProps): ReactNode {
  const backgroundColor = usePalette().solid;
  return (
    <RowGroup>
      <Row
        title={stop.name}
        detail={stop.memo}
        badge={stop.time && <Badge label={stop.time} />}
        onPress={onPress}
        leading={
          <View style={[styles.number, { backgroundColor }]}>
            <AppText variant="label" ink="onSolid" bold maxFontSizeMultiplier={1.3}>
              {index + 1}
            </AppText>
          </View>
        }
        trailing={
          <Sortable.Handle>
            <View testID={`drag-handle-${index}`} style={styles.handle}>
              <Icon name="drag" ink="muted" />
            </View>
          </Sortable.Handle>
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  number: {
    alignItems: "center",
    justifyContent: "center",
    width: 30,
    height: 30,
    borderRadius: RADIUS.capsule,
  },
  handle: {
    alignItems: "flex-end",
    justifyContent: "center",
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    paddingRight: GAP.xs,
  },
});
