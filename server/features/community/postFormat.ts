import { POST_WARD_NAMES } from "@/content/postWards";
import { formatMoney } from "@/contract/costFormat";
import { formatJapanDateTime } from "@/contract/japanTime";
import { JOB_FIELD_LABELS, JOB_FIELDS } from "@/contract/posts";

import type { PostRow } from "./tables";

/** Returns the board-specific fields that `post` has, with their Korean labels. */
export function listPostExtras(post: PostRow): { label: string; text: string }[] {
  const { price_yen, ward_id, meet_at } = post;
  const extras = [
    { label: "가격", text: price_yen === 0 ? "나눔" : price_yen && formatMoney(price_yen, "JPY") },
    { label: "거래 지역", text: ward_id && POST_WARD_NAMES.get(ward_id) },
    { label: "급여", text: post.wage_text },
    ...JOB_FIELDS.map((name) => ({ label: JOB_FIELD_LABELS[name], text: post[name] })),
    { label: "일시", text: meet_at && formatJapanDateTime(meet_at) },
    { label: "장소", text: post.meet_place },
  ];
  return extras.flatMap(({ label, text }) => (text ? { label, text } : []));
}
