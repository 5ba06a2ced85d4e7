import websocket, { type WebSocket } from "@fastify/websocket";
import { randomUUID } from "node:crypto";
import type { z } from "zod";

import {
  authenticationFrame,
  CHAT_SOCKET_URL,
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
  presenceFrame,
} from "@/contract/chatSocket";
import type { Context } from "@/server/context";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";
import { createTopicListener } from "@/server/infrastructure/database/topicListener";
import { NON_API_ROUTE_OPTIONS } from "@/server/infrastructure/http/openApi";
import { createMemberFinder } from "@/server/infrastructure/identity/sessions";
import { sessions } from "@/server/infrastructure/identity/tables";

import { forwardEvents } from "./forwarding";
import { createPresenceWriter } from "./presence";
import { createPushScheduler } from "./pushes";
import {
  type Connection,
  createSocketRegistry,
  sendEvent,
  type SocketRegistry,
} from "./socketRegistry";

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_FRAME_BYTES = 1024;
/** A phone sends its token at once, so the oldest socket is dropped beyond this count. */
export const MAX_UNAUTHENTICATED_SOCKETS = 256;
export const MAX_FRAMES_PER_HEARTBEAT = 100;

function parseFrame<Frame>(schema: z.ZodType<Frame>, text: string): Frame | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Keeps `socket` in `pendingSockets` until its first frame, and bounds their count and age. */
function limitUntilFirstFrame(socket: WebSocket, pendingSockets: Set<WebSocket>): void {
  const [oldestSocket] = pendingSockets;
  if (oldestSocket && pendingSockets.size >= MAX_UNAUTHENTICATED_SOCKETS) {
    pendingSockets.delete(oldestSocket);
    oldestSocket.terminate();
  }
  pendingSockets.add(socket);
  const timer = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS).unref();
  const releaseSocket = (): void => {
    clearTimeout(timer);
    pendingSockets.delete(socket);
  };
  socket.once("message", releaseSocket).once("close", releaseSocket);
}

/** Covers a session that expired, or whose `SESSION_ENDED` event this process missed. */
async function closeEndedSessions(db: Database, registry: SocketRegistry): Promise<void> {
  const connections = registry.listConnections();
  if (connections.length === 0) return;
  const sessionIds = connections.map(({ sessionId }) => sessionId);
  const rows = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(isAnyOf(sessions.id, sessionIds));
  const activeIds = new Set(rows.map(({ id }) => id));
  for (const { socket, sessionId } of connections) {
    if (!activeIds.has(sessionId)) socket.close(CLOSE_CODES.unauthorized);
  }
}

/** A ping detects a dead client. A client cannot observe pings, so it gets an event as well. */
function startHeartbeat(
  { app, db }: Context,
  registry: SocketRegistry,
  renewPresence: (connection: Connection) => void,
): void {
  const socketsAwaitingPong = new WeakSet<WebSocket>();

  function checkSocket(socket: WebSocket): void {
    if (socketsAwaitingPong.has(socket)) return socket.terminate();
    socketsAwaitingPong.add(socket);
    socket.once("pong", () => socketsAwaitingPong.delete(socket));
    socket.ping();
    sendEvent(socket, { type: "heartbeat" });
  }

  const timer = setInterval(() => {
    for (const connection of registry.listConnections()) {
      checkSocket(connection.socket);
      connection.frameCount = 0;
      if (connection.openChatId) renewPresence(connection);
    }
    closeEndedSessions(db, registry).catch((error) =>
      app.log.error({ err: error }, "socket session check failed"),
    );
  }, HEARTBEAT_INTERVAL_MS).unref();
  app.addHook("onClose", async () => clearInterval(timer));
}

/** The socket carries events to a client, and its open chat back. All other writes are HTTP requests. */
export async function registerChatSocket(context: Context): Promise<void> {
  const { app, db, pool, clock } = context;
  const findMember = createMemberFinder(db, clock);
  const registry = createSocketRegistry();
  const listener = createTopicListener(pool, app.log, async () => {
    await closeEndedSessions(db, registry);
    for (const { socket } of registry.listConnections()) sendEvent(socket, { type: "ready" });
  });
  forwardEvents(db, listener, registry);
  // Leaving a chat releases the push that was held for its unread messages.
  const savePresence = createPresenceWriter(context, createPushScheduler(context));
  startHeartbeat(context, registry, savePresence);

  function setOpenChat(connection: Connection, chatId: string | null): void {
    if (connection.openChatId === chatId) return;
    connection.openChatId = chatId;
    savePresence(connection);
  }

  function handlePresenceFrame(connection: Connection, text: string): void {
    const frame = parseFrame(presenceFrame, text);
    connection.frameCount += 1;
    if (!frame || connection.frameCount > MAX_FRAMES_PER_HEARTBEAT) connection.socket.terminate();
    else setOpenChat(connection, frame.open_chat_id);
  }

  async function authenticateSocket(socket: WebSocket, frame: string): Promise<void> {
    const refuseFrame = (): void => socket.terminate();
    socket.on("message", refuseFrame);
    const token = parseFrame(authenticationFrame, frame)?.token;
    const member = token && (await findMember(token));
    if (!member) return socket.close(CLOSE_CODES.unauthorized);
    if (socket.readyState !== socket.OPEN) return;
    const connection: Connection = {
      id: randomUUID(),
      socket,
      userId: member.id,
      sessionId: member.session_id,
      openChatId: null,
      frameCount: 0,
    };
    registry.addConnection(connection);
    socket
      .off("message", refuseFrame)
      .on("message", (data) => handlePresenceFrame(connection, String(data)))
      .on("close", () => setOpenChat(connection, null));
    if (listener.isListening()) sendEvent(socket, { type: "ready" });
    else listener.start();
  }

  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // The default handler would log each invalid frame of a client as a server error.
    errorHandler: (_error, socket) => socket.terminate(),
    // The default closing handshake waits 30 seconds for a phone that has lost its network.
    async preClose() {
      for (const socket of app.websocketServer.clients) socket.terminate();
      await listener.stop();
    },
  });

  const unauthenticatedSockets = new Set<WebSocket>();
  app.get(CHAT_SOCKET_URL, { ...NON_API_ROUTE_OPTIONS, websocket: true }, (socket) => {
    limitUntilFirstFrame(socket, unauthenticatedSockets);
    socket.once("message", (frame) => {
      authenticateSocket(socket, String(frame)).catch((error) => {
        app.log.error({ err: error }, "socket authentication failed");
        socket.terminate();
      });
    });
  });
}
