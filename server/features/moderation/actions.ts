import type { z } from "zod";

import type { moderateTarget } from "@/contract/moderation";
import type { ReportRules } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { resolveReports } from "@/server/services/reports/openReports";

type ModerationRequest = z.output<typeof moderateTarget.body>;

/**
 * Applies `request.action` and resolves the target's open reports. Each action is idempotent. Only
 * "dismiss" accepts a deleted target.
 */
export async function applyModerationAction(
  tx: Database,
  rules: ReportRules,
  request: ModerationRequest,
  now: Date,
): Promise<void> {
  await rules.lockForModeration(tx, request.target_id);
  const [target] = await rules.findTargets(tx, [request.target_id]);
  if (!target || target.status === "deleted") {
    if (request.action !== "dismiss") throw new ApiError("not_found");
  } else if (request.action === "hide") {
    await rules.hideTarget(tx, target, request.reason, now);
  } else {
    const { revision = target.revision } = request;
    if (revision !== target.revision) throw new ApiError("wrong_state");
    if (request.action === "restore" && target.status === "hidden") {
      await rules.restoreTarget(tx, target.id, now);
    }
  }
  await resolveReports(tx, request, now);
}
