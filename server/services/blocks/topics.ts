import { z } from "zod";

export const BLOCK_CHANGED = {
  name: "block_changed",
  payload: z.object({ blockerId: z.string(), blockedId: z.string() }),
};
