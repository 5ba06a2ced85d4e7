import { HOUR_MS, MINUTE_MS } from "@/contract/japanTime";
import { notifyKeywordMatches } from "@/server/features/keywords/fanOut";
import { createGorushSender } from "@/server/infrastructure/pushRelay/gorush";
import { deliverPushes } from "@/server/services/push/deliver";
import { pendingPushes } from "@/server/services/push/tables";
import { submitComment, submitSale } from "@/test-utils/community";
import { startMockGorush } from "@/test-utils/gorush";
import { createSubscriber, listInbox } from "@/test-utils/notices";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let relay;
let recipient;
beforeEach(async () => {
  relay = await startMockGorush();
  recipient = await createSubscriber(server);
});
afterEach(() => relay.close());

async function queuePush(member = recipient) {
  const post = await submitSale(member, { title: "책상 팝니다" });
  await submitComment(await server.newMember(), post, { body: "살게요" });
}

const runDelivery = (lane = "direct") =>
  deliverPushes({ ...server, pushSender: createGorushSender(relay.url) }, lane);
const listRelayedTokens = () => relay.notifications.flatMap(({ tokens }) => tokens);

test("a push queued during a relay outage is sent once after it", async () => {
  await queuePush();
  relay.mode = "down";
  await expect(runDelivery()).rejects.toThrow("status code 503");
  relay.mode = "up";
  server.clock.advance(MINUTE_MS);
  await runDelivery();
  server.clock.advance(HOUR_MS);
  await runDelivery();
  expect(listRelayedTokens()).toEqual([recipient.id]);
});

test("a push that quotes 100 characters of 15 code points each is under 4 KB", async () => {
  const body = `${"\u1100".repeat(14)}가`.repeat(100);
  await submitComment(await server.newMember(), await submitSale(recipient), { body });
  await runDelivery();
  expect(Buffer.byteLength(JSON.stringify(relay.notifications[0]))).toBeLessThan(4096);
});

test("only the failed push of a batch is retried", async () => {
  await queuePush();
  await queuePush(await createSubscriber(server));
  relay.errorsByToken.set(recipient.id, "ServiceUnavailable");
  await expect(runDelivery()).rejects.toThrow("ServiceUnavailable");
  relay.errorsByToken.clear();
  server.clock.advance(MINUTE_MS);
  await runDelivery();
  expect(listRelayedTokens().slice(2)).toEqual([recipient.id]);
});

test("a push expires after three hours", async () => {
  await queuePush();
  server.clock.advance(3 * HOUR_MS + MINUTE_MS);
  await runDelivery();
  expect(relay.notifications).toEqual([]);
});

test.each([
  ["Unregistered", "deletes", 1],
  ["BadDeviceToken", "keeps", 2],
])("the error %s %s the token", async (error, _, expectedAttemptCount) => {
  relay.errorsByToken.set(recipient.id, error);
  await queuePush();
  await runDelivery();
  await queuePush();
  await runDelivery();
  expect(relay.notifications).toHaveLength(expectedAttemptCount);
});

test("a push leased by a crashed worker is sent after the lease expires", async () => {
  await queuePush();
  const pushSender = { sendPushes: () => Promise.reject(new Error("crash")) };
  await expect(deliverPushes({ ...server, pushSender }, "direct")).rejects.toThrow("crash");
  await runDelivery();
  expect(relay.notifications).toEqual([]);
  server.clock.advance(MINUTE_MS);
  await runDelivery();
  expect(listRelayedTokens()).toEqual([recipient.id]);
});

test("concurrent workers send each of 105 pushes once, within the relay's request limit", async () => {
  const expectedTokens = [];
  while (expectedTokens.length < 105)
    expectedTokens.push((await createSubscriber(server, "침대")).id);
  const post = await submitSale(recipient, { title: "침대 나눔" });
  await notifyKeywordMatches(server, post.id);
  await Promise.all([runDelivery("bulk"), runDelivery("bulk"), runDelivery("bulk")]);
  expect(listRelayedTokens().sort()).toEqual(expectedTokens.sort());
});

test("without a relay, the push is discarded and the notice stays in the inbox", async () => {
  await queuePush();
  await deliverPushes({ ...server, pushSender: undefined }, "direct");
  expect(await server.db.$count(pendingPushes)).toBe(0);
  expect(await listInbox(recipient)).toHaveLength(1);
});

test("a delayed push is sent with the rest of its three hours", async () => {
  await queuePush();
  server.clock.advance(2 * HOUR_MS);
  await deliverPushes(server, "direct");
  const [push] = server.pushSender.listPushes(recipient.id);
  expect(push.ttlSeconds).toBeCloseTo(3600, -2);
});
