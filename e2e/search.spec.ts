import { createPost } from "@/contract/posts";

import { expect, test } from "./support/fixtures";

async function searchFromHome(phone, query) {
  await phone.tap("검색");
  await phone.field("무엇이든 찾아보세요").fill(query);
}

test("냉장고 shows how to dispose of one, how to say it and who sells one", async ({
  openApp,
  server,
}) => {
  const seller = await server.newMember();
  const body = { board: "trade", title: "小型冷蔵庫", body: "2년 썼어요", price_yen: 5000 };
  await seller.call(createPost, { body });
  const phone = await openApp();

  await searchFromHome(phone, "냉장고");

  await expect(phone.button(/^냉장고.*시에서 수거 안 함/)).toBeVisible();
  await expect(phone.text("레-조-코")).toBeVisible();
  await phone.tap(/小型冷蔵庫/);
  await expect(phone.text("2년 썼어요")).toBeVisible();
});

test("bundled results appear with the API unreachable", async ({ openApp }) => {
  const phone = await openApp("/", { offline: true });

  await searchFromHome(phone, "전입신고");

  await expect(phone.role("heading", "정착·귀국 준비")).toBeVisible();
  await expect(phone.text("장소와 글은 불러오지 못했어요")).toBeVisible();
});

test("a search whose result was opened is a recent search after a restart", async ({ openApp }) => {
  const phone = await openApp();
  await searchFromHome(phone, "하쓰모데");
  await phone.tap(/^하쓰모데 스미요시/);
  await expect(phone.text(/새해 첫 참배/)).toBeVisible();

  await phone.page.goto("/search");

  await expect(phone.button("하쓰모데")).toBeVisible();
});
