import { listTicks } from "@/contract/ticks";

import { expect, test } from "./support/fixtures";

const NEWER_CONFIG = {
  emergency_contacts: [],
  support_email: null,
  min_app_version: "99.0.0",
  store_urls: { ios: "https://store.example.com/maido", android: null },
};

test("an outdated app asks for an update online, and keeps emergency and local data working", async ({
  openApp,
  server,
}) => {
  const member = await server.newMember();
  const phone = await openApp("/community", { as: member, offline: true });
  await phone.text(/오프라인 상태예요/).waitFor();
  await phone.page.route("**/api/config", (route) => route.fulfill({ json: NEWER_CONFIG }));
  await phone.goOnline();
  await expect(phone.text("업데이트가 필요해요")).toBeVisible();
  await expect(phone.button("업데이트")).toBeVisible();
  await expect(phone.button("글쓰기")).toBeHidden();

  await phone.page.goto("/help/hospitals");
  await expect(phone.button(/공공 정보/).first()).toBeVisible();

  await phone.page.goto("/checklists");
  await phone.page.getByRole("checkbox").first().click();
  await phone.restart();
  await expect(phone.page.getByRole("checkbox", { checked: true })).toHaveCount(1);
  expect((await member.call(listTicks)).items).toEqual([]);
});

test("a notice of an unknown kind is listed, and a tap marks it as read", async ({
  openApp,
  server,
}) => {
  const notice = {
    id: "7c9e6679-7425-40de-944b-e07fc1f90ae7",
    kind: "coupon",
    headline: "쿠폰이 도착했어요",
    subject: "첫 방문 할인",
    quote: null,
    post_id: null,
    place_id: null,
    read: false,
    created_at: new Date().toISOString(),
  };
  const phone = await openApp("/", { as: await server.newMember() });
  const json = { items: [notice], next_cursor: null };
  await phone.page.route("**/api/notices", (route) => route.fulfill({ json }));
  await phone.page.goto("/inbox");
  await phone.tap(/^읽지 않음.*쿠폰이 도착했어요/);
  await expect(phone.button(/^쿠폰이 도착했어요/)).toBeVisible();
});
