import { getAccount } from "@/contract/account";
import { suspendMember } from "@/contract/moderation";
import { listMyPlaces } from "@/contract/places";
import { SUSPENDED_MESSAGE } from "@/services/api/failure";
import { submitComment, submitPost, submitSale } from "@/test-utils/community";
import { createTarget, submitAction, submitReport } from "@/test-utils/moderation";
import { submitPendingPlace, submitPlaceStatus } from "@/test-utils/places";
import { getResultCode } from "@/test-utils/server";

import { expect, test } from "./support/fixtures";

let author, moderator;

test.beforeEach(async ({ server }) => {
  author = await server.newMember();
  moderator = await server.newMember({ moderator: true });
});

test("a reported post is hidden and then restored", async ({ openApp, server }) => {
  const post = await submitPost(author, { title: "고수익 부업" });
  const reader = await openApp(`/post/${post.id}`, { as: await server.newMember() });
  await reader.tap("글 메뉴");
  await reader.tap("신고");
  await reader.role("radio", "사기가 의심돼요").click();
  await reader.tap("신고하기");
  await expect(reader.text(/신고했어요/)).toBeVisible();

  const queue = await openApp("/my/moderation", { as: moderator });
  await expect(queue.text("사기가 의심돼요")).toBeVisible();
  await queue.tap("숨기기");
  await queue.role("radio", "스팸이나 광고예요").click();
  await queue.tap("숨기고 알리기");
  await expect(queue.text("확인할 신고가 없어요")).toBeVisible();
  await reader.restart();
  await expect(reader.text("찾을 수 없어요")).toBeVisible();

  await queue.openTab("숨김");
  await queue.tap("복구");
  await expect(queue.text("숨긴 글이 없어요")).toBeVisible();
  await reader.restart();
  await expect(reader.text("고수익 부업")).toBeVisible();
});

test("a hidden sale has no status buttons", async ({ openApp }) => {
  const sale = await submitSale(author);
  await submitAction(moderator, "hide", { target_type: "post", target_id: sale.id });
  const phone = await openApp(`/post/${sale.id}`, { as: author });
  await expect(phone.text("숨겨짐")).toBeVisible();
  await expect(phone.button(/바꾸기$/)).toHaveCount(0);
});

test("a dismissed report leaves the queue", async ({ openApp, server }) => {
  await submitReport(await server.newMember(), await createTarget("comment", author, moderator));
  const queue = await openApp("/my/moderation", { as: moderator });
  await queue.tap("신고 닫기");
  await queue.confirm("신고 닫기");
  await expect(queue.text("확인할 신고가 없어요")).toBeVisible();
});

test("a suspension blocks posting until it is lifted", async ({ openApp, server }) => {
  await submitReport(await server.newMember(), await createTarget("post", author, moderator));
  const queue = await openApp("/my/moderation", { as: moderator });
  await queue.tap("이용 정지");
  await queue.confirm("이용 정지");
  await expect(queue.text("정지 중")).toBeVisible();
  expect(await getResultCode(submitPost(author))).toBe("suspended");

  await queue.openTab("정지");
  await queue.tap("정지 해제");
  await expect(queue.text("정지된 회원이 없어요")).toBeVisible();
  expect(await getResultCode(submitPost(author))).toBe("ok");
});

test("the hidden segment offers only the restorable types", async ({ openApp }) => {
  const queue = await openApp("/my/moderation", { as: moderator });
  await queue.openTab("숨김");
  await expect(queue.page.getByRole("checkbox")).toHaveText(["글", "댓글", "장소", "팁"]);
});

test("a reported member's card opens their profile", async ({ openApp, server }) => {
  await submitPost(author, { title: "고수익 부업" });
  await submitReport(await server.newMember(), { target_type: "member", target_id: author.id });
  const queue = await openApp("/my/moderation", { as: moderator });
  await queue.tap("프로필 보기");
  await expect(queue.text("고수익 부업")).toBeVisible();
});

test("a typed rejection reason is kept through a network failure", async ({ openApp }) => {
  await submitPendingPlace(author);
  const queue = await openApp("/my/moderation", { as: moderator });
  await queue.openTab("장소 1");
  await queue.tap("반려");
  await queue.role("radio", "직접 입력").click();
  await queue.field("사유").fill("간판 사진을 올려 주세요");
  await queue.goOffline();
  await queue.tap("반려하고 알리기");
  await expect(queue.page.getByRole("dialog").getByText(/오프라인 상태예요/)).toBeVisible();

  await queue.goOnline();
  await queue.tap("반려하고 알리기");
  await expect(queue.text("검토할 장소가 없어요")).toBeVisible();
  const { items } = await author.call(listMyPlaces, { query: {} });
  expect(items).toMatchObject([{ status: "rejected", status_reason: "간판 사진을 올려 주세요" }]);
});

