import { useSyncExternalStore } from "react";

import { DAY_MS, japanDate, type JapanDate, startOfDate } from "@/contract/japanTime";

import { subscribeToClock } from "./subscribeToClock";

/** Returns a hook for the date in Japan `offsetMs` from now. */
export function createDateHook(offsetMs: number): () => JapanDate {
  /** Cached, because every row of a list may read the date on each render. */
  let cachedDay = { date: "", startMs: 0, endMs: 0 };

  function getCurrentDay(): typeof cachedDay {
    const nowMs = Date.now();
    if (nowMs < cachedDay.startMs || nowMs >= cachedDay.endMs) {
      const date = japanDate(nowMs + offsetMs);
      const startMs = startOfDate(date).valueOf() - offsetMs;
      cachedDay = { date, startMs, endMs: startMs + DAY_MS };
    }
    return cachedDay;
  }

  function watchDate(onChange: () => void): () => void {
    return subscribeToClock(() => getCurrentDay().endMs, onChange);
  }

  return function useDate(): JapanDate {
    return useSyncExternalStore(watchDate, () => getCurrentDay().date);
  };
}

/** The current date in Japan. The caller re-renders when it changes. */
export const useToday = createDateHook(0);
