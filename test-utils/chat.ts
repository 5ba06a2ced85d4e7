import { once } from "node:events";
import { WebSocket } from "ws";

import { createChat, createMessage, getChat, listChats, listMessages } from "@/contract/chats";
import { CHAT_SOCKET_URL } from "@/contract/chatSocket";
import type { Caller } from "@/dev/server/callers";

import { submitSale } from "./community";
import { createSubscriber } from "./notices";
import { fetchAllPages } from "./paging";
import type { TestServer } from "./server";
import { waitUntil } from "./waitUntil";

export function openChat(member: Caller, post: { id: string }) {
  return member.call(createChat, { body: { post_id: post.id } });
}

/** Creates two members with push tokens, a sale, and a chat without messages. */
export async function createSaleChat(server: TestServer) {
  const seller = await createSubscriber(server);
  const buyer = await createSubscriber(server);
  const sale = await submitSale(seller);
  const chat = await openChat(buyer, sale);
  return { seller, buyer, sale, chat, params: { id: chat.id } };
}

export function submitMessage(sender: Caller, chat: { id: string }, fields = {}) {
  const body = { body: "안녕하세요", ...fields };
  return sender.call(createMessage, { params: { id: chat.id }, body });
}

export function fetchChat(member: Caller, chat: { id: string }) {
  return member.call(getChat, { params: { id: chat.id } });
}

export async function fetchChatIds(member: Caller, query = {}) {
  return (await fetchAllPages(member, listChats, { query })).map((chat) => chat.id);
}

/** Oldest first. */
export async function fetchMessages(member: Caller, chat: { id: string }) {
  return (await fetchAllPages(member, listMessages, { params: { id: chat.id } })).reverse();
}

export async function fetchMessageBodies(member: Caller, chat: { id: string }) {
  return (await fetchMessages(member, chat)).map((message) => message.body);
}

/** Opens a socket to a listening server, and sends `frame` on it. */
export async function openSocket({ app }: Pick<TestServer, "app">, frame?: string) {
  const socket = new WebSocket(app.listeningOrigin + CHAT_SOCKET_URL);
  await once(socket, "open");
  const events = [];
  socket.on("message", (data) => events.push(JSON.parse(data)));
  if (frame) socket.send(frame);
  const listEvents = (type: string) => events.filter((event) => event.type === type);
  return {
    listEvents,
    setOpenChat: (chatId) => socket.send(JSON.stringify({ open_chat_id: chatId })),
    terminate: () => socket.terminate(),
    isOpen: () => socket.readyState === WebSocket.OPEN,
    closeCode: once(socket, "close").then(([code]) => code),
    async waitForEvents(type: string, eventCount = 1) {
      await waitUntil(() => listEvents(type).length >= eventCount);
      return listEvents(type);
    },
  };
}

export async function connectMember(server: Pick<TestServer, "app">, { token }: { token: string }) {
  const socket = await openSocket(server, JSON.stringify({ token }));
  await socket.waitForEvents("ready");
  return socket;
}
