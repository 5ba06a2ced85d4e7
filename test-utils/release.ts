import { spawn } from "node:child_process";
import { once } from "node:events";

import { startSmtpListener } from "@/dev/server/smtpListener";

const LISTENING_MESSAGE = /listening at (http:[^"]+)"/;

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

/** Starts the release server on a free loopback port. `SMTP_URL` defaults to its `smtp` listener. */
export async function startReleaseServer(settings: Record<string, string>) {
  const smtp = await startSmtpListener();
  const defaults = { PORT: "0", SMTP_URL: smtp.url, MAIL_FROM: "마이도 <no-reply@example.com>" };
  const run = runEntry("server/main.ts", { ...defaults, ...settings });
  const cleanup = run.exitCode.finally(smtp.close);

  function stop(signal: NodeJS.Signals = "SIGTERM") {
    run.child.kill(signal);
    return cleanup;
  }

  const url = await new Promise<string>((resolve, reject) => {
    function checkOutput() {
      const address = LISTENING_MESSAGE.exec(run.output)?.[1];
      if (!address) return;
      run.child.stdout.off("data", checkOutput);
      resolve(address);
    }
    run.child.stdout.on("data", checkOutput);
    run.exitCode.then(() => reject(new Error(run.output)));
  });
  return Object.assign(run, {
    url,
    smtp,
    stop,
    sendRequest: (method: string, path: string, body?: object, token?: string) =>
      fetch(url + path, {
        method,
        headers: {
          ...(body && { "content-type": "application/json" }),
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: body && JSON.stringify(body),
      }),
  });
}
