import * as Notifications from "expo-notifications";

import { reminderScheduler } from "@/device/reminderScheduler";

beforeEach(() => jest.clearAllMocks());

test("a reminder is scheduled weekly on the local weekday and time of occursAt", async () => {
  const localSundayEvening = new Date(2027, 0, 10, 20, 0);

  await reminderScheduler.replaceReminders([
    { occursAt: localSundayEvening, title: "제목", body: "플라스틱" },
  ]);

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      {
        content: { body: "플라스틱" },
        trigger: { type: "weekly", weekday: 1, hour: 20, minute: 0 },
      },
    ],
  ]);
});

test("an empty list cancels every reminder", async () => {
  await reminderScheduler.replaceReminders([]);

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
