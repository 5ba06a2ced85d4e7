import { type ReminderScheduler, selectSchedulable } from "@/services/notices/reminders";

/** A browser cannot notify while closed, so each group is only recorded in localStorage. */
export const browserReminders: ReminderScheduler = {
  async replaceGroup(group, reminders) {
    localStorage.setItem(`reminders.${group}`, JSON.stringify(selectSchedulable(group, reminders)));
  },
  onOpen: () => () => undefined,
};
