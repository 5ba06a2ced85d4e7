import { and, eq, getTableColumns, gt, sql } from "drizzle-orm";

import { changePlans, listPlans } from "@/contract/plans";
import type { Context } from "@/server/context";
import { PAGE_LIMIT, toByteLimitedPage } from "@/server/infrastructure/http/paging";

import { applyPlanChanges } from "./changes";
import { dayPlans } from "./tables";

export function registerPlanRoutes(context: Context): void {
  const { route, db } = context;

  const changedPlansQuery = db
    .select({ ...getTableColumns(dayPlans), seq: dayPlans.revision })
    .from(dayPlans)
    .where(
      and(
        eq(dayPlans.user_id, sql.placeholder("userId")),
        gt(dayPlans.revision, sql.placeholder("cursor")),
      ),
    )
    .orderBy(dayPlans.revision)
    .limit(PAGE_LIMIT)
    .prepare("plans_changed_since");

  route(listPlans, async ({ member, query: { cursor = 0 } }) =>
    toByteLimitedPage(await changedPlansQuery.execute({ userId: member.id, cursor })),
  );

  route(changePlans, async ({ member, body }) => ({
    results: await applyPlanChanges(context, member.id, body.changes),
  }));
}
