import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const NOT_FOR_RELEASE = /^\/?(dev|server|bench|e2e|test-utils|__tests__)\//;

function sourcesOf(platform: string): string[] {
  const folder = path.join("dist/_expo/static/js", platform);
  return readdirSync(folder)
    .filter((file) => file.endsWith(".map"))
    .flatMap((file) => JSON.parse(readFileSync(path.join(folder, file), "utf8")).sources);
}

for (const platform of ["ios", "android"]) {
  const sources = sourcesOf(platform);
  // Guards the check itself against a change in how source maps spell paths.
  if (!sources.includes("/device/phone.ts"))
    throw new Error(`The ${platform} map lacks the entry.`);
  const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(", ")}.`);
  console.log(`${platform}: ${sources.length} sources, none from dev/, server/ or the tests.`);
}
