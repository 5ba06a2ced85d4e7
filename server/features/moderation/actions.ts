import type { z } from "zod";

import type { moderateTarget } from "@/contract/moderation";
import type { ReportRules } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { assertExpectedState, resolveReports } from "@/server/services/reports/openReports";

type ModerationRequest = z.output<typeof moderateTarget.body>;

/**
 * Applies `request.action` and resolves the target's open reports. Only "dismiss"
 * accepts a deleted target.
 */
export async function applyModerationAction(
  tx: Database,
  rules: ReportRules,
  request: ModerationRequest,
  now: Date,
): Promise<void> {
  await rules.lockForModeration(tx, request.target_id);
  const [target] = await rules.findTargets(tx, [request.target_id]);
  const { status = "deleted", revision = 0 } = target ?? {};
  await assertExpectedState(tx, { ...request, status, revision }, request);
  if (!target || target.status === "deleted") {
    if (request.action !== "dismiss") throw new ApiError("not_found");
  } else if (request.action === "hide") {
    await rules.hideTarget(tx, target, request.reason, now);
  } else if (request.action === "restore" && target.status === "hidden") {
    await rules.restoreTarget(tx, target.id, now);
  }
  await resolveReports(tx, request, now);
}
