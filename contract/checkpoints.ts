import { z } from "zod";

import { endpoint } from "./endpoint";

/** A signed statement that the database existed at `time`, in epoch milliseconds. It names no one. */
export const checkpointSchema = z.object({
  time: z.int().nonnegative(),
  signature: z.string().regex(/^[0-9a-f]{64}$/),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

export const exchangeCheckpoint = endpoint({
  method: "POST",
  url: "/checkpoints",
  summary: "Trade my last checkpoint for the latest; one that a restore has lost ends all sessions",
  access: "anyone",
  body: z.object({ checkpoint: checkpointSchema.nullable() }),
  reply: z.object({ checkpoint: checkpointSchema.nullable() }),
});
