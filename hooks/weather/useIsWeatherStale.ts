import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { MINUTE_MS } from "@/contract/japanTime";
import type { Weather } from "@/contract/weather";
import { isWeatherStale } from "@/services/weather/forecast";

function watchTime(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  // Timers are suspended while the app is in the background.
  const stopWatchingFocus = focusManager.subscribe(onChange);
  return () => {
    clearInterval(timer);
    stopWatchingFocus();
  };
}

/** The caller re-renders when `weather` becomes stale, also if no refresh succeeds. */
export function useIsWeatherStale(weather: Weather | undefined): boolean {
  return useSyncExternalStore(watchTime, () => !!weather && isWeatherStale(weather));
}
