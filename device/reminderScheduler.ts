import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import {
  type Reminder,
  REMINDER_GROUPS,
  type ReminderGroup,
  type ReminderScheduler,
  type ScreenPath,
  selectSchedulable,
} from "@/services/notices/reminders";

import { subscribeToTaps } from "./notificationTaps";

type ReminderData = { reminderGroup?: ReminderGroup; reminderPath?: ScreenPath };

function getReminderData({ content }: Notifications.NotificationRequest): ReminderData {
  return content.data ?? {};
}

async function cancelGroup(group: ReminderGroup): Promise<void> {
  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    // The weekly waste reminders that 1.0.0 left on the phone have no `reminderGroup`.
    const { reminderGroup = "waste" } = getReminderData(request);
    if (reminderGroup === group)
      await Notifications.cancelScheduledNotificationAsync(request.identifier);
  }
}

async function createChannel(group: ReminderGroup): Promise<void> {
  const { channelId, channelName } = REMINDER_GROUPS[group];
  await Notifications.setNotificationChannelAsync(channelId, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function scheduleReminder(group: ReminderGroup, reminder: Reminder): Promise<void> {
  const { occursAt, title, body, path } = reminder;
  const data: ReminderData = { reminderGroup: group, reminderPath: path };
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      channelId: REMINDER_GROUPS[group].channelId,
      date: occursAt,
    },
  });
}

export const reminderScheduler: ReminderScheduler = {
  async replaceGroup(group, reminders) {
    await cancelGroup(group);
    if (Platform.OS === "android" && reminders.length > 0) await createChannel(group);
    for (const reminder of selectSchedulable(group, reminders))
      await scheduleReminder(group, reminder);
  },

  onOpen: (handler) => subscribeToTaps((request) => getReminderData(request).reminderPath, handler),
};
