export interface WeeklyReminder {
  /** Any one occurrence. The reminder repeats on its weekday and time. */
  occursAt: Date;
  title: string;
  body: string;
}

/** Schedules local notifications, which need no network. */
export interface ReminderScheduler {
  /** Cancels every scheduled reminder, then schedules `reminders`. */
  replaceReminders(reminders: WeeklyReminder[]): Promise<void>;
}
