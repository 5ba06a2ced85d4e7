import { SENTENCES } from "@/content/learning/sentences";
import { hangulOf } from "@/services/learn/hangul";
import { rubyOf } from "@/services/learn/ruby";

import { expect, test } from "./support/fixtures";
import { recordPlayedClips } from "./support/quiz";

const [SENTENCE] = SENTENCES;
const SITUATION_PATH = `/learn/conversation/${SENTENCE.situation}`;

test("a situation's sentence plays at normal and slow speed", async ({ openApp }) => {
  const phone = await openApp("/learn", { offline: true });
  const playedClips = await recordPlayedClips(phone);
  await phone.tap(/상황별 회화/);
  await phone.tap(/병원·약국/);

  await phone.tap(`듣기: ${SENTENCE.ko}`);
  await expect.poll(() => playedClips[0]).toEqual({ name: "sentence_001", rate: 1 });
  await phone.tap(`천천히 듣기: ${SENTENCE.ko}`);
  await expect.poll(() => playedClips[1]).toEqual({ name: "sentence_001", rate: 0.7 });
});

test("a sentence opens full screen for a clerk", async ({ openApp }) => {
  const phone = await openApp(SITUATION_PATH);
  await phone.tap(`크게 보여 주기: ${SENTENCE.ko}`);
  await expect(phone.role("heading", "보여 주기")).toBeVisible();
  await expect(phone.role("group", SENTENCE.ja)).toBeVisible();
});

const READING_AIDS = [
  { label: "후리가나", text: rubyOf(SENTENCE.ja, SENTENCE.reading).find((run) => run.ruby).ruby },
  { label: "한글 발음", text: hangulOf(SENTENCE.spoken) },
];

for (const { label, text } of READING_AIDS) {
  test(`the ${label} switch hides its text, also after a restart`, async ({ openApp }) => {
    const phone = await openApp(SITUATION_PATH);
    await expect(phone.text(text).first()).toBeVisible();
    await phone.tap("읽기 도움");
    await phone.role("switch", label).click();
    await expect(phone.text(text)).toHaveCount(0);

    await phone.restart();
    await expect(phone.text(SENTENCE.ko)).toBeVisible();
    await expect(phone.text(text)).toHaveCount(0);
  });
}

test("an offline sentence answer counts for its situation and the streak", async ({ openApp }) => {
  const phone = await openApp(SITUATION_PATH, { offline: true });
  await phone.tap("문장 연습");
  for (const piece of ["初めてですが", "診て", "いただけますか"]) await phone.tap(piece);
  await phone.tap("확인");
  await phone.tap("닫기");
  await expect(phone.role("progressbar", "익힌 문장")).toHaveAttribute("aria-valuenow", "1");
  await phone.page.goto("/learn");
  await expect(phone.text("1일 연속")).toBeVisible();
});

test("a missed sentence shows the answer with its pronunciation", async ({ openApp }) => {
  const phone = await openApp(`/sentence-practice?situation=${SENTENCE.situation}`);
  await phone.tap("診て");
  await phone.tap("확인");
  await expect(phone.text("틀렸어요")).toBeVisible();
  await expect(phone.text(hangulOf(SENTENCE.spoken))).toBeVisible();
});

test("starred sentences play one after another", async ({ openApp }) => {
  const phone = await openApp(SITUATION_PATH);
  for (const { ko } of [SENTENCES[2], SENTENCE]) await phone.tap(`별표 달기: ${ko}`);
  await phone.page.goto("/starred-sentences");
  const playedClips = await recordPlayedClips(phone);
  await phone.tap("이어 듣기");
  await phone.button("재생").waitFor();
  expect(playedClips.map(({ name }) => name)).toEqual(["sentence_001", "sentence_003"]);
});

test("the player's controls stay in view when its sentence overflows", async ({ openApp }) => {
  const phone = await openApp(SITUATION_PATH, { viewport: { width: 320, height: 360 } });
  await phone.tap("이어 듣기");
  await expect(phone.button("다음 문장")).toBeInViewport({ ratio: 1 });
});
