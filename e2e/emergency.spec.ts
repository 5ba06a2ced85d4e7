import { getDialerLink } from "./support/dialer";
import { expect, test } from "./support/fixtures";

const ADDRESS = "大阪市浪速区日本橋3-1-1 201号室";
const PRONUNCIATION = "오사카시 나니와쿠 닛폰바시 산초메";

async function saveAddress(phone) {
  await phone.field("일본어 주소").fill(ADDRESS);
  await phone.field("읽는 법 (선택)").fill(PRONUNCIATION);
  await phone.tap("저장");
  await phone.button("주소 복사").waitFor();
}

test("the copy-number sheet copies the number when the device cannot call", async ({ openApp }) => {
  const phone = await openApp("/emergency", { permissions: ["clipboard-read", "clipboard-write"] });
  await phone.tap(/^영사콜센터/);
  await phone.tap("전화를 걸 수 없는 기기");
  await phone.tap("+82-2-3210-0404 번호 복사");
  await expect(phone.text("번호를 복사했어요")).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe("+82-2-3210-0404");
});

test("a configured number replaces the bundled one, also after an offline restart", async ({
  openApp,
}) => {
  const phone = await openApp("/emergency", { offline: true });
  const json = {
    emergency_contacts: [{ id: "consular_call_center", number: "06-0000-0000" }],
    support_email: null,
  };
  await phone.page.route("**/api/config", (route) => route.fulfill({ json }));
  await phone.restart();
  await phone.button(/06-0000-0000/).waitFor();

  await phone.page.unroute("**/api/config");
  await phone.restart();
  await phone.tap(/^영사콜센터/);
  await expect(getDialerLink(phone)).toHaveAttribute("href", "tel:0600000000");
});

test("an offline guest's address appears in the 119 script after a restart", async ({
  openApp,
}) => {
  const phone = await openApp("/help/119", { offline: true });
  await phone.tap(/^내 주소/);
  await saveAddress(phone);
  await phone.tap("뒤로");
  await phone.page.waitForURL("**/help/119");
  await phone.restart();
  await expect(phone.text(ADDRESS)).toBeVisible();
  await expect(phone.text(PRONUNCIATION)).toBeVisible();
});

test("signing out erases the address", async ({ openApp, server }) => {
  const phone = await openApp("/help/address", { as: await server.newMember() });
  await saveAddress(phone);
  await phone.page.goto("/my");
  await phone.tap("로그아웃");
  await phone.confirm("로그아웃");
  await phone.button("로그인").waitFor();
  await phone.page.goto("/help/address");
  await expect(phone.field("일본어 주소")).toHaveValue("");
});

test("changing only the address offers to clear its pronunciation", async ({ openApp }) => {
  const phone = await openApp("/help/address");
  await saveAddress(phone);
  await phone.tap("주소 수정");
  await phone.field("일본어 주소").fill("大阪市北区梅田1-1");
  await phone.tap("저장");
  await phone.confirm("지우고 저장");
  await phone.button("주소 복사").waitFor();
  await expect(phone.text(PRONUNCIATION)).toBeHidden();
});
