import type { NoticeKind } from "@/contract/notices";
import { getPushPayload, type PushCategory } from "@/contract/push";
import type { ContentKind } from "@/server/contentKind";

import { findVisibleNotices } from "./inbox";

/** The other kinds report a moderator's decision, and are always pushed. */
const PUSH_CATEGORY_BY_KIND: Partial<Record<NoticeKind, PushCategory>> = {
  keyword: "keywords",
  comment: "comments",
  reply: "comments",
  answer_selected: "comments",
  price_dropped: "price_drops",
  meetup_joined: "meetups",
  meetup_promoted: "meetups",
  meetup_changed: "meetups",
  meetup_cancelled: "meetups",
  meetup_hidden: "meetups",
  meetup_reminder: "meetups",
  host_comment: "meetups",
};

export const NOTICE_CONTENT: ContentKind = {
  type: "notice",
  async loadPushes(context, requests) {
    const noticeIds = requests.map(({ sourceId }) => sourceId);
    const visibleNotices = await findVisibleNotices(context, noticeIds);
    return visibleNotices
      .filter((notice) => !notice.read)
      .map((notice) => ({
        sourceId: notice.id,
        userId: notice.user_id,
        category: PUSH_CATEGORY_BY_KIND[notice.kind] ?? null,
        collapseId: notice.id,
        title: notice.headline,
        message: notice.quote ?? notice.subject,
        payload: getPushPayload(notice),
        createdAt: notice.created_at,
      }));
  },
};
