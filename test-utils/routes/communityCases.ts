import { randomUUID } from "node:crypto";
import path from "node:path";

import { createPhotoForm } from "@/dev/server/photoUpload";
import {
  submitAnnouncement,
  submitComment,
  submitMeetup,
  submitPost,
  submitSale,
} from "@/test-utils/community";
import { createImage, uploadTestPhoto } from "@/test-utils/photos";

import {
  type Actors,
  getIdParams,
  MEMBERS,
  MODERATORS,
  OWNER,
  PRIVATE,
  PUBLIC,
  PUBLISHERS,
  PUBLISHING_OWNER,
  type RouteCase,
} from "./routeCase";

const DRAFT_UPLOADER = { ...PRIVATE, guest: "not_found" } as const;
const SALE_FILTERS = { open: "true", ward_id: "kita", min_price: "0", max_price: "5000" };
const POST_TEXT = { title: "새 제목", body: "새 본문" };

async function createPostRequest({ owner }: Actors) {
  return { params: await getIdParams(submitPost(owner)) };
}

async function createAttendanceRequest({ server }: Actors) {
  return { params: await getIdParams(submitMeetup(await server.newMember())) };
}

async function createVoteRequest({ server, owner }: Actors) {
  const answer = submitComment(await server.newMember(), await submitPost(owner));
  return { params: await getIdParams(answer) };
}

async function createCommentParams({ owner, moderator }: Actors) {
  return getIdParams(submitComment(owner, await submitPost(moderator)));
}

async function createDraftPhotoRequest({ owner }: Actors) {
  return { params: { id: path.posix.basename(await uploadTestPhoto(owner)) } };
}

async function createBlockRequest({ server }: Actors) {
  return { params: await getIdParams(server.newMember()) };
}

export const COMMUNITY_CASES: RouteCase[] = [
  [
    "GET /posts",
    PUBLIC,
    () => ({ query: { board: "trade", q: "제목", cursor: "99", ...SALE_FILTERS } }),
  ],
  ["GET /me/posts", MEMBERS, () => ({ query: { cursor: "99" } })],
  ["GET /posts/:id", PUBLIC, createPostRequest],
  [
    "POST /posts",
    PUBLISHERS,
    () => ({
      body: {
        ...POST_TEXT,
        id: randomUUID(),
        board: "meetup",
        meet_at: "2100-01-01T10:00:00Z",
        meet_place: "난바",
        capacity: 6,
        photo_urls: [],
      },
    }),
  ],
  [
    "PATCH /posts/:id",
    PUBLISHING_OWNER,
    async ({ owner }) => ({
      params: await getIdParams(submitSale(owner)),
      body: {
        ...POST_TEXT,
        board: "trade",
        price_yen: 100,
        trade_status: "sold",
        ward_id: "kita",
        closed: false,
        photo_urls: [await uploadTestPhoto(owner)],
      },
    }),
  ],
  ["DELETE /posts/:id", OWNER, createPostRequest],
  [
    "PUT /posts/:id/answer",
    PUBLISHING_OWNER,
    async ({ owner, moderator }) => {
      const params = await getIdParams(submitPost(owner));
      return { params, body: { comment_id: (await submitComment(moderator, params)).id } };
    },
  ],

  [
    "GET /posts/:id/comments",
    PUBLIC,
    async (actors) => ({ ...(await createPostRequest(actors)), query: { cursor: "0" } }),
  ],
  [
    "POST /posts/:id/comments",
    PUBLISHERS,
    async ({ owner }) => {
      const params = await getIdParams(submitSale(owner));
      const parent = await submitComment(owner, params);
      return {
        params,
        body: { id: randomUUID(), body: "답글", secret: false, parent_id: parent.id },
      };
    },
  ],
  [
    "PATCH /comments/:id",
    PUBLISHING_OWNER,
    async (actors) => ({ params: await createCommentParams(actors), body: { body: "새 댓글" } }),
  ],
  [
    "DELETE /comments/:id",
    OWNER,
    async (actors) => ({ params: await createCommentParams(actors) }),
  ],

  [
    "POST /photos",
    PUBLISHERS,
    async () => ({ body: createPhotoForm(await createImage().jpeg().toBuffer()) }),
  ],
  ["GET /photos/:id", DRAFT_UPLOADER, createDraftPhotoRequest],
  ["GET /photos/:id/thumbnail", DRAFT_UPLOADER, createDraftPhotoRequest],

  ["GET /me/commented-posts", MEMBERS, () => ({ query: { cursor: "99" } })],
  ["GET /me/saved-posts", MEMBERS, () => ({ query: { cursor: "99" } })],
  ["PUT /me/saved-posts/:id", MEMBERS, createPostRequest],
  ["DELETE /me/saved-posts/:id", MEMBERS, createPostRequest],
  ["PUT /comments/:id/helpful", PUBLISHERS, createVoteRequest],
  ["DELETE /comments/:id/helpful", MEMBERS, createVoteRequest],
  ["GET /share/posts/:id", PUBLIC, createPostRequest],

  ["GET /me/meetups", MEMBERS],
  ["PUT /posts/:id/attendance", PUBLISHERS, createAttendanceRequest],
  ["DELETE /posts/:id/attendance", MEMBERS, createAttendanceRequest],
  [
    "GET /posts/:id/attendees",
    OWNER,
    async ({ owner }) => ({
      params: await getIdParams(submitMeetup(owner)),
      query: { cursor: "0" },
    }),
  ],

  ["GET /announcements", PUBLIC, () => ({ query: { board: "trade", cursor: "99" } })],
  [
    "POST /announcements",
    MODERATORS,
    () => ({ body: { ...POST_TEXT, id: randomUUID(), board: "trade", photo_urls: [] } }),
  ],
  [
    "PATCH /announcements/:id",
    MODERATORS,
    async ({ moderator }) => ({
      params: await getIdParams(submitAnnouncement(moderator)),
      body: { announcement: "unpinned" },
    }),
  ],

  ["GET /members/:id", PUBLIC, ({ owner }) => ({ params: { id: owner.id } })],
  [
    "GET /members/:id/posts",
    PUBLIC,
    ({ owner }) => ({
      params: { id: owner.id },
      query: { list: "selected_answers", cursor: "99" },
    }),
  ],
  ["GET /me/push-preferences", MEMBERS],
  [
    "PUT /me/push-preferences/:id",
    MEMBERS,
    () => ({ params: { id: "chat" }, body: { enabled: false } }),
  ],

  ["GET /blocks", MEMBERS, () => ({ query: { cursor: "99" } })],
  ["PUT /blocks/:id", MEMBERS, createBlockRequest],
  ["DELETE /blocks/:id", MEMBERS, createBlockRequest],
];
