import { getDialerLink } from "./support/dialer";
import { mockDirectionsPage } from "./support/directions";
import { expect, test } from "./support/fixtures";

test("an offline guest follows the lost-passport guide to the consulate", async ({ openApp }) => {
  const phone = await openApp("/", { offline: true, time: "2027-01-07T10:00+09:00" });
  await mockDirectionsPage(phone);
  await phone.tap(/^생활·여행 가이드/);
  await phone.openTab("곤란할 때");
  await phone.tap(/^여권을 잃어버렸을 때/);

  await test.step("without a position, police stations are sorted from Namba", async () => {
    await phone.tap("가까운 경찰서");
    await expect(phone.button(/ 경찰서 /).first()).toContainText("미나미 경찰서");
    await phone.tap("뒤로");
  });

  await test.step("the help card is shown in large type", async () => {
    await phone.tap("크게 보여 주기: 여권을 잃어버렸어요.");
    await expect(phone.page).toHaveURL(/\/show\/help_034$/);
    await phone.page.goBack();
  });

  await test.step("the call button dials the consulate", async () => {
    await phone.tap(/^주오사카 총영사관 .* 전화 걸기$/);
    await expect(getDialerLink(phone)).toHaveAttribute("href", "tel:0642562345");
    await phone.tap("통화");
  });

  await phone.tap(/^주오사카 대한민국 총영사관/);
  await phone.tap("길찾기");
  await expect(phone.page).toHaveURL(/destination=34.66919%2C135.49948$/);
});

test("an errand and its guide link to each other", async ({ openApp }) => {
  const phone = await openApp("/guides/pension", { offline: true });
  await phone.tap(/^국민연금 가입/);
  await phone.tap(/^가이드에서 자세히 보기/);
  await expect(phone.text("월 17,920엔")).toBeVisible();
});
