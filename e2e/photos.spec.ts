import { injectPhoto } from "@/dev/server/photoUpload";
import { fetchPosts, submitPost } from "@/test-utils/community";
import { createImage, uploadTestPhoto } from "@/test-utils/photos";

import { expect, test } from "./support/fixtures";
import { addPhotos, pickPhotos } from "./support/photos";

let member;

test.beforeEach(async ({ server }) => {
  member = await server.newMember();
});

test("a failed upload resumes when the network returns", async ({ openApp }) => {
  const phone = await openApp("/compose", { as: member, offline: true });
  await phone.field("제목").fill("이 서류가 뭔가요");
  await phone.field("내용").fill("우편함에 있었어요");
  await addPhotos(phone, 1);
  await phone.goOnline();
  await expect(phone.button("다시 올리기")).toBeHidden();
  await expect(phone.role("progressbar", /올리는 중/)).toHaveCount(0);
  await phone.tap("등록");
  await expect.poll(() => fetchPosts(member)).toMatchObject([{ photo_urls: [expect.any(String)] }]);
});

test("only five of six picked photos are added", async ({ openApp }) => {
  const phone = await openApp("/compose", { as: member });
  await addPhotos(phone, 6, { width: 40, height: 30 });
  await expect(phone.button(/^사진 \d 지우기$/)).toHaveCount(5);
});

test("a file that is not an image gets a message at the field", async ({ openApp }) => {
  const phone = await openApp("/compose", { as: member });
  await pickPhotos(phone, [Buffer.from("not an image")]);
  await expect(phone.text(/읽을 수 없는 사진이에요/)).toBeVisible();
});

test("the viewer opens at the tapped photo and pages from there", async ({ openApp }) => {
  const photo_urls = await Promise.all([1, 2, 3].map(() => uploadTestPhoto(member)));
  const post = await submitPost(member, { photo_urls });
  const phone = await openApp(`/post/${post.id}`);
  await phone.tap("사진 2 크게 보기");
  await expect(phone.text("2 / 3")).toBeVisible();
  await phone.tap("다음 사진");
  await expect(phone.text("3 / 3")).toBeVisible();
});

test("a post's first photo shows that there are five", async ({ openApp }) => {
  const photo_urls = await Promise.all([1, 2, 3, 4, 5].map(() => uploadTestPhoto(member)));
  const post = await submitPost(member, { photo_urls });
  const phone = await openApp(`/post/${post.id}`);
  await expect(phone.text("1/5")).toBeInViewport();
});

test("the viewer scrolls a long screenshot at the full width", async ({ openApp }) => {
  const upload = await injectPhoto(member, await createImage(108, 1500).jpeg().toBuffer());
  const phone = await openApp(`/photos?urls=${upload.json().url}`, { as: member });
  const scrollView = phone.page.getByLabel("긴 사진");
  const heightRatio = await scrollView.evaluate((view) => view.scrollHeight / view.clientWidth);
  expect(heightRatio).toBeGreaterThan(1500 / 108);
});

test("the viewer rejects a link parameter that is not a photo URL", async ({ openApp }) => {
  const phone = await openApp("/photos?urls=/me", { as: member });
  await expect(phone.text("사진을 찾을 수 없어요")).toBeVisible();
});
