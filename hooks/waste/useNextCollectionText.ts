import { useMemo } from "react";

import type { WasteStreamId } from "@/content/waste/streams";
import { formatCollectionDate, listCollections } from "@/services/waste/collectionDays";
import { useCollectionDayStore } from "@/stores/waste/collectionDays";

import { useToday } from "@/hooks/ui/useToday";

import { usePutOutDate } from "./usePutOutDate";

/** Returns the next collection date of `streamId` as text, or "" if it has no weekday set. */
export function useNextCollectionText(streamId: WasteStreamId): string {
  const weekdays = useCollectionDayStore((state) => state.weekdaysByStream[streamId]);
  const today = useToday();
  const putOutDate = usePutOutDate();
  return useMemo(() => {
    const [collection] = listCollections({ [streamId]: weekdays ?? [] }, putOutDate, 1);
    return collection ? formatCollectionDate(collection.date, today) : "";
  }, [streamId, weekdays, putOutDate, today]);
}
