import { sql } from "drizzle-orm";

import type { ContentKind, NoticeRules } from "@/server/contentKind";
import { users } from "@/server/infrastructure/identity/tables";

import { COMMENT_REPORTS } from "./commentReports";
import { comments, posts } from "./tables";
import { IS_ANSWER, mayReadComment } from "./visibility";

const COMMENT_NOTICE_KINDS = [
  "comment",
  "reply",
  "host_comment",
  "comment_hidden",
  "comment_restored",
] as const;
type CommentNoticeKind = (typeof COMMENT_NOTICE_KINDS)[number] | "answer_selected";

interface NoticeFields {
  isAnswer: boolean;
  /** Empty for a deleted post. */
  title: string;
  nickname: string | null;
  isSecret: boolean;
  body: string | null;
}

/** Null for a secret or hidden comment, whoever the recipient is: pushes appear on lock screens. */
const PUBLIC_BODY = sql`case
  when ${comments.status} = 'visible' and not ${comments.secret} then ${comments.body} end`;

function formatHeadline(
  kind: CommentNoticeKind,
  { isAnswer, nickname, isSecret }: NoticeFields,
): string {
  const noun = isAnswer ? "답변" : "댓글";
  const commenter = nickname ? `${nickname}님` : "탈퇴한 회원";
  const secretPrefix = isSecret ? "비밀 " : "";
  switch (kind) {
    case "comment":
      return `${commenter}이 ${secretPrefix}${noun}을 남겼어요`;
    case "reply":
      return `${commenter}이 ${secretPrefix}답글을 남겼어요`;
    case "host_comment":
      return `모임장 ${commenter}이 댓글을 남겼어요`;
    case "answer_selected":
      return "내 답변이 채택됐어요";
    case "comment_hidden":
      return `운영진이 내 ${noun}을 숨겼어요`;
    case "comment_restored":
      return `숨겨졌던 내 ${noun}이 복구됐어요`;
  }
}

const COMMENT_NOTICES: NoticeRules<CommentNoticeKind, NoticeFields> = {
  kinds: COMMENT_NOTICE_KINDS,
  idColumn: comments.id,
  joins: sql`join ${posts} on ${posts.id} = ${comments.post_id}`,
  fields: {
    isAnswer: IS_ANSWER,
    title: posts.title,
    nickname: sql`(select ${users.nickname} from ${users} where ${users.id} = ${comments.author_id})`,
    isSecret: comments.secret,
    body: PUBLIC_BODY,
  },
  isVisibleTo: mayReadComment,
  formatNotice: ({ kind }, fields) => ({
    headline: formatHeadline(kind, fields),
    subject: fields.title || "삭제된 글",
    quote: fields.body,
  }),
};

/** `POST_CONTENT` erases a member's comments together with their posts, under the same locks. */
export const COMMENT_CONTENT: ContentKind = {
  type: "comment",
  notices: COMMENT_NOTICES,
  reports: COMMENT_REPORTS,
};

/** Its notice is withdrawn while the answer is not the selected one. */
export const SELECTED_ANSWER_CONTENT: ContentKind = {
  type: "selected_answer",
  notices: {
    ...COMMENT_NOTICES,
    kinds: ["answer_selected"],
    isVisibleTo: (recipientId) =>
      sql`${mayReadComment(recipientId)} and ${posts.accepted_answer_id} = ${comments.id}`,
  },
};
