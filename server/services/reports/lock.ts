import { eq } from "drizzle-orm";

import type { TargetRef } from "@/contract/reports";
import { findLiveComment } from "@/server/features/community/liveComment";
import { lockPost } from "@/server/features/community/locks";
import { comments } from "@/server/features/community/tables";
import { lockPlace } from "@/server/features/places/status";
import { maySeePlace } from "@/server/features/places/visibility";
import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";
import type { Member } from "@/server/infrastructure/identity/sessions";

import { type Target, toCommentTarget, toPlaceTarget, toPostTarget } from "./targets";

/**
 * Reads a target under the row lock that serializes its reports, edits and moderation. Throws
 * not_found when `reporter` cannot read it.
 */
export async function lockReportableTarget(
  tx: Database,
  { target_type, target_id }: TargetRef,
  reporter: Member,
): Promise<Target> {
  switch (target_type) {
    case "post": {
      const post = await lockPost(tx, target_id, reporter.id);
      if (post.status !== "visible") throw new ApiError("not_found");
      return toPostTarget(post);
    }
    case "comment": {
      const [row] = await tx
        .select({ postId: comments.post_id })
        .from(comments)
        .where(eq(comments.id, target_id));
      if (!row) throw new ApiError("not_found");
      const post = await lockPost(tx, row.postId, reporter.id);
      const comment = await findLiveComment(tx, post.id, target_id, reporter.id);
      return toCommentTarget(comment, post);
    }
    case "place": {
      const place = await lockPlace(tx, target_id);
      if (!maySeePlace(reporter, place)) throw new ApiError("not_found");
      return toPlaceTarget(place);
    }
  }
}
