import { and, desc, eq, lt } from "drizzle-orm";

import { blockMember, listBlocks, unblockMember } from "@/contract/blocks";
import type { Context } from "@/server/context";
import { publishEvent } from "@/server/infrastructure/database/topics";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { ROWS_TO_FETCH, toPage } from "@/server/infrastructure/http/paging";
import { IS_NOT_TOMBSTONE, users } from "@/server/infrastructure/identity/tables";

import { blocks } from "./tables";
import { BLOCK_CHANGED } from "./topics";
import { isBlockBy } from "./visibility";

export function registerBlockRoutes({ route, db, clock, contentKinds }: Context): void {
  route(listBlocks, ({ query: { cursor = Number.MAX_SAFE_INTEGER }, member }) =>
    db
      .select({
        id: users.id,
        nickname: users.nickname,
        seq: blocks.seq,
        created_at: blocks.created_at,
      })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blocked_id))
      .where(and(eq(blocks.blocker_id, member.id), lt(blocks.seq, cursor), IS_NOT_TOMBSTONE))
      .orderBy(desc(blocks.seq))
      .limit(ROWS_TO_FETCH)
      .then(toPage),
  );

  route(blockMember, async ({ params: { id }, member }) => {
    if (id === member.id) throw new ApiError("forbidden");
    if (!(await db.$count(users, and(eq(users.id, id), IS_NOT_TOMBSTONE))))
      throw new ApiError("not_found");
    const block = { blockerId: member.id, blockedId: id };
    await db.transaction(async (tx) => {
      await tx
        .insert(blocks)
        .values({ blocker_id: member.id, blocked_id: id, created_at: clock.now() })
        .onConflictDoNothing();
      for (const kind of contentKinds) await kind.handleBlock?.(tx, block, clock.now());
      await publishEvent(tx, BLOCK_CHANGED, block);
    });
  });

  route(unblockMember, async ({ params: { id }, member }) => {
    await db.delete(blocks).where(isBlockBy(member.id, id));
    await publishEvent(db, BLOCK_CHANGED, { blockerId: member.id, blockedId: id });
  });
}
