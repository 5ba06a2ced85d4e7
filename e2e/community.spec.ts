import { blockMember } from "@/contract/blocks";
import { PAGE_SIZE } from "@/contract/paging";
import { selectAnswer } from "@/contract/posts";
import { fetchPost, submitComment, submitPost, submitSale } from "@/test-utils/community";
import { fetchQueue } from "@/test-utils/moderation";
import { listInbox } from "@/test-utils/notices";

import { expect, test } from "./support/fixtures";

test("typing a search filters the board and finds Japanese equivalents", async ({
  openApp,
  server,
}) => {
  const seller = await server.newMember();
  await submitSale(seller, { title: "小型冷蔵庫あげます" });
  await submitSale(seller, { title: "자전거 팝니다" });
  const phone = await openApp("/community");
  await phone.openTab("중고");
  await expect(phone.text("자전거 팝니다")).toBeVisible();

  await phone.field("중고 글 검색").fill("냉장고");
  await expect(phone.text("자전거 팝니다")).toBeHidden();
  await expect(phone.text("小型冷蔵庫あげます")).toBeVisible();
});

test("scrolling a board loads its next page", async ({ openApp, server }) => {
  const author = await server.newMember();
  for (let index = 0; index <= PAGE_SIZE; index++)
    await submitPost(author, { title: `질문 ${index}` });
  const phone = await openApp("/community");
  await phone.text(`질문 ${PAGE_SIZE}`).hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.text("질문 0")).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("a post's title shows from the list cache before its response arrives", async ({
  openApp,
  server,
}) => {
  const post = await submitPost(await server.newMember(), { title: "치과 추천해 주세요" });
  const phone = await openApp("/community");
  await phone.page.route(`**/api/posts/${post.id}`, () => undefined);
  await phone.tap(/치과 추천/);
  await expect(phone.role("heading", post.title)).toBeVisible();
});

test("a link with a malformed post id shows not found", async ({ openApp }) => {
  const phone = await openApp("/post/not-a-uuid");
  await expect(phone.text("찾을 수 없어요")).toBeVisible();
});

test("the author edits a post", async ({ openApp, server }) => {
  const author = await server.newMember();
  const post = await submitSale(author);
  const phone = await openApp(`/post/${post.id}`, { as: author });
  await phone.tap("글 메뉴");
  await phone.tap("수정");
  await phone.field("가격 (엔)").fill("0");
  await phone.tap("저장");
  await expect(phone.text("나눔")).toBeVisible();
});

test("deleting an answered post leaves a stub on its board", async ({ openApp, server }) => {
  const author = await server.newMember();
  await submitComment(await server.newMember(), await submitPost(author, { title: "지울 질문" }));
  const phone = await openApp("/my", { as: author });
  await phone.tap("내가 쓴 글");
  await phone.tap(/지울 질문/);
  await phone.tap("글 메뉴");
  await phone.tap("삭제");
  await phone.confirm("삭제");
  await expect(phone.text("아직 쓴 글이 없어요")).toBeVisible();
  await phone.openTab("커뮤니티");
  await expect(phone.text("삭제된 글이에요")).toBeVisible();
});

test.describe("the menu of the member's own comment", () => {
  let phone;
  test.beforeEach(async ({ openApp, server }) => {
    const commenter = await server.newMember();
    const post = await submitSale(await server.newMember());
    await submitComment(commenter, post);
    phone = await openApp(`/post/${post.id}`, { as: commenter });
    await phone.tap(/댓글 메뉴/);
  });

  test("edits it", async () => {
    await phone.tap("수정");
    await phone.field("내용").fill("아직 있나요?");
    await phone.tap("저장");
    await expect(phone.page.getByRole("article")).toHaveText(/아직 있나요\?.*수정됨/);
  });

  test("deletes it", async () => {
    await phone.tap("삭제");
    await phone.confirm("삭제");
    await expect(phone.text(/댓글로 남겨 보세요/)).toBeVisible();
  });
});

test("blocking an author hides their posts until unblocked", async ({ openApp, server }) => {
  await submitPost(await server.newMember(), { title: "광고 글" });
  const phone = await openApp("/community", { as: await server.newMember() });
  await phone.tap(/광고 글/);
  await phone.tap("글 메뉴");
  await phone.tap("작성자 차단");
  await phone.confirm("차단");
  await expect(phone.text("아직 글이 없어요")).toBeVisible();

  await phone.openTab("마이");
  await phone.tap("차단한 회원");
  await phone.tap("차단 해제");
  await expect(phone.text("차단한 회원이 없어요")).toBeVisible();
  await phone.openTab("커뮤니티");
  await expect(phone.text("광고 글")).toBeVisible();
});

test("report and block files the report and blocks the author", async ({ openApp, server }) => {
  const post = await submitPost(await server.newMember(), { title: "고수익 보장" });
  const phone = await openApp("/community", { as: await server.newMember() });
  await phone.tap(/고수익 보장/);
  await phone.tap("글 메뉴");
  await phone.tap("작성자 차단");
  await phone.confirm("신고하고 차단");
  await phone.role("radio", "스팸이나 광고예요").click();
  await phone.tap("신고하기");

  await expect(phone.text("아직 글이 없어요")).toBeVisible();
  const moderator = await server.newMember({ moderator: true });
  expect(await fetchQueue(moderator)).toMatchObject([{ id: post.id }]);
});

test("a new comment is scrolled into view past unloaded pages", async ({ openApp, server }) => {
  const seller = await server.newMember();
  const post = await submitSale(seller);
  for (let index = 0; index < 3 * PAGE_SIZE; index++) await submitComment(seller, post);
  const phone = await openApp(`/post/${post.id}`, { as: await server.newMember() });
  await phone.tap("댓글 쓰기");
  await phone.field("댓글 쓰기").fill("제가 살게요");
  await phone.tap("보내기");
  await expect(phone.page.getByRole("article").getByText("제가 살게요")).toBeInViewport();
});

test("a board lists the post of a guest who signed in to submit it", async ({
  openApp,
  server,
}) => {
  const member = await server.newMember({ nickname: "난바주민" });
  await submitPost(member);
  const phone = await openApp("/community");
  await phone.text("제목").waitFor();
  await phone.tap("글쓰기");
  await phone.field("제목").fill("계좌 질문");
  await phone.field("내용").fill("온 지 사흘 됐어요");
  await phone.tap("등록");
  await phone.signIn(member.email);
  await phone.role("heading", "계좌 질문").waitFor();
  await phone.tap("뒤로");
  await expect(phone.button(/계좌 질문/)).toBeInViewport();
});

test("a slow search shows a spinner over the previous results", async ({ openApp, server }) => {
  await submitSale(await server.newMember(), { title: "자전거 팝니다" });
  const phone = await openApp("/community?board=trade");
  await phone.text("자전거 팝니다").waitFor();
  await phone.page.route("**/api/posts?*", () => undefined);
  await phone.field("중고 글 검색").fill("냉장고");
  await expect(phone.role("progressbar", "불러오는 중")).toBeVisible();
});

test("opening a post marks its notices as read", async ({ openApp, server }) => {
  const author = await server.newMember();
  const post = await submitPost(author);
  await submitComment(await server.newMember(), post);
  await openApp(`/post/${post.id}`, { as: author });
  await expect.poll(() => listInbox(author)).toMatchObject([{ read: true }]);
});

test("selecting a late answer scrolls to its new position", async ({ openApp, server }) => {
  const asker = await server.newMember();
  const answerer = await server.newMember();
  const post = await submitPost(asker);
  for (let number = 1; number <= 45; number++)
    await submitComment(answerer, post, { body: `${number}번 답변` });
  const phone = await openApp(`/post/${post.id}`, { as: asker });
  const answer = phone.page.getByRole("article").filter({ hasText: "44번 답변" });
  await phone.text("1번 답변").hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(answer).toBeInViewport({ timeout: 500 });
  }).toPass();
  await answer.getByRole("button", { name: "답변으로 채택" }).click();
  await expect(phone.text("1번 답변")).toBeInViewport();
  await expect(phone.text("채택된 답변")).toBeInViewport();
});

test("the asker clears a blocked member's selected answer", async ({ openApp, server }) => {
  const asker = await server.newMember();
  const post = await submitPost(asker);
  const answer = await submitComment(await server.newMember(), post);
  await asker.call(selectAnswer, { params: { id: post.id }, body: { comment_id: answer.id } });
  await asker.call(blockMember, { params: { id: answer.author_id } });
  const phone = await openApp(`/post/${post.id}`, { as: asker });
  await phone.tap("채택 취소");
  await expect.poll(() => fetchPost(asker, post)).toMatchObject({ accepted_answer_id: null });
});
