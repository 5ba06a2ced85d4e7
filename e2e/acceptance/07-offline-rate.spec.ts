import { expect, test } from "@/e2e/support/fixtures";

test("7. offline, 10,000 yen converts at the cached rate and shows its timestamp", async ({
  openApp,
  server,
}) => {
  const time = "2027-01-07T14:05:00+09:00";
  server.clock.set(time);
  const phone = await openApp("/", { time });
  await expect(phone.button(/100엔 924\.17원/)).toBeVisible();

  await phone.goOffline();
  await phone.page.clock.setSystemTime("2027-01-08T09:00:00+09:00");
  await phone.restart();
  await phone.tap("환율 계산");
  await phone.field("일본 엔").fill("10000");

  await expect(phone.text("92,417원")).toBeVisible();
  await expect(phone.text("1월 7일 기준 · 1월 7일 14:05 확인")).toBeVisible();
});
