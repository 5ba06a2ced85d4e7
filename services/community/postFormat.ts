import type { Comment } from "@/contract/comments";
import { formatMoney } from "@/contract/costFormat";
import { inJapan, japanDate } from "@/contract/japanTime";
import type { PostSummary, TradeStatus } from "@/contract/posts";

import { formatAgo, formatDay, isPhoneOnJapanTime, joinDetails } from "@/services/ui/format";

/** `nickname` is null for a member who deleted their account. */
export function formatNickname(nickname: string | null): string {
  return nickname ?? "탈퇴한 회원";
}

export function getAuthorName({ author_nickname }: { author_nickname: string | null }): string {
  return formatNickname(author_nickname);
}

/** "3분 전 · 수정됨" */
export function formatAge(content: PostSummary | Comment): string {
  const isEdited = content.updated_at !== content.created_at;
  return joinDetails(formatAgo(content.created_at), isEdited && "수정됨");
}

export function isQuestion({ board, announcement }: PostSummary): boolean {
  return board === "qa" && !announcement;
}

export function getCommentLabel(post: PostSummary): string {
  return isQuestion(post) ? "답변" : "댓글";
}

export function formatPrice(priceYen: number): string {
  return priceYen === 0 ? "나눔" : formatMoney(priceYen, "JPY");
}

/** "판매 완료로", to be followed by a form of 바꾸다. */
export function formatTradeStatusChange(status: TradeStatus, priceYen: number | null): string {
  const tradeLabel = priceYen === 0 ? "나눔" : "판매";
  const labels = {
    open: `${tradeLabel} 중으로`,
    reserved: "예약중으로",
    sold: `${tradeLabel} 완료로`,
  };
  return labels[status];
}

/** "1월 9일 (토) 19:00", in Japan time. The zone is named on a phone in another one. */
export function formatMeetingTime(instant: string): string {
  const text = `${formatDay(japanDate(instant))} ${inJapan(instant).format("HH:mm")}`;
  return isPhoneOnJapanTime() ? text : `${text} (일본 시간)`;
}

/** The price, meeting time or wage. Null for a question. */
export function formatKeyDetail({ price_yen, wage_text, meet_at }: PostSummary): string | null {
  if (price_yen !== null) return formatPrice(price_yen);
  return meet_at ? formatMeetingTime(meet_at) : wage_text;
}
