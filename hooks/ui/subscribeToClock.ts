import { focusManager } from "@tanstack/react-query";

/** Calls `onChange` at each time that `getNextChangeMs` returns. Returns the unsubscribe function. */
export function subscribeToClock(getNextChangeMs: () => number, onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function notifyAndReschedule(): void {
    onChange();
    clearTimeout(timer);
    timer = setTimeout(notifyAndReschedule, getNextChangeMs() - Date.now());
  }
  notifyAndReschedule();
  // Timers are suspended while the app is in the background.
  const stopWatchingFocus = focusManager.subscribe(notifyAndReschedule);
  return () => {
    clearTimeout(timer);
    stopWatchingFocus();
  };
}
