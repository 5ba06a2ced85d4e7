import { Readable } from "node:stream";

import { MAX_ERROR_FIELDS } from "@/contract/errors";
import { submitComment, submitPost } from "@/test-utils/community";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();

/** Costs 30 of the quota's 600 points. */
const LONG_EDIT = JSON.stringify({ body: "가".repeat(5000) });
const LONG_EDITS_PER_WINDOW = 20;

function sendLongEdit(author, post, { isChunked = false } = {}) {
  return author.inject({
    method: "PATCH",
    url: `/posts/${post.id}`,
    headers: {
      "content-type": "application/json",
      ...(isChunked && { "transfer-encoding": "chunked" }),
    },
    body: isChunked ? Readable.from([Buffer.from(LONG_EDIT)]) : LONG_EDIT,
  });
}

async function exhaustEditQuota(options = {}) {
  const author = await server.newMember();
  const post = await submitPost(author);
  for (let index = 0; index < LONG_EDITS_PER_WINDOW; index++)
    expect((await sendLongEdit(author, post, options)).statusCode).toBe(200);
  return { author, post };
}

describe("after a member has exhausted the default quota of a route", () => {
  let author, post;
  beforeAll(async () => ({ author, post } = await exhaustEditQuota()));

  test("the next write gets 429 with a Retry-After of at most 5 minutes", async () => {
    const response = await sendLongEdit(author, post);
    expect(response.statusCode).toBe(429);
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
    expect(Number(response.headers["retry-after"])).toBeLessThanOrEqual(300);
  });

  test("the member can write to another route", async () => {
    expect(await getResultCode(submitComment(author, post))).toBe("ok");
  });

  test("another member can write to that route", async () => {
    const otherAuthor = await server.newMember();
    const response = await sendLongEdit(otherAuthor, await submitPost(otherAuthor));
    expect(response.statusCode).toBe(200);
  });
});

test("a chunked body costs as much as one with a Content-Length", async () => {
  const { author, post } = await exhaustEditQuota({ isChunked: true });
  expect((await sendLongEdit(author, post, { isChunked: true })).statusCode).toBe(429);
});

test("87,000 empty attempts get a 400 that names only the array", async () => {
  const member = await server.newMember();
  const body = { attempts: Array(87_000).fill({}) };
  const response = await member.inject({ method: "POST", url: "/attempts", body });
  expect([response.statusCode, Object.keys(response.json().fields)]).toEqual([400, ["attempts"]]);
});

test("of 20 concurrent bodies of 250 KB, those that cannot be read in time get 429", async () => {
  const member = await server.newMember();
  const request = {
    method: "POST",
    url: "/attempts",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ attempts: [] }).padEnd(250_000),
  };
  const responses = await Promise.all(Array.from({ length: 20 }, () => member.inject(request)));
  expect(new Set(responses.map(({ statusCode }) => statusCode))).toEqual(new Set([200, 429]));
});

test("an error names at most `MAX_ERROR_FIELDS` fields", async () => {
  const member = await server.newMember();
  const body = { changes: Array(50).fill({}) };
  const response = await member.inject({ method: "POST", url: "/plans/changes", body });
  expect(Object.keys(response.json().fields)).toHaveLength(MAX_ERROR_FIELDS);
});
