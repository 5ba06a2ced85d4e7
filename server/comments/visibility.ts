import { type Column, type SQL, sql } from "drizzle-orm";

import { hasBlocked, type MemberId } from "@/server/blocks/visibility";
import { posts } from "@/server/posts/tables";
import { mayOpenPost } from "@/server/posts/visibility";

import { comments } from "./tables";

/** The comment is there for the reader, if only as "a secret comment". A hidden one is for its writer. */
export function isCommentPresentFor(
  reader: MemberId,
  { status, author_id }: Record<"status" | "author_id", Column> = comments,
): SQL<boolean> {
  const isOwnHidden = sql`${status} = 'hidden' and (${author_id} = ${reader}) is true`;
  return sql`((${status} = 'visible' or ${isOwnHidden}) and not ${hasBlocked(reader, author_id)})`;
}

/** The reader may see the comment's text and writer. The query must join the comment's post. */
export function mayReadComment(reader: MemberId): SQL<boolean> {
  const confidants = sql`${comments.author_id}, ${comments.addressee_id}, ${posts.author_id}`;
  return sql`(${mayOpenPost(reader)} and ${isCommentPresentFor(reader)}
    and (not ${comments.secret} or (${reader}::uuid in (${confidants})) is true))`;
}
