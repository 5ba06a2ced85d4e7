import { sql } from "drizzle-orm";

import type { ContentKind, NoticeRules } from "@/server/contentKind";

import { eraseMemberPostsAndComments } from "./accountDeletion";
import { POST_REPORTS } from "./postReports";
import { posts } from "./tables";
import { mayOpenPost, mayReadPost } from "./visibility";

const HEADLINES = {
  post_hidden: "운영진이 내 글을 숨겼어요",
  post_restored: "숨겨졌던 내 글이 복구됐어요",
};

const POST_NOTICES: NoticeRules<keyof typeof HEADLINES, { title: string }> = {
  kinds: ["post_hidden", "post_restored"],
  idColumn: posts.id,
  fields: { title: posts.title },
  isVisibleTo: mayReadPost,
  formatNotice: ({ kind }, { title }) => ({
    headline: HEADLINES[kind],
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
