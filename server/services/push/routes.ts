import { and, eq, ne, sql } from "drizzle-orm";

import { setPushToken } from "@/contract/push";
import type { Context } from "@/server/context";

import { deliverPushes } from "./deliver";
import { DELIVERY_JOBS } from "./queue";
import { PUSH_LANES, pushTokens } from "./tables";

export function registerPushRoutes(context: Context): void {
  const { route, db, jobs } = context;

  route(setPushToken, async ({ member: { session_id }, body }) => {
    await db.transaction(async (tx) => {
      // Serializes concurrent registrations of one token, which would violate its unique index.
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${body.token}))`);
      await tx
        .delete(pushTokens)
        .where(and(eq(pushTokens.token, body.token), ne(pushTokens.session_id, session_id)));
      await tx
        .insert(pushTokens)
        .values({ session_id, ...body })
        .onConflictDoUpdate({ target: pushTokens.session_id, set: body });
    });
  });

  // `queuePushes` starts these jobs. The schedule recovers rows whose lease expired in a crash.
  for (const lane of PUSH_LANES) {
    jobs.schedule(DELIVERY_JOBS[lane].name, "* * * * *", () => deliverPushes(context, lane));
  }
}
