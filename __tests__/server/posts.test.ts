import { randomUUID } from "node:crypto";

import { HOUR_MS } from "@/contract/japanTime";
import { PAGE_SIZE } from "@/contract/paging";
import { deletePost, listMyPosts, listPosts, updatePost } from "@/contract/posts";
import { fetchPost, fetchPostIds, submitPost, submitSale } from "@/test-utils/community";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let author, otherMember;
beforeEach(async () => {
  [author, otherMember] = await Promise.all([server.newMember(), server.newMember()]);
});

function patchPost(member, post, body) {
  return member.call(updatePost, { params: { id: post.id }, body });
}

function getTimestampAfterHours(hours) {
  return new Date(server.clock.now().getTime() + hours * HOUR_MS).toISOString();
}

async function submitPosts(postCount) {
  const posts = [];
  for (let index = 0; index < postCount; index++) posts.push(await submitPost(author));
  return posts;
}

describe("creating a post", () => {
  test("requires a session", async () => {
    expect(await getResultCode(submitPost(server.guest))).toBe("sign_in_required");
  });

  test.each([
    ["price_yen", { board: "trade" }],
    ["price_yen", { board: "trade", price_yen: -1 }],
    ["price_yen", { board: "trade", price_yen: 10_000_001 }],
    ["wage_text", { board: "job" }],
    ["meet_place", { board: "meetup", meet_at: "2199-01-01T00:00:00Z" }],
    ["meet_at", { board: "meetup", meet_place: "난바", meet_at: "2020-01-01T00:00:00Z" }],
    ["body", { body: "\u200b\u3164 " }],
    ["body", { body: "가".repeat(5001) }],
  ])("reports an invalid %s at that field (case %#)", async (fieldName, fields) => {
    await expect(submitPost(author, fields)).rejects.toMatchObject({
      code: "invalid_input",
      fields: { [fieldName]: expect.any(String) },
    });
  });

  test.each([
    [79, "ok"],
    [80, "invalid_input"],
    [0, "invalid_input"],
  ])("a title of %i syllables and a flag emoji is %s", async (syllableCount, expected) => {
    const title = `${"가".repeat(syllableCount)}🇯🇵`;
    expect(await getResultCode(submitPost(author, { title }))).toBe(expected);
  });

  test("stores an NFD title as NFC", async () => {
    const post = await submitPost(author, { title: "냉장고 팝니다".normalize("NFD") });
    expect(post.title).toBe("냉장고 팝니다");
  });

  test("ignores the extras of other boards", async () => {
    const post = await submitPost(author, { price_yen: 100, wage_text: "시급" });
    expect(post).toMatchObject({ price_yen: null, trade_status: null, wage_text: null });
  });

  test("is rate limited after 30 posts in an hour", async () => {
    await submitPosts(30);
    expect(await getResultCode(submitPost(author))).toBe("rate_limited");
  });
});

describe("retrying a create request", () => {
  test("concurrent requests with one id create one post", async () => {
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => submitPost(author, { id })));
    expect((await author.call(listMyPosts)).items).toMatchObject([{ id }]);
  });

  test("returns the post's current state", async () => {
    const post = await submitPost(author);
    await patchPost(author, post, { title: "고친 제목" });
    expect((await submitPost(author, { id: post.id })).title).toBe("고친 제목");
  });

  test("does not recreate a deleted post", async () => {
    const { id } = await submitPost(author);
    await author.call(deletePost, { params: { id } });
    expect(await getResultCode(submitPost(author, { id }))).toBe("not_found");
  });

  test("another member's id is a conflict", async () => {
    const { id } = await submitPost(author);
    expect(await getResultCode(submitPost(otherMember, { id }))).toBe("id_taken");
  });
});

describe("listing posts", () => {
  test("a board lists only its own posts, newest first", async () => {
    const olderSale = await submitSale(author);
    await submitPost(author);
    const newerSale = await submitSale(author);
    const ids = await fetchPostIds(server.guest, { board: "trade" });
    expect(ids.slice(0, 2)).toEqual([newerSale.id, olderSale.id]);
  });

  test("a new post does not shift the page after a cursor", async () => {
    const [oldestPost] = await submitPosts(PAGE_SIZE + 1);
    const { next_cursor: cursor } = await server.guest.call(listPosts);
    await submitPost(otherMember);
    const nextPage = await server.guest.call(listPosts, { query: { cursor } });
    expect(nextPage.items[0].id).toBe(oldestPost.id);
  });

  test("my posts excludes other members' posts", async () => {
    const { id } = await submitPost(author);
    await submitPost(otherMember);
    expect((await author.call(listMyPosts)).items).toMatchObject([{ id }]);
  });
});

describe("changing a post", () => {
  test("an edit keeps the fields that it omits", async () => {
    const post = await submitSale(author, { title: "자전거" });
    await patchPost(author, post, { price_yen: 0 });
    expect(await fetchPost(server.guest, post)).toMatchObject({ title: "자전거", price_yen: 0 });
  });

  test("another member cannot edit it", async () => {
    const post = await submitPost(author);
    expect(await getResultCode(patchPost(otherMember, post, { title: "변경" }))).toBe("forbidden");
  });

  test("another member cannot delete it", async () => {
    const { id } = await submitPost(author);
    expect(await getResultCode(otherMember.call(deletePost, { params: { id } }))).toBe("forbidden");
  });

  test("the board is immutable", async () => {
    const post = await submitPost(author);
    expect(await getResultCode(patchPost(author, post, { board: "job" }))).toBe("invalid_input");
  });

  test("marking a sale sold changes only trade_status", async () => {
    const post = await submitSale(author);
    const soldPost = await patchPost(author, post, { trade_status: "sold" });
    expect(soldPost).toEqual({ ...post, trade_status: "sold" });
  });

  test("a question cannot be marked sold", async () => {
    const post = await submitPost(author);
    expect(await getResultCode(patchPost(author, post, { trade_status: "sold" }))).toBe(
      "wrong_state",
    );
  });

  test("a past meetup stays editable while meet_at is unchanged", async () => {
    const fields = { board: "meetup", meet_place: "난바", meet_at: getTimestampAfterHours(1) };
    const post = await submitPost(author, fields);
    server.clock.advance(2 * HOUR_MS);
    expect((await patchPost(author, post, { ...fields, body: "후기" })).body).toBe("후기");
  });
});
