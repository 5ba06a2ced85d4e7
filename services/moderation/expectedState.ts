import type { ReportedTarget } from "@/contract/moderation";
import type { ExpectedState } from "@/contract/places";

export type QueueItem = Pick<ReportedTarget, "id" | "status" | "revision" | "latest_report_id">;

/** Returns the request fields with which the server refuses an action on a stale queue item. */
export function getExpectedState({ revision, status, latest_report_id }: QueueItem): ExpectedState {
  return { revision, expected_status: status, latest_report_id };
}
