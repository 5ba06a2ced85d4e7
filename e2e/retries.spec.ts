import { fetchComments, submitComment, submitSale } from "@/test-utils/community";

import { expect, test } from "./support/fixtures";

const COMMENTS_URL = "**/api/posts/*/comments";
const PHONE_NUMBER = "080-0000-0000";

test("after a lost response, a secret reply to another member is a second comment", async ({
  openApp,
  server,
}) => {
  const [seller, firstBuyer, secondBuyer] = await Promise.all(
    [1, 2, 3].map(() => server.newMember()),
  );
  const post = await submitSale(seller);
  const thread = await submitComment(firstBuyer, post);
  await submitComment(secondBuyer, post, { parent_id: thread.id });
  const phone = await openApp(`/post/${post.id}`, { as: seller });
  await phone.button("답글").nth(0).click();
  await phone.tap("비밀 댓글로 쓰기");
  await phone.field("댓글 쓰기").fill("잠시만요");
  await phone.dropNextResponse(COMMENTS_URL);
  await phone.tap("보내기");
  await expect(phone.text(/오프라인 상태예요/)).toBeVisible();

  await phone.button("답글").nth(1).click();
  await phone.field("댓글 쓰기").fill(PHONE_NUMBER);
  await phone.tap("보내기");
  await expect(phone.field("댓글 쓰기")).toHaveValue("");
  expect(await fetchComments(firstBuyer, post)).toMatchObject([
    {},
    {},
    { body: "잠시만요" },
    { body: null },
  ]);
  expect(await fetchComments(secondBuyer, post)).toMatchObject([
    {},
    {},
    { body: null },
    { body: PHONE_NUMBER },
  ]);
});

test("a draft that is reopened while its request is in flight is created once", async ({
  openApp,
  server,
}) => {
  const post = await submitSale(await server.newMember(), { title: "냉장고 팝니다" });
  const phone = await openApp("/community?board=trade", { as: await server.newMember() });
  await phone.tap(/냉장고 팝니다/);
  await expect(phone.text(/댓글로 남겨 보세요/)).toBeVisible();
  await phone.tap("댓글 쓰기");
  await phone.field("댓글 쓰기").fill("살게요");
  let pausedRoute;
  await phone.page.route(COMMENTS_URL, async (route) => {
    if (pausedRoute) await route.continue();
    else pausedRoute = route;
  });
  await phone.tap("보내기");
  await expect.poll(() => pausedRoute).toBeDefined();

  await phone.tap("뒤로");
  await phone.tap(/냉장고 팝니다/);
  await expect(phone.field("댓글 쓰기")).toHaveValue("살게요");
  await pausedRoute.continue();
  await expect(phone.page.getByRole("article")).toHaveText(/살게요/);
  await phone.tap("보내기");
  await expect(phone.button("댓글 쓰기")).toBeVisible();
  expect(await fetchComments(server.guest, post)).toHaveLength(1);
});

test("after a lost response, other text is a second comment", async ({ openApp, server }) => {
  const post = await submitSale(await server.newMember());
  const phone = await openApp(`/post/${post.id}`, { as: await server.newMember() });
  await phone.text(/댓글로 남겨 보세요/).waitFor();
  await phone.tap("댓글 쓰기");
  await phone.field("댓글 쓰기").fill("살게요");
  await phone.dropNextResponse(COMMENTS_URL);
  await phone.tap("보내기");
  await phone.text(/오프라인 상태예요/).waitFor();

  await phone.field("댓글 쓰기").fill("토요일 어때요?");
  await phone.tap("보내기");
  await expect(phone.page.getByRole("article")).toHaveText([/살게요/, /토요일 어때요/]);
});
