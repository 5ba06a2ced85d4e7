import { z } from "zod";

import type { Job } from "@/server/infrastructure/jobs/queue";

/** Notifies the members whose keywords match `postId`. Enqueued in the post's transaction. */
export const matchKeywordsJob: Job<{ postId: string }> = {
  name: "match_keywords",
  payload: z.object({ postId: z.string() }),
};
