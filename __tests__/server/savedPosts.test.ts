import { randomUUID } from "node:crypto";

import { deleteAccount } from "@/contract/account";
import { blockMember } from "@/contract/blocks";
import { deleteComment } from "@/contract/comments";
import { deletePost, listCommentedPosts, updatePost } from "@/contract/posts";
import { listSavedPosts, savePost, unsavePost } from "@/contract/savedPosts";
import { fetchPost, submitComment, submitPost, submitSale } from "@/test-utils/community";
import { collectPushes, createSubscriber, listInbox } from "@/test-utils/notices";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let seller, buyer, olderPost, params;
beforeEach(async () => {
  [seller, buyer] = await Promise.all([server.newMember(), createSubscriber(server)]);
  olderPost = await submitPost(seller);
  params = { id: (await submitSale(seller, { title: "냉장고", price_yen: 5000 })).id };
  await buyer.call(savePost, { params });
});

function editSale(body) {
  return seller.call(updatePost, { params, body });
}

async function listIds(endpoint) {
  return (await buyer.call(endpoint)).items.map(({ id }) => id);
}

test("saving twice counts once", async () => {
  expect(await buyer.call(savePost, { params })).toMatchObject({ saved: true, save_count: 1 });
});

test("unsaving twice counts once", async () => {
  await buyer.call(unsavePost, { params });
  expect(await buyer.call(unsavePost, { params })).toMatchObject({ saved: false, save_count: 0 });
});

test("another viewer sees only the count", async () => {
  expect(await fetchPost(seller, params)).toMatchObject({ saved: false, save_count: 1 });
});

test("simultaneous reads each get their own post, as their own viewer sees it", async () => {
  const reads = [
    [seller, params.id],
    [buyer, randomUUID()],
    [buyer, params.id],
    [buyer, olderPost.id],
  ];
  const responses = await Promise.all(
    reads.map(([viewer, id]) => viewer.inject({ url: `/posts/${id}` })),
  );
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 404, 200, 200]);
  expect(responses.map((response) => response.json())).toMatchObject([
    { id: params.id, saved: false },
    {},
    { id: params.id, saved: true },
    { id: olderPost.id, saved: false },
  ]);
});

test("the last saved post is listed first", async () => {
  await buyer.call(savePost, { params: { id: olderPost.id } });
  expect(await listIds(listSavedPosts)).toEqual([olderPost.id, params.id]);
});

test.each([
  ["is deleted", () => seller.call(deletePost, { params })],
  ["has a blocked author", () => buyer.call(blockMember, { params: { id: seller.id } })],
])("a saved post that %s is not listed", async (_name, act) => {
  await act();
  expect(await listIds(listSavedPosts)).toEqual([]);
});

test("deleting an account withdraws its saves", async () => {
  await buyer.call(deleteAccount);
  expect((await fetchPost(seller, params)).save_count).toBe(0);
});

test("commented posts are listed once each, while a comment remains", async () => {
  await submitComment(buyer, params);
  await submitComment(buyer, params);
  await buyer.call(deleteComment, { params: { id: (await submitComment(buyer, olderPost)).id } });
  expect(await listIds(listCommentedPosts)).toEqual([params.id]);
});

describe("a price drop", () => {
  test("is pushed once a day, with the current price", async () => {
    await editSale({ price_yen: 4000 });
    await editSale({ price_yen: 3000 });
    expect(await collectPushes(server, buyer.id)).toMatchObject([
      { title: "저장한 물건의 가격이 3,000엔으로 내렸어요", message: "냉장고" },
    ]);
  });

  test.each([{ price_yen: 5000 }, { trade_status: "sold" }])("is withdrawn by %j", async (edit) => {
    await editSale({ price_yen: 4000 });
    await editSale(edit);
    expect(await listInbox(buyer)).toEqual([]);
  });

  test.each([{ price_yen: 6000 }, { title: "새 제목" }])("is not caused by %j", async (edit) => {
    await editSale(edit);
    expect(await listInbox(buyer)).toEqual([]);
  });
});
