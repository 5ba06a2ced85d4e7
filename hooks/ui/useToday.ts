import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { DAY_MS, japanDate, type JapanDate, startOfDate } from "@/contract/japanTime";

/** Cached, because every row of a list may read the date on each render. */
let cachedDay = { date: "", startMs: 0, endMs: 0 };

function getCurrentDay(): typeof cachedDay {
  const nowMs = Date.now();
  if (nowMs < cachedDay.startMs || nowMs >= cachedDay.endMs) {
    const date = japanDate(nowMs);
    const startMs = startOfDate(date).valueOf();
    cachedDay = { date, startMs, endMs: startMs + DAY_MS };
  }
  return cachedDay;
}

function watchDate(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function notifyAndReschedule(): void {
    onChange();
    clearTimeout(timer);
    timer = setTimeout(notifyAndReschedule, getCurrentDay().endMs - Date.now());
  }
  notifyAndReschedule();
  // Timers are suspended while the app is in the background.
  const stopWatchingFocus = focusManager.subscribe(notifyAndReschedule);
  return () => {
    clearTimeout(timer);
    stopWatchingFocus();
  };
}

/** The current date in Japan. The caller re-renders when it changes. */
export function useToday(): JapanDate {
  return useSyncExternalStore(watchDate, () => getCurrentDay().date);
}
