import { rankTerms } from "@/server/features/popularTerms/ranking";
import { NAMBA_STATION } from "@/services/map/geometry";
import {
  createVerifiedPlace,
  offsetNorth,
  submitPendingPlace,
  UMEDA_STATION,
} from "@/test-utils/places";

import { mockDirectionsPage } from "./support/directions";
import { expect, test } from "./support/fixtures";
import { grantLocation } from "./support/location";

const SEARCH_LABEL = "가게 이름, 동네, 진료과";
const DENTIST = {
  name: "솔잎 치과",
  phone: "０６（００００）００００",
  hours_text: "평일 9:30–18:00",
  description: "스케일링은 예약제예요",
  korean_spoken: true,
  lat: 34.6612,
  lng: 135.5021,
};
let dentist;

test.beforeEach(async ({ server }) => {
  dentist = await createVerifiedPlace(server, DENTIST);
  await createVerifiedPlace(server, { name: "さくら歯科", ...UMEDA_STATION });
  await createVerifiedPlace(server, {
    name: "치과 앞 분식",
    category: "restaurant",
    ...offsetNorth(NAMBA_STATION, 20_000),
  });
});

test("chips narrow the results of a search", async ({ openApp }) => {
  const phone = await openApp("/places");
  const rows = phone.button(/인증됨/);
  await phone.field(SEARCH_LABEL).fill("치과");
  await expect(phone.text("내 주변")).toBeHidden();
  await expect(rows).toHaveCount(3);
  await phone.role("checkbox", "병원").click();
  await expect(rows).toHaveCount(2);
  await phone.role("checkbox", "한국어").click();
  await expect(rows).toHaveText([/솔잎 치과/]);
});

test("the q link parameter starts a search", async ({ openApp }) => {
  const phone = await openApp("/places?q=분식");
  await expect(phone.field(SEARCH_LABEL)).toHaveValue("분식");
  await expect(phone.button(/인증됨/)).toHaveText([/치과 앞 분식/]);
});

test("a submitted search becomes a popular term that searches when tapped", async ({
  openApp,
  server,
}) => {
  const phone = await openApp("/places");
  await phone.field(SEARCH_LABEL).fill("스케일링");
  const response = phone.page.waitForResponse("**/api/searches");
  await phone.field(SEARCH_LABEL).press("Enter");
  await response;
  await rankTerms(server.db, server.clock.now());

  await phone.restart();
  await phone.tap("1위 스케일링");
  await expect(phone.button(/인증됨/)).toHaveText([/솔잎 치과/]);
});

test("map, pin, sheet and detail lead to directions to the place's coordinates", async ({
  openApp,
}) => {
  const phone = await openApp("/places");
  await mockDirectionsPage(phone);
  await phone.field(SEARCH_LABEL).fill("솔잎");
  await phone.tap("지도로 보기");
  await phone.tap("솔잎 치과");
  await phone.tap("자세히 보기");
  await expect(phone.text(DENTIST.description)).toBeVisible();
  await phone.tap("길찾기");
  await expect(phone.page).toHaveURL(
    "https://www.google.com/maps/dir/?api=1&destination=34.6612%2C135.5021",
  );
});

test("the map keeps the list's filters", async ({ openApp }) => {
  const phone = await openApp("/places?q=難波3-1");
  await phone.role("checkbox", "한국어").click();
  await phone.tap("지도로 보기");
  await expect(phone.button("솔잎 치과")).toBeVisible();
  await expect(phone.button("さくら歯科")).toBeHidden();
});

test("the map loads the pins of a new viewport", async ({ openApp }) => {
  const phone = await openApp("/places");
  await phone.role("checkbox", "맛집").click();
  await phone.tap("지도로 보기");
  await phone.tap("넓게 보기");
  await expect(phone.button("치과 앞 분식")).toBeVisible();
});

test("the locate button returns a panned map to the user", async ({ openApp }) => {
  const phone = await openApp("/places", grantLocation(UMEDA_STATION));
  await expect(phone.text("1.5km 이내")).toBeVisible();
  await phone.field(SEARCH_LABEL).fill("さくら歯科");
  await phone.tap("지도로 보기");
  await expect(phone.text("이 지역 1곳")).toBeVisible();
  const map = phone.role("group", "지도");
  await map.dragTo(map, {
    sourcePosition: { x: 20, y: 150 },
    targetPosition: { x: 340, y: 150 },
    steps: 10,
  });
  await expect(phone.text("이 지역 0곳")).toBeVisible();
  await phone.tap("현재 위치");
  await expect(phone.button("さくら歯科")).toBeInViewport();
});

test("the title is shown from the list's cache while the detail loads", async ({ openApp }) => {
  const phone = await openApp("/places");
  await phone.page.route(`**/api/places/${dentist.id}`, () => {});
  await phone
    .button(/솔잎 치과/)
    .last()
    .click();
  await expect(phone.role("heading", "솔잎 치과")).toBeVisible();
});

test("Call passes ASCII digits to the dialer", async ({ openApp }) => {
  const phone = await openApp(`/place/${dentist.id}`);
  await phone.tap("전화");
  await expect(phone.role("link", "0600000000")).toHaveAttribute("href", "tel:0600000000");
});

test("the address is copied to the clipboard", async ({ openApp }) => {
  const permissions = ["clipboard-read", "clipboard-write"];
  const phone = await openApp(`/place/${dentist.id}`, { permissions });
  await phone.tap("주소 복사");
  await expect(phone.text("주소를 복사했어요")).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(dentist.address);
});

test("a guest who taps Report gets the sheet after signing in", async ({ openApp }) => {
  const phone = await openApp(`/place/${dentist.id}`);
  await phone.tap(/^신고/);
  await phone.signIn("mina@example.com", "워홀새내기");
  await expect(phone.role("heading", "장소 신고")).toBeVisible();
});

test("a malformed place id shows not-found", async ({ openApp }) => {
  const phone = await openApp("/place/abc");
  await expect(phone.text("찾을 수 없어요")).toBeVisible();
});

test("the list recovers when the network returns", async ({ openApp }) => {
  const phone = await openApp("/places", { offline: true });
  await expect(phone.text(/오프라인 상태예요/)).toBeVisible();
  await phone.goOnline();
  await expect(phone.button(/솔잎 치과/).first()).toBeVisible();
});

test("a search without results names the member's pending place that matches it", async ({
  openApp,
  server,
}) => {
  const member = await server.newMember();
  for (const name of ["한빛 약방", "온돌 공방", "누리 서점"])
    await submitPendingPlace(member, { name });
  const phone = await openApp("/places", { as: member });
  await phone.field(SEARCH_LABEL).fill("온돌");
  await expect(phone.text(/‘온돌 공방’ 등록을/)).toBeVisible();
});
