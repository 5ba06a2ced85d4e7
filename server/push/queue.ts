import { sql } from "drizzle-orm";
import { z } from "zod";

import { sessions } from "@/server/accounts/tables";
import type { Database } from "@/server/database/connection";
import { enqueue, type Job } from "@/server/jobs/queue";
import { notices } from "@/server/notices/tables";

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
