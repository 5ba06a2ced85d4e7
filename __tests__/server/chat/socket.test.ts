import { deleteAccount, endSession } from "@/contract/account";
import { blockMember } from "@/contract/blocks";
import { markChatRead } from "@/contract/chats";
import { CLOSE_CODES } from "@/contract/chatSocket";
import { suspendMember } from "@/contract/moderation";
import { updatePost } from "@/contract/posts";
import { buildDevServer } from "@/dev/server/devServer";
import {
  MAX_FRAMES_PER_HEARTBEAT,
  MAX_UNAUTHENTICATED_SOCKETS,
} from "@/server/features/chat/socket";
import { MAX_SOCKETS_PER_MEMBER } from "@/server/features/chat/socketRegistry";
import { connectMember, createSaleChat, openSocket, submitMessage } from "@/test-utils/chat";
import { submitAction } from "@/test-utils/moderation";
import { setUpTestServer } from "@/test-utils/server";
import { startTcpProxy } from "@/test-utils/tcpProxy";

// Requests go to `server` and sockets to `socketServer`, so every event passes through PostgreSQL.
const server = setUpTestServer();

describe("a socket on another server", () => {
  let databaseProxy, socketServer, seller, buyer, sale, chat, params, buyerSocket;

  beforeAll(async () => {
    databaseProxy = await startTcpProxy(server.databaseUrl);
    const { photoDirectory } = server;
    socketServer = await buildDevServer(databaseProxy.url, { photoDirectory, logLevel: "silent" });
    await socketServer.app.listen({ host: "127.0.0.1", port: 0 });
  });
  afterAll(async () => {
    await socketServer.close();
    await databaseProxy.close();
  });
  beforeEach(async () => {
    ({ seller, buyer, sale, chat, params } = await createSaleChat(server));
    buyerSocket = await connectMember(socketServer, buyer);
  });

  test.each([
    ["a short message", "안녕하세요"],
    ["a message over the NOTIFY limit", "👍🏽".repeat(1000)],
  ])("receives %s", async (_name, body) => {
    const message = await submitMessage(seller, chat, { body });
    expect(await buyerSocket.waitForEvents("message")).toEqual([{ type: "message", message }]);
  });

  test("receives no message of another chat", async () => {
    const other = await createSaleChat(server);
    await submitMessage(other.buyer, other.chat);
    const message = await submitMessage(seller, chat);
    expect(await buyerSocket.waitForEvents("message")).toMatchObject([{ message }]);
  });

  test("receives the peer's read mark", async () => {
    await submitMessage(buyer, chat);
    await seller.call(markChatRead, { params, body: { number: 1 } });
    expect(await buyerSocket.waitForEvents("read")).toMatchObject([
      { reader_id: seller.id, number: 1 },
    ]);
  });

  test("learns that the post is sold", async () => {
    await seller.call(updatePost, { params: { id: sale.id }, body: { trade_status: "sold" } });
    expect(await buyerSocket.waitForEvents("post_changed")).toMatchObject([{ post_id: sale.id }]);
  });

  test("learns that the post is hidden, and then restored", async () => {
    const moderator = await server.newMember({ moderator: true });
    for (const action of ["hide", "restore"])
      await submitAction(moderator, action, { target_type: "post", target_id: sale.id });
    expect(await buyerSocket.waitForEvents("post_changed", 2)).toHaveLength(2);
  });

  test("learns that the post is closed by its author's account deletion", async () => {
    await seller.call(deleteAccount);
    expect(await buyerSocket.waitForEvents("post_changed")).toMatchObject([{ post_id: sale.id }]);
  });

  test("learns of a block", async () => {
    await seller.call(blockMember, { params: { id: buyer.id } });
    expect(await buyerSocket.waitForEvents("chat_changed")).toMatchObject([{ chat_id: chat.id }]);
  });

  test("learns of the peer's suspension", async () => {
    const moderator = await server.newMember({ moderator: true });
    await moderator.call(suspendMember, { params: { id: seller.id } });
    expect(await buyerSocket.waitForEvents("chat_changed")).toMatchObject([{ chat_id: chat.id }]);
  });

  test.each([
    ["sign-out", endSession],
    ["account deletion", deleteAccount],
  ])("is closed by %s", async (_name, endpoint) => {
    await buyer.call(endpoint);
    expect(await buyerSocket.closeCode).toBe(CLOSE_CODES.unauthorized);
  });

  test("stays open when another session of its member ends", async () => {
    await (await server.newMember({ email: buyer.email })).call(endSession);
    await submitMessage(seller, chat);
    expect(await buyerSocket.waitForEvents("message")).toHaveLength(1);
  });

  test.each(['{"token":"unknown"}', "{}", "not JSON"])(
    "is closed after the frame %s",
    async (frame) => {
      const socket = await openSocket(socketServer, frame);
      expect(await socket.closeCode).toBe(CLOSE_CODES.unauthorized);
    },
  );

  test("is dropped after too many frames", async () => {
    for (let index = 0; index <= MAX_FRAMES_PER_HEARTBEAT; index++)
      buyerSocket.setOpenChat(chat.id);
    await buyerSocket.closeCode;
    expect(buyerSocket.isOpen()).toBe(false);
  });

  test("is closed when its member opens too many newer ones", async () => {
    for (let index = 0; index < MAX_SOCKETS_PER_MEMBER; index++)
      await connectMember(socketServer, buyer);
    expect(await buyerSocket.closeCode).toBe(CLOSE_CODES.tooManySockets);
  });

  test("is dropped if it has sent no token when too many newer ones have none", async () => {
    const oldestSocket = await openSocket(socketServer);
    for (let index = 0; index < MAX_UNAUTHENTICATED_SOCKETS; index++)
      await openSocket(socketServer);
    await connectMember(socketServer, seller);
    expect(oldestSocket.isOpen()).toBe(false);
  });

  test("gets `ready` again after a database outage, and then messages", async () => {
    databaseProxy.refuseConnections();
    await submitMessage(seller, chat);
    databaseProxy.restoreTraffic();
    await buyerSocket.waitForEvents("ready", 2);
    const message = await submitMessage(seller, chat);
    expect(await buyerSocket.waitForEvents("message")).toMatchObject([{ message }]);
  });

  test("is closed by a sign-out during a database outage", async () => {
    databaseProxy.refuseConnections();
    await buyer.call(endSession);
    databaseProxy.restoreTraffic();
    expect(await buyerSocket.closeCode).toBe(CLOSE_CODES.unauthorized);
  });
});
