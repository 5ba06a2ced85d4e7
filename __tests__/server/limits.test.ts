import { randomUUID } from "node:crypto";

import { requestCode } from "@/contract/account";
import { listPlaces } from "@/contract/places";
import { listPosts } from "@/contract/posts";
import { submitComment, submitPost } from "@/test-utils/community";
import { submitPendingPlace } from "@/test-utils/places";
import { getResultCode, setUpTestServer } from "@/test-utils/server";
import { waitUntil } from "@/test-utils/waitUntil";

const BLOCKED_TOKEN_QUERIES = `select from pg_locks
  where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;

const server = setUpTestServer();

const createEmail = () => `${randomUUID()}@example.com`;

/** Calls `send` `requestCount` times and counts the successes. Each failure must be rate_limited. */
async function countAccepted(requestCount: number, send: (index: number) => Promise<unknown>) {
  const outcomes = [];
  for (let index = 0; index < requestCount; index++)
    outcomes.push(await getResultCode(send(index)));
  for (const outcome of outcomes) expect(outcome).toMatch(/^(ok|rate_limited)$/);
  return outcomes.filter((outcome) => outcome === "ok").length;
}

test.each([
  [256 * 1024, 200],
  [256 * 1024 + 1, 413],
])("a JSON body of %i bytes gets status %i", async (byteCount, expectedStatus) => {
  const response = await server.guest.inject({
    method: "POST",
    url: "/auth/code",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ email: createEmail() }).padEnd(byteCount),
  });
  expect(response.statusCode).toBe(expectedStatus);
});

test.each([listPosts, listPlaces])(
  "$url accepts search text of at most 100 characters",
  async (endpoint) => {
    const searchWithLength = (length) =>
      getResultCode(server.guest.call(endpoint, { query: { q: "가".repeat(length) } }));
    expect([await searchWithLength(100), await searchWithLength(101)]).toEqual([
      "ok",
      "invalid_input",
    ]);
  },
);

test("one network's invalid tokens do not occupy the database pool", async () => {
  const request = { url: "/me", headers: { authorization: "Bearer invalid" } };
  let refusals;
  await server.db.transaction(async (tx) => {
    await tx.execute("lock table deleted_account_tokens");
    refusals = Array.from({ length: 30 }, () => server.guest.inject(request));
    await waitUntil(async () => (await tx.execute(BLOCKED_TOKEN_QUERIES)).rowCount >= 4);
    expect(await getResultCode(server.guest.call(listPosts, { query: {} }))).toBe("ok");
  });
  await Promise.all(refusals);
});

test("a member can write 120 comments an hour", async () => {
  const member = await server.newMember();
  const post = await submitPost(member);
  expect(await countAccepted(121, () => submitComment(member, post))).toBe(120);
});

test("a member can register 10 places an hour", async () => {
  const member = await server.newMember();
  expect(await countAccepted(11, () => submitPendingPlace(member))).toBe(10);
});

test.each([
  "a@example.com\r\nBcc: b@example.com",
  "a@example.com,b@example.com",
  '"Name" <a@example.com>',
])("the address %j cannot add mail headers or recipients", async (email) => {
  expect(await getResultCode(server.guest.call(requestCode, { body: { email } }))).toBe(
    "invalid_input",
  );
});
