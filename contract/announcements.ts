import { z } from "zod";

import { endpoint } from "./endpoint";
import { idField, idParams } from "./fields";
import { pageOf, pageQuery } from "./paging";
import {
  ANNOUNCEMENT_STATUSES,
  boardField,
  commonPostFields,
  postDetail,
  postSummary,
} from "./posts";

export const listAnnouncements = endpoint({
  method: "GET",
  url: "/announcements",
  summary: "List a board's pinned announcements, newest first",
  access: "anyone",
  query: pageQuery.extend({ board: boardField }),
  reply: pageOf(postSummary),
});

export const createAnnouncement = endpoint({
  method: "POST",
  url: "/announcements",
  summary: "Publish a pinned announcement: a post without its board's extras",
  access: "moderator",
  creates: true,
  body: z.object({ id: idField.optional(), board: boardField, ...commonPostFields }),
  reply: postDetail,
});

export const updateAnnouncement = endpoint({
  method: "PATCH",
  url: "/announcements/:id",
  summary: "Pin or unpin an announcement",
  access: "moderator",
  params: idParams,
  body: z.object({ announcement: z.enum(ANNOUNCEMENT_STATUSES) }),
  reply: postDetail,
});
