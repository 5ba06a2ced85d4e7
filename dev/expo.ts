import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";

/** Keeps Expo's command line off the network, and from opening DevTools. */
const OFFLINE = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

export function startExpo(args: string[], settings: Record<string, string> = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    env: { ...process.env, ...OFFLINE, ...settings },
    stdio: ["ignore", "inherit", "inherit"],
  });
}

/** Builds the preview, as a release is built, into dev/dist. */
export async function exportPreview(): Promise<void> {
  const expo = startExpo(["export", "--platform", "web", "--output-dir", "dist", __dirname]);
  const [exitCode] = await once(expo, "exit");
  if (exitCode !== 0) throw new Error("The preview could not be exported.");
}
