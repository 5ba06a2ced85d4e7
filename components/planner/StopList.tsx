import { type ReactNode, useState } from "react";
import { AccessibilityInfo } from "react-native";
import type Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { GAP, TOUCH_TARGET } from "@/constants/spacing";
import type { Stop } from "@/contract/plans";
import { useDirections } from "@/hooks/useDirections";
import type { SavedPlan } from "@/hooks/usePlans";
import { getStopPoint } from "@/services/plans";
import { ask, showMenu } from "@/stores/dialogs";
import { deleteStop, moveStop } from "@/stores/planner";

import { StopCard } from "./StopCard";
import { StopSheet } from "./StopSheet";

interface StopListProps {
  plan: SavedPlan;
  /** Scrolls when a dragged stop nears its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

/** A plan's stops, reordered by dragging a handle or, without gestures, from a stop's menu. */
export function StopList({ plan, scrollViewRef }: StopListProps): ReactNode {
  const openDirections = useDirections();
  const [editedStop, setEditedStop] = useState<Stop | null>(null);

  function moveAndAnnounceStop(stop: Stop, toIndex: number): void {
    moveStop(plan.id, stop.id, toIndex);
    AccessibilityInfo.announceForAccessibility(`${toIndex + 1}번째로 옮겼어요`);
  }

  function confirmAndDeleteStop(stop: Stop): void {
    ask({
      title: "이 장소를 일정에서 뺄까요?",
      message: stop.name,
      choices: [{ label: "빼기", destructive: true, onPress: () => deleteStop(plan.id, stop.id) }],
    });
  }

  function showStopMenu(stop: Stop, index: number): void {
    const point = getStopPoint(stop);
    showMenu(stop.name, [
      { label: "수정", icon: "edit", onPress: () => setEditedStop(stop) },
      point !== null && {
        label: "길찾기",
        icon: "directions",
        onPress: () => openDirections(point),
      },
      index > 0 && {
        label: "위로 옮기기",
        icon: "up",
        onPress: () => moveAndAnnounceStop(stop, index - 1),
      },
      index < plan.stops.length - 1 && {
        label: "아래로 옮기기",
        icon: "down",
        onPress: () => moveAndAnnounceStop(stop, index + 1),
      },
      {
        label: "일정에서 빼기",
        icon: "trash",
        destructive: true,
        onPress: () => confirmAndDeleteStop(stop),
      },
    ]);
  }

  return (
    <>
      <Sortable.Grid
        data={plan.stops}
        renderItem={({ item, index }) => (
          <StopCard stop={item} index={index} onPress={() => showStopMenu(item, index)} />
        )}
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
      {editedStop && (
        <StopSheet planId={plan.id} stop={editedStop} onClose={() => setEditedStop(null)} />
      )}
    </>
  );
}
