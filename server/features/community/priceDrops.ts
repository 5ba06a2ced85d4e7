import { eq, sql } from "drizzle-orm";

import { formatMoney } from "@/contract/costFormat";
import { japanDate } from "@/contract/japanTime";
import type { ContentKind, NoticeRules } from "@/server/contentKind";
import type { Database } from "@/server/infrastructure/database/connection";
import { notifyMembers } from "@/server/services/notices/notify";
import { notices } from "@/server/services/notices/tables";

import { type PostRow, posts, savedPosts } from "./tables";
import { IS_UNSOLD, mayReadPost } from "./visibility";

/** The `case` keeps the cast away from the `detail` of other kinds. */
const PREVIOUS_PRICE = sql`case when ${notices.kind} = 'price_dropped' then ${notices.detail}::int end`;

const PRICE_DROP_NOTICES: NoticeRules<"price_dropped", { title: string; price: number }> = {
  kinds: ["price_dropped"],
  idColumn: posts.id,
  fields: { title: posts.title, price: posts.price_yen },
  isVisibleTo: (recipientId) =>
    sql`${mayReadPost(recipientId)} and ${IS_UNSOLD} and ${posts.price_yen} < ${PREVIOUS_PRICE}`,
  formatNotice: (_notice, { title, price }) => ({
    headline:
      price === 0
        ? "저장한 물건이 나눔으로 바뀌었어요"
        : `저장한 물건의 가격이 ${formatMoney(price, "JPY")}으로 내렸어요`,
    subject: title,
    quote: null,
  }),
};

export const PRICE_DROP_CONTENT: ContentKind = { type: "price_drop", notices: PRICE_DROP_NOTICES };

/** Notifies those who saved `sale`, at most once a day, if it now costs less than `previousPrice`. */
export async function notifyPriceDrop(
  tx: Database,
  sale: PostRow,
  previousPrice: number | null,
  now: Date,
): Promise<void> {
  const { id, author_id, price_yen, trade_status } = sale;
  const hasDropped = price_yen !== null && previousPrice !== null && price_yen < previousPrice;
  if (!hasDropped || trade_status === "sold") return;
  const recipientIds = tx
    .select({ id: savedPosts.user_id })
    .from(savedPosts)
    .where(eq(savedPosts.post_id, id));
  const subject = {
    subject_id: id,
    link: { post_id: id },
    detail: String(previousPrice),
    dedupe_key: `price_dropped:${japanDate(now)}`,
    by: author_id ?? undefined,
  };
  await notifyMembers(tx, recipientIds, { kind: "price_dropped", ...subject }, now);
}
