import { type ReactNode, useCallback } from "react";
import type Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable, { type SortableGridRenderItem } from "react-native-sortables";

import { TOUCH_TARGET } from "@/constants/spacing";
import type { NamedLocation, Stop } from "@/contract/plans";
import { useMeetupChanges } from "@/hooks/planner/useMeetupChanges";
import type { SavedPlan } from "@/hooks/planner/usePlans";
import type { MeetupChange } from "@/services/planner/meetupStops";
import { moveStop } from "@/stores/planner/planner";

import { StopRow } from "./StopRow";

interface StopItem {
  id: string;
  stop: Stop;
  origin?: NamedLocation | null;
  meetupChange?: MeetupChange;
}

const itemCache = new WeakMap<Stop, StopItem>();

/** Returns the same object while the arguments are unchanged. */
function getStopItem(
  stop: Stop,
  origin: StopItem["origin"],
  meetupChange?: MeetupChange,
): StopItem {
  const cached = itemCache.get(stop);
  if (cached && cached.origin === origin && cached.meetupChange === meetupChange) return cached;
  const item = { id: stop.id, stop, origin, meetupChange };
  itemCache.set(stop, item);
  return item;
}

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

  const meetupChanges = useMeetupChanges(plan);
  const items = stops.map((stop, index) =>
    getStopItem(stop, stops[index - 1] ?? hotel, meetupChanges.get(stop.id)),
  );
  const stopCount = stops.length;

  // With a stable `renderItem`, the grid re-renders only the items that changed or moved.
  const renderStop = useCallback<SortableGridRenderItem<StopItem>>(
    ({ item: { stop, origin, meetupChange }, index }) => (
      <StopRow
        planId={id}
        stop={stop}
        origin={origin}
        meetupChange={meetupChange}
        index={index}
        isLast={index === stopCount - 1}
        onEdit={onEdit}
        onMoveToDay={onMoveToDay}
      />
    ),
    [id, stopCount, onEdit, onMoveToDay],
  );

  return (
    <Sortable.Grid
      data={items}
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
