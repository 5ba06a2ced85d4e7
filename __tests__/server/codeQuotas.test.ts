import { randomUUID } from "node:crypto";

import { startSession } from "@/contract/account";
import { MINUTE_MS } from "@/contract/japanTime";
import { rateLimits } from "@/server/infrastructure/limits/tables";
import { getResultCode, setUpTestServer } from "@/test-utils/server";
import { waitUntil } from "@/test-utils/waitUntil";

const NETWORK_LIMIT = 50;
// All addresses are labels on injected requests; no socket is opened.
const LISTED_PROXY = "198.51.100.1";
const server = setUpTestServer({ logLevel: "silent" });
const serverWithProxyList = setUpTestServer({ trustProxy: LISTED_PROXY });

const createEmail = () => `${randomUUID()}@example.com`;

function sendCodeRequest({ target = server, email = createEmail(), ...options } = {}) {
  return target.guest.inject({ method: "POST", url: "/auth/code", body: { email }, ...options });
}

async function sendCodeRequests(requestCount, getOptions = (_index) => ({})) {
  const responses = [];
  for (let index = 0; index < requestCount; index++)
    responses.push(await sendCodeRequest(getOptions(index)));
  return responses;
}

function countShortCodes(responses) {
  return responses.filter((response) => response.json().code_digits === 6).length;
}

/** Returns the body for `startSession`, with the code of the latest mail to `email`. */
async function requestCredentials(email) {
  const { request_id } = (await sendCodeRequest({ email })).json();
  return { request_id, code: server.mailbox.codeFor(email) };
}

const submitCode = (body) => getResultCode(server.guest.call(startSession, { body }));

beforeEach(async () => {
  await server.db.delete(rateLimits);
});

test("an address gets 5 short codes from one network, also when requested concurrently", async () => {
  const email = createEmail();
  const responses = await Promise.all(Array.from({ length: 12 }, () => sendCodeRequest({ email })));
  expect(countShortCodes(responses)).toBe(5);
});

test("an address gets 25 short codes from all networks", async () => {
  const email = createEmail();
  const getOptions = (index) => ({ email, remoteAddress: `192.0.2.${index}` });
  expect(countShortCodes(await sendCodeRequests(30, getOptions))).toBe(25);
});

describe("after a stranger on the same network has requested 30 codes for an address", () => {
  let email;
  beforeEach(async () => {
    email = createEmail();
    await sendCodeRequests(30, () => ({ email }));
  });

  test("the address has received 5 short codes and 1 long code", () => {
    expect(server.mailbox.mails.filter(({ to }) => to === email)).toHaveLength(6);
    expect(server.mailbox.codeFor(email)).toMatch(/^\d{4} \d{4} \d{4} \d{4}$/);
  });

  test("its owner signs in at once, however often the stranger guesses", async () => {
    const credentials = await requestCredentials(email);
    for (let index = 0; index < 10; index++)
      expect(await submitCode({ ...credentials, code: "0".repeat(16) })).toBe("wrong_code");
    expect(await submitCode(credentials)).toBe("ok");
  });

  test("its owner can sign in a second device at once", async () => {
    await submitCode(await requestCredentials(email));
    expect(await submitCode(await requestCredentials(email))).toBe("ok");
  });

  test("the long code works once", async () => {
    const credentials = await requestCredentials(email);
    await submitCode(credentials);
    expect(await submitCode(credentials)).toBe("wrong_code");
  });

  test("the long code expires after 15 minutes", async () => {
    const credentials = await requestCredentials(email);
    server.clock.advance(15 * MINUTE_MS);
    expect(await submitCode(credentials)).toBe("code_expired");
  });

  test("the long sign-in code does not confirm a deletion", async () => {
    const body = await requestCredentials(email);
    const response = await server.guest.inject({ method: "POST", url: "/confirm-deletion", body });
    expect(response.statusCode).toBe(400);
  });
});

