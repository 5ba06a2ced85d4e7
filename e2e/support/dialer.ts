import type { Phone } from "./phone";

/** The `tel:` link in the preview's stand-in for the phone app. */
export function getDialerLink(phone: Phone) {
  return phone.role("dialog", "전화 앱").getByRole("link");
}
