import { checkRevision } from "@/contract/sync";
import type { Context } from "@/server/context";

import { scheduleReceiptCleanup } from "./receipts";
import { findRetainedRevision, readRevisionRanges } from "./revisions";

export function registerSyncRoutes(context: Context): void {
  const { route, db } = context;

  route(checkRevision, async ({ member, query }) => {
    const ranges = await readRevisionRanges(db, member.id);
    return { retained_revision: findRetainedRevision(ranges, query.revision) };
  });

  scheduleReceiptCleanup(context);
}
