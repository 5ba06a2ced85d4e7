import { sql } from "drizzle-orm";
import { z } from "zod";

import type { Database } from "@/server/infrastructure/database/connection";
import { sessions } from "@/server/infrastructure/identity/tables";
import { enqueue, type Job } from "@/server/infrastructure/jobs/queue";
import { notices } from "@/server/services/notices/tables";

import { pendingPushes, pushTokens } from "./tables";

export const sendPushesJob: Job<unknown> = { name: "send_pushes", payload: z.unknown() };

/** Queues a push of each notice to every signed-in device of its member. */
export async function queuePushes(tx: Database, noticeIds: string[], now: Date): Promise<void> {
  const { rowCount } = await tx.execute(sql`
    insert into ${pendingPushes} (notice_id, session_id, due_at)
    select ${notices.id}, ${sessions.id}, ${now}
    from ${notices}
    join ${sessions} on ${sessions.user_id} = ${notices.user_id}
    join ${pushTokens} on ${pushTokens.session_id} = ${sessions.id}
    where ${notices.id} = any(${sql.param(noticeIds)})`);
  if (rowCount) await enqueue(tx, sendPushesJob, {});
}
