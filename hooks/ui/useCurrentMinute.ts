import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { MINUTE_MS } from "@/contract/japanTime";

function getMinuteStartMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function watchMinute(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function notifyAndReschedule(): void {
    onChange();
    clearTimeout(timer);
    timer = setTimeout(notifyAndReschedule, getMinuteStartMs() + MINUTE_MS - Date.now());
  }
  notifyAndReschedule();
  // Timers are suspended while the app is in the background.
  const stopWatchingFocus = focusManager.subscribe(notifyAndReschedule);
  return () => {
    clearTimeout(timer);
    stopWatchingFocus();
  };
}

/** The start of the current minute, in epoch milliseconds. The caller re-renders when it changes. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(watchMinute, getMinuteStartMs);
}
