import type { Progress } from "@/contract/studyProgress";
import { useStoreWhileFocused } from "@/hooks/navigation/useStoreWhileFocused";
import type { StudyState } from "@/services/learn/studyState";
import { useStudyStore } from "@/stores/learn/study";

function selectProgress({ progress }: StudyState): Progress {
  return progress;
}

/** The study progress. A screen under the quiz updates when it regains focus. */
export function useDeferredProgress(): Progress {
  return useStoreWhileFocused(useStudyStore, selectProgress);
}
