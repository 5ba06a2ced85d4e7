import { and, eq, isNull, type SQL } from "drizzle-orm";

import type { TargetRef } from "@/contract/reports";
import type { Database } from "@/server/infrastructure/database/connection";

import { reports } from "./tables";

export const IS_OPEN = isNull(reports.resolved_at);

/** Clients choose ids, so `target_id` alone does not identify a target. */
export function hasTarget({ target_type, target_id }: TargetRef): SQL | undefined {
  return and(eq(reports.target_type, target_type), eq(reports.target_id, target_id));
}

/** Removes the open reports of `target` from the queue. */
export async function resolveReports(tx: Database, target: TargetRef, now: Date): Promise<void> {
  await tx
    .update(reports)
    .set({ resolved_at: now, reported_text: "" })
    .where(and(hasTarget(target), IS_OPEN));
}
