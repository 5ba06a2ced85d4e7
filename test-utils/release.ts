import { spawn } from "node:child_process";
import { once } from "node:events";

/** Runs one of the server's entry points as its own process, with only the given settings. */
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

/** The release server, listening on a free loopback port. */
export async function startReleaseServer(settings: Record<string, string>) {
  const defaults = { PORT: "0", MAIL_FROM: "마이도 <no-reply@example.com>" };
  const run = runEntry("server/main.ts", { ...defaults, ...settings });
  const url = await new Promise<string>((resolve, reject) => {
    const watch = () => {
      const address = /listening at (http:[^"]+)/.exec(run.output)?.[1];
      if (!address) return;
      run.child.stdout.off("data", watch);
      resolve(address);
    };
    run.child.stdout.on("data", watch);
    run.exitCode.then(() => reject(new Error(run.output)));
  });
  return Object.assign(run, {
    url,
    request: (method: string, path: string, body?: object, token?: string) =>
      fetch(url + path, {
        method,
        headers: {
          ...(body && { "content-type": "application/json" }),
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: body && JSON.stringify(body),
      }),
    stop(signal: NodeJS.Signals = "SIGTERM") {
      run.child.kill(signal);
      return run.exitCode;
    },
  });
}
