import { z } from "zod";

export const SESSION_ENDED = {
  name: "session_ended",
  /** Without `sessionId`, every session of `userId` has ended. */
  payload: z.object({ userId: z.string(), sessionId: z.string().optional() }),
};

export const SUSPENSION_CHANGED = {
  name: "suspension_changed",
  payload: z.object({ userId: z.string() }),
};
