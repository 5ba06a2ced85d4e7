import type { ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { getLocationPoint, type Stop } from "@/contract/plans";
import { openDirections } from "@/hooks/map/openDirections";

import { confirm, showMenu } from "@/stores/ui/dialogs";
import { deleteStop, moveStop } from "@/stores/planner/planner";

import { StopCard } from "./StopCard";

interface StopRowProps {
  planId: string;
  stop: Stop;
  index: number;
  isLast: boolean;
  onEdit(stop: Stop): void;
}

/** A stop's card with its menu. */
export function StopRow({ planId, stop, index, isLast, onEdit }: StopRowProps): ReactNode {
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
    const point = getLocationPoint(stop);
    showMenu(stop.name, [
      { label: "수정", icon: "edit", onPress: () => onEdit(stop) },
      point !== null && {
        label: "길찾기",
        icon: "directions",
        onPress: () => openDirections(point),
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
      {
        label: "일정에서 빼기",
        icon: "trash",
        destructive: true,
        onPress: confirmAndDeleteStop,
      },
    ]);
  }

  return <StopCard stop={stop} index={index} onPress={showStopMenu} />;
}
