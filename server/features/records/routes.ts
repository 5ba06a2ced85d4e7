import { and, eq, gt, sql } from "drizzle-orm";

import { changeRecords, listRecords, RECORDS_PER_REQUEST } from "@/contract/records";
import type { Context } from "@/server/context";
import { createLiteralLimit } from "@/server/infrastructure/database/preparedStatements";
import { toByteLimitedPage } from "@/server/infrastructure/http/paging";

import { applyRecordChanges } from "./changes";
import { syncedRecords } from "./tables";

export function registerRecordRoutes(context: Context): void {
  const { route, db } = context;
  const { user_id, collection, key, revision, value } = syncedRecords;

  const changedRecordsQuery = db
    .select({ collection, key, revision, value, seq: revision })
    .from(syncedRecords)
    .where(and(eq(user_id, sql.placeholder("userId")), gt(revision, sql.placeholder("cursor"))))
    .orderBy(revision)
    .limit(createLiteralLimit(RECORDS_PER_REQUEST + 1))
    .prepare("records_changed_since");

  route(listRecords, async ({ member, query: { cursor = 0 } }) =>
    toByteLimitedPage(
      await changedRecordsQuery.execute({ userId: member.id, cursor }),
      RECORDS_PER_REQUEST,
    ),
  );

  route(changeRecords, async ({ member, body }) => ({
    results: await applyRecordChanges(context, member.id, body.changes),
  }));
}
