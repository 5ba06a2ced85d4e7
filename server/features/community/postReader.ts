import { and, desc, eq, getTableColumns, lt, ne, type SQL, sql } from "drizzle-orm";

import type { Page } from "@/contract/paging";
import type { Board } from "@/contract/posts";
import type { Database } from "@/server/infrastructure/database/connection";
import {
  createMemberPlaceholder,
  createStatementCache,
} from "@/server/infrastructure/database/preparedStatements";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { PAGE_LIMIT, toPage } from "@/server/infrastructure/http/paging";
import { users } from "@/server/infrastructure/identity/tables";

import { postSearch } from "./postSearch";
import { type PostRow, posts } from "./tables";
import { countUnblockedComments, isPostListedFor, isPostLiveFor, mayOpenPost } from "./visibility";

type Detail = Omit<PostRow, "revision"> & { author_nickname: string | null };
type Summary = Omit<Detail, "body" | "hidden_reason">;

interface ListQuery {
  board?: Board;
  q?: string;
  cursor?: number;
}

interface PostReader {
  listPosts(query: ListQuery, reader: string | null): Promise<Page<Summary>>;
  listOwnPosts(reader: string, cursor?: number): Promise<Page<Summary>>;
  getPost(id: string, reader: string | null): Promise<Detail>;
}

const READER_PARAM = createMemberPlaceholder("reader");
const { body, hidden_reason, revision, ...listedColumns } = getTableColumns(posts);
const SUMMARY_COLUMNS = {
  ...listedColumns,
  author_id: users.id,
  author_nickname: users.nickname,
  comment_count: countUnblockedComments(READER_PARAM),
};
const isShownAuthor = and(eq(users.id, posts.author_id), ne(posts.status, "deleted"));

export function createPostReader(db: Database): PostReader {
  // eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
  const selectNewest = (where: SQL | undefined, ...leadingOrder: SQL[]) =>
    db
      .select(SUMMARY_COLUMNS)
      .from(posts)
      .leftJoin(users, isShownAuthor)
      .where(where)
      .orderBy(...leadingOrder, desc(posts.seq))
      .limit(PAGE_LIMIT);

  const isOlder = lt(posts.seq, sql.placeholder("cursor"));
  const isListed = and(isOlder, isPostListedFor(READER_PARAM));
  const allBoardsQuery = selectNewest(isListed).prepare("posts_of_all_boards");
  // Unlike `=`, `= any` keeps `board` in the sort order, which only the (board, seq) index provides.
  // Otherwise the generic plan filters the `seq` index, and reads every post for an empty board.
  const isOnBoard = sql`${posts.board} = any(array[${sql.placeholder("board")}::text])`;
  const boardQuery = selectNewest(and(isOnBoard, isListed), desc(posts.board)).prepare(
    "posts_of_board",
  );
  const authorQuery = selectNewest(
    and(eq(posts.author_id, READER_PARAM), isOlder, ne(posts.status, "deleted")),
  ).prepare("posts_of_author");
  const detailQuery = db
    .select({ ...SUMMARY_COLUMNS, body, hidden_reason })
    .from(posts)
    .leftJoin(users, isShownAuthor)
    .where(and(eq(posts.id, sql.placeholder("id")), mayOpenPost(READER_PARAM)))
    .prepare("post_by_id");
  const getSearchStatement = createStatementCache<Summary>();

  return {
    async listPosts({ board, q, cursor }, reader) {
      if (!q) {
        const query = board ? boardQuery : allBoardsQuery;
        const values = { board, reader, cursor: cursor ?? Number.MAX_SAFE_INTEGER };
        return toPage(await query.execute(values));
      }
      const matches = await postSearch.findMatches({ q, partition: board, cursor }, (search) => {
        const statement = getSearchStatement(`search_posts_${search.variant}`, () =>
          selectNewest(search.buildCondition(isPostLiveFor(READER_PARAM))),
        );
        return statement.execute({ ...search.values, reader });
      });
      return toPage(matches);
    },

    async listOwnPosts(reader, cursor = Number.MAX_SAFE_INTEGER) {
      return toPage(await authorQuery.execute({ reader, cursor }));
    },

    async getPost(id, reader) {
      const [post] = await detailQuery.execute({ id, reader });
      if (!post) throw new ApiError("not_found");
      return post;
    },
  };
}
