import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Runs `program` in `directory` and returns its stdout and stderr. */
export function runProgram(directory: string, program: string, args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(program, args, {
    cwd: directory,
    encoding: "utf8",
  });
  if (error) {
    throw new Error(`Failed to spawn ${program}; see docs/learning-content.md.`, { cause: error });
  }
  if (status !== 0) throw new Error(`${program} exited with status ${status}: ${stderr}`);
  return stdout + stderr;
}

export function runFfmpeg(directory: string, args: string[]): string {
  return runProgram(directory, "ffmpeg", ["-hide_banner", "-nostdin", "-y", ...args]);
}

/** Praat resolves file names against its script, so `directory` is passed as an argument. */
export function runPraat(directory: string, script: string): string {
  return runProgram(directory, "praat", [
    "--run",
    path.resolve("scripts/audio", script),
    directory,
  ]);
}

export function withTemporaryDirectory<Result>(callback: (directory: string) => Result): Result {
  const directory = mkdtempSync(path.join(tmpdir(), "maido-audio-"));
  try {
    return callback(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
