import { and, asc, desc, eq, gt, lt } from "drizzle-orm";
import type { z } from "zod";

import type { placeReviewSchema, reportedTargetSchema, ReviewStatus } from "@/contract/moderation";
import type { Page } from "@/contract/paging";
import type { TargetType } from "@/contract/reports";
import type { ContentContext } from "@/server/contentKind";
import { toPlaceTarget } from "@/server/features/places/reports";
import { places } from "@/server/features/places/tables";
import { AWAITS_REVIEW } from "@/server/features/places/visibility";
import type { Database } from "@/server/infrastructure/database/connection";
import { ROWS_TO_FETCH, toPage } from "@/server/infrastructure/http/paging";
import { getReportRules } from "@/server/services/reports/targets";

import { attachAuthors } from "./authors";
import { attachOpenReports } from "./openReports";

export async function loadHiddenPage(
  { db, contentKinds }: ContentContext,
  targetType: TargetType,
  cursor = Number.MAX_SAFE_INTEGER,
): Promise<Page<z.output<typeof reportedTargetSchema>>> {
  const targets = await getReportRules(contentKinds, targetType).listHiddenTargets(db, cursor);
  return toPage(await attachAuthors(db, await attachOpenReports(db, targets)));
}

export async function loadPlacePage(
  db: Database,
  status: ReviewStatus,
  cursor?: number,
): Promise<Page<z.output<typeof placeReviewSchema>>> {
  const isOldestFirst = status === "pending";
  const isAfterCursor = isOldestFirst
    ? gt(places.seq, cursor ?? 0)
    : lt(places.seq, cursor ?? Number.MAX_SAFE_INTEGER);
  const rows = await db
    .select()
    .from(places)
    .where(and(status === "pending" ? AWAITS_REVIEW : eq(places.status, status), isAfterCursor))
    .orderBy(isOldestFirst ? asc(places.seq) : desc(places.seq))
    .limit(ROWS_TO_FETCH);
  const items = rows.map((place) => ({ ...toPlaceTarget(place), ...place }));
  return toPage(await attachAuthors(db, await attachOpenReports(db, items)));
}
