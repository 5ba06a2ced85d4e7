import { blockMember } from "@/contract/blocks";
import { markChatRead, updateChat } from "@/contract/chats";
import { setPushPreference } from "@/contract/push";
import { buildDevServer } from "@/dev/server/devServer";
import { PRESENCE_TTL_MS } from "@/server/features/chat/presence";
import { PUSH_DELAY_MS, PUSH_INTERVAL_MS, queueDuePushes } from "@/server/features/chat/pushes";
import { connectMember, createSaleChat, submitMessage } from "@/test-utils/chat";
import { collectPushes } from "@/test-utils/notices";
import { setUpTestServer } from "@/test-utils/server";
import { waitUntil } from "@/test-utils/waitUntil";

const server = setUpTestServer();
let seller, buyer, chat, params;
beforeEach(async () => {
  ({ seller, buyer, chat, params } = await createSaleChat(server));
  await submitMessage(buyer, chat, { body: "비밀 주소" });
});

async function collectDuePushes() {
  server.clock.advance(PUSH_DELAY_MS);
  await server.runScheduled("queue_chat_pushes");
  return collectPushes(server, seller.id);
}

test("a push names the sender and omits the text", async () => {
  const pushes = await collectDuePushes();
  expect(pushes).toMatchObject([
    { message: `${buyer.nickname}님이 메시지를 보냈어요`, payload: { chatId: chat.id } },
  ]);
  expect(JSON.stringify(pushes)).not.toContain("비밀");
});

test("a push goes out without the scheduled job", async () => {
  await waitUntil(async () => (await server.pool.query("select from pending_pushes")).rowCount);
  expect(await collectPushes(server, seller.id)).toHaveLength(1);
});

test("a burst causes one push", async () => {
  await submitMessage(buyer, chat);
  await collectDuePushes();
  await submitMessage(buyer, chat);
  expect(await collectDuePushes()).toHaveLength(1);
});

test("a message after the push interval causes another push", async () => {
  await collectDuePushes();
  server.clock.advance(PUSH_INTERVAL_MS);
  await submitMessage(buyer, chat);
  expect(await collectDuePushes()).toHaveLength(2);
});

test("a message after a read mark causes another push", async () => {
  await collectDuePushes();
  await seller.call(markChatRead, { params, body: { number: 1 } });
  await submitMessage(buyer, chat);
  expect(await collectDuePushes()).toHaveLength(2);
});

test.each([
  ["reading the message", () => seller.call(markChatRead, { params, body: { number: 1 } })],
  ["muting the chat", () => seller.call(updateChat, { params, body: { muted: true } })],
  [
    "turning off chat pushes",
    () => seller.call(setPushPreference, { params: { id: "chat" }, body: { enabled: false } }),
  ],
  ["blocking the sender", () => seller.call(blockMember, { params: { id: buyer.id } })],
])("%s prevents the push", async (_name, runAction) => {
  await runAction();
  expect(await collectDuePushes()).toEqual([]);
});

describe("with a socket on another server", () => {
  let socketServer, socket;

  function waitForPresenceCount(expectedCount) {
    return waitUntil(async () => {
      const query = "select from chat_presences where chat_id = $1";
      return (await server.pool.query(query, [chat.id])).rowCount === expectedCount;
    });
  }

  async function enterChat(memberSocket) {
    memberSocket.setOpenChat(chat.id);
    await waitForPresenceCount(1);
  }

  beforeAll(async () => {
    const { databaseUrl, photoDirectory, clock } = server;
    socketServer = await buildDevServer(databaseUrl, { photoDirectory, clock, logLevel: "silent" });
    await socketServer.app.listen({ host: "127.0.0.1", port: 0 });
  });
  afterAll(() => socketServer.close());
  beforeEach(async () => {
    socket = await connectMember(socketServer, seller);
  });

  test("an open chat gets no push, also without a read mark", async () => {
    await enterChat(socket);
    expect(await collectDuePushes()).toEqual([]);
  });

  test("the sender's open chat does not hold the push", async () => {
    await enterChat(await connectMember(socketServer, buyer));
    expect(await collectDuePushes()).toHaveLength(1);
  });

  test.each([
    ["the member leaves the screen", () => socket.setOpenChat(null)],
    ["the socket is lost", () => socket.terminate()],
  ])("an unread message gets its push once %s", async (_name, endPresence) => {
    await enterChat(socket);
    await collectDuePushes();
    endPresence();
    await waitForPresenceCount(0);
    expect(await collectDuePushes()).toHaveLength(1);
  });

  test("an unread message gets its push once the presence has expired", async () => {
    await enterChat(socket);
    server.clock.advance(PRESENCE_TTL_MS);
    expect(await collectDuePushes()).toHaveLength(1);
  });

  test("a late read mark cancels the held push", async () => {
    await enterChat(socket);
    await collectDuePushes();
    await seller.call(markChatRead, { params, body: { number: 1 } });
    socket.terminate();
    await waitForPresenceCount(0);
    expect(await collectDuePushes()).toEqual([]);
  });

  test("a push that was queued before the chat opened is held too", async () => {
    server.clock.advance(PUSH_DELAY_MS);
    await queueDuePushes(server);
    await enterChat(socket);
    expect(await collectPushes(server, seller.id)).toEqual([]);
    server.clock.advance(PRESENCE_TTL_MS);
    expect(await collectDuePushes()).toHaveLength(1);
  });
});
