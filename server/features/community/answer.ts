import { eq } from "drizzle-orm";

import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { notify } from "@/server/services/notices/notify";

import { findLiveComment } from "./liveComment";
import { lockOwnPost } from "./locks";
import { posts } from "./tables";

interface Selection {
  post_id: string;
  /** Null clears the selection. */
  comment_id: string | null;
  by: string;
}

export async function setAnswer(tx: Database, selection: Selection, now: Date): Promise<void> {
  const { post_id, comment_id, by } = selection;
  const post = await lockOwnPost(tx, post_id, by);
  if (post.board !== "qa" || post.announcement || post.status !== "visible")
    throw new ApiError("wrong_state");
  if (comment_id === post.accepted_answer_id) return;

  const answer = comment_id && (await findLiveComment(tx, post_id, comment_id, by));
  if (answer && answer.parent_id)
    throw new ApiError("invalid_input", { fields: { comment_id: "답글은 채택할 수 없어요" } });
  await tx.update(posts).set({ accepted_answer_id: comment_id }).where(eq(posts.id, post_id));
  if (!answer) return;
  const subject = { subject_id: answer.id, link: { post_id }, dedupe_key: "answer_selected", by };
  await notify(tx, { kind: "answer_selected", to: answer.author_id, ...subject }, now);
}
