import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { ReminderScheduler, WeeklyReminder } from "@/services/notices/reminders";

const CHANNEL_ID = "reminders";

async function scheduleReminder({ occursAt, title, body }: WeeklyReminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true },
    // A weekly trigger uses the phone's time zone, and numbers Sunday as 1.
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
      channelId: CHANNEL_ID,
      weekday: occursAt.getDay() + 1,
      hour: occursAt.getHours(),
      minute: occursAt.getMinutes(),
    },
  });
}

export const reminderScheduler: ReminderScheduler = {
  async replaceReminders(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (Platform.OS === "android" && reminders.length > 0) {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: "쓰레기 수거일 알림",
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    await Promise.all(reminders.map(scheduleReminder));
  },
};
