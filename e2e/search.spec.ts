import { createPost, selectAnswer } from "@/contract/posts";
import { submitComment, submitPost } from "@/test-utils/community";
import { createVerifiedPlace } from "@/test-utils/places";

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

test("a question's title lists a solved question about its topic", async ({ openApp, server }) => {
  const asker = await server.newMember();
  const { id } = await submitPost(asker, { title: "비둘기 퇴치 업체 아세요?" });
  const answer = await submitComment(asker, { id });
  await asker.call(selectAnswer, { params: { id }, body: { comment_id: answer.id } });
  const phone = await openApp("/compose?board=qa");

  await phone.field("제목").fill("비둘기 퇴치 어떻게 하나요");

  await expect(phone.button(/비둘기 퇴치 업체 아세요/)).toBeVisible();
});

test("a partial match names the word that it lacks", async ({ openApp }) => {
  const phone = await openApp();
  await searchFromHome(phone, "가이유칸 수달");
  await expect(phone.text("‘수달’ 빼고 찾은 결과예요").first()).toBeVisible();
});

for (const [path, fieldName] of [
  ["/search", "무엇이든 찾아보세요"],
  ["/waste", /^버릴 물건/],
]) {
  test(`a near spelling replaces the query of ${path}`, async ({ openApp }) => {
    const phone = await openApp(path);
    await phone.field(fieldName).fill("형굉등");
    await phone.tap("형광등");
    await expect(phone.field(fieldName)).toHaveValue("형광등");
  });
}

test("a waste search without a result becomes a question's title", async ({ openApp }) => {
  const phone = await openApp("/waste");
  await phone.field(/^버릴 물건/).fill("운석");
  await phone.tap("커뮤니티에 물어보기");
  await expect(phone.field("제목")).toHaveValue("운석");
});

test("the map moves to a match outside its view", async ({ openApp, server }) => {
  await createVerifiedPlace(server, { name: "솔잎치과", lat: 34.46, lng: 135.37 });
  const phone = await openApp("/places");
  await phone.tap("지도로 보기");

  await phone.field("가게 이름, 동네, 진료과").fill("솔잎치과");

  await expect(phone.button(/솔잎치과/)).toBeInViewport();
});
