import appConfig from "@/app.config";
import { createGorushSender } from "@/server/infrastructure/pushRelay/gorush";
import { startMockGorush } from "@/test-utils/gorush";

const CONTENT = { collapseId: "n1", title: "냉장고", message: "새 글", payload: { postId: "p1" } };
const IOS_PUSH = { ...CONTENT, id: 1, platform: "ios", token: "ab12cd34" };
const ANDROID_PUSH = { ...CONTENT, id: 2, platform: "android", token: "xy:z9" };

let relay;
let sender;
beforeEach(async () => {
  relay = await startMockGorush();
  sender = createGorushSender(`${relay.url}/`);
});
afterEach(() => relay.close());

test("the payload is nested under `data.body` on both platforms", async () => {
  await sender.sendPushes([IOS_PUSH, ANDROID_PUSH]);
  const expected = { title: "냉장고", message: "새 글", data: { body: { postId: "p1" } } };
  expect(relay.notifications).toMatchObject([
    { ...expected, platform: 1, tokens: ["ab12cd34"] },
    { ...expected, platform: 2, tokens: ["xy:z9"] },
  ]);
});

test("`topic` is the bundle id on iOS and absent on Android", async () => {
  await sender.sendPushes([IOS_PUSH, ANDROID_PUSH]);
  const topics = relay.notifications.map(({ topic }) => topic);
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
