import { mockDirectionsPage } from "./support/directions";
import { expect, test } from "./support/fixtures";

/** Still June 30 in the browser's time zone. */
const OFFLINE_ON_JULY_1 = { offline: true, time: "2027-07-01T08:00:00+09:00" };

test("a stop's directions use its coordinates", async ({ openApp }) => {
  const phone = await openApp("/itineraries/bay", { offline: true });
  await mockDirectionsPage(phone);

  await phone.tap("가이유칸 길찾기");
  await expect(phone.page).toHaveURL(
    "https://www.google.com/maps/dir/?api=1&destination=34.65447%2C135.42889",
  );
});

test("the festival calendar opens on the current month in Japan", async ({ openApp }) => {
  const phone = await openApp("/festivals", OFFLINE_ON_JULY_1);
  await expect(phone.role("radio", "7월")).toBeChecked();
  await expect(phone.button(/^덴진 마쓰리 D-23 7월 24일–25일/)).toBeVisible();
});

test("an earlier month lists next year's dates", async ({ openApp }) => {
  const phone = await openApp("/festivals", OFFLINE_ON_JULY_1);
  await phone.role("radio", "3월").click();
  await expect(phone.role("heading", "2028년 3월")).toBeVisible();
  await expect(phone.button(/^스모 3월 대회 3월 12일–26일/)).toBeVisible();
});

test("a monthly festival's detail shows the listed month's dates", async ({ openApp }) => {
  const phone = await openApp("/festivals?month=10", OFFLINE_ON_JULY_1);
  await phone.tap(/^시텐노지 벼룩시장/);
  await expect(phone.text("2027년 10월 21일–22일")).toBeVisible();
});

test("a festival is added to a new plan on its start date", async ({ openApp }) => {
  const phone = await openApp("/festivals/tenjin", OFFLINE_ON_JULY_1);
  await phone.tap("내 일정에 담기");
  await phone.tap("저장");
  await expect(phone.button(/^1 덴진 마쓰리/)).toBeVisible();
  await expect(phone.text(/7월 24일 \(토\)/)).toBeVisible();
});

test("a festival asks before it joins a plan on another date", async ({ openApp }) => {
  const phone = await openApp("/festivals/tenjin", OFFLINE_ON_JULY_1);
  await phone.tap("내 일정에 담기");
  await phone.tap("저장");
  await phone.button(/^1 덴진 마쓰리/).waitFor();

  await phone.page.goto("/festivals/ikutama");
  await phone.tap("내 일정에 담기");
  await phone.tap(/^덴진 마쓰리/);
  await expect(phone.text(/축제 기간: 7월 11일–12일/)).toBeVisible();
  await phone.tap("담기");
  await expect(phone.text(/에 담았어요/)).toBeVisible();
});
