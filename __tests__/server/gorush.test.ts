import appConfig from "@/app.config";
import { createGorushSender } from "@/server/infrastructure/pushRelay/gorush";
import { startMockGorush } from "@/test-utils/gorush";

const CONTENT = {
  collapseId: "n1",
  title: "냉장고",
  message: "새 글",
  payload: { postId: "p1" },
  ttlSeconds: 600,
};
const IOS_PUSH = { ...CONTENT, id: 1, platform: "ios", token: "ab12cd34" };
const ANDROID_PUSH = { ...CONTENT, id: 2, platform: "android", token: "xy:z9" };

let relay;
let sender;
beforeEach(async () => {
  relay = await startMockGorush();
  sender = createGorushSender(`${relay.url}/`);
});
afterEach(() => relay.close());

const listNotifications = () => relay.notifications.toSorted((a, b) => a.platform - b.platform);

test("the payload is nested under `data.body` on both platforms", async () => {
  await sender.sendPushes([IOS_PUSH, ANDROID_PUSH]);
  const expected = { data: { body: { postId: "p1" } } };
  expect(listNotifications()).toMatchObject([
    { ...expected, platform: 1, tokens: ["ab12cd34"] },
    { ...expected, platform: 2, tokens: ["xy:z9"] },
  ]);
});

test("the text is sent outside `message`, which Gorush logs", async () => {
  await sender.sendPushes([IOS_PUSH, ANDROID_PUSH]);
  const [ios, android] = listNotifications();
  const expected = { title: "냉장고", body: "새 글" };
  expect([ios.alert, android.notification]).toEqual([expected, expected]);
  expect([ios.message, android.message]).toEqual([undefined, undefined]);
});

test("`topic` is the bundle id on iOS and absent on Android", async () => {
  await sender.sendPushes([IOS_PUSH, ANDROID_PUSH]);
  const topics = listNotifications().map(({ topic }) => topic);
  expect(topics).toEqual([appConfig.ios.bundleIdentifier, undefined]);
});

test.each([
  ["Unregistered", "unregistered", IOS_PUSH],
  ["ExpiredToken", "unregistered", IOS_PUSH],
  ["Requested entity was not found.", "unregistered", ANDROID_PUSH],
  ["NotRegistered", "unregistered", ANDROID_PUSH],
  ["BadDeviceToken", "permanent", IOS_PUSH],
  ["ExpiredProviderToken", "transient", IOS_PUSH],
])("the error %j is classified as %s", async (error, kind, push) => {
  relay.errorsByToken.set(push.token, error);
  expect(await sender.sendPushes([IOS_PUSH, ANDROID_PUSH])).toEqual([
    { push, kind, reason: error },
  ]);
});

test("the token is redacted from the failure reason", async () => {
  relay.errorsByToken.set(IOS_PUSH.token, 'Post "/3/device/ab12cd34": EOF');
  expect(await sender.sendPushes([IOS_PUSH])).toMatchObject([
    { reason: 'Post "/3/device/[token]": EOF' },
  ]);
});

test("a timeout is a transient failure", async () => {
  relay.mode = "unresponsive";
  const failures = await createGorushSender(relay.url, 50).sendPushes([IOS_PUSH]);
  expect(failures).toMatchObject([{ kind: "transient" }]);
});

test("a push that the relay skips because its platform is disabled is a failure", async () => {
  relay.disabledPlatforms = [1];
  expect(await sender.sendPushes([IOS_PUSH, ANDROID_PUSH])).toEqual([
    { push: IOS_PUSH, kind: "transient", reason: expect.stringContaining("ios.enabled") },
  ]);
});

test("the expiry is a Unix time on iOS and a duration on Android", async () => {
  await sender.sendPushes([IOS_PUSH, ANDROID_PUSH]);
  const [ios, android] = listNotifications();
  expect(ios.expiration).toBeCloseTo(Date.now() / 1000 + 600, -2);
  expect(android.android.ttl).toBe("600s");
});

test("an Android push has its tag in `data` and its priority in `android`", async () => {
  await sender.sendPushes([ANDROID_PUSH]);
  expect(relay.notifications).toMatchObject([
    { data: { tag: "n1" }, android: { priority: "high" } },
  ]);
});
