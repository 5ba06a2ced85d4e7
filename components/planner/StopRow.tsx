import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";

import { applyMeetupChange, type MeetupChange } from "@/contract/meetupStops";
import { getWaypoint, type NamedLocation, type Stop } from "@/contract/plans";
import { openDirections } from "@/hooks/map/openDirections";
import { confirm, showMenu } from "@/stores/ui/dialogs";
import { deleteStop, findPlan, moveStop, saveStop } from "@/stores/planner/planner";
import { usePlannerStore } from "@/stores/planner/planStore";

import { MeetupChangeBanner } from "./MeetupChangeBanner";
import { StopCard } from "./StopCard";
import { StopLeg } from "./StopLeg";

interface StopWithMenuProps {
  planId: string;
  stop: Stop;
  meetupChange?: MeetupChange;
  index: number;
  isLast: boolean;
  onEdit(stop: Stop): void;
  onMoveToDay?(stop: Stop): void;
}

interface StopRowProps extends Omit<StopWithMenuProps, "isLast"> {
  /** The origin of the first stop's leg. */
  hotel?: NamedLocation | null;
}

const StopWithMenu = memo(function StopWithMenu({
  planId,
  stop,
  meetupChange,
  index,
  isLast,
  onEdit,
  onMoveToDay,
}: StopWithMenuProps): ReactNode {
  const currentStop = meetupChange ? applyMeetupChange(stop, meetupChange) : stop;

  function moveAndAnnounceStop(toIndex: number): void {
    moveStop(planId, stop.id, toIndex);
    AccessibilityInfo.announceForAccessibility(`${toIndex + 1}번째로 옮겼어요`);
  }

  async function confirmAndDeleteStop(): Promise<void> {
    const isConfirmed = await confirm({
      title: "이 장소를 일정에서 뺄까요?",
      message: stop.name,
      label: "빼기",
      destructive: true,
    });
    if (isConfirmed) deleteStop(planId, stop.id);
  }

  function showStopMenu(): void {
    showMenu(stop.name, [
      { label: "수정", icon: "edit", onPress: () => onEdit(currentStop) },
      { label: "길찾기", icon: "directions", onPress: () => openDirections(getWaypoint(stop)) },
      !!stop.sight_id && {
        label: "명소 정보와 일본어 이름",
        icon: "info",
        onPress: () => router.navigate(`/sights/${stop.sight_id}`),
      },
      !!stop.meetup && {
        label: "모임 글 보기",
        icon: "people",
        onPress: () => router.navigate(`/post/${stop.meetup?.post_id}`),
      },
      index > 0 && {
        label: "위로 옮기기",
        icon: "up",
        onPress: () => moveAndAnnounceStop(index - 1),
      },
      !isLast && {
        label: "아래로 옮기기",
        icon: "down",
        onPress: () => moveAndAnnounceStop(index + 1),
      },
      !!onMoveToDay && {
        label: "다른 날로 옮기기",
        icon: "calendar",
        onPress: () => onMoveToDay(stop),
      },
      {
        label: "일정에서 빼기",
        icon: "trash",
        destructive: true,
        onPress: confirmAndDeleteStop,
      },
    ]);
  }

  return (
    <>
      <StopCard stop={currentStop} index={index} onPress={showStopMenu} />
      {meetupChange && (
        <MeetupChangeBanner
          change={meetupChange}
          onUpdate={(changes) => saveStop(planId, stop, changes)}
          onRemove={confirmAndDeleteStop}
        />
      )}
    </>
  );
});

/**
 * A stop's card with its menu, below the leg that leads to it. It selects the previous stop itself,
 * so that an edit re-renders only the rows that it affects.
 */
export const StopRow = memo(function StopRow({ hotel, ...props }: StopRowProps): ReactNode {
  const { planId, stop, index } = props;
  const previousStop = usePlannerStore(() => findPlan(planId)?.stops[index - 1]);
  const isLast = usePlannerStore(() => findPlan(planId)?.stops.length === index + 1);
  const origin = previousStop ?? hotel;
  return (
    <View>
      {origin && <StopLeg from={origin} to={stop} isFromHotel={index === 0} />}
      <StopWithMenu {...props} isLast={isLast} />
    </View>
  );
});
