import { startTransition, useEffect, useState } from "react";

import { useToday } from "@/hooks/ui/useToday";
import { type DailyReview, getDailyReview } from "@/services/learn/review";
import { precomputeSchedules } from "@/services/learn/schedule";

import { useDeferredProgress } from "./useDeferredProgress";

const TIME_SLICE_MS = 4;

/**
 * What remains of today's review, or undefined until it is known. Schedules are computed after the
 * first render and in time slices, so that a long history delays no paint or tap.
 */
export function useDailyReview(): DailyReview | undefined {
  const { words } = useDeferredProgress();
  const today = useToday();
  const [review, setReview] = useState<DailyReview>();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function runTimeSlice(): void {
      if (precomputeSchedules(Object.values(words), TIME_SLICE_MS))
        startTransition(() => setReview(getDailyReview(words, today)));
      else timer = setTimeout(runTimeSlice, 0);
    }
    runTimeSlice();
    return () => clearTimeout(timer);
  }, [words, today]);

  return review;
}
