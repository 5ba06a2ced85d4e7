import websocket, { type WebSocket } from "@fastify/websocket";

import {
  authenticationFrame,
  CHAT_SOCKET_URL,
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
} from "@/contract/chatSocket";
import type { Context } from "@/server/context";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";
import { createTopicListener } from "@/server/infrastructure/database/topicListener";
import { NON_API_ROUTE_OPTIONS } from "@/server/infrastructure/http/openApi";
import { createMemberFinder } from "@/server/infrastructure/identity/sessions";
import { sessions } from "@/server/infrastructure/identity/tables";

import { forwardEvents } from "./forwarding";
import { createSocketRegistry, sendEvent, type SocketRegistry } from "./socketRegistry";

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_FRAME_BYTES = 1024;
/** A phone sends its token at once, so the oldest socket is dropped beyond this count. */
export const MAX_UNAUTHENTICATED_SOCKETS = 256;

function parseToken(frame: string): string | undefined {
  try {
    return authenticationFrame.parse(JSON.parse(frame)).token;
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
function startHeartbeat({ app, db }: Context, registry: SocketRegistry): void {
  const socketsAwaitingPong = new WeakSet<WebSocket>();

  function checkSocket(socket: WebSocket): void {
    if (socketsAwaitingPong.has(socket)) return socket.terminate();
    socketsAwaitingPong.add(socket);
    socket.once("pong", () => socketsAwaitingPong.delete(socket));
    socket.ping();
    sendEvent(socket, { type: "heartbeat" });
  }

  const timer = setInterval(() => {
    for (const { socket } of registry.listConnections()) checkSocket(socket);
    closeEndedSessions(db, registry).catch((error) =>
      app.log.error({ err: error }, "socket session check failed"),
    );
  }, HEARTBEAT_INTERVAL_MS).unref();
  app.addHook("onClose", async () => clearInterval(timer));
}

/** The socket only carries events to clients. All writes are HTTP requests. */
export async function registerChatSocket(context: Context): Promise<void> {
  const { app, db, pool, clock } = context;
  const findMember = createMemberFinder(db, clock);
  const registry = createSocketRegistry();
  const listener = createTopicListener(pool, app.log, async () => {
    await closeEndedSessions(db, registry);
    for (const { socket } of registry.listConnections()) sendEvent(socket, { type: "ready" });
  });
  forwardEvents(db, listener, registry);
  startHeartbeat(context, registry);

  async function authenticateSocket(socket: WebSocket, frame: string): Promise<void> {
    const token = parseToken(frame);
    const member = token && (await findMember(token));
    if (!member) return socket.close(CLOSE_CODES.unauthorized);
    if (socket.readyState !== socket.OPEN) return;
    registry.addConnection({ socket, userId: member.id, sessionId: member.session_id });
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
      socket.once("message", () => socket.terminate());
      authenticateSocket(socket, String(frame)).catch((error) => {
        app.log.error({ err: error }, "socket authentication failed");
        socket.terminate();
      });
    });
  });
}
