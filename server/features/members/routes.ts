import { and, eq, type SQL, sql } from "drizzle-orm";

import { inJapan } from "@/contract/japanTime";
import { getMember, listMemberPosts, type MemberList } from "@/contract/members";
import type { Context } from "@/server/context";
import { preparePostList, READER_PARAM } from "@/server/features/community/postQueries";
import { comments, posts } from "@/server/features/community/tables";
import { IS_UNSOLD, isPostLiveFor } from "@/server/features/community/visibility";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { IS_NOT_TOMBSTONE, users } from "@/server/infrastructure/identity/tables";
import { hasBlocked } from "@/server/services/blocks/visibility";

const MEMBER_PARAM = sql`${sql.placeholder("memberId")}::uuid`;
const IS_BLOCKED = hasBlocked(READER_PARAM, MEMBER_PARAM);
const IS_BY_MEMBER = sql`${posts.author_id} = ${MEMBER_PARAM} and ${isPostLiveFor(READER_PARAM)}`;

const LIST_CONDITIONS: Record<MemberList, SQL> = {
  posts: IS_BY_MEMBER,
  on_sale: sql`${IS_BY_MEMBER} and ${IS_UNSOLD}`,
  // An answer to the member's own question does not count.
  selected_answers: sql`(${posts.id}, ${posts.accepted_answer_id}) in (
      select ${comments.post_id}, ${comments.id} from ${comments}
      where ${comments.author_id} = ${MEMBER_PARAM})
    and ${posts.author_id} is distinct from ${MEMBER_PARAM}
    and ${isPostLiveFor(READER_PARAM)} and not ${IS_BLOCKED}`,
};

export function registerMemberRoutes({ route, db }: Context): void {
  const profileQuery = db
    .select({
      id: users.id,
      nickname: users.nickname,
      role: users.role,
      created_at: users.created_at,
      post_count: db.$count(posts, IS_BY_MEMBER),
      sold_count: db.$count(posts, and(IS_BY_MEMBER, eq(posts.trade_status, "sold"))),
      selected_answer_count: db.$count(posts, LIST_CONDITIONS.selected_answers),
      blocked: IS_BLOCKED,
    })
    .from(users)
    .where(and(eq(users.id, MEMBER_PARAM), IS_NOT_TOMBSTONE))
    .prepare("member_profile");
  const postLists = {
    posts: preparePostList(db, "member_posts", LIST_CONDITIONS.posts),
    on_sale: preparePostList(db, "member_sales", LIST_CONDITIONS.on_sale),
    selected_answers: preparePostList(db, "member_answers", LIST_CONDITIONS.selected_answers),
  };

  route(getMember, async ({ params, member }) => {
    const [profile] = await profileQuery.execute({
      memberId: params.id,
      reader: member?.id ?? null,
    });
    if (!profile) throw new ApiError("not_found");
    return { ...profile, joined_month: inJapan(profile.created_at).format("YYYY-MM") };
  });

  route(listMemberPosts, ({ params, query: { list, cursor }, member }) =>
    postLists[list]({ memberId: params.id, reader: member?.id ?? null }, cursor),
  );
}
