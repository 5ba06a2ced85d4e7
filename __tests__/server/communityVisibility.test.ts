import { deleteComment, updateComment } from "@/contract/comments";
import { deletePost, listMyPosts, updatePost } from "@/contract/posts";
import { setCommentStatus } from "@/server/features/community/commentStatus";
import { setPostStatus } from "@/server/features/community/postStatus";
import {
  fetchComments,
  fetchPost,
  fetchPostIds,
  submitComment,
  submitSale,
} from "@/test-utils/community";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let seller, buyer, otherMember, moderator;
let post, title;
let postCount = 0;
beforeAll(async () => {
  [seller, buyer, otherMember] = await Promise.all([1, 2, 3].map(() => server.newMember()));
  moderator = await server.newMember({ moderator: true });
});
beforeEach(async () => {
  title = `냉장고 ${++postCount}호`;
  post = await submitSale(seller, { title });
});

/** The names of the viewers who receive `text` from any list, detail, comment or search route. */
async function findViewersOfText(text) {
  const urls = [
    "/posts",
    "/posts?board=trade",
    `/posts?q=${encodeURIComponent(text)}`,
    "/me/posts",
    `/posts/${post.id}`,
    `/posts/${post.id}/comments`,
  ];
  const viewers = { seller, buyer, otherMember, moderator, guest: server.guest };
  const names = [];
  for (const [name, viewer] of Object.entries(viewers)) {
    const responses = await Promise.all(urls.map((url) => viewer.inject({ url })));
    if (responses.some((response) => response.body.includes(text))) names.push(name);
  }
  return names;
}

const ALL_VIEWERS = ["seller", "buyer", "otherMember", "moderator", "guest"];
const PHONE_NUMBER = "080-0000-0000";

describe("a secret comment", () => {
  let comment;
  beforeEach(async () => {
    comment = await submitComment(buyer, post, { body: PHONE_NUMBER, secret: true });
  });

  test("reaches only the commenter and the post's author", async () => {
    expect(await findViewersOfText(PHONE_NUMBER)).toEqual(["seller", "buyer"]);
  });

  test("is listed without its author for other viewers", async () => {
    expect(await fetchComments(otherMember, post)).toMatchObject([
      { secret: true, body: null, author_id: null, author_nickname: null },
    ]);
  });

  test("does not make its post match a search", async () => {
    expect(await fetchPostIds(otherMember, { q: PHONE_NUMBER })).toEqual([]);
  });

  test("forces its replies to be secret", async () => {
    await submitComment(seller, post, { body: "302호", parent_id: comment.id, secret: false });
    expect(await findViewersOfText("302호")).toEqual(["seller", "buyer"]);
  });

  test("accepts no reply from a member who cannot read it", async () => {
    const request = submitComment(otherMember, post, { parent_id: comment.id });
    expect(await getResultCode(request)).toBe("not_found");
  });

  test("stays secret after an edit that sends secret: false", async () => {
    const body = { body: "새 번호", secret: false };
    await buyer.call(updateComment, { params: { id: comment.id }, body });
    expect(await findViewersOfText("새 번호")).toEqual(["seller", "buyer"]);
  });

  test("as a reply also reaches the member replied to", async () => {
    const parent = await submitComment(otherMember, post);
    await submitComment(buyer, post, { body: "양보할게요", parent_id: parent.id, secret: true });
    expect(await findViewersOfText("양보할게요")).toEqual(["seller", "buyer", "otherMember"]);
  });

  test("as a reply to one's own secret reply reaches the same readers", async () => {
    const ownReply = await submitComment(seller, post, { parent_id: comment.id });
    await submitComment(seller, post, { body: "302호", parent_id: ownReply.id });
    expect(await findViewersOfText("302호")).toEqual(["seller", "buyer"]);
  });

  test("as a reply to one's own public reply reaches no third member", async () => {
    const parent = await submitComment(otherMember, post);
    const ownReply = await submitComment(buyer, post, { parent_id: parent.id });
    await submitComment(buyer, post, { body: "302호", parent_id: ownReply.id, secret: true });
    expect(await findViewersOfText("302호")).toEqual(["seller", "buyer"]);
  });
});

