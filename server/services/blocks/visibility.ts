import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

import { blocks } from "./tables";

/** A member's id, or a column or placeholder that holds one. Null is a guest, or one who has left. */
export type MemberId = string | null | SQLWrapper;

/** Picks a row of `blocks`. */
export function isBlockBy(blocker: MemberId, other: MemberId): SQL {
  return sql`${blocks.blocker_id} = ${blocker} and ${blocks.blocked_id} = ${other}`;
}

export function hasBlocked(blocker: MemberId, other: MemberId): SQL<boolean> {
  return sql`exists (select from ${blocks} where ${isBlockBy(blocker, other)})`;
}
