import { z } from "zod";

import type { WasteStreamId } from "@/content/waste/streams";

import { createPersistedStore } from "@/stores/storage/persisted";

export const useCollectionDayStore = createPersistedStore({
  name: "collectionDays",
  scope: "device",
  version: 1,
  schema: z.object({
    weekdaysByStream: z.record(z.string(), z.array(z.int().min(0).max(6))),
    isReminderOn: z.boolean(),
  }),
  initial: { weekdaysByStream: {}, isReminderOn: false },
});

export function toggleCollectionWeekday(streamId: WasteStreamId, weekday: number): void {
  useCollectionDayStore.setState(({ weekdaysByStream }) => {
    const current = weekdaysByStream[streamId] ?? [];
    const weekdays = current.includes(weekday)
      ? current.filter((other) => other !== weekday)
      : [...current, weekday];
    return { weekdaysByStream: { ...weekdaysByStream, [streamId]: weekdays } };
  });
}
