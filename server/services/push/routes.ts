import { and, eq, ne, sql } from "drizzle-orm";

import {
  listPushPreferences,
  PUSH_CATEGORIES,
  setPushPreference,
  setPushToken,
} from "@/contract/push";
import type { Context } from "@/server/context";

import { deliverPushes } from "./deliver";
import { DELIVERY_JOBS } from "./queue";
import { PUSH_LANES, pushOptOuts, pushTokens } from "./tables";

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

  route(listPushPreferences, async ({ member }) => {
    const optOuts = await db.select().from(pushOptOuts).where(eq(pushOptOuts.user_id, member.id));
    const items = PUSH_CATEGORIES.map((id) => ({
      id,
      enabled: !optOuts.some(({ category }) => category === id),
    }));
    return { items };
  });

  route(setPushPreference, async ({ member, params: { id: category }, body }) => {
    if (body.enabled) {
      await db
        .delete(pushOptOuts)
        .where(and(eq(pushOptOuts.user_id, member.id), eq(pushOptOuts.category, category)));
    } else {
      await db.insert(pushOptOuts).values({ user_id: member.id, category }).onConflictDoNothing();
    }
  });

  // `queuePushes` starts these jobs. The schedule recovers rows whose lease expired in a crash.
  for (const lane of PUSH_LANES) {
    jobs.schedule(DELIVERY_JOBS[lane].name, "* * * * *", () => deliverPushes(context, lane));
  }
}
