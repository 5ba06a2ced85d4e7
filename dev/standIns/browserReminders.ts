import type { ReminderScheduler } from "@/services/notices/reminders";

/** A browser cannot notify while closed, so the schedule is only recorded in localStorage. */
export const browserReminders: ReminderScheduler = {
  async replaceReminders(reminders) {
    localStorage.setItem("reminders", JSON.stringify(reminders));
  },
};
