import { phraseOfDay } from "@/content/learning/phrases";
import { HOUR_MS, MINUTE_MS } from "@/contract/japanTime";
import { submitMeetup } from "@/test-utils/community";

import { expect, test } from "./support/fixtures";
import { answerQuestion } from "./support/quiz";

const START_TIME = "2027-01-07T14:00:00+09:00";

async function expectWeatherTime(phone, time) {
  await expect(phone.button(/^오사카 날씨/)).toContainText(`${time} 기준`);
}

async function expectFeedTimes(phone, { weather, rate }) {
  await expectWeatherTime(phone, weather);
  await phone.tap(/^100엔/);
  await expect(phone.text(`1월 7일 기준 · ${rate} 확인`)).toBeVisible();
  await phone.page.goBack();
}

async function openHomeWithFeeds(openApp, server) {
  server.clock.set(START_TIME);
  const phone = await openApp("/", { time: START_TIME });
  await expectWeatherTime(phone, "14:00");
  await expect(phone.button(/^100엔/)).toContainText("1월 7일 기준");
  return phone;
}

test("the rate card loads when the network returns", async ({ openApp }) => {
  const phone = await openApp("/", { offline: true });
  await phone.text("환율 정보 없음").waitFor();
  await phone.goOnline();
  await expect(phone.text("924.17원")).toBeVisible();
});

test("Home changes its phrase and festival month at midnight in Japan", async ({ openApp }) => {
  const phone = await openApp("/", { time: "2027-01-31T23:55:00+09:00", offline: true });
  await phone.role("heading", "1월의 축제").waitFor();
  await phone.page.clock.fastForward(6 * MINUTE_MS);
  await expect(phone.role("heading", "2월의 축제")).toBeVisible();
  await expect(phone.text(phraseOfDay("2027-02-01").ko)).toBeVisible();
});

test("across restarts, the weather is cached for 30 minutes and the rate for 1 hour", async ({
  openApp,
  server,
}) => {
  const phone = await openHomeWithFeeds(openApp, server);
  async function restartAt(time) {
    server.clock.set(`2027-01-07T${time}:00+09:00`);
    await phone.page.clock.setSystemTime(server.clock.now());
    await phone.page.reload({ waitUntil: "networkidle" });
  }

  await restartAt("14:28");
  await expectFeedTimes(phone, { weather: "14:00", rate: "14:00" });
  await restartAt("14:40");
  await expectFeedTimes(phone, { weather: "14:40", rate: "14:00" });
  await restartAt("15:02");
  await expectFeedTimes(phone, { weather: "14:40", rate: "15:02" });
});

test("an open Home refreshes the weather when its cache expires", async ({ openApp, server }) => {
  const phone = await openHomeWithFeeds(openApp, server);
  server.clock.set("2027-01-07T14:31:00+09:00");
  await phone.page.clock.fastForward(31 * MINUTE_MS);
  await expectWeatherTime(phone, "14:31");
});

test("weather that the server has not refreshed for hours is marked as stale", async ({
  openApp,
  server,
}) => {
  const phone = await openHomeWithFeeds(openApp, server);
  await phone.page.clock.fastForward(4 * HOUR_MS);
  await phone.tap(/지난 날씨 · 14:00 기준/);
  await expect(phone.text("지난 날씨라 지금과 다를 수 있어요")).toBeVisible();
});

test("a swap carries the result into the amount field", async ({ openApp }) => {
  const phone = await openApp("/exchange");
  await phone.tap("10,000엔");
  await phone.tap("엔과 원 바꾸기");
  await expect(phone.field("한국 원")).toHaveValue("92,417");
});

test("the weather card opens the hourly and daily forecast with its credit", async ({
  openApp,
  server,
}) => {
  const phone = await openHomeWithFeeds(openApp, server);
  await phone.tap(/^오사카 날씨/);
  await expect(phone.role("img", "18시 · 7° · 약한 비 · 강수 확률 60%")).toBeVisible();
  await expect(phone.role("img", /^1월 8일 \(금\) · 최저 2° · 최고 11°/)).toBeVisible();
  await expect(phone.role("link", /Open-Meteo\.com/)).toBeVisible();
});

test("after a swap, a quick amount converts won to yen", async ({ openApp }) => {
  const phone = await openApp("/exchange");
  await phone.tap("엔과 원 바꾸기");
  await phone.tap("10,000원");
  await expect(phone.field("한국 원")).toHaveValue("10,000");
  await expect(phone.text("1,082엔")).toBeVisible();
});

test("an amount over the cap shows the cap message", async ({ openApp }) => {
  const phone = await openApp("/exchange");
  await phone.field("일본 엔").pressSequentially("1000000001");
  await expect(phone.text("10억까지 계산할 수 있어요")).toBeVisible();
});

for (const label of ["정착 준비", "내 일정"]) {
  test(`Back from ${label}, which My also opens, returns to Home`, async ({ openApp }) => {
    const phone = await openApp("/", { offline: true });
    await phone.tap(label);
    await phone.tap("뒤로");
    await expect(phone.role("heading", "마이도")).toBeVisible();
  });
}

test("Home offers a missed word for review on a later day", async ({ openApp }) => {
  const phone = await openApp("/learn", { time: START_TIME, offline: true });
  await phone.tap(/읽기 퀴즈/);
  await answerQuestion(phone, { correct: false });
  await phone.page.clock.setSystemTime("2027-01-10T14:00:00+09:00");
  await phone.page.goto("/");
  await expect(phone.button("오늘의 복습 복습할 단어 1개")).toBeVisible();
});

test("Home links to the member's meetup that begins in an hour", async ({ openApp, server }) => {
  const host = await server.newMember();
  const meet_at = new Date(Date.now() + HOUR_MS).toISOString();
  const meetup = await submitMeetup(host, { title: "저녁 식사", meet_at });
  const phone = await openApp("/", { as: host });
  await phone.tap(/^저녁 식사 (오늘|내일) \d\d:\d\d 모임 · 난바/);
  await expect(phone.page).toHaveURL(new RegExp(`/post/${meetup.id}$`));
});
