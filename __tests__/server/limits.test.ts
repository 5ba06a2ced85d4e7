import { randomUUID } from "node:crypto";

import { listPlaces } from "@/contract/places";
import { listPosts } from "@/contract/posts";
import { submitComment, submitPost } from "@/test-utils/community";
import { submitPendingPlace } from "@/test-utils/places";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

// All addresses are labels on injected requests; no socket is opened.
const PROXY_ADDRESS = "127.0.0.2";
const server = setUpTestServer();
const proxiedServer = setUpTestServer({ trustProxy: PROXY_ADDRESS });

const createEmail = () => `${randomUUID()}@example.com`;

async function sendCodeRequest(target, email: string, options = {}) {
  const response = await target.guest.inject({
    method: "POST",
    url: "/auth/code",
    body: { email },
    ...options,
  });
  if (response.statusCode >= 400) throw response.json();
}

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
    remoteAddress: "198.51.100.200",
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

test("a member can write 120 comments an hour", async () => {
  const member = await server.newMember();
  const post = await submitPost(member);
  expect(await countAccepted(121, () => submitComment(member, post))).toBe(120);
});

test("a member can register 10 places an hour", async () => {
  const member = await server.newMember();
  expect(await countAccepted(11, () => submitPendingPlace(member))).toBe(10);
});

test("an e-mail address gets 30 codes a day from all networks", async () => {
  const email = createEmail();
  expect(
    await countAccepted(31, (index) =>
      sendCodeRequest(server, email, { remoteAddress: `192.0.2.${index}` }),
    ),
  ).toBe(30);
});

test("a network gets 300 codes an hour for all e-mail addresses", async () => {
  expect(
    await countAccepted(301, () =>
      sendCodeRequest(server, createEmail(), { remoteAddress: "198.51.100.1" }),
    ),
  ).toBe(300);
});

describe("the limit of 5 codes per network", () => {
  test.each([
    ["one IPv6 /64", 5, (index) => `2001:db8:0:1:${index}::1`],
    ["different IPv6 /64s", 6, (index) => `2001:db8:0:${index}::1`],
    [
      "one IPv4 address, plain or IPv6-mapped",
      5,
      (index) => `${index % 2 ? "::ffff:" : ""}192.0.2.1`,
    ],
    ["different IPv6-mapped IPv4 addresses", 6, (index) => `::ffff:192.0.2.${index}`],
  ])("from %s, accepts %i of 6 requests", async (_name, expectedCount, getAddress) => {
    const email = createEmail();
    const acceptedCount = await countAccepted(6, (index) =>
      sendCodeRequest(server, email, { remoteAddress: getAddress(index) }),
    );
    expect(acceptedCount).toBe(expectedCount);
  });

  const getDistinctAddress = (index) => `203.0.113.${index}`;
  test.each([
    ["is ignored without `trustProxy`", server, PROXY_ADDRESS, getDistinctAddress, 5],
    ["counts from the trusted proxy", proxiedServer, PROXY_ADDRESS, getDistinctAddress, 6],
    ["is ignored from another peer", proxiedServer, "127.0.0.3", getDistinctAddress, 5],
    [
      "is ignored before the proxy's own entry",
      proxiedServer,
      PROXY_ADDRESS,
      (index) => `203.0.113.${index}, 192.0.2.1`,
      5,
    ],
    [
      "shares one limit when unparsable",
      proxiedServer,
      PROXY_ADDRESS,
      (index) => `host-${index}`,
      5,
    ],
  ])("X-Forwarded-For %s", async (_name, target, remoteAddress, getHeader, expectedCount) => {
    const email = createEmail();
    const acceptedCount = await countAccepted(6, (index) =>
      sendCodeRequest(target, email, {
        remoteAddress,
        headers: { "x-forwarded-for": getHeader(index) },
      }),
    );
    expect(acceptedCount).toBe(expectedCount);
  });
});

test.each([
  "a@example.com\r\nBcc: b@example.com",
  "a@example.com,b@example.com",
  '"Name" <a@example.com>',
])("the address %j cannot add mail headers or recipients", async (email) => {
  expect(await getResultCode(sendCodeRequest(server, email))).toBe("invalid_input");
});
