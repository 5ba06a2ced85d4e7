import { expect, test } from "./support/fixtures";

/** Monday in Japan, and still Sunday in the browser's time zone. */
const MONDAY_MORNING = "2027-01-11T09:00:00+09:00";
const OFFLINE_GUEST = { offline: true, time: MONDAY_MORNING };

function readReminders(phone) {
  return phone.page.evaluate(() => JSON.parse(localStorage.getItem("reminders.waste")));
}

test("collection days set once show on Home and on each item after a restart", async ({
  openApp,
}) => {
  const phone = await openApp("/", OFFLINE_GUEST);
  await phone.tap("분리수거");
  await phone.tap(/수거 요일 정하기/);
  await phone.role("checkbox", "플라스틱 화요일").click();
  await phone.role("checkbox", "캔·병·페트병 금요일").click();

  await phone.page.goto("/");
  await expect(phone.button(/플라스틱.*내일 내는 쓰레기/)).toBeVisible();
  await phone.tap("분리수거");
  await phone.field(/버릴 물건/).fill("페트병");
  await expect(phone.button(/^페트병 ペットボトル/)).toContainText("1월 15일 (금) 수거");
});

test("an item that is collected twice a week shows one date", async ({ openApp }) => {
  const phone = await openApp("/waste/days", { offline: true, time: "2027-01-11T07:00:00+09:00" });
  await phone.role("checkbox", "일반 쓰레기 월요일").click();
  await phone.role("checkbox", "일반 쓰레기 목요일").click();
  await phone.page.goto("/waste");
  await phone.field(/버릴 물건/).fill("기저귀");
  await expect(phone.button(/おむつ/).first()).toContainText("오늘 수거");
});

test("the reminder switch schedules and cancels the reminder", async ({ openApp }) => {
  const phone = await openApp("/waste/days", OFFLINE_GUEST);
  const reminderSwitch = phone.role("switch", "전날 저녁에 알림 받기");
  await phone.role("checkbox", "플라스틱 화요일").click();

  await reminderSwitch.click();
  await expect
    .poll(() => readReminders(phone))
    .toContainEqual(
      expect.objectContaining({ occursAt: "2027-01-11T11:00:00.000Z", body: "플라스틱" }),
    );

  await reminderSwitch.click();
  await expect.poll(() => readReminders(phone)).toEqual([]);
});
