import { sql } from "drizzle-orm";

import type { ContentKind, NoticeRules } from "@/server/contentKind";

import { eraseMemberPostsAndComments } from "./accountDeletion";
import { POST_REPORTS } from "./postReports";
import { posts } from "./tables";
import { mayOpenPost, mayReadPost } from "./visibility";

const POST_NOTICES: NoticeRules<"post_hidden", { title: string }> = {
  kinds: ["post_hidden"],
  idColumn: posts.id,
  fields: { title: posts.title },
  isVisibleTo: mayReadPost,
  formatNotice: (_notice, { title }) => ({
    headline: "운영진이 내 글을 숨겼어요",
    subject: title,
    quote: null,
  }),
};

export const POST_CONTENT: ContentKind = {
  type: "post",
  photos: {
    idColumn: posts.id,
    urlsColumn: posts.photo_urls,
    isVisibleTo: (viewer) => sql`${mayOpenPost(viewer.id)} or ${viewer.isModerator}`,
  },
  notices: POST_NOTICES,
  reports: POST_REPORTS,
  eraseMemberContent: eraseMemberPostsAndComments,
};
