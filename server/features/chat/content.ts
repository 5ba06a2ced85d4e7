import { eq } from "drizzle-orm";

import type { ContentKind, NoticeRules } from "@/server/contentKind";
import { users } from "@/server/infrastructure/identity/tables";

import { eraseMemberChats } from "./erasure";
import { MESSAGE_REPORTS } from "./reports";
import { chatMessages } from "./tables";
import { mayReadMessage } from "./visibility";

/** The subject is the sender, since the notice outlives the message. */
const MESSAGE_NOTICES: NoticeRules<"message_removed"> = {
  kinds: ["message_removed"],
  idColumn: users.id,
  fields: {},
  isVisibleTo: (recipientId) => eq(users.id, recipientId),
  formatNotice: ({ detail }) => ({
    headline: "운영진이 내 채팅 메시지를 지웠어요",
    subject: "채팅",
    quote: detail,
  }),
};

export const MESSAGE_CONTENT: ContentKind = {
  type: "message",
  photos: {
    idColumn: chatMessages.id,
    urlsColumn: chatMessages.photo_urls,
    isVisibleTo: (viewer) => mayReadMessage(viewer.id),
  },
  notices: MESSAGE_NOTICES,
  reports: MESSAGE_REPORTS,
  eraseMemberContent: eraseMemberChats,
};
