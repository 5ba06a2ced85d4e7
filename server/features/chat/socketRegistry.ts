import type { WebSocket } from "@fastify/websocket";

import { type ChatEvent, CLOSE_CODES } from "@/contract/chatSocket";

export const MAX_SOCKETS_PER_MEMBER = 10;
/** A client that falls further behind is disconnected, and refetches when it reconnects. */
const MAX_BUFFERED_BYTES = 256 * 1024;

export interface Connection {
  id: string;
  socket: WebSocket;
  userId: string;
  sessionId: string;
  openChatId: string | null;
  /** Frames received since the last heartbeat. */
  frameCount: number;
}

/** The authenticated sockets of this process. */
export interface SocketRegistry {
  addConnection(connection: Connection): void;
  /** Returns the connections of `userId`, or all of them. */
  listConnections(userId?: string): Connection[];
  sendToMembers(userIds: string[], event: ChatEvent): void;
}

export function sendEvent(socket: WebSocket, event: ChatEvent): void {
  if (socket.readyState !== socket.OPEN) return;
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(event));
}

export function createSocketRegistry(): SocketRegistry {
  const connectionsByUserId = new Map<string, Connection[]>();

  function listConnections(userId?: string): Connection[] {
    if (userId === undefined) return [...connectionsByUserId.values()].flat();
    return connectionsByUserId.get(userId) ?? [];
  }

  function removeConnection(connection: Connection): void {
    const { userId } = connection;
    const remaining = listConnections(userId).filter((other) => other !== connection);
    if (remaining.length > 0) connectionsByUserId.set(userId, remaining);
    else connectionsByUserId.delete(userId);
  }

  return {
    listConnections,
    addConnection(connection) {
      const connections = [...listConnections(connection.userId), connection];
      if (connections.length > MAX_SOCKETS_PER_MEMBER)
        connections.shift()?.socket.close(CLOSE_CODES.tooManySockets);
      connectionsByUserId.set(connection.userId, connections);
      connection.socket.on("close", () => removeConnection(connection));
    },
    sendToMembers(userIds, event) {
      for (const userId of userIds) {
        for (const { socket } of listConnections(userId)) sendEvent(socket, event);
      }
    },
  };
}
