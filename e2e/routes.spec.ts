import axe from "axe-core";

import { buildScreenUrl, FAILURE_TEXT, SCREEN_ROUTES, TAB_ROUTES } from "@/test-utils/screenRoutes";

import { expect, test } from "./support/fixtures";
import { seedLongContent } from "./support/longContent";

test.describe.configure({ timeout: SCREEN_ROUTES.length * 15_000 });

/** Returns the text that extends past the window's edges outside a horizontal scroller or a map. */
function findOverflowingText(page) {
  return page.evaluate(() => {
    const canPan = (element) =>
      element !== null &&
      (["auto", "scroll"].includes(getComputedStyle(element).overflowX) ||
        element.matches(".leaflet-container") ||
        canPan(element.parentElement));
    const isOverflowing = (element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    };
    return [...document.querySelectorAll("[dir=auto]:not([aria-hidden=true] *)")]
      .filter((element) => isOverflowing(element) && !canPan(element))
      .map((element) => element.textContent.slice(0, 40));
  });
}

async function findSeriousAxeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({
      resultTypes: ["violations"],
      // This rule is about the browser's Tab key. A phone's screen reader scrolls any scroll view.
      rules: { "scrollable-region-focusable": { enabled: false } },
    }),
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

async function checkRoutes(phone, routes, params) {
  const { page } = phone;
  const consoleErrors = [];
  page.on("console", (message) => {
    if (message.type() === "error") consoleErrors.push(`${page.url()}: ${message.text()}`);
  });

  for (const route of routes) {
    await page.goto(buildScreenUrl(route, params), { waitUntil: "networkidle" });
    const exit = TAB_ROUTES.includes(route)
      ? phone.role("tab", "홈")
      : phone.button(/^(뒤로|닫기)$/);
    await expect(exit, route).toBeVisible();
    await expect(phone.role("progressbar", "불러오는 중"), route).toHaveCount(0);
    expect.soft(await phone.text(FAILURE_TEXT).allTextContents(), route).toEqual([]);
    expect.soft(await findOverflowingText(page), route).toEqual([]);
    expect.soft(await findSeriousAxeViolations(page), route).toEqual([]);
  }
  expect(consoleErrors).toEqual([]);
}

test("every route renders cleanly for a member, in dark mode at 320 wide", async ({
  openApp,
  server,
}) => {
  const { member, params } = await seedLongContent(server);
  const viewport = { width: 320, height: 568 };
  const phone = await openApp("/", { as: member, colorScheme: "dark", viewport });
  await checkRoutes(phone, SCREEN_ROUTES, params);
});

test("every route renders cleanly for a guest, in light mode at 390 wide", async ({
  openApp,
  server,
}) => {
  const { params } = await seedLongContent(server);
  // The plan belongs to the member.
  const routes = SCREEN_ROUTES.filter((route) => route !== "/plan/[id]");
  await checkRoutes(await openApp(), routes, params);
});
