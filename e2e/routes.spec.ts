import { buildScreenUrl, FAILURE_TEXT, SCREEN_ROUTES, TAB_ROUTES } from "@/test-utils/screenRoutes";

import { expect, test } from "./support/fixtures";
import { seedLongContent } from "./support/longContent";
import { startPreview } from "./support/preview";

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

/** Defines a test for each of `routes`. They share a page, which keeps the compiled bundle. */
function testRoutes(routes, getPhoneOptions) {
  const consoleErrors = [];
  let preview;
  let phone;
  let content;

  test.beforeAll(async ({ browser }) => {
    preview = await startPreview(browser);
    content = await seedLongContent(preview.server);
    phone = await preview.openApp("/", getPhoneOptions(content));
    await phone.page.addInitScript({ path: require.resolve("axe-core/axe.min.js") });
    phone.page.on("console", (message) => {
      if (message.type() === "error") consoleErrors.push(`${phone.page.url()}: ${message.text()}`);
    });
  });
  test.afterAll(() => preview.close());

  for (const route of routes) {
    test(`${route} renders cleanly`, async () => {
      const { page } = phone;
      await page.goto(buildScreenUrl(route, content.params), { waitUntil: "networkidle" });
      const exit = TAB_ROUTES.includes(route)
        ? phone.role("tab", "홈")
        : phone.button(/^(뒤로|닫기)$/);
      await expect(exit).toBeVisible();
      await expect(phone.role("progressbar", "불러오는 중")).toHaveCount(0);
      await expect(phone.text(FAILURE_TEXT)).toHaveText([]);
      await expect.poll(() => findOverflowingText(page)).toEqual([]);
      await expect.poll(() => findSeriousAxeViolations(page)).toEqual([]);
      expect(consoleErrors).toEqual([]);
    });
  }
}

test.describe("for a member, in dark mode at 320 wide", () => {
  const viewport = { width: 320, height: 568 };
  testRoutes(SCREEN_ROUTES, ({ member }) => ({ as: member, colorScheme: "dark", viewport }));
});

test.describe("for a guest, in light mode at 390 wide", () => {
  // The plan and the trip belong to the member.
  const routes = SCREEN_ROUTES.filter((route) => !/^\/(plan|trip|expenses)\//.test(route));
  testRoutes(routes, () => ({ colorScheme: "light" }));
});
