import { VOICE_CREDIT } from "@/content/learning/voice";
import { version } from "@/package.json";

import { expect, test } from "./support/fixtures";

test("About shows a guest the version, support address, legal links and credits", async ({
  openApp,
}) => {
  const phone = await openApp("/my");
  await phone.tap("앱 정보");
  const expectedTexts = [
    `버전 ${version}`,
    "support@example.com",
    "이용약관",
    "개인정보 처리방침",
    VOICE_CREDIT,
  ];
  for (const text of expectedTexts) await expect(phone.text(text)).toBeVisible();
});
