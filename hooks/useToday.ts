import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { addDays, japanDate, type JapanDate, startOfDate } from "@/contract/japanTime";

function today(): JapanDate {
  return japanDate(Date.now());
}

function watchDate(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function check(): void {
    onChange();
    clearTimeout(timer);
    timer = setTimeout(check, startOfDate(addDays(today(), 1)).diff(Date.now()));
  }
  check();
  // Timers stand still while the app is in the background.
  const stopWatchingFocus = focusManager.subscribe(check);
  return () => {
    clearTimeout(timer);
    stopWatchingFocus();
  };
}

/** The date in Japan, which turns over at its midnight. */
export function useToday(): JapanDate {
  return useSyncExternalStore(watchDate, today);
}
