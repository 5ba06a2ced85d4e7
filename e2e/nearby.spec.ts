import { createVerifiedPlace, offsetNorth, UMEDA_STATION } from "@/test-utils/places";

import { expect, test } from "./support/fixtures";
import { grantLocation } from "./support/location";

const AT_UMEDA = grantLocation(UMEDA_STATION);

/** Restarts the app with a geolocation mock that counts requests and never responds. */
async function mockUnresponsiveGeolocation(page) {
  await page.addInitScript(() => {
    window.positionRequestCount = 0;
    navigator.geolocation.getCurrentPosition = () => window.positionRequestCount++;
  });
  await page.reload();
  return () => page.evaluate(() => window.positionRequestCount);
}

test("Nearby previews five places and opens the rest within 1.5 km", async ({
  openApp,
  server,
}) => {
  for (const metres of [100, 200, 300, 400, 500, 1400, 1600])
    await createVerifiedPlace(server, offsetNorth(UMEDA_STATION, metres));
  const phone = await openApp("/places", AT_UMEDA);
  await phone.tap("6곳 모두 보기");
  await expect(phone.button(/서울치과/)).toHaveText([
    /100m/,
    /200m/,
    /300m/,
    /400m/,
    /500m/,
    /1\.4km/,
  ]);
});

test("the position is not read until the Places tab is opened", async ({ openApp }) => {
  const phone = await openApp("/my", AT_UMEDA);
  const getRequestCount = await mockUnresponsiveGeolocation(phone.page);
  await expect(phone.button("로그인")).toBeVisible();
  expect(await getRequestCount()).toBe(0);
  await phone.openTab("장소");
  await expect.poll(getRequestCount).toBe(1);
});

test("Nearby falls back when no fix arrives in 8 seconds", async ({ openApp, server }) => {
  await createVerifiedPlace(server);
  const phone = await openApp("/my", { ...AT_UMEDA, time: "2027-01-07T03:00:00Z" });
  const getRequestCount = await mockUnresponsiveGeolocation(phone.page);
  const fallback = phone.text("현재 위치를 찾지 못해서 난바역 주변을 보여 드려요");
  await phone.openTab("장소");
  await expect.poll(getRequestCount).toBe(1);
  await expect(fallback).toBeHidden();
  await phone.page.clock.fastForward(8000);
  await expect(fallback).toBeVisible({ timeout: 5000 });
});

test("turning location on replaces the fallback", async ({ openApp, server }) => {
  await createVerifiedPlace(server, UMEDA_STATION);
  const phone = await openApp("/places", { ...AT_UMEDA, permissions: [] });
  await expect(phone.text("난바역 기준")).toBeVisible();
  await phone.page.context().grantPermissions(["geolocation"]);
  await phone.tap("위치 켜기");
  await expect(phone.text("1.5km 이내")).toBeVisible();
});

test("the map marks the user's position", async ({ openApp }) => {
  const phone = await openApp("/places", AT_UMEDA);
  await phone.tap("지도로 보기");
  await expect(phone.role("img", "내 위치")).toBeVisible();
});
