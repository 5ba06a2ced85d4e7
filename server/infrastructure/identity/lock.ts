import { eq } from "drizzle-orm";

import type { Database } from "@/server/infrastructure/database/connection";

import { users } from "./tables";

/** Serializes the transactions of `userId` by locking their `users` row until `tx` ends. */
export async function lockUser(tx: Database, userId: string): Promise<void> {
  await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for("no key update")
    .prepare("lock_user")
    .execute();
}
