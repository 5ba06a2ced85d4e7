import { expect, test } from "@/e2e/support/fixtures";
import { submitSale } from "@/test-utils/community";

test("3. a Trade post with a member's keyword sends one push that opens the post", async ({
  openApp,
  server,
}) => {
  const phone = await openApp("/keywords", { as: await server.newMember() });
  const tokenResponse = phone.page.waitForResponse("**/me/push-token");
  await phone.field("키워드").fill("冷蔵庫");
  await phone.tap("추가");
  const { token } = (await tokenResponse).request().postDataJSON();

  const seller = await server.newMember();
  const post = await submitSale(seller, { title: "冷蔵庫 팝니다", body: "난바에서 직거래해요" });
  await phone.role("complementary", "푸시 알림").getByText("冷蔵庫 팝니다").click();

  await expect(phone.page).toHaveURL(`/post/${post.id}`);
  await expect(phone.text("난바에서 직거래해요")).toBeVisible();
  expect(server.pushSender.listPushes(token)).toHaveLength(1);
});
