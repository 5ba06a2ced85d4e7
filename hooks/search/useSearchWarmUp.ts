import { useEffect } from "react";

/** Runs each of the `warmUpSteps` of a search index in its own task, while the screen opens. */
export function useSearchWarmUp(warmUpSteps: readonly (() => void)[]): void {
  useEffect(() => {
    const pendingSteps = [...warmUpSteps];
    let timer = setTimeout(runNextStep);

    function runNextStep(): void {
      pendingSteps.shift()?.();
      if (pendingSteps.length > 0) timer = setTimeout(runNextStep);
    }

    return () => clearTimeout(timer);
  }, [warmUpSteps]);
}
