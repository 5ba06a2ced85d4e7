import { phraseOfDay } from "@/content/learning/phrases";
import { expect, test } from "@/e2e/support/fixtures";

test("12. two devices on the same Japan date show the same phrase of the day", async ({
  openApp,
}) => {
  const expectedPhrase = phraseOfDay("2027-01-07");
  const phones = [
    await openApp("/", { time: "2027-01-07T00:10:00+09:00", timezoneId: "America/Los_Angeles" }),
    await openApp("/", { time: "2027-01-07T23:50:00+09:00", timezoneId: "Pacific/Auckland" }),
  ];
  for (const phone of phones) {
    await expect(phone.button(/^오늘의 한마디 · 1월 7일/)).toContainText(expectedPhrase.ko);
  }
});
