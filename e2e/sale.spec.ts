import {
  fetchComments,
  fetchPosts,
  submitComment,
  submitPost,
  submitSale,
} from "@/test-utils/community";
import { uploadTestPhoto } from "@/test-utils/photos";

import { expect, test } from "./support/fixtures";
import { addPhotos } from "./support/photos";

async function publishSaleWithPhotos(phone) {
  await phone.tap("글쓰기");
  await phone.field("제목").fill("소형 냉장고 팝니다");
  await phone.field("가격 (엔)").fill("５，０００");
  await phone.field("내용").fill("1년 썼어요");
  await addPhotos(phone, 2);
  await phone.tap("등록");
  await expect(phone.text("5,000엔")).toBeVisible();
}

test("a sale with photos is arranged in secret comments and marked sold", async ({
  openApp,
  server,
}) => {
  const sellerPhone = await openApp("/community?board=trade", { as: await server.newMember() });
  await publishSaleWithPhotos(sellerPhone);

  const buyerPhone = await openApp(sellerPhone.page.url(), { as: await server.newMember() });
  await buyerPhone.tap("사진 2 크게 보기");
  await expect(buyerPhone.text(/^2 ?\/ ?2$/)).toBeVisible();
  await buyerPhone.tap("닫기");
  await buyerPhone.tap("댓글 쓰기");
  await buyerPhone.tap("비밀 댓글로 쓰기");
  await buyerPhone.field("댓글 쓰기").fill("080-0000-0000으로 연락 주세요");
  await buyerPhone.tap("보내기");
  await expect(buyerPhone.page.getByRole("article")).toHaveCount(1);

  await sellerPhone.restart();
  await sellerPhone.tap("답글");
  await sellerPhone.field("댓글 쓰기").fill("302호로 오세요");
  await sellerPhone.tap("보내기");
  await expect(sellerPhone.page.getByRole("article")).toHaveText([/080-0000-0000/, /302호/]);
  await sellerPhone.tap("판매 완료로 바꾸기");
  await expect(sellerPhone.text("판매 완료로 바꿨어요")).toBeVisible();
  await expect(sellerPhone.text("판매 완료")).toBeVisible();

  const guestPhone = await openApp(sellerPhone.page.url());
  await expect(guestPhone.text("비밀 댓글이에요")).toHaveCount(2);
  await expect(guestPhone.text(/080-0000-0000|302호/)).toHaveCount(0);
});

test("a board requests only the thumbnail of a post's first photo", async ({ openApp, server }) => {
  const seller = await server.newMember();
  const photo_urls = [await uploadTestPhoto(seller), await uploadTestPhoto(seller)];
  await submitSale(seller, { photo_urls });
  const phone = await openApp("/community");
  const photoUrls = new Set();
  phone.page.on("request", (request) => {
    if (request.url().includes("/api/photos/")) photoUrls.add(request.url());
  });
  const thumbnailResponse = phone.page.waitForResponse("**/thumbnail");
  await phone.openTab("중고");
  expect((await thumbnailResponse).status()).toBe(200);
  expect(photoUrls.size).toBe(1);
});

test("a secret comment's draft is still secret after a restart", async ({ openApp, server }) => {
  const post = await submitSale(await server.newMember());
  const phone = await openApp(`/post/${post.id}`, { as: await server.newMember() });
  await phone.tap("댓글 쓰기");
  await phone.tap("비밀 댓글로 쓰기");
  await phone.field("댓글 쓰기").fill("080-0000-0000");
  await phone.restart();
  await phone.tap("보내기");
  await expect(phone.page.getByRole("article")).toHaveText(/080-0000-0000/);
  expect(await fetchComments(server.guest, post)).toMatchObject([{ secret: true, body: null }]);
});

test("a comment sent during IME composition is saved whole, once, and clears the field", async ({
  openApp,
  server,
}) => {
  const post = await submitPost(await server.newMember());
  const phone = await openApp(`/post/${post.id}`, { as: await server.newMember() });
  await phone.field("답변 쓰기").fill("찜");
  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send("Input.imeSetComposition", {
    text: "닭",
    selectionStart: 1,
    selectionEnd: 1,
  });
  await phone.tap("보내기");
  await expect(phone.field("답변 쓰기")).toHaveValue("");
  expect(await fetchComments(server.guest, post)).toMatchObject([{ body: "찜닭" }]);
});

test("a seller with no keyword alert gets a push for the first comment", async ({
  openApp,
  server,
}) => {
  const phone = await openApp("/community?board=trade", { as: await server.newMember() });
  const tokenUpload = phone.page.waitForResponse("**/me/push-token");
  // Opening the new post marks its notices as read, and a read notice is not pushed.
  const readMark = phone.page.waitForResponse("**/notices/read");
  await publishSaleWithPhotos(phone);
  await Promise.all([tokenUpload, readMark]);
  const [post] = await fetchPosts(server.guest);
  await submitComment(await server.newMember(), post, { body: "제가 살게요" });
  await expect(phone.role("complementary", "푸시 알림")).toBeVisible();
});

test("a sale without comments tells a buyer about chat", async ({ openApp, server }) => {
  const post = await submitSale(await server.newMember());
  const phone = await openApp(`/post/${post.id}`);
  await expect(phone.text(/거래 약속은 채팅으로/)).toBeVisible();
});

test("a sale without comments tells its seller that a notice will follow", async ({
  openApp,
  server,
}) => {
  const seller = await server.newMember();
  const post = await submitSale(seller);
  const phone = await openApp(`/post/${post.id}`, { as: seller });
  await expect(phone.text("댓글이 달리면 알려 드릴게요.")).toBeVisible();
});

test("a second line in a secret thread has the same readers", async ({ openApp, server }) => {
  const seller = await server.newMember();
  const buyer = await server.newMember({ nickname: "구매자" });
  const post = await submitSale(seller);
  await submitComment(buyer, post, { secret: true });
  const phone = await openApp(`/post/${post.id}`, { as: seller });
  await phone.tap("답글");
  for (const line of ["연락처 드릴게요", "080-0000-0000"]) {
    await expect(phone.text("나와 구매자님만 볼 수 있어요")).toBeVisible();
    await phone.field("댓글 쓰기").fill(line);
    await phone.tap("보내기");
    await expect(phone.field("댓글 쓰기")).toHaveValue("");
  }
  expect((await fetchComments(server.guest, post))[2].body).toBeNull();
  expect((await fetchComments(buyer, post))[2].body).toBe("080-0000-0000");
});

test("the photo viewer reports a photo that fails to load", async ({ openApp }) => {
  const phone = await openApp(`/photos?urls=/photos/${crypto.randomUUID()}`);
  await expect(phone.text(/사진을 불러오지 못했어요/)).toBeVisible();
});
