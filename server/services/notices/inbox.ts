import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNull,
  lt,
  type SQL,
  sql,
} from "drizzle-orm";

import { MAX_UNREAD_COUNT, type Notice } from "@/contract/notices";
import type { Page } from "@/contract/paging";
import { comments, posts } from "@/server/features/community/tables";
import { mayOpenPost, mayReadComment } from "@/server/features/community/visibility";
import { places } from "@/server/features/places/tables";
import type { Database } from "@/server/infrastructure/database/connection";
import { createLiteralLimit } from "@/server/infrastructure/database/preparedStatements";
import { onlyRow } from "@/server/infrastructure/database/results";
import { PAGE_LIMIT, toPage } from "@/server/infrastructure/http/paging";
import { users } from "@/server/infrastructure/identity/tables";

import { formatNotice, type NoticeSource, type NoticeText } from "./format";
import { notices } from "./tables";

type FormattedNotice = Omit<Notice, "created_at"> & { created_at: Date };

interface InboxReader {
  listNotices(userId: string, cursor?: number): Promise<Page<FormattedNotice>>;
  countUnread(userId: string): Promise<{ count: number }>;
}

/** A notice is visible only while its recipient may read its post, comment or place. */
const IS_VISIBLE = sql`case
  when ${notices.place_id} is not null then ${places.owner_id} = ${notices.user_id}
  when ${notices.comment_id} is not null then ${mayReadComment(notices.user_id)}
  else ${posts.status} <> 'deleted' and ${mayOpenPost(notices.user_id)} end`;

/** Null for a secret or hidden comment, whoever the recipient is: pushes appear on lock screens. */
const PUBLIC_COMMENT_BODY = sql<string | null>`case
  when ${comments.status} = 'visible' and not ${comments.secret} then ${comments.body} end`;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
function selectVisibleNotices(db: Database, ...conditions: SQL[]) {
  return db
    .select({
      ...getTableColumns(notices),
      read: sql<boolean>`${notices.read_at} is not null`,
      board: posts.board,
      title: sql<string>`coalesce(${posts.title}, ${places.name})`,
      commenterNickname: users.nickname,
      isSecret: comments.secret,
      commentBody: PUBLIC_COMMENT_BODY,
    })
    .from(notices)
    .leftJoin(posts, eq(posts.id, notices.post_id))
    .leftJoin(places, eq(places.id, notices.place_id))
    .leftJoin(comments, eq(comments.id, notices.comment_id))
    .leftJoin(users, eq(users.id, comments.author_id))
    .where(and(...conditions, IS_VISIBLE))
    .orderBy(desc(notices.seq));
}

function addNoticeText<Row extends NoticeSource>(row: Row): Row & NoticeText {
  return { ...row, ...formatNotice(row) };
}

/** Loads the subset of `noticeIds` that is still visible to its recipients. */
export async function findVisibleNotices(
  db: Database,
  noticeIds: string[],
): Promise<FormattedNotice[]> {
  const rows = await selectVisibleNotices(db, inArray(notices.id, noticeIds));
  return rows.map(addNoticeText);
}

export function createInboxReader(db: Database): InboxReader {
  const isRecipient = eq(notices.user_id, sql.placeholder("userId"));
  const pageQuery = selectVisibleNotices(
    db,
    isRecipient,
    lt(notices.seq, sql.placeholder("cursor")),
  )
    .limit(PAGE_LIMIT)
    .prepare("inbox_page");
  const unreadNotices = selectVisibleNotices(db, isRecipient, isNull(notices.read_at))
    .limit(createLiteralLimit(MAX_UNREAD_COUNT))
    .as("unread");
  const unreadCountQuery = db
    .select({ count: count() })
    .from(unreadNotices)
    .prepare("inbox_unread");

  return {
    async listNotices(userId, cursor = Number.MAX_SAFE_INTEGER) {
      const rows = await pageQuery.execute({ userId, cursor });
      return toPage(rows.map(addNoticeText));
    },
    countUnread: (userId) => unreadCountQuery.execute({ userId }).then(onlyRow),
  };
}
