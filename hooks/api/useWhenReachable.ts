import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";

/** Runs `task` now, when it changes, when the network returns and when the app comes forward. */
export function useWhenReachable(task: () => void): void {
  useEffect(() => {
    task();
    const stops = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isBack) => isBack && task()),
    );
    return () => stops.forEach((stop) => stop());
  }, [task]);
}
