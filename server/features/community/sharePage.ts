import { and, eq, sql } from "drizzle-orm";

import { idParams } from "@/contract/fields";
import { truncateText } from "@/contract/text";
import type { Context } from "@/server/context";
import { registerSharePage } from "@/server/services/pages/sharePages";

import { listPostExtras } from "./postFormat";
import { type PostRow, posts } from "./tables";
import { isPostLiveFor } from "./visibility";

const MAX_EXCERPT_CODE_POINTS = 80;
const SUMMARY_EXTRA_COUNT = 2;

function getStateLabel(post: PostRow, now: Date): string | undefined {
  if (post.announcement) return "공지";
  if (post.accepted_answer_id) return "해결된 질문";
  if (post.trade_status === "reserved") return "예약중";
  if (post.trade_status === "sold") return "거래 완료";
  if (post.closed) return post.board === "job" ? "모집 마감" : "취소된 모임";
  if (post.meet_at && post.meet_at <= now) return "지난 모임";
  return undefined;
}

export function registerPostSharePage(context: Context): void {
  const postQuery = context.db
    .select()
    .from(posts)
    .where(and(eq(posts.id, sql.placeholder("id")), isPostLiveFor(null)))
    .prepare("shared_post");

  registerSharePage(context, {
    url: "/share/posts/:id",
    params: idParams,
    templateFile: "share-post.html",
    async loadPage({ id }) {
      const [post] = await postQuery.execute({ id });
      if (!post) return undefined;
      const extras = listPostExtras(post);
      const summary = extras.slice(0, SUMMARY_EXTRA_COUNT).map(({ text }) => text);
      const details = [getStateLabel(post, context.clock.now()), ...summary].filter(Boolean);
      const excerpt = truncateText(post.body.replace(/\s+/g, " "), MAX_EXCERPT_CODE_POINTS);
      return {
        title: post.title,
        description: details.join(" · ") || excerpt,
        imagePath: post.photo_urls[0],
        appPath: `post/${id}`,
        values: { extras, body: post.body, photoPaths: post.photo_urls },
      };
    },
  });
}
