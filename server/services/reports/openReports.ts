import { and, desc, eq, isNull, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import { getChangedFields } from "@/contract/changedFields";
import type { ExpectedState } from "@/contract/places";
import type { TargetRef } from "@/contract/reports";
import type { Target } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";

import { type ReportRow, reports } from "./tables";

const MAX_REASON_COUNT = 10;

export const IS_OPEN = isNull(reports.resolved_at);

/** Clients choose ids, so `target_id` alone does not identify a target. */
export function hasTarget({ target_type, target_id }: TargetRef): SQL | undefined {
  return and(eq(reports.target_type, target_type), eq(reports.target_id, target_id));
}

export function isPhotoInOpenReport(photoId: SQLWrapper): SQL {
  return sql`${photoId} in (select unnest(${reports.reported_photo_ids}) from ${reports} where ${IS_OPEN})`;
}

/** Throws wrong_state if a value of `expected` differs from `target`, which `tx` must have locked. */
export async function assertExpectedState(
  tx: Database,
  target: TargetRef & Pick<Target, "status" | "revision">,
  expected: ExpectedState,
): Promise<void> {
  const [latestReport] = await tx
    .select({ id: reports.id })
    .from(reports)
    .where(and(hasTarget(target), IS_OPEN))
    .orderBy(desc(reports.seq))
    .limit(1);
  const { revision, expected_status: status, latest_report_id } = expected;
  const current = { ...target, latest_report_id: latestReport?.id ?? null };
  const staleFields = getChangedFields(current, { revision, status, latest_report_id });
  if (Object.keys(staleFields).length > 0) throw new ApiError("wrong_state");
}

/** Adds `reason` to `report` as a new line. Throws wrong_state if it has `MAX_REASON_COUNT` lines. */
export async function appendReason(
  tx: Database,
  report: ReportRow,
  reason: string,
): Promise<ReportRow> {
  const reasons = [...new Set([...report.reason.split("\n"), reason])];
  if (reasons.length > MAX_REASON_COUNT) throw new ApiError("wrong_state");
  const changes = { reason: reasons.join("\n") };
  await tx.update(reports).set(changes).where(eq(reports.id, report.id));
  return { ...report, ...changes };
}

/** Removes the open reports of `target` from the queue. */
export async function resolveReports(tx: Database, target: TargetRef, now: Date): Promise<void> {
  await tx
    .update(reports)
    .set({ resolved_at: now, reported_text: "", reported_photo_ids: [] })
    .where(and(hasTarget(target), IS_OPEN));
}
