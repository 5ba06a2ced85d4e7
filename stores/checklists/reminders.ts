import { z } from "zod";

import { createPersistedStore } from "@/stores/storage/persisted";

/** Not synced, since each phone has its own notification permission. */
export const useDeadlineReminderStore = createPersistedStore({
  name: "deadlineReminders",
  scope: "account",
  version: 1,
  schema: z.object({ isStepReminderOn: z.boolean(), isCardReminderOn: z.boolean() }),
  initial: { isStepReminderOn: false, isCardReminderOn: false },
});
