import { addDays, type JapanDate, startOfDate } from "@/contract/japanTime";
import { type Reminder, REMINDER_GROUPS } from "@/services/notices/reminders";

/** Returns a reminder for each day from `firstDate`, at `time` (HH:mm) in Japan. */
export function buildStudyReminders(firstDate: JapanDate, time: string): Reminder[] {
  const [hour, minute] = time.split(":").map(Number);
  return Array.from({ length: REMINDER_GROUPS.study.limit }, (_, dayOffset) => ({
    occursAt: startOfDate(addDays(firstDate, dayOffset)).set({ hour, minute }).toDate(),
    title: "오늘의 복습",
    body: "잊기 전에 오늘의 단어를 확인해요",
    path: "/quiz?review=true",
  }));
}
