import { and, desc, eq, lt, sql } from "drizzle-orm";

import { listSavedPosts, savePost, unsavePost } from "@/contract/savedPosts";
import type { Context } from "@/server/context";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { PAGE_LIMIT, toPage } from "@/server/infrastructure/http/paging";
import { users } from "@/server/infrastructure/identity/tables";

import { lockPost } from "./locks";
import { IS_SHOWN_AUTHOR, READER_PARAM, SUMMARY_COLUMNS } from "./postQueries";
import { createPostReader } from "./postReader";
import { posts, savedPosts } from "./tables";
import { mayReadPost } from "./visibility";

export function registerSavedPostRoutes(context: Context): void {
  const { route, db } = context;
  const reader = createPostReader(context);
  const listQuery = db
    .select({ ...SUMMARY_COLUMNS, seq: savedPosts.seq })
    .from(savedPosts)
    .innerJoin(posts, eq(posts.id, savedPosts.post_id))
    .leftJoin(users, IS_SHOWN_AUTHOR)
    .where(
      and(
        eq(savedPosts.user_id, READER_PARAM),
        lt(savedPosts.seq, sql.placeholder("cursor")),
        mayReadPost(READER_PARAM),
      ),
    )
    .orderBy(desc(savedPosts.seq))
    .limit(PAGE_LIMIT)
    .prepare("saved_posts");

  route(listSavedPosts, async ({ query: { cursor = Number.MAX_SAFE_INTEGER }, member }) =>
    toPage(await listQuery.execute({ reader: member.id, cursor })),
  );

  route(savePost, async ({ params: { id }, member }) => {
    await db.transaction(async (tx) => {
      const post = await lockPost(tx, id, member.id);
      if (post.status === "deleted") throw new ApiError("not_found");
      const { rowCount } = await tx
        .insert(savedPosts)
        .values({ post_id: id, user_id: member.id })
        .onConflictDoNothing();
      if (!rowCount) return;
      await tx
        .update(posts)
        .set({ save_count: post.save_count + 1 })
        .where(eq(posts.id, id));
    });
    return reader.getPost(id, member.id);
  });

  route(unsavePost, async ({ params: { id }, member }) => {
    await db.transaction(async (tx) => {
      const post = await lockPost(tx, id, member.id);
      const { rowCount } = await tx
        .delete(savedPosts)
        .where(and(eq(savedPosts.post_id, id), eq(savedPosts.user_id, member.id)));
      if (!rowCount) return;
      await tx
        .update(posts)
        .set({ save_count: post.save_count - 1 })
        .where(eq(posts.id, id));
    });
    return reader.getPost(id, member.id);
  });
}
