import { startReleaseServer } from "@/test-utils/release";
import { setUpTestServer } from "@/test-utils/server";

const MEMBER_TEXT = 'member-text\n{"level":60}';

const testServer = setUpTestServer();
let logOutput;

beforeAll(async () => {
  const { token } = await testServer.newMember();
  // Makes the insert fail with an error that quotes its parameters.
  await testServer.pool.query("alter table posts add constraint reject_all check (false)");
  const server = await startReleaseServer({
    DATABASE_URL: testServer.databaseUrl,
    PHOTO_DIR: testServer.photoDirectory,
  });
  try {
    for (const prefix of ["/posts?q=", "/posts/", "/posts/%ff", "/"]) {
      await server.sendRequest("GET", prefix + encodeURIComponent(MEMBER_TEXT));
    }
    await server.sendRequest("POST", "/delete-account", { email: MEMBER_TEXT });
    await server.sendRequest(
      "POST",
      "/posts",
      { board: "qa", title: "제목", body: MEMBER_TEXT },
      token,
    );
  } finally {
    await server.stop();
  }
  logOutput = server.readOutput();
});

test("the log names the cause of a failed query", () => {
  expect(logOutput).toContain("reject_all");
});

test("the log contains no text from a URL, a body or a query parameter", () => {
  expect(logOutput).not.toContain("member-text");
});
