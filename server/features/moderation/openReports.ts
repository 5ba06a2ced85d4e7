import { and, count, eq, getTableColumns, sql } from "drizzle-orm";
import type { z } from "zod";

import { buildPath } from "@/contract/endpoint";
import { MAX_LISTED_REPORTS, type openReportsSchema } from "@/contract/moderation";
import { getPhoto } from "@/contract/photos";
import type { Target } from "@/server/contentKind";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";
import { defineStatement } from "@/server/infrastructure/database/preparedStatements";
import { IS_NOT_TOMBSTONE, users } from "@/server/infrastructure/identity/tables";
import { IS_OPEN } from "@/server/services/reports/openReports";
import { type ReportRow, reports } from "@/server/services/reports/tables";
import { getTargetText } from "@/server/services/reports/targets";

type OpenReports = z.output<typeof openReportsSchema>;
type ListedReport = ReportRow & { reporter_nickname: string | null };

const selectReportSummaries = defineStatement("open_report_summaries", (db) => {
  const reportIds = sql`array_agg(${reports.id} order by ${reports.seq})`;
  return db
    .select({
      targetType: reports.target_type,
      targetId: reports.target_id,
      reportCount: count(),
      listedIds: sql<string[]>`(${reportIds})[1:${MAX_LISTED_REPORTS}]`,
      latestId: sql<string>`(${reportIds})[count(*)]`,
    })
    .from(reports)
    .where(and(IS_OPEN, isAnyOf(reports.target_id, sql.placeholder("targetIds"))))
    .groupBy(reports.target_type, reports.target_id);
});

const selectReports = defineStatement("reports_by_id", (db) =>
  db
    .select({ ...getTableColumns(reports), reporter_nickname: users.nickname })
    .from(reports)
    .leftJoin(users, and(eq(users.id, reports.reporter_id), IS_NOT_TOMBSTONE))
    .where(isAnyOf(reports.id, sql.placeholder("reportIds")))
    .orderBy(reports.seq),
);

/** Reduces the copy in `report` to what `target` no longer shows. */
function formatReport(report: ListedReport, target: Target): OpenReports["reports"][number] {
  const photoUrls = report.reported_photo_ids.map((id) => buildPath(getPhoto, { id }));
  return {
    ...report,
    reported_text: report.reported_text === getTargetText(target) ? null : report.reported_text,
    removed_photo_urls: photoUrls.filter((url) => !target.photo_urls.includes(url)),
  };
}

/** Adds its open reports to each of `targets`, with two queries. */
export async function attachOpenReports<Item extends Target>(
  db: Database,
  targets: Item[],
): Promise<(Item & OpenReports)[]> {
  const targetIds = targets.map(({ id }) => id);
  const groups = await selectReportSummaries(db, { targetIds });
  const reportIds = groups.flatMap((group) => group.listedIds);
  const listedReports = await selectReports(db, { reportIds });

  return targets.map((target) => {
    const group = groups.find(
      ({ targetType, targetId }) => targetType === target.target_type && targetId === target.id,
    );
    return {
      ...target,
      report_count: group?.reportCount ?? 0,
      latest_report_id: group?.latestId ?? null,
      reports: listedReports
        .filter(({ id }) => group?.listedIds.includes(id))
        .map((report) => formatReport(report, target)),
    };
  });
}
