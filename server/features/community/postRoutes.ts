import { eq } from "drizzle-orm";

import {
  createPost,
  deletePost,
  getPost,
  listCommentedPosts,
  listMyPosts,
  listPosts,
  selectAnswer,
  updatePost,
} from "@/contract/posts";
import type { Context } from "@/server/context";
import { publishEvent } from "@/server/infrastructure/database/topics";
import { createOnce } from "@/server/infrastructure/http/createOnce";

import { setAnswer } from "./answer";
import { lockOwnPost } from "./locks";
import { createPostReader } from "./postReader";
import { editPost, erasePosts, publishPost } from "./postWriting";
import { posts } from "./tables";
import { POST_CHANGED } from "./topics";

export function registerPostRoutes(context: Context): void {
  const { route, db, clock, limits } = context;
  const reader = createPostReader(context);

  route(listPosts, ({ query, member }) => reader.listPosts(query, member?.id ?? null));

  route(listMyPosts, ({ query, member }) => reader.listOwnPosts(member.id, query.cursor));

  route(listCommentedPosts, ({ query, member }) =>
    reader.listCommentedPosts(member.id, query.cursor),
  );

  route(getPost, ({ params, member }) => reader.getPost(params.id, member?.id ?? null));

  route(createPost, async ({ body, member }) => {
    const id = await createOnce(db, {
      columns: { id: posts.id, creator: posts.author_id },
      id: body.id,
      creatorId: member.id,
      async create(id) {
        await limits.consumeQuota("posts", member.id);
        const content = { ...body, id, author_id: member.id };
        await db.transaction((tx) => publishPost(tx, content, clock.now()));
      },
    });
    return reader.getPost(id, member.id);
  });

  route(updatePost, async ({ params: { id }, body, member }) => {
    await db.transaction(async (tx) =>
      editPost(tx, await lockOwnPost(tx, id, member.id), body, clock.now()),
    );
    await publishEvent(db, POST_CHANGED, { postId: id });
    return reader.getPost(id, member.id);
  });

  route(deletePost, ({ params: { id }, member }) =>
    db.transaction(async (tx) => {
      await lockOwnPost(tx, id, member.id);
      await erasePosts(tx, eq(posts.id, id), clock.now());
      await publishEvent(tx, POST_CHANGED, { postId: id });
    }),
  );

  route(selectAnswer, async ({ params: { id }, body, member }) => {
    const selection = { ...body, post_id: id, by: member.id };
    await db.transaction((tx) => setAnswer(tx, selection, clock.now()));
    return reader.getPost(id, member.id);
  });
}
