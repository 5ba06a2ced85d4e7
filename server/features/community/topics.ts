import { z } from "zod";

/** A post's text, board-specific fields or status changed. Its counts are not covered. */
export const POST_CHANGED = { name: "post_changed", payload: z.object({ postId: z.string() }) };
