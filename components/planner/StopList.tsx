import { type ReactNode, useCallback } from "react";
import type Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable, { type SortableGridRenderItem } from "react-native-sortables";

import { TOUCH_TARGET } from "@/constants/spacing";
import type { Stop } from "@/contract/plans";
import type { SavedPlan } from "@/hooks/planner/usePlans";
import { moveStop } from "@/stores/planner/planner";

import { StopRow } from "./StopRow";

interface StopListProps {
  plan: SavedPlan;
  /** Scrolls when a dragged stop nears its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  onEdit(stop: Stop): void;
  onMoveToDay?(stop: Stop): void;
}

/** A plan's stops, reordered by dragging a handle or, without gestures, from a stop's menu. */
export function StopList({ plan, scrollViewRef, onEdit, onMoveToDay }: StopListProps): ReactNode {
  const { id, stops, tripDay } = plan;
  // The first day starts at the airport or a station instead.
  const hotel = tripDay && tripDay.dayIndex > 0 ? tripDay.trip.hotel : undefined;

  const renderStop = useCallback<SortableGridRenderItem<Stop>>(
    ({ item, index }) => (
      <StopRow
        planId={id}
        stop={item}
        origin={index === 0 ? hotel : stops[index - 1]}
        index={index}
        isLast={index === stops.length - 1}
        onEdit={onEdit}
        onMoveToDay={onMoveToDay}
      />
    ),
    [id, stops, hotel, onEdit, onMoveToDay],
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
      scrollableRef={scrollViewRef}
    />
  );
}
