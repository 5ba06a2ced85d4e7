import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";

import { chromiumOptions } from "./dev/chromium";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/exportPreview.ts",
  fullyParallel: true,
  // "100%" would also count the cores that this process may not use.
  workers: availableParallelism(),
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: "ko-KR",
    // Far from Japan, so that a date taken in the phone's zone shows up as wrong.
    timezoneId: "America/Los_Angeles",
    screenshot: "only-on-failure",
  },
});
