import { randomUUID } from "node:crypto";

import { openChat, submitMessage } from "@/test-utils/chat";
import { submitSale } from "@/test-utils/community";

import { type Actors, MEMBERS, PRIVATE, PUBLISHERS, type RouteCase } from "./routeCase";

async function createChatParams({ server, owner }: Actors) {
  const chat = await openChat(owner, await submitSale(await server.newMember()));
  await submitMessage(owner, chat);
  return { id: chat.id };
}

/** Returns a `createRequest` that adds the path parameters of a new chat to `createFields()`. */
function addChatParams(createFields = () => ({})) {
  return async (actors: Actors) => ({ params: await createChatParams(actors), ...createFields() });
}

export const CHAT_CASES: RouteCase[] = [
  [
    "POST /chats",
    PUBLISHERS,
    async ({ server }) => ({ body: { post_id: (await submitSale(await server.newMember())).id } }),
  ],
  ["GET /chats", MEMBERS, () => ({ query: { cursor: "99", post_id: randomUUID() } })],
  ["GET /chats/unread", MEMBERS],
  ["GET /chats/:id", PRIVATE, addChatParams()],
  ["PATCH /chats/:id", PRIVATE, addChatParams(() => ({ body: { muted: true } }))],
  ["DELETE /chats/:id", PRIVATE, addChatParams()],
  ["PUT /chats/:id/read", PRIVATE, addChatParams(() => ({ body: { number: 1 } }))],
  ["GET /chats/:id/messages", PRIVATE, addChatParams(() => ({ query: { cursor: "99" } }))],
  [
    "POST /chats/:id/messages",
    { ...PRIVATE, suspended: "suspended" },
    addChatParams(() => ({ body: { id: randomUUID(), body: "안녕하세요", photo_urls: [] } })),
  ],
];
