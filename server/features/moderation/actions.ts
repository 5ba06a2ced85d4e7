import { eq } from "drizzle-orm";
import type { z } from "zod";

import type { moderateTarget } from "@/contract/moderation";
import type { TargetRef } from "@/contract/reports";
import { setCommentStatus } from "@/server/features/community/commentStatus";
import { lockCommentPost } from "@/server/features/community/locks";
import { setPostStatus } from "@/server/features/community/postStatus";
import { changePlaceStatus, lockPlace, restorePlace } from "@/server/features/places/status";
import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { notify } from "@/server/services/notices/notify";
import { hasTarget, resolveReports } from "@/server/services/reports/openReports";
import { reports } from "@/server/services/reports/tables";
import type { Target } from "@/server/services/reports/targets";

import { selectTargets, TARGET_TABLES } from "./targetQueries";

type ModerationRequest = z.output<typeof moderateTarget.body>;

/** Reads a target in any status under its row lock. A comment uses the lock of its post. */
async function lockTarget(
  tx: Database,
  { target_type, target_id }: TargetRef,
): Promise<Target | undefined> {
  const table = TARGET_TABLES[target_type];
  const isTarget = eq(table.id, target_id);
  if (target_type === "comment") {
    await lockCommentPost(tx, target_id);
  } else {
    await tx.select({ id: table.id }).from(table).where(isTarget).for("no key update");
  }
  const [target] = await selectTargets(tx, target_type, isTarget);
  return target;
}

/** Moderators read hidden comments, so hiding must not reveal an unreported secret one. */
async function assertCommentWasReported(tx: Database, commentId: string): Promise<void> {
  const reportCount = await tx.$count(
    reports,
    hasTarget({ target_type: "comment", target_id: commentId }),
  );
  if (reportCount === 0) throw new ApiError("forbidden");
}

async function hideTarget(tx: Database, target: Target, reason: string, now: Date): Promise<void> {
  const { id, author_id, comment } = target;
  if (target.target_type === "place") {
    // Also for a hidden place, so that `reason` replaces the automatic one.
    await changePlaceStatus(tx, await lockPlace(tx, id), { status: "hidden", reason }, now);
    return;
  }
  if (target.status === "hidden") return;
  if (comment) {
    if (comment.secret) await assertCommentWasReported(tx, id);
    await setCommentStatus(tx, id, "hidden", reason);
    const { post_id } = comment;
    await notify(tx, { kind: "comment_hidden", to: author_id, post_id, comment_id: id }, now);
  } else {
    await setPostStatus(tx, id, "hidden", reason);
    await notify(tx, { kind: "post_hidden", to: author_id, post_id: id }, now);
  }
}

async function restoreTarget(tx: Database, target: Target, now: Date): Promise<void> {
  const { id, target_type, status } = target;
  if (status !== "hidden") return;
  if (target_type === "place") {
    await restorePlace(tx, id, now);
  } else if (target_type === "comment") {
    await setCommentStatus(tx, id, "visible");
  } else {
    await setPostStatus(tx, id, "visible");
  }
}

/**
 * Applies `request.action` and resolves the target's open reports. Each action is idempotent. Only
 * "dismiss" accepts a deleted target.
 */
export async function applyModerationAction(
  tx: Database,
  request: ModerationRequest,
  now: Date,
): Promise<void> {
  const target = await lockTarget(tx, request);
  if (!target || target.status === "deleted") {
    if (request.action !== "dismiss") throw new ApiError("not_found");
  } else if (request.action === "hide") {
    await hideTarget(tx, target, request.reason, now);
  } else {
    const { revision = target.revision } = request;
    if (revision !== target.revision) throw new ApiError("wrong_state");
    if (request.action === "restore") await restoreTarget(tx, target, now);
  }
  await resolveReports(tx, request, now);
}
