import { submitSale } from "@/test-utils/community";

import { expect, test } from "./support/fixtures";
import { createPlan } from "./support/planner";

/** Sends touch events, because a mouse drag ends in a click that opens the row. */
async function swipeAndDelete({ page, text }, rowText) {
  const { y } = await text(rowText).boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    devTools.send("Input.dispatchTouchEvent", { type, touchPoints });
  await sendTouch("touchStart", [{ x: 280, y }]);
  for (let x = 270; x >= 120; x -= 10) await sendTouch("touchMove", [{ x, y }]);
  await sendTouch("touchEnd", []);
  await page.getByTestId("swipe-delete").filter({ visible: true }).click();
}

test("swiping a plan deletes it after a confirmation", async ({ openApp }) => {
  const phone = await openApp("/planner");
  await createPlan(phone, "고베 야경");
  await phone.tap("뒤로");
  await swipeAndDelete(phone, "고베 야경");
  await phone.confirm("삭제");
  await expect(phone.text("아직 일정이 없어요")).toBeVisible();
});

test("swiping an own post deletes it after a confirmation", async ({ openApp, server }) => {
  const seller = await server.newMember();
  await submitSale(seller, { title: "냉장고 팝니다" });
  const phone = await openApp("/my/posts", { as: seller });
  await swipeAndDelete(phone, "냉장고 팝니다");
  await phone.confirm("삭제");
  await expect(phone.text("아직 쓴 글이 없어요")).toBeVisible();
});

test("swiping a keyword deletes it", async ({ openApp, server }) => {
  const phone = await openApp("/keywords", { as: await server.newMember() });
  await phone.field("키워드").fill("김치냉장고");
  await phone.tap("추가");
  await swipeAndDelete(phone, "김치냉장고");
  await expect(phone.text("기다리는 글이 있나요?")).toBeVisible();
});
