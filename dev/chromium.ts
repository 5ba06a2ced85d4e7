import type { LaunchOptions } from "@playwright/test";
import { existsSync } from "node:fs";
import path from "node:path";

/** In order of preference. The headless shell has no browser UI, so it opens a page with less CPU. */
const PROGRAM_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

/** Each of these starts a renderer process for every browser context. */
const PRELOADING_FEATURES = [
  "InitialWebUI",
  "PreloadTopChromeWebUI",
  "SpareRendererForSitePerProcess",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  "WebUIOmniboxPopup",
  "WebUIReloadButton",
];

/** Chromium reads only the last `--disable-features`, so these repeat Playwright's defaults. */
const PLAYWRIGHT_DISABLED_FEATURES = [
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "ThirdPartyStoragePartitioning",
];

const LAUNCH_ARGS = [
  "--disable-gpu",
  "--disable-quic",
  `--disable-features=${[...PRELOADING_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES].join()}`,
];

/** Starts the Chromium at CHROMIUM_PATH, or else the one on the PATH. */
export function chromiumOptions(): LaunchOptions {
  const folders = (process.env.PATH ?? "").split(path.delimiter);
  const onPath = PROGRAM_NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH || onPath.find((file) => existsSync(file));
  if (!executablePath) throw new Error("Put Chromium on the PATH, or name it in CHROMIUM_PATH.");
  return { executablePath, args: LAUNCH_ARGS };
}
