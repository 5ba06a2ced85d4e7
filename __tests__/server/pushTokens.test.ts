import { endSession } from "@/contract/account";
import { setPushToken } from "@/contract/push";
import { submitSale } from "@/test-utils/community";
import { collectPushes, createSubscriber } from "@/test-utils/notices";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let author;
let subscriber;
beforeEach(async () => {
  author = await server.newMember();
  subscriber = await createSubscriber(server, "침대");
});

function registerToken(member, token) {
  return member.call(setPushToken, { body: { token, platform: "android" } });
}

test("a token moves to the member who registers it last", async () => {
  const token = subscriber.id;
  await registerToken(await createSubscriber(server, "책상"), token);
  await submitSale(author, { title: "침대 팝니다" });
  await submitSale(author, { title: "책상 팝니다" });
  expect(await collectPushes(server, token)).toMatchObject([{ message: "책상 팝니다" }]);
});

test("concurrent registrations of one token both succeed", async () => {
  const requests = [author, subscriber].map((member) =>
    getResultCode(registerToken(member, "shared")),
  );
  expect(await Promise.all(requests)).toEqual(["ok", "ok"]);
});

test("a new token replaces the session's previous token", async () => {
  await registerToken(subscriber, "rotated");
  await submitSale(author, { title: "침대 팝니다" });
  expect(await collectPushes(server, subscriber.id)).toEqual([]);
  expect(await collectPushes(server, "rotated")).toHaveLength(1);
});

test("each signed-in device receives the push", async () => {
  await registerToken(await server.newMember({ email: subscriber.email }), "tablet");
  await submitSale(author, { title: "침대 팝니다" });
  expect(await collectPushes(server, subscriber.id)).toHaveLength(1);
  expect(await collectPushes(server, "tablet")).toHaveLength(1);
});

test("signing out stops pushes to the device", async () => {
  await subscriber.call(endSession);
  await submitSale(author, { title: "침대 팝니다" });
  expect(await collectPushes(server, subscriber.id)).toEqual([]);
});

test("a token with URL path characters is invalid", async () => {
  expect(await getResultCode(registerToken(subscriber, "ab/cd"))).toBe("invalid_input");
});
