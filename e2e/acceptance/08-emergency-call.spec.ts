import { getDialerLink } from "@/e2e/support/dialer";
import { expect, test } from "@/e2e/support/fixtures";

test("8. the police button opens the dialer with the bundled number", async ({ openApp }) => {
  const phone = await openApp("/", { offline: true });
  await phone.tap("긴급 전화");
  await phone.tap(/^경찰.*110$/);
  await expect(getDialerLink(phone)).toHaveAttribute("href", "tel:110");
});
