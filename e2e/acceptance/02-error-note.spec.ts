import { expect, test } from "@/e2e/support/fixtures";
import { answerQuestion } from "@/e2e/support/quiz";

test("2. a missed word leaves the error note after two correct answers in later rounds", async ({
  openApp,
}) => {
  const phone = await openApp("/learn");
  await phone.tap(/읽기 퀴즈/);
  const missedWord = await answerQuestion(phone, { correct: false });
  await phone.tap("닫기");
  await phone.tap(/오답 노트/);

  await phone.tap("다시 풀기");
  await answerQuestion(phone, { correct: true });
  await phone.tap("끝내기");
  await expect(phone.text("한 번만 더")).toBeVisible();
  await expect(phone.role("group", missedWord.ja)).toBeVisible();

  await phone.tap("다시 풀기");
  await answerQuestion(phone, { correct: true });
  await phone.tap("끝내기");
  await expect(phone.text("다시 볼 단어가 없어요")).toBeVisible();
});
