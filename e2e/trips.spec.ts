import { addDays, japanDate } from "@/contract/japanTime";
import { shareSampleTrip } from "@/dev/sample/trips";

import { expect, test } from "./support/fixtures";
import { addStop, createPlan, expectStopOrder } from "./support/planner";

const NOW = "2027-03-01T10:00+09:00";

async function addSuggestedStop(phone, typedText, name) {
  await phone.tap("장소 추가");
  await phone.field("장소나 할 일").fill(typedText);
  await phone
    .button(new RegExp(`^${name} `))
    .first()
    .click();
  await phone.tap("저장");
}

const openDay = (phone, name) => phone.role("checkbox", name).click();

test("a guest's offline trip is shared by link, copied by a companion and withdrawn", async ({
  openApp,
}) => {
  test.slow();
  const owner = await openApp("/planner", { offline: true, time: NOW });
  await owner.tap("새 여행");
  await owner.pickDate("가는 날", "2027-03-05");
  await owner.tap("저장");
  await owner.tap(/^1일차/);
  await addStop(owner, "도톤보리");
  await addSuggestedStop(owner, "usj", "유니버설 스튜디오 재팬");
  await owner.tap(/^2 유니버설/);
  await owner.tap("다른 날로 옮기기");
  await owner.tap(/^2일차/);
  await openDay(owner, "3일차");
  await addSuggestedStop(owner, "청수사", "기요미즈데라");
  await openDay(owner, "4일차");
  await owner.tap("코스 담기");
  await owner.tap(/^오사카성 역사 산책/);

  await owner.goOnline();
  await owner.page.evaluate(() => {
    navigator.share = async ({ text }) => sessionStorage.setItem("sharedText", text);
  });
  await owner.tap("일정 공유");
  await owner.tap("로그인하고 링크 만들기");
  await owner.signIn("traveler@example.com", "여행자");
  await owner.tap("링크 만들기");
  await owner.tap("링크 보내기");
  const { pathname } = new URL(
    await owner.page.evaluate(() => sessionStorage.getItem("sharedText")),
  );

  const companion = await openApp(`/api${pathname}`, { time: NOW });
  await expect(companion.page.locator("main")).toContainText(
    /1일차.*도톤보리.*2일차.*유니버설.*3일차.*기요미즈데라.*4일차.*오사카성/s,
  );
  const appLink = await companion.role("link", "마이도 앱에서 열기").getAttribute("href");
  await companion.page.goto(appLink.replace("maido://", "/"));
  await companion.tap("내 일정으로 복사");
  await expect(companion.button(/^2일차 3월 6일.*유니버설/)).toBeVisible();

  await owner.tap("일정 공유");
  await owner.tap("공유 끝내기");
  await owner.confirm("끝내기");
  await owner.button("링크 만들기").waitFor();
  for (const path of [pathname, `/api${pathname}`]) {
    await companion.page.goto(path);
    await expect(companion.text("볼 수 없는 링크예요")).toBeVisible();
  }
});

test("sorting by distance shortens the route and can be undone", async ({ openApp }) => {
  const stopNames = ["도톤보리", "오사카성", "호젠지"];
  const phone = await openApp("/planner", { offline: true });
  await createPlan(phone, "하루", stopNames);
  await phone.tap("가까운 순으로 정리");
  await expectStopOrder(phone, ["도톤보리", "호젠지", "오사카성"]);
  await phone.tap("되돌리기");
  await expectStopOrder(phone, stopNames);
});

test("a companion's expense changes who owes whom", async ({ openApp, server }) => {
  const member = await server.newMember();
  const { tripId } = await shareSampleTrip(member, "2027-03-05");
  const phone = await openApp(`/expenses/${tripId}`, { as: member });
  await expect(phone.text("181,560원")).toBeVisible();

  await phone.tap("경비 추가");
  await phone.field("금액").fill("40만원");
  await phone.tap("숙소");
  await phone.role("group", "낸 사람").getByText("준호").click();
  await phone.tap("저장");

  await expect(phone.text("나 → 준호")).toBeVisible();
  await expect(phone.text("18,440원")).toBeVisible();
});

test("a day plan joins the trip day that has its date", async ({ openApp }) => {
  const phone = await openApp("/planner", { offline: true, time: NOW });
  await phone.tap("새 여행");
  await phone.tap("저장");
  await phone.tap("뒤로");
  await createPlan(phone, "하루", ["도톤보리"]);
  await phone.tap("합치기");
  await phone.confirm("합치기");
  await phone.tap("전체");
  await expect(phone.button(/^1일차.*도톤보리/)).toBeVisible();
});

test("the last day of a long trip opens with its chip in view", async ({ openApp }) => {
  const phone = await openApp("/planner", { offline: true, time: NOW });
  await phone.tap("새 여행");
  await phone.pickDate("오는 날", "2027-03-10");
  await phone.tap("저장");
  await phone.tap(/^10일차/);
  await expect(phone.role("checkbox", "10일차")).toBeInViewport();
});

test("a member's planner is not called empty while the server is unreachable", async ({
  openApp,
  server,
}) => {
  const member = await server.newMember();
  await shareSampleTrip(member, "2027-03-05");
  const phone = await openApp("/planner", { as: member, offline: true });
  await expect(phone.text("계정에 연결하지 못했어요")).toBeVisible();

  await phone.goOnline();

  await expect(phone.button(/^둘이서 오사카.*3박 4일/)).toBeVisible();
});

test("the planner says that a refused plan is only on the phone", async ({ openApp, server }) => {
  const phone = await openApp("/planner", { as: await server.newMember() });
  await phone.page.route("**/plans/changes", (route) => {
    const [{ id }] = route.request().postDataJSON().changes;
    return route.fulfill({
      json: { results: { [id]: { outcome: "refused", reason: "too_many" } } },
    });
  });
  await createPlan(phone, "하루");
  await phone.tap("뒤로");
  await expect(phone.text(/계정에 저장하지 못해서 이 휴대폰에만 있어요/)).toBeVisible();
});

test("the days of a trip within the week have their forecast", async ({ openApp, server }) => {
  const member = await server.newMember();
  const { tripId } = await shareSampleTrip(member, addDays(japanDate(server.clock.now()), 1));
  const phone = await openApp(`/trip/${tripId}`, { as: member, time: server.clock.now() });
  await expect(phone.button(/^1일차|1일차 /)).toContainText(/\d+° \/ \d+°/);
});
