import { mockDirectionsPage } from "./support/directions";
import { expect, test } from "./support/fixtures";

const OFFLINE_GUEST = { offline: true, time: "2027-01-07T10:00+09:00" };

test("a new guest completes the move-in errand with the API unreachable", async ({ openApp }) => {
  const phone = await openApp("/", OFFLINE_GUEST);
  const { page } = phone;
  await phone.openTab("마이");
  await phone.tap(/^정착 준비/);

  await test.step("the move-in date starts the countdown", async () => {
    await phone.tap("입주일 정하기");
    await phone.role("radio", "1월 3일 (일)").click();
    await expect(phone.role("checkbox", /^전입신고 D-10/)).toBeVisible();
  });

  await test.step("the detail lists what to bring", async () => {
    await phone.tap("전입신고 자세히");
    await expect(phone.text("일본어로 적은 집 주소")).toBeVisible();
  });

  await test.step("selecting a ward shows its office", async () => {
    await phone.tap(/^사는 곳의 구청/);
    await phone.role("radio", "나니와구").click();
    await expect(phone.text("나니와구청")).toBeVisible();
  });

  await test.step("a counter sentence loads its clip", async () => {
    const clipResponse = page.waitForResponse(/\.mp3/);
    await phone.button(/^듣기/).first().click();
    expect((await clipResponse).ok()).toBe(true);
  });

  await test.step("the step is added to a new plan", async () => {
    await phone.tap("내 일정에 담기");
    await phone.tap("저장");
    await expect(phone.button(/^1 전입신고 나니와구청\s준비물: 재류카드/)).toBeVisible();
    await phone.tap("뒤로");
  });

  await phone.tap("완료");
  await phone.tap("뒤로");
  await expect(phone.role("checkbox", /^전입신고/)).toBeChecked();
});

test("directions lead to the selected ward's office", async ({ openApp }) => {
  const phone = await openApp("/step/moving-in", OFFLINE_GUEST);
  await mockDirectionsPage(phone);
  await phone.tap(/^사는 곳의 구청/);
  await phone.role("radio", "나니와구").click();
  await phone.tap(/^나니와구청/);
  await phone.tap("길찾기");
  await expect(phone.page).toHaveURL(/destination=34.65941%2C135.49947$/);
});

test("a second step is added to an existing plan", async ({ openApp }) => {
  const phone = await openApp("/step/moving-in", OFFLINE_GUEST);
  await phone.tap("내 일정에 담기");
  await phone.field("일정 이름").fill("구청 가는 날");
  await phone.tap("저장");
  await phone.button("장소 추가").waitFor();

  await phone.page.goto("/step/health-insurance");
  await phone.tap("내 일정에 담기");
  await phone.tap(/^구청 가는 날/);
  await phone.page.goto("/planner");
  await expect(phone.button(/^구청 가는 날 .* 2곳$/)).toBeVisible();
});

test("the leaving checklist counts back from the departure date", async ({ openApp }) => {
  const phone = await openApp("/my", OFFLINE_GUEST);
  await phone.tap(/^귀국 준비/);
  await phone.tap("출국일 정하기");
  await phone.role("radio", "1월 30일 (토)").click();
  await expect(phone.role("checkbox", /^전출신고 D-23/)).toBeVisible();
  await expect(phone.role("checkbox", /^은행 계좌 정리 1월 27일까지 권장/)).toBeVisible();
});

function readReminders(phone, group) {
  return phone.page.evaluate((key) => JSON.parse(localStorage.getItem(key)), `reminders.${group}`);
}

test("a deadline appears on Home, which leads to its reminders", async ({ openApp }) => {
  const phone = await openApp("/checklists", OFFLINE_GUEST);
  await phone.tap("입주일 정하기");
  await phone.role("radio", "1월 3일 (일)").click();
  await phone.tap("뒤로");
  await phone.tap(/^전입신고 외 2건 D-10 .*1월 15일 \(금\)까지 다녀오세요/);
  await phone.role("switch", "기한 알림 받기").click();
  await expect
    .poll(() => readReminders(phone, "deadlines"))
    .toContainEqual(expect.objectContaining({ title: "전입신고 외 2건 · D-2" }));
});

test("clearing the residence card's expiry cancels its reminders", async ({ openApp }) => {
  const phone = await openApp("/deadlines", OFFLINE_GUEST);
  await phone.pickDate("만료일", "2027-04-30");
  await phone.role("switch", "만료 알림 받기").click();
  await expect.poll(() => readReminders(phone, "residenceCard")).toHaveLength(5);
  await phone.tap("만료일 지우기");
  await expect.poll(() => readReminders(phone, "residenceCard")).toEqual([]);
});

for (const [profileLabel, stepTitle] of [
  ["장기 거주자", /^주민세 내기/],
  ["여행자", /^여행자 보험 들기/],
]) {
  test(`the profile ${profileLabel} and its ticks reach a second phone`, async ({
    openApp,
    server,
  }) => {
    const member = await server.newMember();
    const phone = await openApp("/my/profile", { as: member });
    await phone.role("radio", profileLabel).click();
    await phone.openTab("홈");
    await phone.tap(/^(정착|여행) 준비$/);
    const tickResponse = phone.page.waitForResponse(/ticks\/changes/);
    await phone.role("checkbox", stepTitle).click();
    await tickResponse;

    const secondPhone = await openApp("/checklists", { as: member });
    await expect(secondPhone.role("checkbox", stepTitle)).toBeChecked();
  });
}

test("a move-in date that was set offline is not reported as saved in the account", async ({
  openApp,
  server,
}) => {
  const phone = await openApp("/checklists", {
    offline: true,
    time: OFFLINE_GUEST.time,
    as: await server.newMember(),
  });
  await phone.tap("입주일 정하기");
  await phone.role("radio", "1월 3일 (일)").click();
  await expect(phone.text(/연결되면 계정에도 저장해요/)).toBeVisible();
});
