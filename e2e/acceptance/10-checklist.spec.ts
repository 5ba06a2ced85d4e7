import { CHECKLISTS } from "@/content/checklists/lists";

import { expect, test } from "../support/fixtures";

test("10. three working holiday ticks show as 3/N and survive a restart", async ({ openApp }) => {
  const stepCount = CHECKLISTS.working_holiday.steps.length;
  const phone = await openApp("/", { offline: true });
  await phone.openTab("마이");
  await phone.tap(/^정착 준비/);
  await phone.tap(/바꾸기$/);
  await phone.role("radio", "워킹홀리데이").click();
  await expect(phone.text(`0 / ${stepCount}`)).toBeVisible();

  for (const index of [0, 1, 2]) await phone.page.getByRole("checkbox").nth(index).click();
  await expect(phone.text(`3 / ${stepCount}`)).toBeVisible();

  await phone.restart();
  const progressBar = phone.role("progressbar", "워킹홀리데이 진행률");
  await expect(progressBar).toHaveAttribute("aria-valuenow", "3");
  await expect(progressBar).toHaveAttribute("aria-valuemax", String(stepCount));
});
