import { type ReactNode, useCallback } from "react";
import type Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable, { type SortableGridRenderItem } from "react-native-sortables";

import { GAP, TOUCH_TARGET } from "@/constants/spacing";
import type { Stop } from "@/contract/plans";
import type { SavedPlan } from "@/hooks/planner/usePlans";
import { moveStop } from "@/stores/planner/planner";

import { StopRow } from "./StopRow";

interface StopListProps {
  plan: SavedPlan;
  /** Scrolls when a dragged stop nears its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  onEdit(stop: Stop): void;
}

/** A plan's stops, reordered by dragging a handle or, without gestures, from a stop's menu. */
export function StopList({ plan, scrollViewRef, onEdit }: StopListProps): ReactNode {
  const stopCount = plan.stops.length;

  // With a stable `renderItem`, the grid re-renders only the stops that changed or moved.
  const renderStop = useCallback<SortableGridRenderItem<Stop>>(
    ({ item, index }) => (
      <StopRow
        planId={plan.id}
        stop={item}
        index={index}
        isLast={index === stopCount - 1}
        onEdit={onEdit}
      />
    ),
    [plan.id, stopCount, onEdit],
  );

  return (
    <Sortable.Grid
      data={plan.stops}
      renderItem={renderStop}
      onDragEnd={({ key, fromIndex, toIndex }) => {
        if (toIndex !== fromIndex) moveStop(plan.id, key, toIndex);
      }}
      customHandle
      dragActivationDelay={0}
      // The default of 5 points cancels a drag that starts moving within its first frame.
      dragActivationFailOffset={TOUCH_TARGET}
      activeItemScale={1.03}
      overDrag="vertical"
      rowGap={GAP.sm}
      scrollableRef={scrollViewRef}
    />
  );
}
