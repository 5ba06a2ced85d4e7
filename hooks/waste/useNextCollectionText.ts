import { useMemo } from "react";

import type { WasteStreamId } from "@/content/waste/streams";
import { formatCollectionDate, getUpcomingCollections } from "@/services/waste/collectionDays";
import { useCollectionDayStore } from "@/stores/waste/collectionDays";

import { useToday } from "@/hooks/ui/useToday";

/** Returns the upcoming collection dates of `streamId` as text, or "" if it has no weekday set. */
export function useNextCollectionText(streamId: WasteStreamId): string {
  const weekdays = useCollectionDayStore((state) => state.weekdaysByStream[streamId]);
  const today = useToday();
  return useMemo(() => {
    if (!weekdays) return "";
    const collections = getUpcomingCollections({ [streamId]: weekdays }, today);
    return collections.map(({ date }) => formatCollectionDate(date, today)).join(", ");
  }, [streamId, weekdays, today]);
}
