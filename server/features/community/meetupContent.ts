import { not, sql } from "drizzle-orm";

import { formatJapanDateTime } from "@/contract/japanTime";
import type { ContentKind, NoticeRules } from "@/server/contentKind";
import { hasBlocked } from "@/server/services/blocks/visibility";

import { removeBlockedAttendances } from "./attendance";
import { posts } from "./tables";
import { mayReadPost } from "./visibility";

const NOTICE_KINDS = [
  "meetup_joined",
  "meetup_promoted",
  "meetup_changed",
  "meetup_reminder",
] as const;
type MeetupNoticeKind = (typeof NOTICE_KINDS)[number];

function formatHeadline(kind: MeetupNoticeKind, detail: string | null): string {
  switch (kind) {
    case "meetup_joined":
      return `내 모임의 참석자가 ${detail}명이 됐어요`;
    case "meetup_promoted":
      return "자리가 나서 참석이 확정됐어요";
    case "meetup_changed":
      return `모임 ${detail} 바뀌었어요`;
    case "meetup_reminder":
      return "곧 모임이 시작돼요";
  }
}

const MEETUP_NOTICES: NoticeRules<MeetupNoticeKind, Record<"title" | "time" | "place", string>> = {
  kinds: NOTICE_KINDS,
  idColumn: posts.id,
  fields: { title: posts.title, time: posts.meet_at, place: posts.meet_place },
  isVisibleTo: (recipientId) => sql`${mayReadPost(recipientId)} and not ${posts.closed}`,
  formatNotice: ({ kind, detail }, { title, time, place }) => ({
    headline: formatHeadline(kind, detail),
    subject: `${formatJapanDateTime(time)} · ${place} · ${title}`,
    quote: null,
  }),
};

export const MEETUP_CONTENT: ContentKind = {
  type: "meetup",
  notices: MEETUP_NOTICES,
  handleBlock: removeBlockedAttendances,
};

/** Unlike other notices, these stay listed after their post is deleted or hidden. */
const CANCELLATION_NOTICES: NoticeRules<
  "meetup_cancelled" | "meetup_hidden",
  { title: string | null }
> = {
  kinds: ["meetup_cancelled", "meetup_hidden"],
  idColumn: posts.id,
  fields: { title: sql`case when ${posts.status} = 'visible' then ${posts.title} end` },
  isVisibleTo: (recipientId) => not(hasBlocked(recipientId, posts.author_id)),
  formatNotice: ({ kind, detail: time }, { title }) => ({
    headline:
      kind === "meetup_hidden" ? "참석하려던 모임을 운영진이 숨겼어요" : "모임이 취소됐어요",
    subject: title ? `${title} · ${time}` : `${time} 모임`,
    quote: null,
  }),
};

export const MEETUP_CANCELLATION_CONTENT: ContentKind = {
  type: "meetup_cancellation",
  notices: CANCELLATION_NOTICES,
};
