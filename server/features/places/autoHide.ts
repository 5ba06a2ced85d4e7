import { and, countDistinct, eq, isNotNull, isNull, notExists, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Database } from "@/server/infrastructure/database/connection";
import { onlyRow } from "@/server/infrastructure/database/results";
import { IS_NOT_TOMBSTONE, users } from "@/server/infrastructure/identity/tables";
import { hasTarget, IS_OPEN } from "@/server/services/reports/openReports";
import { reports } from "@/server/services/reports/tables";

import { changePlaceStatus, lockPlace } from "./status";

const REPORTER_THRESHOLD = 3;
const AUTO_HIDE_REASON = "신고가 여러 건 들어와 운영진이 확인하고 있어요";

/**
 * Hides the verified place `placeId` once `REPORTER_THRESHOLD` distinct members have open reports on
 * it. Its owner and suspended or deleted members are not counted, nor is the repeat of a report
 * that a moderator has resolved for the same revision.
 */
export async function hidePlaceAtThreshold(
  tx: Database,
  placeId: string,
  now: Date,
): Promise<void> {
  const place = await lockPlace(tx, placeId);
  if (place.status !== "verified") return;

  const resolved = alias(reports, "resolved");
  const resolvedDuplicates = tx
    .select({ id: resolved.id })
    .from(resolved)
    .where(
      and(
        eq(resolved.target_type, reports.target_type),
        eq(resolved.target_id, reports.target_id),
        eq(resolved.target_revision, reports.target_revision),
        eq(resolved.reporter_id, reports.reporter_id),
        isNotNull(resolved.resolved_at),
      ),
    );
  const { reporterCount } = await tx
    .select({ reporterCount: countDistinct(users.id) })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reporter_id))
    .where(
      and(
        hasTarget({ target_type: "place", target_id: placeId }),
        IS_OPEN,
        notExists(resolvedDuplicates),
        sql`${users.id} is distinct from ${place.owner_id}`,
        isNull(users.suspended_at),
        IS_NOT_TOMBSTONE,
      ),
    )
    .then(onlyRow);
  if (reporterCount < REPORTER_THRESHOLD) return;
  await changePlaceStatus(tx, place, { status: "hidden", reason: AUTO_HIDE_REASON }, now);
}
