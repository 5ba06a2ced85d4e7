import { DAY_MS, japanDate } from "@/contract/japanTime";
import { getStudyChanges } from "@/contract/study";

import { expect, test } from "./support/fixtures";
import { answerQuestion, getWordLocator } from "./support/quiz";

test("a missed word is due the next day and a known one later, on two phones", async ({
  openApp,
  server,
}) => {
  const member = await server.newMember();
  const firstPhone = await openApp("/learn", { as: member });
  await firstPhone.tap("복습 시작");
  await firstPhone.tap("문제 풀기");
  for (const correct of [false, true]) await answerQuestion(firstPhone, { correct });
  await firstPhone.tap("닫기");
  await expect
    .poll(async () => Object.keys((await member.call(getStudyChanges)).words))
    .toHaveLength(2);
  const secondPhone = await openApp("/learn", { as: member });

  for (const [dayOffset, expectedDueCount] of [
    [1, 1],
    [2, 2],
  ]) {
    for (const phone of [firstPhone, secondPhone]) {
      await phone.page.clock.setFixedTime(Date.now() + dayOffset * DAY_MS);
      await phone.page.dispatchEvent("body", "visibilitychange");
      await expect(phone.text(`복습할 단어 ${expectedDueCount}개 · 새 단어 5개`)).toBeVisible();
    }
  }
});

test("completing the review cancels that day's reminder", async ({ openApp }) => {
  const phone = await openApp("/learn", {
    time: "2027-01-13T09:00:00+09:00",
    offline: true,
    permissions: ["notifications"],
  });
  async function getFirstReminderDate() {
    const [reminder] = await phone.page.evaluate(() =>
      JSON.parse(localStorage.getItem("reminders.study") ?? "[]"),
    );
    return reminder && japanDate(reminder.occursAt);
  }
  await phone.tap("복습 알림");
  await phone.role("switch", "매일 알림 받기").click();
  await expect.poll(getFirstReminderDate).toBe("2027-01-13");

  await phone.page.goBack();
  await phone.tap("복습 시작");
  await phone.tap("문제 풀기");
  for (let index = 0; index < 5; index++) await answerQuestion(phone, { correct: true });
  await expect.poll(getFirstReminderDate).toBe("2027-01-14");
});

test("the retry beside a round's misses asks only those", async ({ openApp }) => {
  const phone = await openApp("/quiz?topic=food");
  await answerQuestion(phone, { correct: false });
  await phone.page.goto("/quiz?words=1,2");
  await phone.tap("문제 풀기");
  const missedWord = await answerQuestion(phone, { correct: false });
  await answerQuestion(phone, { correct: true });

  await phone.tap("오답 다시 풀기");
  await expect(phone.text("1 / 1")).toBeVisible();
  await expect(phone.role("group", missedWord.ja)).toBeVisible();
});

test("the word scrolls back into view after an answer on a short screen", async ({ openApp }) => {
  const phone = await openApp("/quiz", { viewport: { width: 320, height: 420 } });
  await phone.role("group", "보기").getByRole("button").last().click();
  await phone.button("다음").waitFor();
  await expect(getWordLocator(phone)).toBeInViewport({ ratio: 0.99 });
});