describe("a hidden post", () => {
  beforeEach(async () => {
    await submitComment(buyer, post, { body: "구매 원해요" });
    await setPostStatus(server.db, post.id, "hidden", "광고");
  });

  test("reaches only its author", async () => {
    expect(await findViewersOfText(title)).toEqual(["seller"]);
  });

  test("shows its comments only to its author", async () => {
    expect(await findViewersOfText("구매 원해요")).toEqual(["seller"]);
  });

  test("includes hidden_reason for its author", async () => {
    expect((await fetchPost(seller, post)).hidden_reason).toBe("광고");
  });

  test("stays in its author's own list", async () => {
    const { items } = await seller.call(listMyPosts);
    expect(items[0]).toMatchObject({ id: post.id, status: "hidden" });
  });

  test("stays hidden after an edit", async () => {
    await seller.call(updatePost, { params: { id: post.id }, body: { title: "고친 제목" } });
    expect(await findViewersOfText("고친 제목")).toEqual(["seller"]);
  });

  test("reaches all viewers once restored", async () => {
    await setPostStatus(server.db, post.id, "visible");
    expect(await findViewersOfText(title)).toEqual(ALL_VIEWERS);
  });
});

describe("a deleted post with a comment", () => {
  let comment;
  beforeEach(async () => {
    comment = await submitComment(buyer, post);
    await seller.call(deletePost, { params: { id: post.id } });
  });

  test("sends its title to no viewer", async () => {
    expect(await findViewersOfText(title)).toEqual([]);
  });

  test("is a stub without content or author", async () => {
    expect(await fetchPost(server.guest, post)).toMatchObject({
      status: "deleted",
      body: "",
      price_yen: null,
      author_id: null,
      author_nickname: null,
    });
  });

  test("stays on its board", async () => {
    expect(await fetchPostIds(server.guest, { board: "trade" })).toContain(post.id);
  });

  test("matches no search", async () => {
    expect(await fetchPostIds(server.guest, { q: title })).not.toContain(post.id);
  });

  test("accepts no new comment", async () => {
    expect(await getResultCode(submitComment(buyer, post))).toBe("wrong_state");
  });

  test("cannot be restored", async () => {
    await setPostStatus(server.db, post.id, "visible");
    expect(await fetchPost(server.guest, post)).toMatchObject({ status: "deleted" });
  });

  test("is removed with its last comment", async () => {
    await buyer.call(deleteComment, { params: { id: comment.id } });
    expect(await getResultCode(fetchPost(buyer, post))).toBe("not_found");
  });
});

describe("a public comment", () => {
  let comment;
  beforeEach(async () => {
    comment = await submitComment(buyer, post, { body: PHONE_NUMBER });
  });

  function changeStatus(status) {
    return server.db.transaction((tx) => setCommentStatus(tx, comment.id, status));
  }

  test("reaches only the commenter once hidden", async () => {
    await changeStatus("hidden");
    expect(await findViewersOfText(PHONE_NUMBER)).toEqual(["buyer"]);
  });

  test("reaches all viewers once restored", async () => {
    await changeStatus("hidden");
    await changeStatus("visible");
    expect(await findViewersOfText(PHONE_NUMBER)).toEqual(ALL_VIEWERS);
  });

  test("reaches no viewer once deleted", async () => {
    await buyer.call(deleteComment, { params: { id: comment.id } });
    expect(await findViewersOfText(PHONE_NUMBER)).toEqual([]);
  });

  test.each(["hidden", "deleted"])("is an empty parent of its replies once %s", async (status) => {
    const reply = await submitComment(seller, post, { parent_id: comment.id });
    await changeStatus(status);
    expect(await fetchComments(server.guest, post)).toMatchObject([
      { id: comment.id, deleted: true, body: null, author_id: null },
      { id: reply.id },
    ]);
  });
});
