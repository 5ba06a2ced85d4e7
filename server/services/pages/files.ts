import { readFileSync } from "node:fs";
import path from "node:path";

/** `imports` in package.json maps `#pages/`, both in the checkout and in the compiled server. */
const PAGES_DIRECTORY = path.dirname(require.resolve("#pages/layout.html"));

export function readPageFile(fileName: string): string {
  return readFileSync(path.join(PAGES_DIRECTORY, fileName), "utf8");
}
