import { eq, sql } from "drizzle-orm";

import {
  createAnnouncement,
  listAnnouncements,
  updateAnnouncement,
} from "@/contract/announcements";
import type { Context } from "@/server/context";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { createOnce } from "@/server/infrastructure/http/createOnce";

import { lockPost } from "./locks";
import { preparePostList, READER_PARAM } from "./postQueries";
import { createPostReader } from "./postReader";
import { insertPost } from "./postWriting";
import { posts } from "./tables";
import { isPostLiveFor } from "./visibility";

const IS_PINNED_ON_BOARD = sql`${posts.announcement} = 'pinned'
  and ${posts.board} = ${sql.placeholder("board")} and ${isPostLiveFor(READER_PARAM)}`;

export function registerAnnouncementRoutes(context: Context): void {
  const { route, db, clock } = context;
  const reader = createPostReader(context);
  const listPinnedAnnouncements = preparePostList(db, "pinned_announcements", IS_PINNED_ON_BOARD);

  route(listAnnouncements, ({ query: { board, cursor }, member }) =>
    listPinnedAnnouncements({ board, reader: member?.id ?? null }, cursor),
  );

  route(createAnnouncement, async ({ body, member }) => {
    const id = await createOnce(db, {
      columns: { id: posts.id, creator: posts.author_id },
      id: body.id,
      creatorId: member.id,
      create: (id) =>
        db.transaction((tx) =>
          insertPost(
            tx,
            { ...body, id, author_id: member.id, announcement: "pinned" },
            clock.now(),
          ),
        ),
    });
    return reader.getPost(id, member.id);
  });

  route(updateAnnouncement, async ({ params: { id }, body, member }) => {
    await db.transaction(async (tx) => {
      const post = await lockPost(tx, id, member.id);
      if (!post.announcement) throw new ApiError("not_found");
      await tx.update(posts).set(body).where(eq(posts.id, id));
    });
    return reader.getPost(id, member.id);
  });
}
