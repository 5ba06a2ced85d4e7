import { setPushPreference } from "@/contract/push";
import { submitComment, submitSale } from "@/test-utils/community";
import { createSubscriber } from "@/test-utils/notices";

import { expect, test } from "./support/fixtures";

async function createMemberWithTwoNotices(server) {
  const member = await server.newMember();
  const buyer = await server.newMember();
  for (const item of ["책상", "의자"]) {
    const post = await submitSale(member, { title: `${item} 팝니다`, body: "상태 좋아요" });
    await submitComment(buyer, post, { body: `${item} 살게요` });
  }
  return member;
}

test("opening a notice decrements the unread badge on Home", async ({ openApp, server }) => {
  const phone = await openApp("/", { as: await createMemberWithTwoNotices(server) });
  await phone.tap("알림함, 읽지 않은 알림 2개");
  await phone.tap(/읽지 않음.*책상 살게요/);
  await expect(phone.text("상태 좋아요")).toBeVisible();
  await phone.page.goBack();
  await expect(phone.role("heading", "새 알림 1")).toBeVisible();
  await phone.page.goBack();
  await expect(phone.button("알림함, 읽지 않은 알림 1개")).toBeVisible();
});

test("marking all as read keeps the notices and clears their unread state", async ({
  openApp,
  server,
}) => {
  const phone = await openApp("/my", { as: await createMemberWithTwoNotices(server) });
  await phone.tap(/알림함.*새 알림 2/);
  await phone.tap("모두 읽음");
  await expect(phone.button(/살게요/)).toHaveCount(2);
  await expect(phone.button(/읽지 않음/)).toHaveCount(0);
});

test("the equivalents switch stays off after a restart", async ({ openApp, server }) => {
  const phone = await openApp("/keywords", { as: await createSubscriber(server, "냉장고") });
  const equivalentsSwitch = phone.role("switch", "냉장고, 같은 뜻의 말도 알림");
  await expect(phone.text("冷蔵庫")).toBeVisible();
  const updateResponse = phone.page.waitForResponse("**/api/keywords/*");
  await equivalentsSwitch.click();
  await updateResponse;
  await phone.restart();
  await expect(equivalentsSwitch).not.toBeChecked();
});

test("a denied permission shows a banner and still saves keywords", async ({ openApp, server }) => {
  const phone = await openApp("/keywords", { as: await server.newMember() });
  await phone.page.evaluate(() => localStorage.setItem("push.permission", "denied"));
  await phone.restart();
  await phone.tap("자전거");
  await expect(phone.button("자전거 삭제")).toBeVisible();
  await expect(phone.text(/알림이 꺼져 있어요/)).toBeVisible();
});

test("a comma-separated list is refused as a keyword", async ({ openApp, server }) => {
  const phone = await openApp("/keywords", { as: await server.newMember() });
  await phone.field("키워드").fill("세탁기, 냉장고");
  await phone.tap("추가");
  await expect(phone.text(/하나씩 추가해 주세요/)).toBeVisible();
});

test("the keyword screen offers to enable a disabled push category", async ({
  openApp,
  server,
}) => {
  const member = await createSubscriber(server, "냉장고");
  await member.call(setPushPreference, { params: { id: "keywords" }, body: { enabled: false } });
  const phone = await openApp("/keywords", { as: member });
  await phone.tap("푸시 켜기");
  await expect(phone.button("푸시 켜기")).toBeHidden();
});

test("an eleventh keyword stays in the field until another is deleted", async ({
  openApp,
  server,
}) => {
  const keywords = Array.from({ length: 10 }, (_, index) => `물건${index}`);
  const phone = await openApp("/keywords", { as: await createSubscriber(server, ...keywords) });
  await phone.field("키워드").fill("세탁기");
  await phone.tap("추가");
  await expect(phone.text(/키워드는 10개까지예요/)).toBeVisible();
  await phone.tap("물건9 삭제");
  await expect(phone.text("9/10")).toBeVisible();
  await expect(phone.text(/키워드는 10개까지예요/)).toBeHidden();
  await phone.tap("추가");
  await expect(phone.button("세탁기 삭제")).toBeVisible();
});

test("a guest's search with no results becomes a keyword alert after sign-in", async ({
  openApp,
}) => {
  const phone = await openApp("/community?board=trade&q=김치냉장고");
  await phone.tap("‘김치냉장고’ 새 글 알림 받기");
  await phone.signIn("buyer@example.com", "구매자");
  await expect(phone.button("김치냉장고 삭제")).toBeVisible();
});
