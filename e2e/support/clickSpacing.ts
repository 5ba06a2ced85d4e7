import type { Page } from "@playwright/test";

import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from "@/services/ui/doubleTap";

/**
 * Covers each clicked point for the double-tap interval. Playwright waits until a click's target is
 * uncovered, so the app never ignores a test's next click as a double tap.
 */
export async function preventDoubleTaps(page: Page) {
  await page.addInitScript(
    ({ radius, intervalMs }) => {
      window.addEventListener(
        "click",
        ({ clientX, clientY }) => {
          const cover = document.createElement("div");
          cover.style.cssText = `position: fixed; z-index: 99999; left: ${clientX}px; top: ${clientY}px; padding: ${radius + 1}px; translate: -50% -50%`;
          document.documentElement.append(cover);
          setTimeout(() => cover.remove(), intervalMs);
        },
        { capture: true },
      );
    },
    { radius: DOUBLE_TAP_RADIUS, intervalMs: DOUBLE_TAP_INTERVAL_MS },
  );
}
