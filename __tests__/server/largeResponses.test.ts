import { gunzipSync, gzipSync } from "node:zlib";

import { setUpTestServer } from "@/test-utils/server";

const LARGE_URL = "/openapi.json";
const ACCEPT_GZIP = { "accept-encoding": "gzip, deflate, br" };

const server = setUpTestServer();
const sendGet = (url, headers = {}) => server.guest.inject({ url, headers });

test("a large response is compressed for a client that accepts gzip", async () => {
  const expected = (await sendGet(LARGE_URL)).body;
  const { rawPayload } = await sendGet(LARGE_URL, ACCEPT_GZIP);
  expect(gunzipSync(rawPayload).toString()).toBe(expected);
});

test("an unchanged large response is revalidated with an empty 304", async () => {
  const { etag } = (await sendGet(LARGE_URL, ACCEPT_GZIP)).headers;
  const response = await sendGet(LARGE_URL, { ...ACCEPT_GZIP, "if-none-match": etag });
  expect(response).toMatchObject({ statusCode: 304, body: "" });
});

test("an outdated entity tag gets the whole response", async () => {
  expect((await sendGet(LARGE_URL, { "if-none-match": 'W/"old"' })).statusCode).toBe(200);
});

test.each(["content-encoding", "etag"])("a small response has no %s", async (header) => {
  expect((await sendGet("/posts", ACCEPT_GZIP)).headers).not.toHaveProperty(header);
});

test("a compressed request body is not decompressed", async () => {
  const response = await server.guest.inject({
    method: "POST",
    url: "/auth/code",
    headers: { "content-type": "application/json", "content-encoding": "gzip" },
    body: gzipSync(JSON.stringify({ email: "mina@example.com" })),
  });
  expect(response.json().code).toBe("invalid_input");
});
