import fc from "fast-check";

import { API_ERRORS } from "@/contract/errors";
import { injectPhoto } from "@/dev/server/photoUpload";
import { rateLimits } from "@/server/infrastructure/limits/tables";
import { createImage } from "@/test-utils/photos";
import { ROUTE_CASES } from "@/test-utils/routes/cases";
import { listPaths, mutateRequest, unusualValue } from "@/test-utils/routes/mutation";
import { sendRequest } from "@/test-utils/routes/routeCase";
import { setUpTestServer } from "@/test-utils/server";

const SEED = 7;
const RUNS_PER_FIELD = 10;
/** PostgreSQL rejects these in text, jsonb or integer columns. Every field receives them. */
const UNSTORABLE_VALUES = ["가\0나", "가\ud800나", Number.MAX_SAFE_INTEGER];
const MALFORMED_BODIES = [
  ...[
    "",
    "{",
    "null",
    "[]",
    '"text"',
    '{"__proto__":{}}',
    "[".repeat(50_000) + "]".repeat(50_000),
    Buffer.from([0xff, 0xfe, 0]),
  ].map((body) => ["application/json", body]),
  ["text/plain", "text"],
  ["application/x-www-form-urlencoded", "email=%ff&email=%00&code[]=1"],
  ["multipart/form-data", "no boundary"],
  [
    "multipart/form-data; boundary=b",
    '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\ntruncated',
  ],
  [";", "{}"],
];

const server = setUpTestServer();

/** Creates a valid request and a caller who is permitted to send it. */
async function createFixture({ permissions, createRequest }) {
  await server.db.delete(rateLimits);
  const owner = await server.newMember();
  const moderator = await server.newMember({ moderator: true });
  const request = await createRequest({ server, owner, moderator });
  return { request, caller: permissions.owner === "ok" ? owner : moderator };
}

/** Expects a success, or a 4xx that is an HTML page or carries the error code of its status. */
function expectHandled(response) {
  expect(response.statusCode).toBeLessThan(500);
  if (response.statusCode < 400 || response.headers["content-type"].startsWith("text/html")) return;
  const { code, message } = response.json();
  expect([response.statusCode, message]).toEqual(API_ERRORS[code]);
}

describe.each(ROUTE_CASES)("$route", (routeCase) => {
  const { route } = routeCase;
  const isWrite = !route.startsWith("GET");

  test("handles an unusual value in any field", async () => {
    let fixture = await createFixture(routeCase);
    const fieldPaths = listPaths(fixture.request).filter((path) => path.length > 1);
    const paths = [...fieldPaths, ["query", "unknown"]];
    const property = fc.asyncProperty(
      fc.constantFrom(...paths),
      unusualValue,
      async (path, value) => {
        const response = await sendRequest(
          fixture.caller,
          route,
          mutateRequest(fixture.request, path, value),
        );
        expectHandled(response);
        // A successful write consumes its resource or idempotency id.
        if (isWrite && response.statusCode < 300) fixture = await createFixture(routeCase);
      },
    );
    await fc.assert(property, {
      seed: SEED,
      numRuns: 1 + fieldPaths.length * RUNS_PER_FIELD,
      unbiased: true,
      examples: fieldPaths.flatMap((path) => UNSTORABLE_VALUES.map((value) => [path, value])),
    });
  });

  if (!isWrite) return;
  test("handles a malformed body", async () => {
    const { caller, request } = await createFixture(routeCase);
    for (const [contentType, body] of MALFORMED_BODIES) {
      const headers = { "content-type": contentType };
      expectHandled(await sendRequest(caller, route, { ...request, headers, body }));
    }
  });
});

test.each([
  "/posts/%",
  "/posts/%ff",
  `/posts/${"a".repeat(500)}`,
  "/posts?q=%ff%00",
  "/posts?q=a&q=b",
  "/posts?__proto__=1",
  "/unknown",
])("malformed URL %# is handled", async (url) => expectHandled(await server.guest.inject({ url })));

test.each(["Bearer", "Bearer ';--", "Basic YTpi", "a".repeat(8000)])(
  "malformed authorization header %# requires sign-in",
  async (authorization) => {
    const response = await server.guest.inject({ url: "/me", headers: { authorization } });
    expect(response.json().code).toBe("sign_in_required");
  },
);

test.each(["jpeg", "png", "webp"])("a truncated or corrupted %s is handled", async (format) => {
  const uploader = await server.newMember();
  const image = await createImage().toFormat(format).toBuffer();
  const offset = fc.nat(image.length - 1);
  const damagedImage = fc.oneof(
    offset.map((length) => image.subarray(0, length)),
    fc.tuple(offset, fc.nat(255)).map(([index, byte]) => image.with(index, byte)),
  );
  const property = fc.asyncProperty(damagedImage, async (bytes) =>
    expectHandled(await injectPhoto(uploader, bytes)),
  );
  await fc.assert(property, { seed: SEED, numRuns: 40 });
});
