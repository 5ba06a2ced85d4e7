import { getPushPayload } from "@/contract/push";
import type { ContentKind } from "@/server/contentKind";

import { findVisibleNotices } from "./inbox";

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
        collapseId: notice.id,
        title: notice.headline,
        message: notice.quote ?? notice.subject,
        payload: getPushPayload(notice),
        createdAt: notice.created_at,
      }));
  },
};
