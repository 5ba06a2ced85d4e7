import { deleteAccount } from "@/contract/account";
import { blockMember, unblockMember } from "@/contract/blocks";
import { countUnreadMessages, leaveChat, markChatRead } from "@/contract/chats";
import { suspendMember } from "@/contract/moderation";
import { deletePost } from "@/contract/posts";
import {
  createSaleChat,
  fetchChat,
  fetchChatIds,
  fetchMessageBodies,
  openChat,
  submitMessage,
} from "@/test-utils/chat";
import { submitAnnouncement, submitPost, submitSale } from "@/test-utils/community";
import { findTablesContaining } from "@/test-utils/deletion";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let seller, buyer, sale, chat, params;
beforeEach(async () => ({ seller, buyer, sale, chat, params } = await createSaleChat(server)));

describe("opening a chat", () => {
  test("returns the same chat on a repeat", async () => {
    expect((await openChat(buyer, sale)).id).toBe(chat.id);
  });

  test("returns one chat for concurrent requests", async () => {
    const member = await server.newMember();
    const chats = await Promise.all([1, 2, 3].map(() => openChat(member, sale)));
    expect(new Set(chats.map(({ id }) => id)).size).toBe(1);
  });

  test("is refused on one's own post", async () => {
    expect(await getResultCode(openChat(seller, sale))).toBe("forbidden");
  });

  test("is refused on a question", async () => {
    expect(await getResultCode(openChat(buyer, await submitPost(seller)))).toBe("invalid_input");
  });

  test("is refused on an announcement", async () => {
    const announcement = await submitAnnouncement(await server.newMember({ moderator: true }));
    expect(await getResultCode(openChat(buyer, announcement))).toBe("forbidden");
  });

  test("has a quota of 20 new chats an hour, which repeats do not use", async () => {
    for (let index = 0; index < 19; index++) await openChat(buyer, await submitSale(seller));
    expect(await getResultCode(openChat(buyer, await submitSale(seller)))).toBe("rate_limited");
    expect(await getResultCode(openChat(buyer, sale))).toBe("ok");
  });
});

describe("the chat list", () => {
  test("shows a chat to the author only after the first message", async () => {
    expect(await fetchChatIds(seller)).toEqual([]);
    await submitMessage(buyer, chat);
    expect(await fetchChatIds(seller)).toEqual([chat.id]);
  });

  test("is ordered by the last message", async () => {
    const newerChat = await openChat(buyer, await submitSale(seller));
    await submitMessage(buyer, newerChat);
    await submitMessage(buyer, chat);
    expect(await fetchChatIds(seller)).toEqual([chat.id, newerChat.id]);
  });

  test("can be filtered by post", async () => {
    await openChat(buyer, await submitSale(seller));
    expect(await fetchChatIds(buyer, { post_id: sale.id })).toEqual([chat.id]);
  });

  test("keeps a chat whose post is deleted", async () => {
    await seller.call(deletePost, { params: { id: sale.id } });
    expect(await fetchChat(buyer, chat)).toMatchObject({ post_title: null, can_send: true });
  });
});

describe("read marks", () => {
  beforeEach(async () => {
    for (const sender of [buyer, seller, buyer, buyer]) await submitMessage(sender, chat);
  });

  test("only the peer's messages after the mark are unread", async () => {
    await seller.call(markChatRead, { params, body: { number: 1 } });
    expect((await fetchChat(seller, chat)).unread_count).toBe(2);
    expect(await seller.call(countUnreadMessages)).toEqual({ count: 2 });
  });

  test("a mark never moves back", async () => {
    for (const number of [3, 1]) await seller.call(markChatRead, { params, body: { number } });
    expect((await fetchChat(buyer, chat)).peer_read_number).toBe(3);
  });

  test("a mark does not cover future messages", async () => {
    await seller.call(markChatRead, { params, body: { number: 99 } });
    await submitMessage(buyer, chat);
    expect((await fetchChat(seller, chat)).unread_count).toBe(1);
  });
});

describe("leaving", () => {
  beforeEach(async () => {
    await submitMessage(seller, chat, { body: `이전 ${chat.id}` });
    await buyer.call(leaveChat, { params });
  });

  test("unlists the chat for that member only", async () => {
    expect(await fetchChatIds(buyer)).toEqual([]);
    expect(await fetchChatIds(seller)).toEqual([chat.id]);
  });

  test("a new message lists the chat again, without its history", async () => {
    await submitMessage(seller, chat, { body: "이후" });
    expect(await fetchChatIds(buyer)).toEqual([chat.id]);
    expect(await fetchMessageBodies(buyer, chat)).toEqual(["이후"]);
  });

  test("by both members deletes the messages", async () => {
    await seller.call(leaveChat, { params });
    expect(await findTablesContaining(server, `이전 ${chat.id}`)).toEqual([]);
  });
});

describe("a block", () => {
  beforeEach(async () => {
    await submitMessage(buyer, chat);
    await seller.call(blockMember, { params: { id: buyer.id } });
  });

  test("stops messages in both directions", async () => {
    expect(await getResultCode(submitMessage(buyer, chat))).toBe("chat_closed");
    expect(await getResultCode(submitMessage(seller, chat))).toBe("not_found");
  });

  test("stops new chats", async () => {
    expect(await getResultCode(openChat(buyer, await submitSale(seller)))).toBe("chat_closed");
  });

  test("hides the chat and its unread count from the blocker", async () => {
    expect(await fetchChatIds(seller)).toEqual([]);
    expect(await seller.call(countUnreadMessages)).toEqual({ count: 0 });
  });

  test("keeps the chat hidden after the blocked account is deleted", async () => {
    await buyer.call(deleteAccount);
    expect(await fetchChatIds(seller)).toEqual([]);
    expect(await seller.call(countUnreadMessages)).toEqual({ count: 0 });
  });

  test("is undone by unblocking", async () => {
    await seller.call(unblockMember, { params: { id: buyer.id } });
    expect(await fetchChat(seller, chat)).toMatchObject({ can_send: true, unread_count: 1 });
  });
});

test("a suspension closes the chat for the peer too", async () => {
  const moderator = await server.newMember({ moderator: true });
  await moderator.call(suspendMember, { params: { id: seller.id } });
  expect(await getResultCode(submitMessage(buyer, chat))).toBe("chat_closed");
});
