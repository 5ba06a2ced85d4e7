import { createVerifiedPlace } from "@/test-utils/places";

import { mockDirectionsPage } from "./support/directions";
import { expect, test } from "./support/fixtures";
import { createPlan } from "./support/planner";

async function typeNewStop(phone, text) {
  await createPlan(phone, "나들이");
  await phone.tap("장소 추가");
  await phone.field("장소나 할 일").fill(text);
}

test("typing a stop suggests a verified place", async ({ openApp, server }) => {
  await createVerifiedPlace(server, { name: "솔잎치과" });
  const phone = await openApp("/planner");
  await typeNewStop(phone, "솔잎");
  await expect(phone.button(/^솔잎치과/)).toBeVisible();
});

test("typing a stop offline suggests a saved place", async ({ openApp, server }) => {
  const { id } = await createVerifiedPlace(server, { name: "솔잎치과" });
  const phone = await openApp(`/place/${id}`);
  await phone.tap("장소 저장");
  await phone.button("저장 취소").waitFor();
  await phone.goOffline();
  await phone.page.goto("/planner");
  await typeNewStop(phone, "솔잎");
  await expect(phone.button(/^솔잎치과/)).toBeVisible();
});

test("a leg opens transit directions from the previous stop", async ({ openApp }) => {
  const phone = await openApp("/planner");
  await mockDirectionsPage(phone);
  await createPlan(phone, "나들이", ["Home", "Lunch"]);
  await phone.tap(/가는 길$/);
  await expect(phone.page).toHaveURL(/destination=Lunch&origin=Home&travelmode=transit/);
});
