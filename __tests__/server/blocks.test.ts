import { randomUUID } from "node:crypto";

import { deleteAccount } from "@/contract/account";
import { blockMember, listBlocks, unblockMember } from "@/contract/blocks";
import { deleteComment, updateComment } from "@/contract/comments";
import {
  fetchComments,
  fetchPost,
  fetchPostIds,
  fetchPosts,
  submitComment,
  submitPost,
} from "@/test-utils/community";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let blocker, blocked, blockerPost, blockedPost, blockedComment;
beforeEach(async () => {
  [blocker, blocked] = await Promise.all([server.newMember(), server.newMember()]);
  blockerPost = await submitPost(blocker);
  blockedPost = await submitPost(blocked);
  blockedComment = await submitComment(blocked, blockerPost);
  await submitBlock(blocked.id);
});

function submitBlock(id) {
  return blocker.call(blockMember, { params: { id } });
}

test.each([{}, { board: "qa" }, { q: "제목" }])(
  "the post list with query %j excludes a blocked member's posts",
  async (query) => {
    const [newestId] = await fetchPostIds(blocker, query);
    expect(newestId).toBe(blockerPost.id);
  },
);

test("simultaneous board lists each apply their own viewer's blocks", async () => {
  const viewers = [blocked, blocker, server.guest, blocker, blocked];
  const lists = await Promise.all(viewers.map((viewer) => fetchPosts(viewer, { board: "qa" })));
  const unfiltered = [{ id: blockedPost.id }, { id: blockerPost.id, comment_count: 1 }];
  const filtered = [{ id: blockerPost.id, comment_count: 0 }];
  const isOfThisTest = ({ id }) => [blockedPost.id, blockerPost.id].includes(id);
  const expected = [unfiltered, filtered, unfiltered, filtered, unfiltered];
  expect(lists.map((posts) => posts.filter(isOfThisTest))).toMatchObject(expected);
});

test("simultaneous searches each apply their own viewer's blocks", async () => {
  const viewers = [blocked, blocker, server.guest, blocker, blocked];
  const results = await Promise.all(
    viewers.map((viewer) => fetchPosts(viewer, { q: blockedPost.title })),
  );
  const hasPost = (posts) => posts.some(({ id }) => id === blockedPost.id);
  expect(results.map(hasPost)).toEqual([true, false, true, false, true]);
});

test("a blocked member's post is not found by id", async () => {
  expect(await getResultCode(fetchPost(blocker, blockedPost))).toBe("not_found");
});

test("a blocked member's comment is excluded only for the blocker", async () => {
  expect(await fetchComments(blocker, blockerPost)).toEqual([]);
  expect(await fetchComments(server.guest, blockerPost)).toEqual([blockedComment]);
});

test("comment_count excludes a blocked member's comment only for the blocker", async () => {
  expect((await fetchPost(blocker, blockerPost)).comment_count).toBe(0);
  expect((await fetchPost(server.guest, blockerPost)).comment_count).toBe(1);
});

test.each([{}, { board: "qa" }, { q: "제목" }])(
  "comment_count in the post list with query %j excludes a blocked member's comment",
  async (query) => {
    const [newestPost] = await fetchPosts(blocker, query);
    expect(newestPost.comment_count).toBe(0);
  },
);

test("a blocked member's deleted comment is not subtracted from comment_count", async () => {
  await submitComment(blocker, blockerPost);
  await blocked.call(deleteComment, { params: { id: blockedComment.id } });
  expect((await fetchPost(blocker, blockerPost)).comment_count).toBe(1);
});

test("a blocked member cannot comment on the blocker's post", async () => {
  expect(await getResultCode(submitComment(blocked, blockerPost))).toBe("blocked");
});

test("a blocked member cannot edit an earlier comment on the blocker's post", async () => {
  const request = { params: { id: blockedComment.id }, body: { body: "변경" } };
  expect(await getResultCode(blocked.call(updateComment, request))).toBe("blocked");
});

test("blocking twice lists the member once", async () => {
  await submitBlock(blocked.id);
  const { items } = await blocker.call(listBlocks);
  expect(items).toMatchObject([{ id: blocked.id, nickname: blocked.nickname }]);
});

test("unblocking lists the member's posts again", async () => {
  await blocker.call(unblockMember, { params: { id: blocked.id } });
  expect(await fetchPostIds(blocker)).toContain(blockedPost.id);
});

test("members cannot block themselves", async () => {
  expect(await getResultCode(submitBlock(blocker.id))).toBe("forbidden");
});

test("an unknown member id is not found", async () => {
  expect(await getResultCode(submitBlock(randomUUID()))).toBe("not_found");
});

describe("after the blocked member deletes the account", () => {
  beforeEach(() => blocked.call(deleteAccount));

  test("the post stays hidden from the blocker", async () => {
    expect(await fetchPostIds(blocker, { board: "qa" })).not.toContain(blockedPost.id);
  });

  test("the comment stays hidden from the blocker", async () => {
    expect(await fetchComments(blocker, blockerPost)).toEqual([]);
  });

  test("the blocker's comment count excludes the comment", async () => {
    expect((await fetchPost(blocker, blockerPost)).comment_count).toBe(0);
  });

  test("a guest still sees the post", async () => {
    expect(await fetchPostIds(server.guest, { board: "qa" })).toContain(blockedPost.id);
  });
});
