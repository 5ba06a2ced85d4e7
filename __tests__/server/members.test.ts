import { deleteAccount } from "@/contract/account";
import { blockMember } from "@/contract/blocks";
import { japanDate } from "@/contract/japanTime";
import { getMember, listMemberPosts } from "@/contract/members";
import { selectAnswer, updatePost } from "@/contract/posts";
import { submitComment, submitPost, submitSale } from "@/test-utils/community";
import { submitAction } from "@/test-utils/moderation";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let member, viewer, params;
beforeEach(async () => {
  [member, viewer] = await Promise.all([server.newMember(), server.newMember()]);
  params = { id: member.id };
});

async function listIds(caller, list) {
  const { items } = await caller.call(listMemberPosts, { params, query: { list } });
  return items.map(({ id }) => id);
}

async function createSale(trade_status) {
  const { id } = await submitSale(member);
  await member.call(updatePost, { params: { id }, body: { trade_status } });
  return id;
}

async function createSelectedAnswer(asker) {
  const { id } = await submitPost(asker);
  const answer = await submitComment(member, { id });
  await asker.call(selectAnswer, { params: { id }, body: { comment_id: answer.id } });
  return id;
}

test("a profile has the joined month and counts, and no private field", async () => {
  await createSale("open");
  await createSale("sold");
  await createSelectedAnswer(viewer);
  expect(await server.guest.call(getMember, { params })).toEqual({
    id: member.id,
    nickname: member.nickname,
    role: "member",
    joined_month: japanDate(member.created_at).slice(0, 7),
    post_count: 2,
    sold_count: 1,
    selected_answer_count: 1,
    blocked: false,
  });
});

test("the items on sale are the open and reserved ones", async () => {
  const openId = await createSale("open");
  const reservedId = await createSale("reserved");
  await createSale("sold");
  expect(await listIds(server.guest, "on_sale")).toEqual([reservedId, openId]);
});

test("selected answers exclude those to the member's own questions", async () => {
  const questionId = await createSelectedAnswer(viewer);
  await createSelectedAnswer(member);
  expect(await listIds(server.guest, "selected_answers")).toEqual([questionId]);
});

test("a hidden post is not listed", async () => {
  const target = { target_type: "post", target_id: await createSale("open") };
  await submitAction(await server.newMember({ moderator: true }), "hide", target, {
    reason: "광고",
  });
  expect(await listIds(viewer, "posts")).toEqual([]);
});

test.each(["posts", "on_sale", "selected_answers"])("a block empties the list %s", async (list) => {
  await createSale("open");
  await createSelectedAnswer(viewer);
  await viewer.call(blockMember, { params });
  expect(await listIds(viewer, list)).toEqual([]);
});

test("a deleted account has no profile", async () => {
  await member.call(deleteAccount);
  expect(await getResultCode(viewer.call(getMember, { params }))).toBe("not_found");
});
