import { randomUUID } from "node:crypto";

import { MINUTE_MS } from "@/contract/japanTime";
import { createSaleChat, fetchMessages, submitMessage } from "@/test-utils/chat";
import { uploadTestPhoto } from "@/test-utils/photos";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let seller, buyer, chat;
beforeEach(async () => ({ seller, buyer, chat } = await createSaleChat(server)));

test("concurrent messages are numbered and paged without gaps", async () => {
  const numbers = Array.from({ length: 70 }, (_, index) => index + 1);
  await Promise.all(numbers.map((number) => submitMessage(number % 2 ? buyer : seller, chat)));
  expect((await fetchMessages(buyer, chat)).map(({ number }) => number)).toEqual(numbers);
});

test("concurrent requests with one id store one message", async () => {
  const id = randomUUID();
  const replies = await Promise.all([1, 2, 3, 4].map(() => submitMessage(buyer, chat, { id })));
  expect(replies.map(({ number }) => number)).toEqual([1, 1, 1, 1]);
  expect((await submitMessage(buyer, chat)).number).toBe(2);
});

test("the id of another member's message is refused", async () => {
  const { id } = await submitMessage(buyer, chat);
  expect(await getResultCode(submitMessage(seller, chat, { id }))).toBe("id_taken");
});

test.each([
  [" \n ", "내용을 입력해 주세요"],
  ["가".repeat(1001), "1,000자까지 쓸 수 있어요"],
])("invalid body %# gets a message at its field", async (body, expected) => {
  await expect(submitMessage(buyer, chat, { body })).rejects.toMatchObject({
    fields: { body: expected },
  });
});

test("a member may send 60 messages a minute", async () => {
  for (let index = 0; index < 60; index++) await submitMessage(buyer, chat);
  expect(await getResultCode(submitMessage(buyer, chat))).toBe("rate_limited");
  server.clock.advance(MINUTE_MS);
  expect(await getResultCode(submitMessage(buyer, chat))).toBe("ok");
});

test("only the two members can load a photo", async () => {
  const url = await uploadTestPhoto(buyer);
  await submitMessage(buyer, chat, { body: undefined, photo_urls: [url] });
  const viewers = [buyer, seller, await server.newMember({ moderator: true }), server.guest];
  const responses = await Promise.all(viewers.map((viewer) => viewer.inject({ url })));
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 404, 404]);
});

test("a message with another member's photo is not stored", async () => {
  const photo_urls = [await uploadTestPhoto(seller)];
  expect(await getResultCode(submitMessage(buyer, chat, { photo_urls }))).toBe("invalid_input");
  expect(await fetchMessages(buyer, chat)).toEqual([]);
});
