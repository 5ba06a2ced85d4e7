import { sql } from "drizzle-orm";
import type { z } from "zod";

import type { Database } from "./connection";

/** A NOTIFY channel to all server processes. Delivery is not durable, and a payload is under 8 KB. */
export interface Topic<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
}

/** Published through a transaction, `payload` is delivered when that transaction commits. */
export async function publishEvent<Payload>(
  db: Database,
  topic: Topic<Payload>,
  payload: Payload,
): Promise<void> {
  await db.execute(sql`select pg_notify(${topic.name}, ${JSON.stringify(payload)})`);
}
