import { expect } from "@playwright/test";

import type { Phone } from "./phone";

/** Starts on the planner screen and ends on the new plan's screen. */
export async function createPlan(phone: Phone, title: string, stopNames: string[] = []) {
  await phone.tap("새 일정");
  await phone.field("일정 이름").fill(title);
  await phone.tap("저장");
  await phone.button("장소 추가").waitFor();
  for (const name of stopNames) await addStop(phone, name);
}

export async function addStop(phone: Phone, name: string) {
  await phone.tap("장소 추가");
  await phone.field("장소나 할 일").fill(name);
  await phone.tap("저장");
}

export async function dragStop({ page }: Phone, fromIndex: number, toIndex: number) {
  const getHandle = (index: number) => page.getByTestId(`drag-handle-${index}`);
  await getHandle(fromIndex).hover();
  const source = await getHandle(fromIndex).boundingBox();
  const target = await getHandle(toIndex).boundingBox();
  await page.mouse.down();
  // The stop scales up once the drag is active.
  await expect.poll(() => getHandle(fromIndex).boundingBox()).not.toEqual(source);
  const targetY = toIndex > fromIndex ? target.y + target.height : target.y;
  await page.mouse.move(target.x + target.width / 2, targetY, { steps: 30 });
  await page.mouse.up();
}

/** Asserts that the open plan numbers its stops in the order of `stopNames`. */
export async function expectStopOrder(phone: Phone, stopNames: string[]) {
  for (const [index, name] of stopNames.entries())
    await expect(phone.button(new RegExp(`^${index + 1} ${name}`))).toBeVisible();
}
