import { type Column, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import { blocks } from "@/server/services/blocks/tables";
import { hasBlocked, type MemberId } from "@/server/services/blocks/visibility";

import { blockedContent, comments, posts } from "./tables";

export const IS_UNSOLD = sql`${posts.trade_status} in ('open', 'reserved')`;

/** The comment answers a question. The query must join the comment's post. */
export const IS_ANSWER = sql<boolean>`(${posts.board} = 'qa' and ${posts.announcement} is null
  and ${comments.parent_id} is null)`;

/** The post is a meetup that has neither started nor been cancelled. */
export function isUpcomingMeetup(now: Date | SQLWrapper): SQL {
  return sql`(${posts.meet_at} > ${now} and not ${posts.closed})`;
}

const isPublished = sql`${posts.status} = 'visible'`;
/** A deleted post stands for as long as it has a live comment. */
const isStub = sql`(${posts.status} = 'deleted' and ${posts.comment_count} > 0)`;

function isHiddenPostOf(reader: MemberId): SQL {
  return sql`(${posts.status} = 'hidden' and (${posts.author_id} = ${reader}) is true)`;
}

function selectBlockedContentIds(reader: MemberId): SQL {
  const { content_id, blocker_id } = blockedContent;
  return sql`(select ${content_id} from ${blockedContent} where ${blocker_id} = ${reader})`;
}

/** `reader` has blocked the row's author, or had when that account was deleted. */
function isBlockedBy(reader: MemberId, { id, author_id }: Record<"id" | "author_id", Column>): SQL {
  return sql`(${hasBlocked(reader, author_id)}
    or (${author_id} is null and ${id} in ${selectBlockedContentIds(reader)}))`;
}

function unlessBlocked(reader: MemberId, ...cases: SQL[]): SQL<boolean> {
  return sql`((${sql.join(cases, sql` or `)}) and not ${isBlockedBy(reader, posts)})`;
}

/** A search may find the post. */
export function isPostLiveFor(reader: MemberId): SQL<boolean> {
  return unlessBlocked(reader, isPublished);
}

/** Its board lists the post or its stub. */
export function isPostListedFor(reader: MemberId): SQL<boolean> {
  return unlessBlocked(reader, isPublished, isStub);
}

/** Pinned announcements have a list of their own. */
export function isPostInBoardListFor(reader: MemberId): SQL<boolean> {
  return sql`(${isPostListedFor(reader)} and ${posts.announcement} is distinct from 'pinned')`;
}

/** A link opens the post or its stub. A hidden post opens for its author alone. */
export function mayOpenPost(reader: MemberId): SQL<boolean> {
  return unlessBlocked(reader, isPublished, isStub, isHiddenPostOf(reader));
}

/** The reader may see the post's text, which a stub lacks. */
export function mayReadPost(reader: MemberId): SQL<boolean> {
  return unlessBlocked(reader, isPublished, isHiddenPostOf(reader));
}

/** The comment is there for the reader, if only as "a secret comment". A hidden one is for its writer. */
export function isCommentPresentFor(
  reader: MemberId,
  comment: Record<"id" | "status" | "author_id", Column> = comments,
): SQL<boolean> {
  const { status, author_id } = comment;
  const isOwnHidden = sql`${status} = 'hidden' and (${author_id} = ${reader}) is true`;
  return sql`((${status} = 'visible' or ${isOwnHidden}) and not ${isBlockedBy(reader, comment)})`;
}

/** The reader may see the comment's text and writer. The query must join the comment's post. */
export function mayReadComment(reader: MemberId): SQL<boolean> {
  const confidants = sql`${comments.author_id}, ${comments.addressee_id}, ${posts.author_id}`;
  return sql`(${mayOpenPost(reader)} and ${isCommentPresentFor(reader)}
    and (not ${comments.secret} or (${reader}::uuid in (${confidants})) is true))`;
}

/** The `comment_count` of the query's post, less the comments of members whom `reader` has blocked. */
export function countUnblockedComments(reader: MemberId): SQL<number> {
  const blockedIds = sql`(select ${blocks.blocked_id} from ${blocks} where ${blocks.blocker_id} = ${reader})`;
  const blockedContentIds = selectBlockedContentIds(reader);
  const isBlocked = sql`${comments.author_id} in ${blockedIds} or ${comments.id} in ${blockedContentIds}`;
  // Evaluated once per statement, so a reader without blocks causes no read of `comments`.
  const hasBlocks = sql`exists ${blockedIds} or exists ${blockedContentIds}`;
  // A join can be planned to read every blocked member's comments for each post.
  const blockedCount = sql`(
    select count(*) filter (where ${isBlocked})::int from ${comments}
    where ${comments.post_id} = ${posts.id} and ${comments.status} = 'visible')`;
  return sql`${posts.comment_count} - case when ${hasBlocks} then ${blockedCount} else 0 end`;
}
