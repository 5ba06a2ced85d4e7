import type { ContentKind, NoticeRules } from "@/server/contentKind";
import { posts } from "@/server/features/community/tables";
import { mayReadPost } from "@/server/features/community/visibility";

const KEYWORD_NOTICES: NoticeRules<"keyword", { title: string }> = {
  kinds: ["keyword"],
  idColumn: posts.id,
  fields: { title: posts.title },
  isVisibleTo: mayReadPost,
  formatNotice: ({ detail: keyword }, { title }) => ({
    headline: `‘${keyword}’ 새 글이 올라왔어요`,
    subject: title,
    quote: null,
  }),
};

export const KEYWORD_MATCH_CONTENT: ContentKind = {
  type: "keyword_match",
  notices: KEYWORD_NOTICES,
};
