// `npm run screenshots` regenerates the README's image from the preview and the sample data.
import { chromium, type Page } from "@playwright/test";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";

import { exitWithCause } from "@/server/infrastructure/exit";

import { chromiumOptions } from "./chromium";
import { exportPreview } from "./expo";
import { loadSampleData } from "./sample/load";
import { createThrowawayDatabase } from "./server/database";
import { buildDevServer } from "./server/devServer";
import { hostPreview } from "./server/previewHost";

const OUTPUT_PATH = "docs/screenshots.png";
const DOTONBORI = { latitude: 34.6687, longitude: 135.5013 };
/** Time for requests, images and transitions to finish. */
const SETTLE_DELAY_MS = 2500;

const SCREEN_OPENERS: ((page: Page) => Promise<unknown>)[] = [
  (page) => page.goto("/"),
  (page) => page.goto("/places"),
  (page) => page.goto("/community?board=trade"),
  async (page) => {
    await page.goto("/search");
    await page.getByRole("searchbox").fill("냉장고");
  },
  async (page) => {
    await page.emulateMedia({ colorScheme: "dark" });
    await page.goto("/learn/conversation/hospital");
  },
];

async function captureScreens(baseURL: string): Promise<Buffer[]> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: "ko-KR",
    permissions: ["geolocation"],
    geolocation: DOTONBORI,
  });
  const screenshots = [];
  for (const openScreen of SCREEN_OPENERS) {
    await openScreen(page);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    screenshots.push(await page.screenshot());
  }
  await browser.close();
  return screenshots;
}

async function writeScreenshots(): Promise<void> {
  await exportPreview();
  const database = await createThrowawayDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), "maido-photos-"));
  try {
    await loadSampleData(database.url, { photoDirectory });
    const server = await buildDevServer(database.url, { photoDirectory });
    const host = await hostPreview(server.app);
    const screenshots = await captureScreens(host.url);
    host.close();
    await server.close();
    const join = { across: screenshots.length, shim: 12, background: "#D1D1D6" };
    await sharp(screenshots, { join }).png({ palette: true }).toFile(OUTPUT_PATH);
  } finally {
    await database.drop();
    await rm(photoDirectory, { recursive: true });
  }
}

writeScreenshots().catch(exitWithCause);
