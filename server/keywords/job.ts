import { z } from "zod";

import type { Job } from "@/server/jobs/queue";

/** Tells the members whose keywords stand in a post. Queued once, in the new post's transaction. */
export const matchKeywordsJob: Job<{ postId: string }> = {
  name: "match_keywords",
  payload: z.object({ postId: z.string() }),
};
