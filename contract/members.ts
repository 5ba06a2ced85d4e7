import { z } from "zod";

import { ROLES } from "./account";
import { endpoint } from "./endpoint";
import { idParams } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { postSummary } from "./posts";

/** "selected_answers" lists the questions whose selected answer the member wrote. */
const memberListField = z.enum(["posts", "on_sale", "selected_answers"]);
export type MemberList = z.infer<typeof memberListField>;

const memberProfile = z.object({
  id: z.string(),
  nickname: z.string(),
  role: z.enum(ROLES),
  /** YYYY-MM, in Japan. */
  joined_month: z.string(),
  post_count: z.number(),
  sold_count: z.number(),
  selected_answer_count: z.number(),
  /** The viewer has blocked this member. */
  blocked: z.boolean(),
});
export type MemberProfile = z.infer<typeof memberProfile>;

export const getMember = endpoint({
  method: "GET",
  url: "/members/:id",
  summary: "Read a member's public profile",
  access: "anyone",
  params: idParams,
  reply: memberProfile,
});

export const listMemberPosts = endpoint({
  method: "GET",
  url: "/members/:id/posts",
  summary: "List a member's posts, unsold items or answered questions, newest first",
  access: "anyone",
  params: idParams,
  query: pageQuery.extend({ list: memberListField.default("posts") }),
  reply: pageOf(postSummary),
});
