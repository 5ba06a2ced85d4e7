import { and, count, eq, gt, inArray, min, sql } from "drizzle-orm";
import type { z } from "zod";

import { MAX_LISTED_REPORTS, type reportedTargetSchema } from "@/contract/moderation";
import type { Page } from "@/contract/paging";
import type { TargetRef } from "@/contract/reports";
import type { ContentContext, Target } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";
import { ROWS_TO_FETCH, toPage } from "@/server/infrastructure/http/paging";
import { IS_NOT_TOMBSTONE, users } from "@/server/infrastructure/identity/tables";
import { IS_OPEN } from "@/server/services/reports/openReports";
import { type ReportRow, reports } from "@/server/services/reports/tables";
import { getReportRules, getTargetText } from "@/server/services/reports/targets";

import { attachAuthors } from "./authors";

/** The open reports of one target. */
interface ReportGroup extends TargetRef {
  /** The `seq` of the oldest report, which orders the queue. */
  seq: number;
  reportCount: number;
  listedReportIds: string[];
}

type ListedReport = ReportRow & { reporter_nickname: string | null };

function selectReportGroups(db: Database, cursor: number): Promise<ReportGroup[]> {
  const oldestSeq = min(reports.seq).mapWith(Number);
  const reportIds = sql`array_agg(${reports.id} order by ${reports.seq})`;
  return db
    .select({
      target_type: reports.target_type,
      target_id: reports.target_id,
      seq: oldestSeq,
      reportCount: count(),
      listedReportIds: sql<string[]>`(${reportIds})[1:${MAX_LISTED_REPORTS}]`,
    })
    .from(reports)
    .where(IS_OPEN)
    .groupBy(reports.target_type, reports.target_id)
    .having(gt(oldestSeq, cursor))
    .orderBy(oldestSeq)
    .limit(ROWS_TO_FETCH);
}

async function selectListedReports(db: Database, groups: ReportGroup[]): Promise<ListedReport[]> {
  const reportIds = groups.flatMap((group) => group.listedReportIds);
  const rows = await db
    .select({ report: reports, nickname: users.nickname })
    .from(reports)
    .leftJoin(users, and(eq(users.id, reports.reporter_id), IS_NOT_TOMBSTONE))
    .where(inArray(reports.id, reportIds))
    .orderBy(reports.seq);
  return rows.map(({ report, nickname }) => ({ ...report, reporter_nickname: nickname }));
}

async function selectGroupTargets(
  { db, contentKinds }: ContentContext,
  groups: ReportGroup[],
): Promise<Target[]> {
  const targetIds = groups.map((group) => group.target_id);
  const targetTypes = new Set(groups.map((group) => group.target_type));
  const queries = [...targetTypes].map((targetType) =>
    getReportRules(contentKinds, targetType).findTargets(db, targetIds),
  );
  return (await Promise.all(queries)).flat();
}

/** Represents a target whose row no longer exists. */
function createDeletedTarget(group: ReportGroup, authorId: string | null): Target {
  return {
    id: group.target_id,
    target_type: group.target_type,
    seq: group.seq,
    author_id: authorId,
    status: "deleted",
    revision: 0,
    title: "",
    body: "",
    photo_urls: [],
    hidden_reason: null,
  };
}

export async function loadReportPage(
  context: ContentContext,
  cursor = 0,
): Promise<Page<z.output<typeof reportedTargetSchema>>> {
  const { db } = context;
  const groups = await selectReportGroups(db, cursor);
  const [listedReports, targets] = await Promise.all([
    selectListedReports(db, groups),
    selectGroupTargets(context, groups),
  ]);

  const items = groups.map((group) => {
    const groupReports = listedReports.filter(({ id }) => group.listedReportIds.includes(id));
    const target =
      targets.find(
        ({ id, target_type }) => id === group.target_id && target_type === group.target_type,
      ) ?? createDeletedTarget(group, groupReports[0]?.author_id ?? null);
    const currentText = getTargetText(target);
    return {
      ...target,
      seq: group.seq,
      report_count: group.reportCount,
      reports: groupReports.map((report) => ({
        ...report,
        reported_text: report.reported_text === currentText ? null : report.reported_text,
      })),
    };
  });
  return toPage(await attachAuthors(db, items));
}

export function countReportedTargets(db: Database): Promise<number> {
  const reportedTargets = db
    .selectDistinct({ target_type: reports.target_type, target_id: reports.target_id })
    .from(reports)
    .where(IS_OPEN)
    .as("reported_targets");
  return db.$count(reportedTargets);
}
