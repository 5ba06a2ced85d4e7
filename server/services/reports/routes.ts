import { and, eq } from "drizzle-orm";
import path from "node:path";

import { createReport } from "@/contract/reports";
import type { Context } from "@/server/context";
import { onlyRow } from "@/server/infrastructure/database/results";

import { appendReason, hasTarget, IS_OPEN } from "./openReports";
import { announceQueueItem } from "./queueJob";
import { reports } from "./tables";
import { getReportRules, getTargetText } from "./targets";

export function registerReportRoutes({ route, db, clock, limits, contentKinds }: Context): void {
  route(createReport, async ({ body, member }) => {
    await limits.consumeQuota("reports", member.id);
    const rules = getReportRules(contentKinds, body.target_type);
    return db.transaction(async (tx) => {
      const target = await rules.lockForReport(tx, body.target_id, member);
      const isDuplicate = and(
        hasTarget(body),
        IS_OPEN,
        eq(reports.reporter_id, member.id),
        eq(reports.target_revision, target.revision),
      );
      const [existingReport] = await tx.select().from(reports).where(isDuplicate);
      if (existingReport)
        return rules.appendsRepeats
          ? appendReason(tx, existingReport, body.reason)
          : existingReport;

      const report = await tx
        .insert(reports)
        .values({
          ...body,
          target_revision: target.revision,
          reported_text: getTargetText(target),
          reported_photo_ids: target.photo_urls.map((url) => path.posix.basename(url)),
          author_id: target.author_id,
          reporter_id: member.id,
          created_at: clock.now(),
        })
        .returning()
        .then(onlyRow);
      await rules.handleReport?.(tx, target.id, clock.now());
      await announceQueueItem(tx, member.id);
      return report;
    });
  });
}
