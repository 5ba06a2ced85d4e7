import { useSyncExternalStore } from "react";

import { MINUTE_MS } from "@/contract/japanTime";

import { subscribeToClock } from "./subscribeToClock";

function getMinuteStartMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

export function subscribeToMinutes(onChange: () => void): () => void {
  return subscribeToClock(() => getMinuteStartMs() + MINUTE_MS, onChange);
}

/** The start of the current minute, in epoch milliseconds. The caller re-renders when it changes. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToMinutes, getMinuteStartMs);
}
