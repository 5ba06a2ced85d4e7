import { eq, sql } from "drizzle-orm";

import type { Database } from "@/server/infrastructure/database/connection";
import { defineStatement } from "@/server/infrastructure/database/preparedStatements";

import { users } from "./tables";

const lockUserRow = defineStatement("lock_user", (db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, sql.placeholder("userId")))
    .for("no key update"),
);

/** Serializes the transactions of `userId` by locking their `users` row until `tx` ends. */
export async function lockUser(tx: Database, userId: string): Promise<void> {
  await lockUserRow(tx, { userId });
}
