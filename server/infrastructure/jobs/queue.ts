import { sql } from "drizzle-orm";
import type { z } from "zod";

import type { Database } from "@/server/infrastructure/database/connection";
import { defineStatement } from "@/server/infrastructure/database/preparedStatements";

/** Durable background work. A job may run more than once, so its handler must be safe to repeat. */
export interface Job<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
  /** Tries are spaced exponentially. The default of 25 spans about three days. */
  maxAttempts?: number;
  /** Among the due jobs, the lowest value starts first. The default is 0. */
  priority?: number;
}

const addJob = defineStatement("enqueue_job", (db) =>
  db.select({}).from(sql`graphile_worker.add_job(
    ${sql.placeholder("name")}, ${sql.placeholder("json")}::json,
    max_attempts => ${sql.placeholder("maxAttempts")}, priority => ${sql.placeholder("priority")})`),
);

/** Queued through a transaction, the job exists exactly when that transaction commits. */
export async function enqueue<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  const { name, maxAttempts = null, priority = null } = job;
  await addJob(db, { name, maxAttempts, priority, json: JSON.stringify(payload) });
}
