import { spawn } from "node:child_process";
import { once } from "node:events";

import { type LaunchOptions, launchReleaseServer } from "@/dev/server/launcher";

/** Runs the entry point `file` in a child process whose environment is PATH and `settings`. */
export function runEntry(file: string, settings: Record<string, string>, ...args: string[]) {
  const child = spawn(process.execPath, ["--require", "tsx/cjs", file, ...args], {
    env: { PATH: process.env.PATH, ...settings },
  });
  const run = { child, output: "", exitCode: once(child, "close").then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => (run.output += text));
  }
  return run;
}

/** Launches the release server, and adds an HTTP client for it. */
export async function startReleaseServer(
  settings: Record<string, string>,
  options?: LaunchOptions,
) {
  const server = await launchReleaseServer(settings, options);

  function sendRequest(method: string, path: string, body?: object, token?: string) {
    return fetch(server.url + path, {
      method,
      headers: {
        ...(body && { "content-type": "application/json" }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
  }

  async function fetchJson(method: string, path: string, body?: object, token?: string) {
    return (await sendRequest(method, path, body, token)).json();
  }

  async function createSession(email: string) {
    const { request_id } = await fetchJson("POST", "/auth/code", { email });
    const code = server.smtp.getLatestCode();
    const { token } = await fetchJson("POST", "/auth/session", { request_id, code });
    return { request_id, code, token };
  }

  return { ...server, sendRequest, fetchJson, createSession };
}
