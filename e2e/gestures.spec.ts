import { ITINERARIES } from "@/content/itineraries";

import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, allowDoubleTaps: true };

/** Clicks a button, waits for `nextLocator`, and clicks the same point with a timestamp 300 ms later. */
async function doubleTap(phone: Phone, buttonName: string, nextLocator) {
  const box = await phone.button(buttonName).boundingBox();
  const session = await phone.page.context().newCDPSession(phone.page);
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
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
  await nextLocator.waitFor();
  await clickAt(startSeconds + 0.3);
}

test("a double tap that opens a plan does not open its new-stop sheet", async ({ openApp }) => {
  const phone = await openApp(`/itineraries/${ITINERARIES[0].id}`, SMALL_PHONE);
  await doubleTap(phone, "내 일정에 담기", phone.button("장소 추가"));
  await expect(phone.field("장소나 할 일")).toHaveCount(0);
});

test("the quiz's footer leaves the last option visible on a small phone", async ({ openApp }) => {
  const phone = await openApp("/quiz?mode=reading", SMALL_PHONE);
  const options = phone.role("group", "보기").getByRole("button");
  await options.first().click();
  await phone.button("다음").waitFor();
  await expect(options.last()).toBeInViewport({ ratio: 1 });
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
