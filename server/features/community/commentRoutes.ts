import {
  createComment,
  deleteComment,
  listComments,
  markHelpful,
  unmarkHelpful,
  updateComment,
} from "@/contract/comments";
import type { Context } from "@/server/context";
import { createOnce } from "@/server/infrastructure/http/createOnce";

import { createCommentReader } from "./commentReader";
import { setCommentStatus } from "./commentStatus";
import { addComment, editComment, findOwnComment } from "./commentWriting";
import { addHelpfulVote, removeHelpfulVote } from "./helpfulVotes";
import { comments } from "./tables";

export function registerCommentRoutes({ route, db, clock }: Context): void {
  const reader = createCommentReader(db);

  route(listComments, ({ params, query, member }) =>
    reader.listComments(params.id, member?.id ?? null, query.cursor),
  );

  route(createComment, async ({ params, body, member }) => {
    const id = await createOnce(db, {
      columns: { id: comments.id, creator: comments.author_id },
      id: body.id,
      creatorId: member.id,
      isAtomic: true,
      async create(id) {
        const comment = { ...body, id, post_id: params.id, author_id: member.id };
        await db.transaction((tx) => addComment(tx, comment, clock.now()));
      },
    });
    return reader.getComment(id, member.id);
  });

  route(updateComment, async ({ params: { id }, body, member }) => {
    const edit = { ...body, id, author_id: member.id };
    await db.transaction((tx) => editComment(tx, edit, clock.now()));
    return reader.getComment(id, member.id);
  });

  route(deleteComment, async ({ params: { id }, member }) => {
    await findOwnComment(db, id, member.id);
    await db.transaction((tx) => setCommentStatus(tx, id, "deleted"));
  });

  route(markHelpful, ({ params, member }) => addHelpfulVote(db, params.id, member.id));

  route(unmarkHelpful, ({ params, member }) => removeHelpfulVote(db, params.id, member.id));
}
