import { startTransition, useEffect, useState } from "react";

import type { Progress } from "@/contract/studyProgress";
import { useStudyStore } from "@/stores/learn/study";

/** The study progress, updated in a transition so that screens under the quiz delay no answer. */
export function useDeferredProgress(): Progress {
  const [progress, setProgress] = useState(() => useStudyStore.getState().progress);

  useEffect(() => {
    function updateProgress(): void {
      startTransition(() => setProgress(useStudyStore.getState().progress));
    }
    updateProgress();
    return useStudyStore.subscribe(updateProgress);
  }, []);

  return progress;
}
