import { createThrowawayDatabase } from "@/dev/server/database";
import { runEntry, startReleaseServer } from "@/test-utils/release";
import { waitUntil } from "@/test-utils/waitUntil";

let database, server;

beforeAll(async () => {
  database = await createThrowawayDatabase();
  server = await startReleaseServer(
    { DATABASE_URL: database.url },
    { command: "exec npm run server --no-update-notifier" },
  );
});

afterAll(async () => {
  await server?.stop();
  await database.drop();
});

function runModeratorCommand(email) {
  return runEntry("server/commands/moderator.ts", { DATABASE_URL: database.url }, email);
}

describe("after a sign-in", () => {
  const email = "mina@example.com";
  let request_id, code, token;

  beforeAll(async () => {
    ({ request_id, code, token } = await server.createSession(email));
  });

  test("the code has been sent over SMTP", () => {
    expect(server.smtp.mails.at(-1)).toMatchObject({
      to: { text: email },
      subject: "마이도 인증 코드",
    });
  });

  test("the token authenticates the member", async () => {
    expect(await server.fetchJson("GET", "/me", undefined, token)).toMatchObject({ email });
  });

  test("the code cannot be reused", async () => {
    const response = await server.fetchJson("POST", "/auth/session", { request_id, code });
    expect(response.code).toBe("code_expired");
  });

  test("the request log contains no address, request id or token", async () => {
    await waitUntil(() => server.readOutput().includes('"url":"/auth/session"'));
    expect(server.readOutput()).toContain('"url":"/auth/code"');
    for (const secret of ["mina@", request_id, token])
      expect(server.readOutput()).not.toContain(secret);
  });
});

test("the moderator command sets the member's role", async () => {
  const { token } = await server.createSession("staff@example.com");
  expect(await runModeratorCommand("Staff@Example.com").exitCode).toBe(0);
  expect((await server.fetchJson("GET", "/me", undefined, token)).role).toBe("moderator");
});

test("the moderator command exits with code 1 for an unknown address", async () => {
  const run = runModeratorCommand("nobody@example.com");
  expect(await run.exitCode).toBe(1);
  expect(run.output).toContain("No member has the address nobody@example.com");
});

test("it serves its OpenAPI document", async () => {
  expect((await server.fetchJson("GET", "/openapi.json")).paths).toHaveProperty([
    "/auth/code",
    "post",
  ]);
});

test("it has no dev route", async () => {
  expect((await server.fetchJson("GET", "/dev/mailbox")).code).toBe("not_found");
});

test("it names each missing setting", async () => {
  const run = runEntry("server/main.ts", {});
  expect(await run.exitCode).toBe(1);
  expect(run.output).toMatch(/DATABASE_URL: .*\nSMTP_URL: .*\nMAIL_FROM: /);
});

test("it rejects a TRUST_PROXY that is not a list of addresses", async () => {
  const run = runEntry("server/main.ts", { TRUST_PROXY: "1" });
  await run.exitCode;
  expect(run.output).toContain("TRUST_PROXY: Expected");
});

test("SIGTERM to npm shuts the server down cleanly", async () => {
  expect(await server.stop("SIGTERM")).toBe(0);
  await expect(server.sendRequest("GET", "/health")).rejects.toThrow("fetch failed");
});
