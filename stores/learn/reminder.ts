import { z } from "zod";

import { createPersistedStore } from "@/stores/storage/persisted";

export const useStudyReminderStore = createPersistedStore({
  name: "studyReminder",
  scope: "device",
  version: 1,
  schema: z.object({
    isOn: z.boolean(),
    /** HH:mm in Japan. */
    time: z.string(),
  }),
  initial: { isOn: false, time: "20:00" },
});
