import { useSyncExternalStore } from "react";

import { inJapan } from "@/contract/japanTime";
import { applyMeetupChange } from "@/contract/meetupStops";
import type { Stop } from "@/contract/plans";
import { subscribeToMinutes } from "@/hooks/ui/useCurrentMinute";
import { useToday } from "@/hooks/ui/useToday";
import { findNextStop } from "@/services/planner/plans";

import { useMeetupChanges } from "./useMeetupChanges";
import { type SavedPlan, useNextPlan } from "./usePlans";

interface TodayPlan {
  plan: SavedPlan;
  /** Undefined once the last stop's time has passed. A meetup that is cancelled or on another day is skipped. */
  nextStop?: Stop;
  /** Why a meetup was skipped. */
  meetupMessage?: string;
}

/** Today's plan or trip day. */
export function useTodayPlan(): TodayPlan | undefined {
  const nextPlan = useNextPlan();
  const plan = nextPlan?.date === useToday() ? nextPlan : undefined;
  const meetupChanges = useMeetupChanges(plan ? [plan] : []);
  const stops = (plan?.stops ?? []).flatMap((stop) => {
    const change = meetupChanges.get(stop.id);
    if (!change) return stop;
    return change.update ? applyMeetupChange(stop, change) : [];
  });
  const nextStop = useSyncExternalStore(
    subscribeToMinutes,
    () => plan && findNextStop({ ...plan, stops }, inJapan(Date.now()).format("HH:mm")),
  );
  const meetupMessage = [...meetupChanges.values()].find(({ update }) => !update)?.message;
  return plan && { plan, nextStop, meetupMessage };
}
