import { createThrowawayDatabase } from "@/dev/server/database";
import { codeIn } from "@/dev/server/mailbox";
import { runEntry, startReleaseServer } from "@/test-utils/release";
import { startSmtpListener } from "@/test-utils/smtp";

let database, smtp, server;

beforeAll(async () => {
  [database, smtp] = await Promise.all([createThrowawayDatabase(), startSmtpListener()]);
  server = await startReleaseServer({ DATABASE_URL: database.url, SMTP_URL: smtp.url });
});

afterAll(async () => {
  await server?.stop();
  await Promise.all([smtp.close(), database.drop()]);
});

const json = async (...request) => (await server.request(...request)).json();

async function signIn(email) {
  const { request_id } = await json("POST", "/auth/code", { email });
  const code = codeIn(smtp.mails.at(-1).text);
  return { request_id, code, ...(await json("POST", "/auth/session", { request_id, code })) };
}

test("a member signs in with a code sent over SMTP, and the log keeps no secret", async () => {
  const { request_id, code, token } = await signIn("mina@example.com");
  expect(smtp.mails[0].to.text).toBe("mina@example.com");
  expect(smtp.mails[0].subject).toBe("마이도 인증 코드");
  expect(await json("GET", "/me", undefined, token)).toMatchObject({ email: "mina@example.com" });
  expect((await json("POST", "/auth/session", { request_id, code })).code).toBe("code_expired");

  expect(server.output).toContain('"url":"/auth/code"');
  for (const secret of ["mina@", request_id, token]) expect(server.output).not.toContain(secret);
});

test("the operator's command makes a moderator", async () => {
  const { token } = await signIn("staff@example.com");
  const command = (email) =>
    runEntry("server/commands/moderator.ts", { DATABASE_URL: database.url }, email);
  const [known, unknown] = [command("Staff@Example.com"), command("nobody@example.com")];
  expect([await known.exitCode, await unknown.exitCode]).toEqual([0, 1]);
  expect(unknown.output).toContain("No member has the address nobody@example.com");
  expect((await json("GET", "/me", undefined, token)).role).toBe("moderator");
});

test("it describes its API and has no dev route", async () => {
  expect((await json("GET", "/openapi.json")).paths).toHaveProperty(["/auth/code", "post"]);
  expect((await json("GET", "/dev/mailbox")).code).toBe("not_found");
});

test("it names each missing setting", async () => {
  const run = runEntry("server/main.ts", {});
  expect(await run.exitCode).toBe(1);
  expect(run.output).toMatch(/DATABASE_URL: .*\nSMTP_URL: .*\nMAIL_FROM: /);
});

test("it refuses a TRUST_PROXY that is not a list of addresses", async () => {
  const run = runEntry("server/main.ts", { TRUST_PROXY: "1" });
  await run.exitCode;
  expect(run.output).toContain("TRUST_PROXY: Expected");
});

test("it shuts down cleanly", async () => {
  expect(await server.stop()).toBe(0);
});
