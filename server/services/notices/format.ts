import { collectGraphemes } from "unicode-segmenter/grapheme";

import type { Notice, NoticeKind } from "@/contract/notices";
import type { Board } from "@/contract/posts";

const MAX_QUOTE_LENGTH = 100;

/** A notice joined with the current state of its post, comment or place. */
export interface NoticeSource {
  kind: NoticeKind;
  keyword: string | null;
  board: Board | null;
  /** Empty for a deleted post. */
  title: string;
  commenterNickname: string | null;
  isSecret: boolean | null;
  commentBody: string | null;
}

export type NoticeText = Pick<Notice, "headline" | "subject" | "quote">;

function getCommentNoun({ board }: NoticeSource): string {
  return board === "qa" ? "답변" : "댓글";
}

function formatCommentHeadline(
  { commenterNickname, isSecret }: NoticeSource,
  noun: string,
): string {
  const commenter = commenterNickname ? `${commenterNickname}님` : "탈퇴한 회원";
  return `${commenter}이 ${isSecret ? "비밀 " : ""}${noun}을 남겼어요`;
}

const HEADLINES: Record<NoticeKind, (source: NoticeSource) => string> = {
  keyword: ({ keyword }) => `‘${keyword}’ 새 글이 올라왔어요`,
  comment: (source) => formatCommentHeadline(source, getCommentNoun(source)),
  reply: (source) => formatCommentHeadline(source, "답글"),
  answer_selected: () => "내 답변이 채택됐어요",
  post_hidden: () => "운영진이 내 글을 숨겼어요",
  comment_hidden: (source) => `운영진이 내 ${getCommentNoun(source)}을 숨겼어요`,
  place_verified: () => "등록한 장소가 인증됐어요",
  place_rejected: () => "등록한 장소가 반려됐어요",
  place_hidden: () => "등록한 장소가 숨겨졌어요",
  place_restored: () => "숨겨졌던 장소가 복구됐어요",
};

function truncateQuote(text: string): string {
  const graphemes = collectGraphemes(text.replace(/\s+/g, " "));
  const ellipsis = graphemes.length > MAX_QUOTE_LENGTH ? "…" : "";
  return graphemes.slice(0, MAX_QUOTE_LENGTH).join("") + ellipsis;
}

/** Builds the Korean text used by both the inbox and pushes. */
export function formatNotice(source: NoticeSource): NoticeText {
  return {
    headline: HEADLINES[source.kind](source),
    subject: source.title || "삭제된 글",
    quote: source.commentBody && truncateQuote(source.commentBody),
  };
}
