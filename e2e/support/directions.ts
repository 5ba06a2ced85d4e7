import type { Phone } from "./phone";

/** Responds to Google Maps links with an empty page, so that no request leaves the machine. */
export async function mockDirectionsPage({ page }: Phone) {
  await page.context().route("https://www.google.com/**", (route) => route.fulfill({ body: "" }));
}
