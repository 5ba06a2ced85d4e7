import type { Word } from "@/content/learning/types";
import { WORDS } from "@/content/learning/words";

import type { Phone } from "./phone";

interface PlayedClip {
  name: string;
  rate: number;
}

export function getWordLocator(phone: Phone) {
  return phone.role("group", new RegExp(`^(${WORDS.map((word) => word.ja).join("|")})$`));
}

async function readVisibleWord(phone: Phone): Promise<Word> {
  await phone.text("무슨 뜻일까요?").waitFor();
  const text = await getWordLocator(phone).getAttribute("aria-label");
  return WORDS.find((word) => word.ja === text);
}

export async function selectOption(phone: Phone, word: Word, { correct }: { correct: boolean }) {
  const wrongOptions = phone
    .role("group", "보기")
    .getByRole("button")
    .filter({ hasNotText: word.ko });
  await (correct ? phone.button(word.ko) : wrongOptions.first()).click();
}

export function advanceQuiz(phone: Phone) {
  return phone.tap(/^(다음|결과 보기)$/);
}

/** Answers the question whose word is shown as text, advances, and returns the word. */
export async function answerQuestion(phone: Phone, answer: { correct: boolean }): Promise<Word> {
  const word = await readVisibleWord(phone);
  await selectOption(phone, word, answer);
  await advanceQuiz(phone);
  return word;
}

/** Returns a live list of the clips that Chromium decoded and played to the end. */
export async function recordPlayedClips({ page }: Phone): Promise<PlayedClip[]> {
  const clips = [];
  await page.exposeFunction("reportPlayedClip", (url, rate) =>
    clips.push({ name: /[a-z]+_\d{3}/.exec(url)[0], rate }),
  );
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener("ended", () => window.reportPlayedClip(this.src, this.playbackRate));
      return play.call(this);
    };
  });
  return clips;
}
