import { createPlace } from "@/contract/places";
import { listPlans } from "@/contract/plans";
import { NAMBA_STATION } from "@/services/map/geometry";

import { expect, test } from "./support/fixtures";
import { addStop, createPlan } from "./support/planner";

const SYNCED_NOTE = "계정에 저장했어요.";
const UNREACHABLE_WARNING = /^계정에 연결하지 못했어요/;

test("a guest's plan reaches a second phone after sign-in", async ({ openApp, server }) => {
  const member = await server.newMember({ nickname: "난바주민" });
  const first = await openApp("/planner");
  await createPlan(first, "교토 당일치기", ["기요미즈데라"]);
  await first.page.goto("/my");
  await first.tap("로그인");
  await first.signIn(member.email);
  await first.tap(/^내 일정/);
  await expect(first.text(SYNCED_NOTE)).toBeVisible();

  const second = await openApp("/planner", { as: member });
  await expect(second.button(/^교토 당일치기 .* 1곳$/)).toBeVisible();
});

test("a tick made offline reaches a second phone after reconnecting", async ({
  openApp,
  server,
}) => {
  const member = await server.newMember();
  const first = await openApp("/checklists", { as: member, offline: true });
  await first.role("checkbox", /^전입신고/).click();
  await first.goOnline();
  await expect(first.text(SYNCED_NOTE)).toBeVisible();

  const second = await openApp("/checklists", { as: member });
  await expect(second.role("checkbox", /^전입신고/)).toBeChecked();
});

test("a place added from its detail syncs with its coordinates", async ({ openApp, server }) => {
  const member = await server.newMember();
  const body = {
    name: "서울치과",
    category: "hospital",
    address: "大阪市中央区難波3-1",
    ...NAMBA_STATION,
  };
  const place = await member.call(createPlace, { body });
  const phone = await openApp(`/place/${place.id}`, { as: member });
  await phone.tap("내 일정에 담기");
  await phone.tap("저장");
  await expect
    .poll(() => member.call(listPlans))
    .toMatchObject({ items: [{ plan: { stops: [{ name: "서울치과", ...NAMBA_STATION }] } }] });
});

test("stops added on two phones merge into one plan", async ({ openApp, server }) => {
  const member = await server.newMember();
  const first = await openApp("/planner", { as: member });
  await createPlan(first, "나라 여행");
  await first.tap("뒤로");
  await expect(first.text(SYNCED_NOTE)).toBeVisible();
  const second = await openApp("/planner", { as: member });
  await second.tap(/^나라 여행/);
  await second.goOffline();

  await addStop(second, "도다이지");
  await second.tap("뒤로");
  await first.tap(/^나라 여행/);
  await addStop(first, "사슴 공원");
  await first.tap("뒤로");
  await expect(first.text(SYNCED_NOTE)).toBeVisible();
  await second.goOnline();

  await expect(second.button(/^나라 여행/)).toHaveText(/2곳/);
});

test("sign-out warns before it erases an unsynced plan", async ({ openApp, server }) => {
  const phone = await openApp("/planner", { as: await server.newMember(), offline: true });
  await createPlan(phone, "고베 야경");
  await phone.page.goto("/my");
  await phone.tap("로그아웃");
  await expect(phone.text("아직 저장하지 못한 기록이 있어요")).toBeVisible();

  await phone.confirm("지우고 로그아웃");
  await phone.tap(/^내 일정/);
  await expect(phone.text("아직 일정이 없어요")).toBeVisible();
});

for (const path of ["/learn", "/learn/history", "/checklists"]) {
  test(`${path} warns a member whose first sync fails, until it reconnects`, async ({
    openApp,
    server,
  }) => {
    const phone = await openApp(path, { as: await server.newMember(), offline: true });
    await expect(phone.text(UNREACHABLE_WARNING)).toBeVisible();

    await phone.goOnline();

    await expect(phone.text(UNREACHABLE_WARNING)).toBeHidden();
  });
}
