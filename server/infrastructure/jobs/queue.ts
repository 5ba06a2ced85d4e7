import { sql } from "drizzle-orm";
import type { z } from "zod";

import type { Database } from "@/server/infrastructure/database/connection";

/** Durable background work. A job may run more than once, so its handler must be safe to repeat. */
export interface Job<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
  /** Tries are spaced exponentially. The default of 25 spans about three days. */
  maxAttempts?: number;
  /** Among the due jobs, the lowest value starts first. The default is 0. */
  priority?: number;
}

/** Queued through a transaction, the job exists exactly when that transaction commits. */
export async function enqueue<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await db.execute(sql`select 1 from graphile_worker.add_job(
    ${job.name}, ${JSON.stringify(payload)}::json,
    max_attempts => ${job.maxAttempts ?? null}, priority => ${job.priority ?? null})`);
}
