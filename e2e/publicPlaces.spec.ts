import { createVerifiedPlace } from "@/test-utils/places";

import { mockDirectionsPage } from "./support/directions";
import { expect, test } from "./support/fixtures";
import { grantLocation } from "./support/location";

const TSURUHASHI = { lat: 34.6654, lng: 135.5305 };

const VISITS = [
  {
    name: "on Sunday at 11:00",
    time: "2027-01-17T11:00",
    clinic: "이마자토 휴일 급병진료소",
    destination: "34.66762%2C135.54244",
  },
  {
    name: "on a weekday at 02:00",
    time: "2027-01-20T02:00",
    clinic: "중앙 급병진료소",
    destination: "34.67634%2C135.48503",
  },
];

/** FlashList recycles its rows, so their order in the DOM is not their order on the screen. */
function getTopRowText(rows) {
  return rows.evaluateAll((elements) => {
    elements.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top);
    return elements[0]?.textContent;
  });
}

for (const { name, time, clinic, destination } of VISITS) {
  for (const offline of [false, true]) {
    test(`${name}, ${offline ? "offline" : "on an empty database"}, a parent gets directions to an open paediatric clinic`, async ({
      openApp,
    }) => {
      const phone = await openApp("/places", {
        ...grantLocation(TSURUHASHI),
        offline,
        time: new Date(`${time}+09:00`),
      });
      await mockDirectionsPage(phone);
      await phone.tap(/^병원 찾기/);
      await phone.role("checkbox", "소아과").click();
      const rows = phone.button(/공공 정보/);
      await expect.poll(() => getTopRowText(rows)).toContain(`${clinic}영업 중`);
      await rows.filter({ hasText: clinic }).click();
      await phone.tap("길찾기");
      await expect(phone.page).toHaveURL(new RegExp(`destination=${destination}`));
    });
  }
}

test("a guest's saved place opens offline after a restart", async ({ openApp, server }) => {
  const { id } = await createVerifiedPlace(server, { phone: "06-0000-0000" });
  const phone = await openApp(`/place/${id}`);
  await phone.tap("장소 저장");
  await phone.button("저장 취소").waitFor();
  await phone.goOffline();
  await phone.page.goto("/saved-places");
  await phone.tap(/서울치과/);
  await expect(phone.text("06-0000-0000")).toBeVisible();
});
