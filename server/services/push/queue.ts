import { sql } from "drizzle-orm";
import { z } from "zod";

import type { PushRequest } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";
import { sessions } from "@/server/infrastructure/identity/tables";
import { enqueue, type Job } from "@/server/infrastructure/jobs/queue";

import { pendingPushes, type PushLane, pushTokens } from "./tables";

export const DELIVERY_JOBS: Record<PushLane, Job<unknown>> = {
  direct: { name: "send_pushes", payload: z.unknown(), priority: -1 },
  bulk: { name: "send_bulk_pushes", payload: z.unknown() },
};

/**
 * Queues each of `requests` for every signed-in device of its member. `sourceType` is the `type` of
 * a `ContentKind` that has `loadPushes`.
 */
export async function queuePushes(
  tx: Database,
  sourceType: string,
  requests: PushRequest[],
  now: Date,
  lane: PushLane = "direct",
): Promise<void> {
  const sourceIds = sql.param(requests.map(({ sourceId }) => sourceId));
  const userIds = sql.param(requests.map(({ userId }) => userId));
  const { rowCount } = await tx.execute(sql`
    insert into ${pendingPushes} (source_type, source_id, session_id, lane, due_at)
    select ${sourceType}, request.source_id, ${sessions.id}, ${lane}, ${now}
    from unnest(${sourceIds}::uuid[], ${userIds}::uuid[]) as request (source_id, user_id)
    join ${sessions} on ${sessions.user_id} = request.user_id
    join ${pushTokens} on ${pushTokens.session_id} = ${sessions.id}`);
  if (rowCount) await enqueue(tx, DELIVERY_JOBS[lane], {});
}
