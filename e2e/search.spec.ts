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

test("a query for a shop opens Places with that query, on an empty database", async ({
  openApp,
}) => {
  const phone = await openApp();
  await searchFromHome(phone, "한인 미용실");

  await phone.tap(/^장소에서 ‘한인 미용실’ 찾기/);

  await expect(phone.field("가게 이름, 동네, 진료과")).toHaveValue("한인 미용실");
});

test("a search becomes a question's title, with the guides that match it", async ({ openApp }) => {
  const phone = await openApp();
  await searchFromHome(phone, "자전거 도난");

  await phone.tap(/^커뮤니티에 물어보기/);

  await expect(phone.field("제목")).toHaveValue("자전거 도난");
  await expect(phone.role("heading", "이미 답이 있을지도 몰라요")).toBeVisible();
  await expect(phone.text("쓰던 글을 불러왔어요.")).toBeHidden();
});