test("a member who opens the queue by link is told that it is for moderators", async ({
  openApp,
}) => {
  const phone = await openApp("/my/moderation", { as: author });
  await expect(phone.text("운영진만 볼 수 있어요")).toBeVisible();
});

test("a reported comment on a hidden post has no link to that post", async ({
  openApp,
  server,
}) => {
  const post = await submitPost(author);
  const comment = await submitComment(author, post);
  await submitReport(await server.newMember(), { target_type: "comment", target_id: comment.id });
  await submitAction(moderator, "hide", { target_type: "post", target_id: post.id });
  const phone = await openApp("/my/moderation", { as: moderator });
  await expect(phone.text("원문 숨겨짐")).toBeVisible();
  await expect(phone.button("원문 보기")).toBeHidden();
});

test("a rejection from a stale card is refused, and the queue reloads", async ({
  openApp,
  server,
}) => {
  const place = await submitPendingPlace(author);
  const queue = await openApp("/my/moderation", { as: moderator });
  await queue.openTab("장소 1");
  await queue.tap("반려");
  await submitPlaceStatus(server, place.id, { status: "verified" });
  await queue.role("radio", "이미 등록된 곳이에요").click();
  await queue.tap("반려하고 알리기");
  await expect(queue.text(/그사이 상태가 바뀌었어요/)).toBeVisible();
  await expect(queue.text("검토할 장소가 없어요")).toBeVisible();
});

test("the queue's list reloads when its polled count changes", async ({ openApp, server }) => {
  const queue = await openApp("/my/moderation", { as: moderator, time: new Date().toISOString() });
  await expect(queue.text("확인할 신고가 없어요")).toBeVisible();
  await submitReport(await server.newMember(), await createTarget("post", author, moderator));
  await queue.page.clock.fastForward(30_000);
  await expect(queue.role("tab", "신고 1")).toBeVisible();
  await expect(queue.button("숨기기")).toBeVisible();
});

test("the queue's count reloads with a list", async ({ openApp }) => {
  const queue = await openApp("/my/moderation", { as: moderator });
  await expect(queue.text("확인할 신고가 없어요")).toBeVisible();
  await submitPendingPlace(author);
  await queue.openTab("숨김");
  await expect(queue.role("tab", "장소 1")).toBeVisible();
});

test.describe("a suspended member is told", () => {
  test.beforeEach(() => moderator.call(suspendMember, { params: { id: author.id } }));

  for (const formPath of ["/compose", "/register-place"]) {
    test(`instead of getting ${formPath}`, async ({ openApp }) => {
      const phone = await openApp(formPath, { as: author });
      await expect(phone.text(SUSPENDED_MESSAGE)).toBeVisible();
    });
  }

  test("on My, with a way to contact the operator", async ({ openApp }) => {
    const phone = await openApp("/my", { as: author });
    await expect(phone.button("문의하기")).toBeVisible();
  });

  test("instead of getting the comment box", async ({ openApp }) => {
    const post = await submitPost(moderator);
    const phone = await openApp(`/post/${post.id}`, { as: author });
    await expect(phone.text(SUSPENDED_MESSAGE)).toBeVisible();
  });

  test("instead of getting the nickname form", async ({ openApp }) => {
    const phone = await openApp("/my/profile", { as: author });
    await phone.tap(/^닉네임/);
    await expect(phone.text(SUSPENDED_MESSAGE)).toBeVisible();
    await expect(phone.field("닉네임")).toBeHidden();
  });
});

test("a suspended member's block dialog offers no report", async ({ openApp }) => {
  await moderator.call(suspendMember, { params: { id: author.id } });
  const phone = await openApp(`/member/${moderator.id}`, {
    as: { ...author, ...(await author.call(getAccount)) },
  });
  await phone.tap("회원 메뉴");
  await phone.tap("회원 차단");
  await expect(phone.button("차단")).toBeVisible();
  await expect(phone.button("신고하고 차단")).toBeHidden();
});
