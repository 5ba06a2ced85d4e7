import { type SQL, sql } from "drizzle-orm";

import { hasBlocked, type MemberId } from "@/server/blocks/visibility";

import { posts } from "./tables";

const isPublished = sql`${posts.status} = 'visible'`;
/** A deleted post stands for as long as it has a live comment. */
const isStub = sql`(${posts.status} = 'deleted' and ${posts.comment_count} > 0)`;

function isHiddenPostOf(reader: MemberId): SQL {
  return sql`(${posts.status} = 'hidden' and (${posts.author_id} = ${reader}) is true)`;
}

function unlessBlocked(reader: MemberId, ...cases: SQL[]): SQL<boolean> {
  return sql`((${sql.join(cases, sql` or `)}) and not ${hasBlocked(reader, posts.author_id)})`;
}

/** A search may find the post, and a notice may quote it. */
export function isPostLiveFor(reader: MemberId): SQL<boolean> {
  return unlessBlocked(reader, isPublished);
}

/** Its board lists the post or its stub. */
export function isPostListedFor(reader: MemberId): SQL<boolean> {
  return unlessBlocked(reader, isPublished, isStub);
}

/** A link opens the post or its stub. A hidden post opens for its author alone. */
export function mayOpenPost(reader: MemberId): SQL<boolean> {
  return unlessBlocked(reader, isPublished, isStub, isHiddenPostOf(reader));
}
