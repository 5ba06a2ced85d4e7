import { sql } from "drizzle-orm";
import type { z } from "zod";

import type { Database } from "./connection";
import { defineStatement } from "./preparedStatements";

/** A NOTIFY channel to all server processes. Delivery is not durable, and a payload is under 8 KB. */
export interface Topic<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
}

const notifyChannel = defineStatement("notify_channel", (db) =>
  db.select({}).from(sql`pg_notify(${sql.placeholder("channel")}, ${sql.placeholder("json")})`),
);

/** Published through a transaction, `payload` is delivered when that transaction commits. */
export async function publishEvent<Payload>(
  db: Database,
  topic: Topic<Payload>,
  payload: Payload,
): Promise<void> {
  await notifyChannel(db, { channel: topic.name, json: JSON.stringify(payload) });
}
