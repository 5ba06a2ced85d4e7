import { and, eq, inArray, type SQL, sql } from "drizzle-orm";

import type { ContentStatus } from "@/contract/posts";
import type { AccountDeletion } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";

import { updateCommentStatuses } from "./commentStatus";
import { lockMemberThreads } from "./locks";
import { erasePosts } from "./postWriting";
import { comments, posts } from "./tables";
import { IS_UNSOLD } from "./visibility";

/** Hidden content is always erased, because only its author could read it. */
function isErasedBy(
  { userId, deleteContent }: AccountDeletion,
  table: typeof posts | typeof comments,
): SQL {
  const statuses: ContentStatus[] = deleteContent ? ["visible", "hidden"] : ["hidden"];
  return sql`${eq(table.author_id, userId)} and ${inArray(table.status, statuses)}`;
}

export async function eraseMemberPostsAndComments(
  tx: Database,
  deletion: AccountDeletion,
): Promise<void> {
  await lockMemberThreads(tx, deletion.userId);
  await updateCommentStatuses(tx, isErasedBy(deletion, comments), "deleted");
  await erasePosts(tx, isErasedBy(deletion, posts));
  const isOpenSale = and(eq(posts.author_id, deletion.userId), IS_UNSOLD);
  await tx.update(posts).set({ trade_status: "sold" }).where(isOpenSale);
}
