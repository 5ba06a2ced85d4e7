import type { Comment } from "@/contract/comments";

/** What the server lists in place of a deleted comment that has replies. */
const DELETED_FIELDS = {
  deleted: true,
  hidden: false,
  hidden_reason: null,
  body: null,
  author_id: null,
  author_nickname: null,
  author_role: null,
  helpful: false,
  helpful_count: 0,
  addressee_nickname: null,
};

/** Inserts `comment` where the server lists it, unless that is on a page that is not loaded. */
export function insertComment(
  comments: Comment[],
  comment: Comment,
  hasNextPage: boolean,
): Comment[] {
  if (comments.some(({ id }) => id === comment.id)) return comments;
  const threadIds = comments.map(({ id, parent_id }) => parent_id ?? id);
  const threadEndIndex = comment.parent_id ? threadIds.lastIndexOf(comment.parent_id) : -1;
  const index = threadEndIndex === -1 ? comments.length : threadEndIndex + 1;
  if (index === comments.length && hasNextPage) return comments;
  return [...comments.slice(0, index), comment, ...comments.slice(index)];
}

/** Removes the comment `id`. As on the server, a deleted comment is listed while it has replies. */
export function removeComment(comments: Comment[], id: string, hasNextPage: boolean): Comment[] {
  const parentIds = new Set(
    comments.filter((comment) => comment.id !== id).map(({ parent_id }) => parent_id),
  );
  // The last thread may have more replies on the next page.
  const lastComment = comments.at(-1);
  if (lastComment && hasNextPage) parentIds.add(lastComment.parent_id ?? lastComment.id);
  return comments
    .map((comment) => (comment.id === id ? { ...comment, ...DELETED_FIELDS } : comment))
    .filter((comment) => !comment.deleted || parentIds.has(comment.id));
}
