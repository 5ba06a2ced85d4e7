import { count, sql } from "drizzle-orm";
import { z } from "zod";

import type { PushRequest } from "@/server/contentKind";
import { createArrayPlaceholder } from "@/server/infrastructure/database/batching";
import type { Database } from "@/server/infrastructure/database/connection";
import { defineStatement } from "@/server/infrastructure/database/preparedStatements";
import { onlyRow } from "@/server/infrastructure/database/results";
import { sessions } from "@/server/infrastructure/identity/tables";
import { enqueue, type Job } from "@/server/infrastructure/jobs/queue";

import { pendingPushes, type PushLane, pushTokens } from "./tables";

export const DELIVERY_JOBS: Record<PushLane, Job<unknown>> = {
  direct: { name: "send_pushes", payload: z.unknown(), priority: -1 },
  bulk: { name: "send_bulk_pushes", payload: z.unknown() },
};

const INSERT_PUSHES = sql`
  insert into ${pendingPushes} (source_type, source_id, session_id, lane, due_at)
  select ${sql.placeholder("sourceType")}, request.source_id, ${sessions.id},
    ${sql.placeholder("lane")}, ${sql.placeholder("now")}
  from unnest(${createArrayPlaceholder("sourceIds", "uuid")}, ${createArrayPlaceholder("userIds", "uuid")})
    as request (source_id, user_id)
  join ${sessions} on ${sessions.user_id} = request.user_id
  join ${pushTokens} on ${pushTokens.session_id} = ${sessions.id}
  returning 1`;

const insertPushes = defineStatement("insert_pending_pushes", (db) =>
  db
    .with(db.$with("inserted", {}).as(INSERT_PUSHES))
    .select({ rowCount: count() })
    .from(sql`inserted`),
);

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
  const sourceIds = requests.map(({ sourceId }) => sourceId);
  const userIds = requests.map(({ userId }) => userId);
  const { rowCount } = onlyRow(
    await insertPushes(tx, { sourceType, sourceIds, userIds, lane, now }),
  );
  if (rowCount) await enqueue(tx, DELIVERY_JOBS[lane], {});
}
