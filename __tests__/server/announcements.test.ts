import { listAnnouncements, updateAnnouncement } from "@/contract/announcements";
import { deletePost, updatePost } from "@/contract/posts";
import {
  fetchComments,
  fetchPostIds,
  submitAnnouncement,
  submitComment,
  submitPost,
} from "@/test-utils/community";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let moderator, announcement, params;
beforeEach(async () => {
  moderator = await server.newMember({ moderator: true });
  announcement = await submitAnnouncement(moderator, { board: "trade" });
  params = { id: announcement.id };
});

async function listPinnedIds(board) {
  const { items } = await server.guest.call(listAnnouncements, { query: { board } });
  return items.map(({ id }) => id);
}

test("an announcement is pinned on its board alone, outside the board's list", async () => {
  expect(await listPinnedIds("trade")).toContain(params.id);
  expect(await listPinnedIds("job")).not.toContain(params.id);
  expect(await fetchPostIds(server.guest, { board: "trade" })).not.toContain(params.id);
});

test("unpinning moves it to the board's list", async () => {
  await moderator.call(updateAnnouncement, { params, body: { announcement: "unpinned" } });
  expect(await listPinnedIds("trade")).not.toContain(params.id);
  expect(await fetchPostIds(server.guest, { board: "trade" })).toContain(params.id);
});

test("deleting it unpins it", async () => {
  await moderator.call(deletePost, { params });
  expect(await listPinnedIds("trade")).not.toContain(params.id);
});

test("an edit cannot give it a price", async () => {
  const body = { title: "새 안내", price_yen: 100 };
  expect(await moderator.call(updatePost, { params, body })).toMatchObject({
    title: "새 안내",
    price_yen: null,
  });
});

test("an ordinary post cannot be pinned", async () => {
  const request = {
    params: { id: (await submitPost(moderator)).id },
    body: { announcement: "pinned" },
  };
  expect(await getResultCode(moderator.call(updateAnnouncement, request))).toBe("not_found");
});

test("a post names its author's role", () => {
  expect(announcement.author_role).toBe("moderator");
});

test("a secret comment withholds its author's role", async () => {
  const comment = await submitComment(await server.newMember(), announcement);
  await submitComment(moderator, announcement, { parent_id: comment.id, secret: true });
  const comments = await fetchComments(server.guest, announcement);
  expect(comments.map(({ author_role }) => author_role)).toEqual(["member", null]);
});
