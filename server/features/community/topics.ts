import { z } from "zod";

/** The author edited or deleted a post, or changed its status. */
export const POST_CHANGED = { name: "post_changed", payload: z.object({ postId: z.string() }) };
