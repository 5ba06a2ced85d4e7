import { and, eq, inArray, lt, ne } from "drizzle-orm";
import type { z } from "zod";

import type { listPosts } from "@/contract/posts";
import type { Context } from "@/server/context";
import { toJsonPage } from "@/server/infrastructure/http/paging";

import { createBoardList } from "./boardList";
import { createPostGetter, type PostGetter } from "./postDetail";
import { buildPostFilter } from "./postFilters";
import { preparePostList, READER_PARAM, selectNewestPosts, type SummaryPage } from "./postQueries";
import { postSearch } from "./postSearch";
import { createSearchExecutor } from "./searchBatches";
import { comments, posts } from "./tables";
import { isPostInBoardListFor, isPostListedFor, isPostLiveFor } from "./visibility";

type ListQuery = z.output<typeof listPosts.query>;

interface PostReader {
  listPosts(query: ListQuery, reader: string | null): Promise<SummaryPage>;
  listOwnPosts(reader: string, cursor?: number): Promise<SummaryPage>;
  listCommentedPosts(reader: string, cursor?: number): Promise<SummaryPage>;
  getPost: PostGetter;
}

export function createPostReader({ db, clock }: Context): PostReader {
  const listAllBoards = preparePostList(
    db,
    "posts_of_all_boards",
    isPostInBoardListFor(READER_PARAM),
  );
  const listBoard = createBoardList(db);
  const isOwn = and(eq(posts.author_id, READER_PARAM), ne(posts.status, "deleted"));
  const listPostsOfAuthor = preparePostList(db, "posts_of_author", isOwn);
  const commentedPostIds = db
    .select({ id: comments.post_id })
    .from(comments)
    .where(and(eq(comments.author_id, READER_PARAM), ne(comments.status, "deleted")));
  const isCommented = and(inArray(posts.id, commentedPostIds), isPostListedFor(READER_PARAM));
  const listPostsOfCommenter = preparePostList(db, "posts_of_commenter", isCommented);
  const executeSearch = createSearchExecutor(db);

  // A filtered query is not prepared, because the best index depends on the filter's values.
  async function searchPosts(
    query: ListQuery & { q: string },
    reader: string | null,
  ): Promise<SummaryPage> {
    const { q, board, cursor } = query;
    const filter = buildPostFilter(query, clock.now());
    const matches = await postSearch.findMatches({ q, partition: board, cursor }, (search) => {
      if (!filter) return executeSearch(search, reader);
      const condition = search.buildCondition(and(isPostLiveFor(READER_PARAM), filter));
      return selectNewestPosts(db, READER_PARAM, condition).execute({ ...search.values, reader });
    });
    return toJsonPage(
      matches.map(({ seq, json, missing_word }) => ({
        seq,
        json: missing_word ? json.addFields({ missing_word }) : json,
      })),
    );
  }

  return {
    async listPosts(query, reader) {
      const { q, board, cursor = Number.MAX_SAFE_INTEGER } = query;
      if (q) return searchPosts({ ...query, q }, reader);
      const filter = buildPostFilter(query, clock.now());
      if (!filter)
        return board ? listBoard({ board, reader, cursor }) : listAllBoards({ reader }, cursor);
      const where = and(
        board && eq(posts.board, board),
        filter,
        lt(posts.seq, cursor),
        isPostLiveFor(READER_PARAM),
      );
      return toJsonPage(await selectNewestPosts(db, READER_PARAM, where).execute({ reader }));
    },

    listOwnPosts: (reader, cursor) => listPostsOfAuthor({ reader }, cursor),

    listCommentedPosts: (reader, cursor) => listPostsOfCommenter({ reader }, cursor),

    getPost: createPostGetter(db),
  };
}
