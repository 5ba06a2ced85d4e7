import { expect, test } from "@/e2e/support/fixtures";
import { answerQuestion, getWordLocator } from "@/e2e/support/quiz";

test("1. a guest's reading quiz serves 10 questions and updates the error note and streak", async ({
  openApp,
}) => {
  const phone = await openApp("/", { offline: true });
  await phone.openTab("학습");
  await expect(phone.text("0일 연속")).toBeVisible();
  await phone.tap(/읽기 퀴즈/);

  const words = [];
  for (let index = 0; index < 10; index++) {
    await expect(phone.text(`${index + 1} / 10`)).toBeVisible();
    words.push(await answerQuestion(phone, { correct: index >= 3 }));
  }
  expect(new Set(words).size).toBe(10);
  await expect(phone.text("10문제 중 7개 정답")).toBeVisible();
  await phone.tap("끝내기");
  await expect(phone.text("1일 연속")).toBeVisible();

  await phone.restart();
  await expect(phone.text("오늘 10문제를 풀었어요")).toBeVisible();
  await phone.tap(/오답 노트/);
  await expect(getWordLocator(phone)).toHaveCount(3);
  for (const word of words.slice(0, 3)) await expect(phone.role("group", word.ja)).toBeVisible();
});
