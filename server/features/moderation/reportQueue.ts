import { gt, min, sql } from "drizzle-orm";
import type { z } from "zod";

import type { reportedTargetSchema } from "@/contract/moderation";
import type { Page } from "@/contract/paging";
import type { TargetRef } from "@/contract/reports";
import type { ContentContext, Target } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";
import { ROWS_TO_FETCH, toPage } from "@/server/infrastructure/http/paging";
import { IS_OPEN } from "@/server/services/reports/openReports";
import { reports } from "@/server/services/reports/tables";
import { getReportRules } from "@/server/services/reports/targets";

import { attachAuthors } from "./authors";
import { attachOpenReports } from "./openReports";

/** The open reports of one target. */
interface ReportGroup extends TargetRef {
  /** The `seq` of the oldest report, which orders the queue. */
  seq: number;
  authorId: string | null;
}

function selectReportGroups(db: Database, cursor: number): Promise<ReportGroup[]> {
  const oldestSeq = min(reports.seq).mapWith(Number);
  return db
    .select({
      target_type: reports.target_type,
      target_id: reports.target_id,
      seq: oldestSeq,
      authorId: sql<string | null>`(array_agg(${reports.author_id}))[1]`,
    })
    .from(reports)
    .where(IS_OPEN)
    .groupBy(reports.target_type, reports.target_id)
    .having(gt(oldestSeq, cursor))
    .orderBy(oldestSeq)
    .limit(ROWS_TO_FETCH);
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
function createDeletedTarget(group: ReportGroup): Target {
  return {
    id: group.target_id,
    target_type: group.target_type,
    seq: group.seq,
    author_id: group.authorId,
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
  const existingTargets = await selectGroupTargets(context, groups);
  const targets = groups.map((group) => {
    const target = existingTargets.find(
      ({ id, target_type }) => id === group.target_id && target_type === group.target_type,
    );
    return target ? { ...target, seq: group.seq } : createDeletedTarget(group);
  });
  return toPage(await attachAuthors(db, await attachOpenReports(db, targets)));
}

export function countReportedTargets(db: Database): Promise<number> {
  const reportedTargets = db
    .selectDistinct({ target_type: reports.target_type, target_id: reports.target_id })
    .from(reports)
    .where(IS_OPEN)
    .as("reported_targets");
  return db.$count(reportedTargets);
}
