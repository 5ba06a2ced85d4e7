import { ITINERARIES } from "@/content/itineraries";
import { listMyPlaces } from "@/contract/places";
import { submitPendingPlace } from "@/test-utils/places";

import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";
import { advanceQuiz, getWordLocator } from "./support/quiz";

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, allowDoubleTaps: true };
/** An ignored click changes nothing that a test could wait for. */
const SETTLE_DELAY_MS = 500;

/** Clicks a button, awaits `waitForChange`, and clicks the same point with a timestamp 300 ms later. */
async function doubleTap(phone: Phone, buttonName: string, waitForChange: () => Promise<void>) {
  const box = await phone.button(buttonName).first().boundingBox();
  const session = await phone.page.context().newCDPSession(phone.page);
  // Off centre, to miss the gap in a row of two buttons.
  const point = { x: box.x + box.width * 0.55, y: box.y + box.height / 2 };
  async function clickAt(timestamp: number) {
    for (const type of ["mousePressed", "mouseReleased"])
      await session.send("Input.dispatchMouseEvent", {
        type,
        ...point,
        timestamp,
        button: "left",
        clickCount: 1,
      });
  }
  const startSeconds = Date.now() / 1000;
  await clickAt(startSeconds);
  await waitForChange();
  // The test shows nothing unless the second click lands on an enabled button.
  await phone.page.waitForFunction(
    ({ x, y }) => document.elementFromPoint(x, y).closest("button:enabled"),
    point,
    { timeout: 5000 },
  );
  await phone.page.waitForTimeout(SETTLE_DELAY_MS);
  await clickAt(startSeconds + 0.3);
  await phone.page.waitForTimeout(SETTLE_DELAY_MS);
}

function getQuizOptions(phone: Phone) {
  return phone.role("group", "보기").getByRole("button");
}

test("a double tap that opens a plan does not open its new-stop sheet", async ({ openApp }) => {
  const phone = await openApp(`/itineraries/${ITINERARIES[0].id}`, SMALL_PHONE);
  await doubleTap(phone, "내 일정에 담기", () => phone.button("장소 추가").waitFor());
  await expect(phone.field("장소나 할 일")).toHaveCount(0);
});

test("a double tap on 다음 does not answer the next question", async ({ openApp }) => {
  // 640 less Android's system bars. At this height the last option appears where 다음 was.
  const viewport = { width: 360, height: 568 };
  const phone = await openApp("/quiz?mode=reading", { ...SMALL_PHONE, viewport });
  await getQuizOptions(phone).first().click();
  await doubleTap(phone, "다음", () => phone.text("2 / 10").waitFor());
  await expect(getQuizOptions(phone).last()).toBeEnabled();
});

test("a double tap on 결과 보기 does not skip the result", async ({ openApp }) => {
  const phone = await openApp("/quiz?mode=reading", SMALL_PHONE);
  await getQuizOptions(phone).first().click();
  for (let index = 1; index < 10; index++) {
    await advanceQuiz(phone);
    await getQuizOptions(phone).first().click();
  }
  const score = phone.text(/10문제 중 \d+개 정답/);
  await doubleTap(phone, "결과 보기", () => score.waitFor());
  await expect(score).toBeVisible();
});

test("a double tap on 인증 does not verify the next place", async ({ openApp, server }) => {
  const owner = await server.newMember();
  for (const name of ["소라헤어", "바다헤어"]) await submitPendingPlace(owner, { name });
  const moderator = await server.newMember({ moderator: true });
  const phone = await openApp("/my", { as: moderator, allowDoubleTaps: true });
  await phone.tap(/신고와 장소 검토/);
  await phone.openTab("장소 2");
  await doubleTap(phone, "인증", () => expect(phone.text(/^(소라|바다)헤어$/)).toHaveCount(1));
  await expect(phone.button("인증")).toBeEnabled();
  const { items } = await owner.call(listMyPlaces);
  expect(items.map(({ status }) => status).sort()).toEqual(["pending", "verified"]);
});

test("the quiz's footer leaves the word and the last option visible on a small phone", async ({
  openApp,
}) => {
  const phone = await openApp("/quiz?words=1,2", SMALL_PHONE);
  await phone.tap("문제 풀기");
  const options = getQuizOptions(phone);
  await options.first().click();
  await phone.button("다음").waitFor();
  await expect(options.last()).toBeInViewport({ ratio: 1 });
  await expect(getWordLocator(phone)).toBeInViewport({ ratio: 0.9 });
});

test("dragging a sheet down closes it", async ({ openApp }) => {
  const phone = await openApp("/phrases");
  await phone.tap("읽기 도움");
  const heading = phone.role("heading", "읽기 도움");
  await heading.hover();
  const { x, y, width } = await heading.boundingBox();
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + width / 2, y + 150, { steps: 10 });
  await phone.page.mouse.up();
  await expect(heading).toBeHidden();
});
