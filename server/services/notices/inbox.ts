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

import { MAX_UNREAD_COUNT } from "@/contract/notices";
import type { Page } from "@/contract/paging";
import type { ContentContext, ContentKind, NoticeRules } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";
import { createLiteralLimit } from "@/server/infrastructure/database/preparedStatements";
import { onlyRow } from "@/server/infrastructure/database/results";
import { PAGE_LIMIT, toPage } from "@/server/infrastructure/http/paging";

import { formatNoticeRow, type FormattedNotice } from "./format";
import { notices } from "./tables";

interface InboxReader {
  listNotices(userId: string, cursor?: number): Promise<Page<FormattedNotice>>;
  countUnread(userId: string): Promise<{ count: number }>;
}

function listNoticeRules(contentKinds: ContentKind[]): NoticeRules[] {
  return contentKinds.flatMap((kind) => kind.notices ?? []);
}

/** Yields one row if the notice is one of `kinds` and its recipient may see its subject. */
function buildSubjectQuery({ kinds, idColumn, joins, fields, isVisibleTo }: NoticeRules): SQL {
  const jsonArguments = Object.entries(fields).map(([name, value]) => sql`${name}::text, ${value}`);
  return sql`
    select json_build_object(${sql.join(jsonArguments, sql`, `)}) as fields
    from ${idColumn.table} ${joins}
    where ${inArray(notices.kind, kinds)} and ${idColumn} = ${notices.subject_id}
      and (${isVisibleTo(notices.user_id)})`;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
function selectVisibleNotices(db: Database, allRules: NoticeRules[], ...conditions: SQL[]) {
  const subjectQuery = sql.join(allRules.map(buildSubjectQuery), sql` union all `);
  return db
    .select({ ...getTableColumns(notices), fields: sql<object>`subject.fields`.as("fields") })
    .from(notices)
    .crossJoin(sql`lateral (${subjectQuery}) as subject`)
    .where(and(...conditions))
    .orderBy(desc(notices.seq));
}

/** Loads the subset of `noticeIds` that is still visible to its recipients. */
export async function findVisibleNotices(
  { db, contentKinds }: ContentContext,
  noticeIds: string[],
): Promise<FormattedNotice[]> {
  const allRules = listNoticeRules(contentKinds);
  const rows = await selectVisibleNotices(db, allRules, inArray(notices.id, noticeIds));
  return rows.map((row) => formatNoticeRow(allRules, row));
}

export function createInboxReader({ db, contentKinds }: ContentContext): InboxReader {
  const allRules = listNoticeRules(contentKinds);
  const isRecipient = eq(notices.user_id, sql.placeholder("userId"));
  const isOlder = lt(notices.seq, sql.placeholder("cursor"));
  const pageQuery = selectVisibleNotices(db, allRules, isRecipient, isOlder)
    .limit(PAGE_LIMIT)
    .prepare("inbox_page");
  const unreadNotices = selectVisibleNotices(db, allRules, isRecipient, isNull(notices.read_at))
    .limit(createLiteralLimit(MAX_UNREAD_COUNT))
    .as("unread");
  const unreadCountQuery = db
    .select({ count: count() })
    .from(unreadNotices)
    .prepare("inbox_unread");

  return {
    async listNotices(userId, cursor = Number.MAX_SAFE_INTEGER) {
      const rows = await pageQuery.execute({ userId, cursor });
      return toPage(rows.map((row) => formatNoticeRow(allRules, row)));
    },
    countUnread: (userId) => unreadCountQuery.execute({ userId }).then(onlyRow),
  };
}
