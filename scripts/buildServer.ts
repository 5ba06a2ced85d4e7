import { buildSync } from "esbuild";
import { cpSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";

import { engines, imports, scripts, version } from "@/package.json";
import { MIGRATIONS_DIRECTORY } from "@/server/infrastructure/database/migrate";

/** Each file in this directory is the entry point of an operator's command. */
const COMMANDS_DIRECTORY = "server/commands";

const [parentDirectory = "dist"] = process.argv.slice(2);
const outputDirectory = path.join(parentDirectory, "server");
const commandNames = readdirSync(COMMANDS_DIRECTORY)
  .filter((fileName) => fileName.endsWith(".ts"))
  .map((fileName) => path.basename(fileName, ".ts"));

function bundleEntryPoints(): void {
  buildSync({
    entryPoints: ["server/main.ts", `${COMMANDS_DIRECTORY}/*.ts`],
    entryNames: "[name]",
    outdir: outputDirectory,
    bundle: true,
    platform: "node",
    target: "node20",
    // sharp has a native binary. graphile-worker loads typescript only for a .ts configuration file.
    external: ["sharp", "typescript", ...Object.keys(imports)],
    logLevel: "info",
  });
}

function copyAssets(): void {
  cpSync(MIGRATIONS_DIRECTORY, path.join(outputDirectory, "migrations"), {
    recursive: true,
    // Only drizzle-kit reads the snapshots.
    filter: (source) => !source.endsWith("_snapshot.json"),
  });
  cpSync("pages", path.join(outputDirectory, "pages"), { recursive: true });
}

/** The scripts have the same names as in the checkout, so the operator's commands do too. */
function writeManifest(): void {
  const manifest = {
    name: "maido-server",
    version,
    private: true,
    imports,
    engines,
    scripts: {
      server: scripts.server.replace("--require tsx/cjs server/main.ts", "main.js"),
      ...Object.fromEntries(commandNames.map((name) => [name, `node ${name}.js`])),
    },
    dependencies: { sharp: sharp.versions.sharp },
  };
  writeFileSync(path.join(outputDirectory, "package.json"), JSON.stringify(manifest, null, 2));
}

rmSync(outputDirectory, { recursive: true, force: true });
bundleEntryPoints();
copyAssets();
writeManifest();
