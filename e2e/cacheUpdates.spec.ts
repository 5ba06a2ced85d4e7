import { submitComment, submitSale } from "@/test-utils/community";

import { expect, test } from "./support/fixtures";

let sale, phone;

test.beforeEach(async ({ openApp, server }) => {
  const seller = await server.newMember();
  sale = await submitSale(seller, { title: "책상 팝니다" });
  phone = await openApp("/community?board=trade", { as: seller });
  await phone.tap(/책상 팝니다/);
  await phone.text("댓글이 달리면 알려 드릴게요.").waitFor();
});

async function sendComment(body) {
  await phone.tap("댓글 쓰기");
  await phone.field("댓글 쓰기").fill(body);
  await phone.tap("보내기");
}

test("a comment shows and is counted on its board without refetching a list", async () => {
  const fetchedPaths = [];
  phone.page.on("request", (request) => {
    const { pathname } = new URL(request.url());
    if (request.method() === "GET" && pathname.startsWith("/api/posts"))
      fetchedPaths.push(pathname);
  });
  await sendComment("의자도 드려요");
  await expect(phone.page.getByRole("article")).toHaveText([/의자도 드려요/]);
  await phone.page.goBack();
  await expect(phone.button(/책상 팝니다.*댓글 1/)).toBeVisible();
  expect(fetchedPaths).toEqual([`/api/posts/${sale.id}`]);
});

test("sending a comment also shows one that another member wrote meanwhile", async ({ server }) => {
  await submitComment(await server.newMember(), sale, { body: "살게요" });
  await sendComment("의자도 드려요");
  await expect(phone.text("살게요")).toBeVisible();
});

test("a sale shows as sold at once, and as open again when the request fails", async () => {
  const heldRoutes = [];
  await phone.goOffline();
  await phone.page.route("**/api/posts/*", (route) => heldRoutes.push(route), { times: 1 });
  await phone.tap("판매 완료로 바꾸기");
  await expect(phone.button("판매 중으로 바꾸기")).toBeVisible();
  await expect.poll(() => heldRoutes).toHaveLength(1);
  await heldRoutes[0].abort();
  await expect(phone.button("판매 완료로 바꾸기")).toBeVisible();
});
