import type { LaunchOptions } from "@playwright/test";
import { existsSync } from "node:fs";
import path from "node:path";

const PROGRAM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Starts the Chromium at CHROMIUM_PATH, or else the one on the PATH. */
export function chromiumOptions(): LaunchOptions {
  const folders = (process.env.PATH ?? "").split(path.delimiter);
  const onPath = PROGRAM_NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH || onPath.find((file) => existsSync(file));
  if (!executablePath) throw new Error("Put Chromium on the PATH, or name it in CHROMIUM_PATH.");
  return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
}
