import { WORDS } from "@/content/learning/words";

import { expect, test } from "./support/fixtures";
import {
  advanceQuiz,
  answerQuestion,
  getWordLocator,
  recordPlayedClips,
  selectOption,
} from "./support/quiz";

test("a listening round plays each word's clip and hides its text", async ({ openApp }) => {
  const phone = await openApp("/learn");
  const playedClips = await recordPlayedClips(phone);
  await phone.tap(/듣기 퀴즈/);

  for (let index = 0; index < 10; index++) {
    await expect.poll(() => playedClips).toHaveLength(index + 1);
    await expect(getWordLocator(phone)).toHaveCount(0);
    const word = WORDS.find(({ audio_file }) => audio_file.startsWith(playedClips[index].name));
    await selectOption(phone, word, { correct: true });
    await advanceQuiz(phone);
  }
  await expect(phone.text("10문제 중 10개 정답")).toBeVisible();
});

test("a failed clip shows a toast and the word as text, and the round continues", async ({
  openApp,
}) => {
  const phone = await openApp("/learn");
  await phone.page.route(/word_\d+.*\.mp3/, (route) => route.abort(), { times: 1 });
  const playedClips = await recordPlayedClips(phone);
  await phone.tap(/듣기 퀴즈/);

  await expect(phone.text("소리를 재생하지 못했어요")).toBeVisible();
  await answerQuestion(phone, { correct: true });
  await expect(phone.text("2 / 10")).toBeVisible();
  await expect.poll(() => playedClips).toHaveLength(1);
  await expect(getWordLocator(phone)).toHaveCount(0);
});
