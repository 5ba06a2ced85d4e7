import { z } from "zod";

import type { Message } from "./chats";
import { idField } from "./fields";

export const CHAT_SOCKET_URL = "/chats/socket";
export const HEARTBEAT_INTERVAL_MS = 25_000;

/** A client must not reconnect automatically after these close codes. */
export const CLOSE_CODES = { unauthorized: 4401, tooManySockets: 4429 };

/** The first frame of a client on each connection. */
export const authenticationFrame = z.object({ token: z.string() });

/** Any later frame, allowed after `ready`: the chat on screen. A malformed id counts as none. */
export const presenceFrame = z.object({ open_chat_id: idField.nullable().catch(null) });

/** A frame from the server. A client ignores a `type` that it does not know. */
export type ChatEvent =
  /** Events are delivered from now on. Earlier ones may have been missed, so the client refetches. */
  | { type: "ready" }
  | { type: "heartbeat" }
  | { type: "message"; message: Message }
  | { type: "read"; chat_id: string; reader_id: string; number: number }
  | { type: "chat_changed" | "messages_erased"; chat_id: string }
  | { type: "post_changed"; post_id: string };
