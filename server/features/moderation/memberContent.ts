import { and, eq, inArray } from "drizzle-orm";

import type { ContentKind, NoticeRules, ReportRules, Target } from "@/server/contentKind";
import { generateNickname, nicknameColumns } from "@/server/features/accounts/users";
import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { lockUser } from "@/server/infrastructure/identity/lock";
import { IS_NOT_TOMBSTONE, users } from "@/server/infrastructure/identity/tables";
import { notify } from "@/server/services/notices/notify";

async function findTargets(db: Database, ids: string[]): Promise<Target[]> {
  const members = await db
    .select({ id: users.id, nickname: users.nickname })
    .from(users)
    .where(and(inArray(users.id, ids), IS_NOT_TOMBSTONE));
  return members.map(({ id, nickname }) => ({
    id,
    target_type: "member",
    seq: 0,
    author_id: id,
    status: "visible",
    revision: 1,
    title: nickname,
    body: "",
    photo_urls: [],
    hidden_reason: null,
  }));
}

async function resetNickname(tx: Database, id: string): Promise<void> {
  const columns = nicknameColumns(generateNickname());
  const isTaken =
    (await tx.$count(users, and(eq(users.nickname_key, columns.nickname_key), IS_NOT_TOMBSTONE))) >
    0;
  if (isTaken) return resetNickname(tx, id);
  await tx
    .update(users)
    .set({ ...columns, nickname_chosen: false })
    .where(eq(users.id, id));
}

/** Hiding a member replaces their nickname, so there is nothing to list as hidden or to restore. */
const MEMBER_REPORTS: ReportRules = {
  async lockForReport(tx, id, reporter) {
    if (id === reporter.id) throw new ApiError("forbidden");
    await lockUser(tx, id);
    const [target] = await findTargets(tx, [id]);
    if (!target) throw new ApiError("not_found");
    return target;
  },
  lockForModeration: lockUser,
  findTargets,
  listHiddenTargets: async () => [],
  async hideTarget(tx, { id }, reason, now) {
    await resetNickname(tx, id);
    await notify(
      tx,
      { kind: "nickname_reset", to: id, subject_id: id, link: {}, detail: reason },
      now,
    );
  },
  restoreTarget: async () => undefined,
};

const MEMBER_NOTICES: NoticeRules<"nickname_reset"> = {
  kinds: ["nickname_reset"],
  idColumn: users.id,
  fields: {},
  isVisibleTo: (recipientId) => eq(users.id, recipientId),
  formatNotice: ({ detail }) => ({
    headline: "운영진이 내 닉네임을 초기화했어요",
    subject: "마이 탭에서 새로 정할 수 있어요",
    quote: detail,
  }),
};

export const MEMBER_CONTENT: ContentKind = {
  type: "member",
  notices: MEMBER_NOTICES,
  reports: MEMBER_REPORTS,
};
