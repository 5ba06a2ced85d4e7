import { and, desc, eq, inArray, ne, sql } from "drizzle-orm";
import type { z } from "zod";

import type { Page } from "@/contract/paging";
import type { AttendanceStatus, listPosts, postDetail } from "@/contract/posts";
import type { Context } from "@/server/context";
import { places } from "@/server/features/places/tables";
import { IS_LISTED } from "@/server/features/places/visibility";
import { createStatementCache } from "@/server/infrastructure/database/preparedStatements";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { toPage } from "@/server/infrastructure/http/paging";
import { users } from "@/server/infrastructure/identity/tables";

import { buildPostFilter } from "./postFilters";
import {
  IS_BEFORE_CURSOR,
  IS_SHOWN_AUTHOR,
  preparePostList,
  READER_PARAM,
  selectNewestPosts,
  SUMMARY_COLUMNS,
  type SummaryRow,
} from "./postQueries";
import { postSearch } from "./postSearch";
import { attendances, comments, posts, savedPosts } from "./tables";
import { isPostListedFor, isPostLiveFor, mayOpenPost } from "./visibility";

type ListQuery = z.output<typeof listPosts.query>;

interface PostReader {
  listPosts(query: ListQuery, reader: string | null): Promise<Page<SummaryRow>>;
  listOwnPosts(reader: string, cursor?: number): Promise<Page<SummaryRow>>;
  listCommentedPosts(reader: string, cursor?: number): Promise<Page<SummaryRow>>;
  getPost(id: string, reader: string | null): Promise<z.output<typeof postDetail>>;
}

const DETAIL_COLUMNS = {
  ...SUMMARY_COLUMNS,
  author_role: users.role,
  body: posts.body,
  hidden_reason: posts.hidden_reason,
  employer_name: posts.employer_name,
  employer_address: posts.employer_address,
  employer_contact: posts.employer_contact,
  job_duties: posts.job_duties,
  workplace: posts.workplace,
  place_id: places.id,
  place_name: places.name,
  waiting_count: posts.waiting_count,
  // The counts spare most posts these two lookups.
  attendance: sql<AttendanceStatus | null>`case when ${posts.attendee_count} > 0 then (
    select ${attendances.status} from ${attendances}
    where ${attendances.post_id} = ${posts.id} and ${attendances.user_id} = ${READER_PARAM}) end`,
  saved: sql<boolean>`${posts.save_count} > 0 and exists (
    select from ${savedPosts}
    where ${savedPosts.post_id} = ${posts.id} and ${savedPosts.user_id} = ${READER_PARAM})`,
};

/** Pinned announcements have a list of their own. */
const IS_IN_BOARD_LIST = sql`${isPostListedFor(READER_PARAM)}
  and ${posts.announcement} is distinct from 'pinned'`;

export function createPostReader({ db, clock }: Context): PostReader {
  const listAllBoards = preparePostList(db, "posts_of_all_boards", IS_IN_BOARD_LIST);
  // Unlike `=`, `= any` keeps `board` in the sort order, which only the (board, seq) index provides.
  // Otherwise the generic plan filters the `seq` index, and reads every post for an empty board.
  const isOnBoard = sql`${posts.board} = any(array[${sql.placeholder("board")}::text])`;
  const listBoard = preparePostList(
    db,
    "posts_of_board",
    and(isOnBoard, IS_IN_BOARD_LIST),
    desc(posts.board),
  );
  const isOwn = and(eq(posts.author_id, READER_PARAM), ne(posts.status, "deleted"));
  const listOwn = preparePostList(db, "posts_of_author", isOwn);
  const commentedPostIds = db
    .select({ id: comments.post_id })
    .from(comments)
    .where(and(eq(comments.author_id, READER_PARAM), ne(comments.status, "deleted")));
  const isCommented = and(inArray(posts.id, commentedPostIds), isPostListedFor(READER_PARAM));
  const listCommented = preparePostList(db, "posts_of_commenter", isCommented);
  const detailQuery = db
    .select(DETAIL_COLUMNS)
    .from(posts)
    .leftJoin(users, IS_SHOWN_AUTHOR)
    .leftJoin(
      places,
      and(eq(places.id, posts.place_id), eq(places.owner_id, posts.author_id), IS_LISTED),
    )
    .where(and(eq(posts.id, sql.placeholder("id")), mayOpenPost(READER_PARAM)))
    .prepare("post_by_id");
  const getSearchStatement = createStatementCache<SummaryRow>();

  // A filtered query is not prepared, because the best index depends on the filter's values.
  async function searchPosts(
    query: ListQuery & { q: string },
    reader: string | null,
  ): Promise<Page<SummaryRow>> {
    const { q, board, cursor } = query;
    const filter = buildPostFilter(query, clock.now());
    const matches = await postSearch.findMatches({ q, partition: board, cursor }, (search) => {
      const buildQuery = (): ReturnType<typeof selectNewestPosts> =>
        selectNewestPosts(db, search.buildCondition(and(isPostLiveFor(READER_PARAM), filter)));
      const statement = filter
        ? buildQuery()
        : getSearchStatement(`search_posts_${search.variant}`, buildQuery);
      return statement.execute({ ...search.values, reader });
    });
    return toPage(matches);
  }

  return {
    async listPosts(query, reader) {
      const { q, board, cursor = Number.MAX_SAFE_INTEGER } = query;
      if (q) return searchPosts({ ...query, q }, reader);
      const filter = buildPostFilter(query, clock.now());
      if (!filter) return (board ? listBoard : listAllBoards)({ board, reader }, cursor);
      const where = and(
        board && eq(posts.board, board),
        filter,
        IS_BEFORE_CURSOR,
        isPostLiveFor(READER_PARAM),
      );
      return toPage(await selectNewestPosts(db, where).execute({ reader, cursor }));
    },

    listOwnPosts: (reader, cursor) => listOwn({ reader }, cursor),

    listCommentedPosts: (reader, cursor) => listCommented({ reader }, cursor),

    async getPost(id, reader) {
      const [post] = await detailQuery.execute({ id, reader });
      if (!post) throw new ApiError("not_found");
      return post;
    },
  };
}
