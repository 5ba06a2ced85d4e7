import { japanDate } from "@/contract/japanTime";
import type { PostSummary } from "@/contract/posts";
import type { DateWindow } from "@/services/planner/dateWindow";
import { formatDay } from "@/services/ui/format";

export function isUpcomingMeetup({ meet_at, closed }: PostSummary): boolean {
  return meet_at !== null && Date.parse(meet_at) > Date.now() && !closed;
}

export function isMeetupFull({ capacity, attendee_count }: PostSummary): boolean {
  return capacity !== null && attendee_count >= capacity;
}

/** "3/6명", or "3명" without a capacity. */
export function formatAttendeeCount({ capacity, attendee_count }: PostSummary): string {
  return capacity === null ? `${attendee_count}명` : `${attendee_count}/${capacity}명`;
}

export function getMeetupDateWindow(meetAt: string): DateWindow {
  const date = japanDate(meetAt);
  return { start: date, end: date, description: `모임 날짜: ${formatDay(date)}` };
}
