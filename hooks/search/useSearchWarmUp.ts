import { useEffect } from "react";

/** Half a frame, so that typing and animations are not held up. */
const TASK_BUDGET_MS = 8;

/** Runs the `warmUpSteps` of a search index in short tasks, while the screen and the keyboard open. */
export function useSearchWarmUp(warmUpSteps: readonly (() => void)[]): void {
  useEffect(() => {
    const pendingSteps = [...warmUpSteps];
    let timer = setTimeout(runSteps);

    function runSteps(): void {
      const deadline = performance.now() + TASK_BUDGET_MS;
      while (pendingSteps.length > 0 && performance.now() < deadline) pendingSteps.shift()?.();
      if (pendingSteps.length > 0) timer = setTimeout(runSteps);
    }

    return () => clearTimeout(timer);
  }, [warmUpSteps]);
}
