import ReconnectingWebSocket from "partysocket/ws";

import {
  CHAT_SOCKET_URL,
  type ChatEvent,
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
} from "@/contract/chatSocket";

const IDLE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 10_000;
const CONNECT_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 1000;

export interface ChatSocket {
  /** Opens a new connection, and keeps reconnecting until `disconnect` is called. */
  connect(): void;
  disconnect(): void;
  /** Tells the server which chat is on screen, now and on each later connection. */
  setOpenChat(chatId: string | null): void;
}

export function createChatSocket(
  apiUrl: string,
  token: string,
  onEvent: (event: ChatEvent) => void,
): ChatSocket {
  const url = apiUrl.replace(/^http/, "ws").replace(/\/$/, "") + CHAT_SOCKET_URL;
  const socket = new ReconnectingWebSocket(url, undefined, {
    startClosed: true,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    // The jitter spreads the phones' retries after a server restart.
    minReconnectionDelay: MIN_RECONNECT_DELAY_MS * (1 + Math.random()),
    shouldReconnectOnClose: ({ code }) => !Object.values(CLOSE_CODES).includes(code),
  });
  // The default, "blob", makes React Native register a native blob handler for each connection.
  socket.binaryType = "arraybuffer";
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let isReady = false;
  let openChatId: string | null = null;

  function sendPresence(): void {
    // A closed socket would queue the frame, and send it before the next connection's token.
    if (isReady && socket.readyState === socket.OPEN)
      socket.send(JSON.stringify({ open_chat_id: openChatId }));
  }

  /** A connection that lost its network emits no `close` event. */
  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => socket.reconnect(), IDLE_TIMEOUT_MS);
  }

  socket.addEventListener("open", () => {
    isReady = false;
    restartIdleTimer();
    socket.send(JSON.stringify({ token }));
  });
  socket.addEventListener("message", ({ data }) => {
    restartIdleTimer();
    const event: ChatEvent = JSON.parse(data);
    if (event.type === "ready") {
      isReady = true;
      if (openChatId) sendPresence();
    }
    onEvent(event);
  });
  socket.addEventListener("close", () => clearTimeout(idleTimer));

  return {
    connect: () => socket.reconnect(),
    disconnect: () => socket.close(),
    setOpenChat(chatId) {
      openChatId = chatId;
      sendPresence();
    },
  };
}
