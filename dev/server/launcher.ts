import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync, truncateSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { scripts } from "@/package.json";

import { type SmtpListener, startSmtpListener } from "./smtpListener";

const POLL_INTERVAL_MS = 50;
const LISTENING_MESSAGE = /listening at (http:[\w/.:]+)/;

export interface LaunchOptions {
  /** A shell command. It must start with `exec`, or the shell would receive the signals. */
  command: string;
  cwd?: string;
}

export interface LaunchedServer {
  url: string;
  child: ChildProcess;
  /** Returns standard output and standard error, also after the process has exited. */
  readOutput(): string;
  clearOutput(): void;
  /** Sends `signal`, SIGTERM by default, and resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/**
 * Runs a server on a free loopback port, with a temporary `PHOTO_DIR`, and waits until it listens.
 * Its output goes to a file, because draining a pipe would slow down a benchmark's client.
 */
export async function launchServer(
  settings: Record<string, string>,
  { command, cwd }: LaunchOptions,
): Promise<LaunchedServer> {
  const directory = mkdtempSync(path.join(tmpdir(), "maido-server-"));
  const logPath = path.join(directory, "server.log");
  const logDescriptor = openSync(logPath, "a");
  const child = spawn("sh", ["-c", command], {
    cwd,
    // Inheriting only PATH keeps the shell's upstream settings away from the server.
    env: {
      NODE_ENV: "production",
      PATH: process.env.PATH,
      PORT: "0",
      PHOTO_DIR: path.join(directory, "photos"),
      ...settings,
    },
    stdio: ["ignore", logDescriptor, logDescriptor],
  });
  closeSync(logDescriptor);

  let finalOutput: string | undefined;
  const readOutput = (): string => finalOutput ?? readFileSync(logPath, "utf8");
  const exitCode = once(child, "exit").then(() => {
    finalOutput = readOutput();
    rmSync(directory, { recursive: true });
    return child.exitCode;
  });

  return {
    url: await waitForUrl(child, readOutput),
    child,
    readOutput,
    clearOutput: () => truncateSync(logPath),
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}

async function waitForUrl(child: ChildProcess, readOutput: () => string): Promise<string> {
  while (child.exitCode === null && child.signalCode === null) {
    const url = LISTENING_MESSAGE.exec(readOutput())?.[1];
    if (url) return url;
    await sleep(POLL_INTERVAL_MS);
  }
  const status = child.signalCode ?? `code ${child.exitCode}`;
  throw new Error(`The server exited with ${status} before listening:\n${readOutput()}`);
}

/** Runs the command of `npm run server` by default. `SMTP_URL` defaults to the `smtp` listener. */
export async function launchReleaseServer(
  settings: Record<string, string>,
  options: LaunchOptions = { command: scripts.server },
): Promise<LaunchedServer & { smtp: SmtpListener }> {
  const smtp = await startSmtpListener();
  const mailSettings = { SMTP_URL: smtp.url, MAIL_FROM: "마이도 <no-reply@example.com>" };
  try {
    const server = await launchServer({ ...mailSettings, ...settings }, options);
    server.child.once("exit", smtp.close);
    return { ...server, smtp };
  } catch (error) {
    await smtp.close();
    throw error;
  }
}
