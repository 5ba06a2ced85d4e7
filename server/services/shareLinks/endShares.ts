import { and, eq, inArray, sql } from "drizzle-orm";

import type { ShareKind } from "@/contract/planShares";
import type { Database } from "@/server/infrastructure/database/connection";

import { planShares } from "./tables";

/**
 * Ends the links to `sourceIds`, so that none opens again when another phone restores its plan or trip.
 * Resolves to whether there was one, in which case the caller adds a checkpoint after it commits.
 */
export async function endShares(
  tx: Database,
  userId: string,
  kind: ShareKind,
  sourceIds: string[],
): Promise<boolean> {
  if (sourceIds.length === 0) return false;
  // A record's key need not be a UUID.
  const isSource = inArray(sql`${planShares.source_id}::text`, sourceIds);
  const endedShares = await tx
    .delete(planShares)
    .where(and(eq(planShares.user_id, userId), eq(planShares.kind, kind), isSource))
    .returning();
  return endedShares.length > 0;
}
