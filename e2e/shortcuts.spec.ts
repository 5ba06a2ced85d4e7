import { createHours } from "@/content/places/hours";
import { createVerifiedPlace, offsetNorth, UMEDA_STATION } from "@/test-utils/places";

import { expect, test } from "./support/fixtures";
import { grantLocation } from "./support/location";

test("Back from a shortcut that the search found returns to the search", async ({ openApp }) => {
  const phone = await openApp("/search", { offline: true });
  await phone.field("무엇이든 찾아보세요").fill("응급");
  await phone.tap(/^긴급 전화/);
  await phone.role("heading", "긴급 전화").waitFor();
  await phone.tap("뒤로");
  await expect(phone.field("무엇이든 찾아보세요")).toHaveValue("응급");
});

test("Emergency leads to the Korean-speaking hospitals at any distance, nearest first", async ({
  openApp,
  server,
}) => {
  const hospital = {
    category: "hospital",
    korean_spoken: true,
    departments: ["pediatrics"],
    opening_hours: createHours([["wed"], "00:00-24:00"]),
    ...UMEDA_STATION,
  };
  for (const fields of [
    { name: "가까운 소아과", ...offsetNorth(UMEDA_STATION, 500) },
    { name: "먼 소아과", ...offsetNorth(UMEDA_STATION, -4000) },
    { name: "일본어 소아과", korean_spoken: false },
    { name: "소아과 옆 식당", category: "restaurant" },
  ])
    await createVerifiedPlace(server, { ...hospital, ...fields });

  const phone = await openApp("/emergency", {
    ...grantLocation(UMEDA_STATION),
    time: "2027-01-20T02:00+09:00",
  });
  await phone.tap(/^병원 찾기/);
  await phone.role("checkbox", "소아과").click();
  await expect(phone.button(/인증됨/)).toHaveCount(2);
  // FlashList positions its rows absolutely, so DOM order is not the visible order.
  const nearRow = await phone.button(/^가까운 소아과 .* 500m$/).boundingBox();
  const farRow = await phone.button(/^먼 소아과 .* 4km$/).boundingBox();
  expect(nearRow.y).toBeLessThan(farRow.y);
});
