import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";

/** Keeps Expo's command line off the network, and from opening DevTools. */
const OFFLINE = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

export function startExpo(
  args: string[],
  settings: Record<string, string> = {},
  stdout: "inherit" | "ignore" = "inherit",
): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    env: { ...process.env, ...OFFLINE, ...settings },
    stdio: ["ignore", stdout, "inherit"],
  });
}

/** Runs `expo export` with `args`, printing only its warnings and errors. */
export async function runExpoExport(args: string[]): Promise<void> {
  // By default, Metro uses one of two cores.
  const workerArgs = ["--max-workers", String(availableParallelism())];
  const [exitCode] = await once(
    startExpo(["export", ...workerArgs, ...args], {}, "ignore"),
    "exit",
  );
  if (exitCode !== 0) throw new Error(`"expo export ${args.join(" ")}" exited with ${exitCode}.`);
}

/** Builds the preview, as a release is built, into dev/dist. */
export async function exportPreview(): Promise<void> {
  await runExpoExport(["--platform", "web", "--output-dir", "dist", __dirname]);
}
