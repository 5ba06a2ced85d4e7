import { deleteAccount, getAccount, requestCode, startSession } from "@/contract/account";
import { blockMember, listBlocks } from "@/contract/blocks";
import { DAY_MS } from "@/contract/japanTime";
import { suspendMember } from "@/contract/moderation";
import { getPlace } from "@/contract/places";
import { selectAnswer } from "@/contract/posts";
import { getRanking, submitAttempts } from "@/contract/study";
import {
  fetchComments,
  fetchPost,
  submitComment,
  submitPost,
  submitSale,
} from "@/test-utils/community";
import { findTablesContaining, submitDeletion } from "@/test-utils/deletion";
import { createTarget, fetchQueueItem, submitAction, submitReport } from "@/test-utils/moderation";
import { collectPushes, createSubscriber, listInbox } from "@/test-utils/notices";
import { submitPendingPlace } from "@/test-utils/places";
import { createAttemptBatch } from "@/test-utils/routes/bodies";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const NO_AUTHOR = { author_id: null, author_nickname: null };
const server = setUpTestServer();
let member, other, moderator;

beforeEach(async () => {
  // A Wednesday, so that no test spans the weekly reset of the ranking.
  server.clock.set("2027-01-13T12:00:00+09:00");
  member = await createSubscriber(server, "냉장고");
  other = await server.newMember();
  moderator = await server.newMember({ moderator: true });
});

async function signInByCode(email: string) {
  const { request_id } = await server.guest.call(requestCode, { body: { email } });
  return server.guest.call(startSession, {
    body: { request_id, code: server.mailbox.codeFor(email) },
  });
}

test("the sessions of all devices end", async () => {
  const secondDevice = await server.newMember({ email: member.email });
  await submitDeletion(member);
  expect(await getResultCode(secondDevice.call(getAccount))).toBe("sign_in_required");
});

test("neither a queued push nor a later keyword match is delivered", async () => {
  await submitComment(other, await submitPost(member));
  await submitDeletion(member);
  await submitSale(other, { title: "냉장고 팔아요" });
  expect(await collectPushes(server, member.id)).toEqual([]);
});

test("by default, posts and comments remain without an author", async () => {
  const post = await submitPost(member);
  await submitComment(member, post);
  await member.call(deleteAccount);
  expect(await fetchPost(other, post)).toMatchObject({ ...NO_AUTHOR, body: "본문" });
  expect(await fetchComments(other, post)).toMatchObject([{ ...NO_AUTHOR, body: "댓글" }]);
});

test("a secret comment without an author stays secret from guests", async () => {
  const post = await submitSale(member);
  const buyer = await server.newMember();
  await submitComment(buyer, post, { body: "비밀 연락처", secret: true });
  await submitDeletion(member);
  await submitDeletion(buyer);
  const comments = await fetchComments(server.guest, post);
  expect(comments).toMatchObject([{ secret: true, body: null }]);
  expect(JSON.stringify(comments)).not.toContain("비밀 연락처");
});

test("`delete_content` removes the text of posts and comments from every table", async () => {
  await submitComment(other, await submitPost(member, { body: "지울내용" }));
  await submitComment(member, await submitPost(other), { body: "지울내용" });
  await submitDeletion(member, { deleteContent: true });
  expect(await findTablesContaining(server, "지울내용")).toEqual([]);
});

test("`delete_content` clears a selected answer and its count", async () => {
  const post = await submitPost(other);
  const answer = await submitComment(member, post);
  await other.call(selectAnswer, { params: { id: post.id }, body: { comment_id: answer.id } });
  await submitDeletion(member, { deleteContent: true });
  expect(await fetchPost(other, post)).toMatchObject({
    accepted_answer_id: null,
    comment_count: 0,
  });
});

test("`delete_content` keeps another member's selected answer", async () => {
  const post = await submitPost(other);
  const answer = await submitComment(moderator, post);
  await Promise.all([submitComment(member, post), submitComment(member, post)]);
  await other.call(selectAnswer, { params: { id: post.id }, body: { comment_id: answer.id } });
  await submitDeletion(member, { deleteContent: true });
  expect(await fetchPost(other, post)).toMatchObject({
    accepted_answer_id: answer.id,
    comment_count: 1,
  });
});

test("a hidden post is erased even without `delete_content`", async () => {
  const post = await submitPost(member, { body: "숨긴내용" });
  await submitAction(moderator, "hide", { target_type: "post", target_id: post.id });
  await submitDeletion(member);
  expect(await findTablesContaining(server, "숨긴내용")).toEqual([]);
});

test("the member leaves the ranking", async () => {
  for (const player of [member, other]) {
    await player.call(submitAttempts, { body: createAttemptBatch(server.clock.now()) });
  }
  await submitDeletion(member);
  expect((await other.call(getRanking)).items).toMatchObject([
    { rank: 1, nickname: other.nickname },
  ]);
});

test("the member leaves block lists", async () => {
  await other.call(blockMember, { params: { id: member.id } });
  await submitDeletion(member);
  expect((await other.call(listBlocks)).items).toEqual([]);
});

test("the nickname leaves other members' notices", async () => {
  await submitComment(member, await submitPost(other));
  await submitDeletion(member);
  expect(await listInbox(other)).toMatchObject([{ headline: "탈퇴한 회원이 답변을 남겼어요" }]);
});

test("a verified place remains public", async () => {
  const { target_id: id } = await createTarget("place", member, moderator);
  await submitDeletion(member, { deleteContent: true });
  expect(await server.guest.call(getPlace, { params: { id } })).toMatchObject({
    status: "verified",
  });
});

test("a pending place is deleted", async () => {
  const { id } = await submitPendingPlace(member);
  await submitDeletion(member);
  expect(await getResultCode(moderator.call(getPlace, { params: { id } }))).toBe("not_found");
});

test("a report about the member stays in the queue, without an author", async () => {
  const target = await createTarget("post", member, moderator);
  await submitReport(other, target);
  await submitDeletion(member, { deleteContent: true });
  expect(await fetchQueueItem(moderator, target)).toMatchObject({ author: null });
});

test("the address and nickname are available to a new account", async () => {
  await submitDeletion(member);
  const newAccount = await server.newMember({ email: member.email, nickname: member.nickname });
  expect(newAccount.id).not.toBe(member.id);
});

test("a suspended member's address is available only after the purge", async () => {
  await moderator.call(suspendMember, { params: { id: member.id } });
  await submitDeletion(member);
  const outcomes = [];
  for (const dayCount of [27, 3]) {
    server.clock.advance(dayCount * DAY_MS);
    await server.runScheduled("purge_deleted_accounts");
    outcomes.push(await getResultCode(signInByCode(member.email)));
  }
  expect(outcomes).toEqual(["email_on_hold", "ok"]);
});
