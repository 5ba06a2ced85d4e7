import type { Database } from "@/server/infrastructure/database/connection";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { blocks } from "@/server/services/blocks/tables";
import { isBlockBy } from "@/server/services/blocks/visibility";

/** Refuses `memberId` if the author of `content` has blocked them. */
export async function assertNotBlocked(
  db: Database,
  content: { author_id: string | null },
  memberId: string,
): Promise<void> {
  if (await db.$count(blocks, isBlockBy(content.author_id, memberId)))
    throw new ApiError("blocked");
}
