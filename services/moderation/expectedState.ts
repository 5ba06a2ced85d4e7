import type { ReportedTarget } from "@/contract/moderation";
import type { ExpectedState } from "@/contract/places";

/** Outside the queue only `id` is known, and the server then checks no state. */
export type QueueItem = Pick<ReportedTarget, "id"> &
  Partial<Pick<ReportedTarget, "status" | "revision" | "latest_report_id">>;

/** Returns the request fields with which the server refuses an action on a stale queue item. */
export function getExpectedState({ revision, status, latest_report_id }: QueueItem): ExpectedState {
  return { revision, expected_status: status, latest_report_id };
}
