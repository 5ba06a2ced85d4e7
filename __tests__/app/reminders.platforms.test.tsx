import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { DAY_MS } from "@/contract/japanTime";
import { reminderScheduler } from "@/device/reminderScheduler";
import { REMINDER_GROUPS } from "@/services/notices/reminders";

const IOS_PENDING_LIMIT = 64;

/** The system's pending notification requests. */
let pendingRequests;

beforeEach(() => {
  jest.clearAllMocks();
  pendingRequests = [];
  let requestCount = 0;
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => pendingRequests);
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    pendingRequests.push({ ...request, identifier: String(requestCount++) });
  });
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    pendingRequests = pendingRequests.filter((request) => request.identifier !== identifier);
  });
});

function createReminder(dayOffset) {
  const occursAt = new Date(Date.now() + dayOffset * DAY_MS);
  return { occursAt, title: `day ${dayOffset}`, body: "내용", path: "/waste" };
}

function getPendingTitles() {
  return pendingRequests.map(({ content }) => content.title);
}

test("a reminder gets a date trigger on its group's channel", async () => {
  const reminder = createReminder(1);
  await reminderScheduler.replaceGroup("study", [reminder]);
  expect(pendingRequests).toMatchObject([
    { trigger: { type: "date", date: reminder.occursAt, channelId: "study" } },
  ]);
});

test("a group's channel is created on Android only", async () => {
  await reminderScheduler.replaceGroup("study", [createReminder(1)]);
  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === "android" ? ["study"] : []);
});

test("replacing a group keeps the reminders of other groups", async () => {
  await reminderScheduler.replaceGroup("waste", [createReminder(1)]);
  await reminderScheduler.replaceGroup("study", [createReminder(2)]);
  await reminderScheduler.replaceGroup("waste", [createReminder(3)]);
  expect(getPendingTitles()).toEqual(["day 2", "day 3"]);
});

test("a reminder in the past is not scheduled", async () => {
  await reminderScheduler.replaceGroup("study", [-1, 0, 1].map(createReminder));
  expect(getPendingTitles()).toEqual(["day 1"]);
});

test("a group over its limit keeps its earliest reminders", async () => {
  await reminderScheduler.replaceGroup("residenceCard", [6, 5, 4, 3, 2, 1].map(createReminder));
  expect(getPendingTitles()).toEqual(["day 1", "day 2", "day 3", "day 4", "day 5"]);
});

test("all groups together stay within iOS's limit", async () => {
  const reminders = Array.from({ length: 100 }, (_, index) => createReminder(index + 1));
  for (const group of Object.keys(REMINDER_GROUPS))
    await reminderScheduler.replaceGroup(group, reminders);
  expect(pendingRequests.length).toBeLessThanOrEqual(IOS_PENDING_LIMIT);
});

test("the waste group replaces the weekly reminders of 1.0.0", async () => {
  pendingRequests = [{ identifier: "weekly", content: { title: "weekly", data: null } }];
  await reminderScheduler.replaceGroup("waste", [createReminder(1)]);
  expect(getPendingTitles()).toEqual(["day 1"]);
});