describe("a network's quota", () => {
  test("allows 50 mails to new addresses", async () => {
    const previousMailCount = server.mailbox.mails.length;
    await sendCodeRequests(NETWORK_LIMIT + 2);
    expect(server.mailbox.mails).toHaveLength(previousMailCount + NETWORK_LIMIT);
  });

  test("once used up, does not reveal who is a member", async () => {
    const { email } = await server.newMember();
    await sendCodeRequests(NETWORK_LIMIT);
    const expected = { request_id: expect.any(String), code_digits: 16, members_only: true };
    expect((await sendCodeRequest({ email })).json()).toEqual(expected);
    expect((await sendCodeRequest()).json()).toEqual(expected);
  });

  test("does not count requests that mail nothing", async () => {
    const email = createEmail();
    await sendCodeRequests(NETWORK_LIMIT, () => ({ email }));
    expect((await sendCodeRequest()).json().code_digits).toBe(6);
  });

  test("does not count requests that fail on SMTP", async () => {
    const send = jest.spyOn(server.mailbox, "send").mockRejectedValue(new Error("ECONNREFUSED"));
    await sendCodeRequests(NETWORK_LIMIT);
    send.mockRestore();
    expect((await sendCodeRequest()).json().code_digits).toBe(6);
  });
});

test("a member signs in from a network that has used up every sign-in quota", async () => {
  const { email } = await server.newMember();
  const remoteAddress = "203.0.113.200";
  const sendRequest = (url, body) =>
    server.guest.inject({ method: "POST", url, body, remoteAddress });
  await sendCodeRequests(NETWORK_LIMIT, () => ({ remoteAddress }));
  // Two bodies of this size cost a route's whole write quota.
  const largeBody = { padding: "a".repeat(299 * 512) };
  for (const url of ["/auth/code", "/auth/session"])
    await Promise.all([sendRequest(url, largeBody), sendRequest(url, largeBody)]);
  const previousMailCount = server.mailbox.mails.length;

  const { request_id } = (await sendRequest("/auth/code", { email })).json();
  await waitUntil(() => server.mailbox.mails.length > previousMailCount);
  const code = server.mailbox.codeFor(email);

  expect((await sendRequest("/auth/session", { request_id, code })).statusCode).toBe(200);
});

describe("the network of a request", () => {
  /** A network gets 5 short codes for an address, so a sixth shows that the networks differ. */
  async function areNetworksDistinct(getOptions) {
    const email = createEmail();
    const responses = await sendCodeRequests(6, (index) => ({ email, ...getOptions(index) }));
    return countShortCodes(responses) === 6;
  }

  test.each([
    ["one IPv6 /64", false, (index) => `2001:db8:0:1:${index}::1`],
    ["different IPv6 /64s", true, (index) => `2001:db8:0:${index}::1`],
    [
      "one IPv4 address, plain or mapped",
      false,
      (index) => `${index % 2 ? "::ffff:" : ""}192.0.2.1`,
    ],
    ["different IPv6-mapped IPv4 addresses", true, (index) => `::ffff:192.0.2.${index}`],
  ])("from %s is distinct: %s", async (_name, expected, getAddress) => {
    const getOptions = (index) => ({ remoteAddress: getAddress(index) });
    expect(await areNetworksDistinct(getOptions)).toBe(expected);
  });

  test.each([
    ["a loopback peer", true, server, "127.0.0.1"],
    ["a private peer", true, server, "10.0.0.2"],
    ["a public peer", false, server, LISTED_PROXY],
    ["a peer in `trustProxy`", true, serverWithProxyList, LISTED_PROXY],
    ["a private peer outside `trustProxy`", false, serverWithProxyList, "10.0.0.2"],
  ])("follows X-Forwarded-For from %s: %s", async (_name, expected, target, remoteAddress) => {
    const getOptions = (index) => ({
      target,
      remoteAddress,
      headers: { "x-forwarded-for": `203.0.113.${index}` },
    });
    expect(await areNetworksDistinct(getOptions)).toBe(expected);
  });

  test.each([
    ["IPv4 addresses with a port", true, (index) => `203.0.113.${index}:4711`],
    ["IPv6 addresses with a port", true, (index) => `[2001:db8:0:${index}::1]:4711`],
    ["a second proxy with a port", true, (index) => `203.0.113.${index}:4711, 10.0.0.2:443`],
    ["one address with different ports", false, (index) => `203.0.113.1:${4711 + index}`],
    ["entries before the proxy's own", false, (index) => `203.0.113.${index}, 192.0.2.1`],
    ["unparsable entries", false, (index) => `host-${index}`],
  ])("with X-Forwarded-For of %s is distinct: %s", async (_name, expected, getHeader) => {
    const getOptions = (index) => ({ headers: { "x-forwarded-for": getHeader(index) } });
    expect(await areNetworksDistinct(getOptions)).toBe(expected);
  });
});
