import type { Href } from "expo-router";

/** A screen's path with its query string, such as "/waste/days". */
export type ScreenPath = Extract<Href, string>;

/** A local notification that is shown once. */
export interface Reminder {
  occursAt: Date;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: ScreenPath;
}

/** A constant, because a new array would reschedule its group. */
export const NO_REMINDERS: Reminder[] = [];

/**
 * Each group has its own Android channel, and at most `limit` pending reminders. The limits must
 * total 64 or less: iOS silently drops an app's pending notifications beyond that count.
 */
export const REMINDER_GROUPS = {
  waste: { limit: 32, channelId: "reminders", channelName: "쓰레기 수거일 알림" },
  study: { limit: 7, channelId: "study", channelName: "학습 알림" },
  deadlines: { limit: 12, channelId: "deadlines", channelName: "신고 기한 알림" },
  residenceCard: { limit: 5, channelId: "residenceCard", channelName: "재류카드 알림" },
} as const;

export type ReminderGroup = keyof typeof REMINDER_GROUPS;

/** Schedules local notifications, which need no network. */
export interface ReminderScheduler {
  /** Replaces the pending reminders of `group` with those that `selectSchedulable` returns. */
  replaceGroup(group: ReminderGroup, reminders: Reminder[]): Promise<void>;
  /** Reports taps, including the one that launched the app. Returns an unsubscribe function. */
  onOpen(handler: (path: ScreenPath) => void): () => void;
}

/** iOS rejects a trigger whose date has passed by the time it is registered. */
const MIN_LEAD_TIME_MS = 5000;

/** Returns the earliest future `reminders`, up to the limit of `group`. */
export function selectSchedulable(group: ReminderGroup, reminders: Reminder[]): Reminder[] {
  const earliestMs = Date.now() + MIN_LEAD_TIME_MS;
  return reminders
    .filter(({ occursAt }) => occursAt.getTime() >= earliestMs)
    .sort((first, second) => first.occursAt.getTime() - second.occursAt.getTime())
    .slice(0, REMINDER_GROUPS[group].limit);
}
