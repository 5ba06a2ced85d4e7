import type { Page } from "@playwright/test";

/**
 * Gives the mouse the implicit pointer capture of a touch. Without it, a click is lost when the
 * layout shifts between its press and its release.
 */
export async function enablePointerCapture(page: Page) {
  await page.addInitScript(() => {
    window.addEventListener(
      "pointerdown",
      ({ target, pointerId }) => (target as Element).setPointerCapture(pointerId),
      { capture: true },
    );
  });
}
