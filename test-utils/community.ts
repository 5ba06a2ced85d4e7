import { createAnnouncement } from "@/contract/announcements";
import { createComment, listComments } from "@/contract/comments";
import { createPost, getPost, listPosts } from "@/contract/posts";
import type { Caller } from "@/dev/server/callers";

import { fetchAllPages } from "./paging";

/** Creates a question, unless `fields` names another board. */
export function submitPost(author: Caller, fields = {}) {
  const body = { board: "qa", title: "제목", body: "본문", ...fields };
  return author.call(createPost, { body });
}

export function submitSale(author: Caller, fields = {}) {
  return submitPost(author, { board: "trade", price_yen: 5000, ...fields });
}

export function submitJob(author: Caller, fields = {}) {
  return submitPost(author, { board: "job", wage_text: "시급 1,300엔", ...fields });
}

export function submitMeetup(author: Caller, fields = {}) {
  const meeting = { meet_at: "2100-01-01T10:00:00Z", meet_place: "난바" };
  return submitPost(author, { board: "meetup", ...meeting, ...fields });
}

export function submitAnnouncement(moderator: Caller, fields = {}) {
  const body = { board: "trade", title: "거래 안내", body: "본문", ...fields };
  return moderator.call(createAnnouncement, { body });
}

export function submitComment(author: Caller, post: { id: string }, fields = {}) {
  return author.call(createComment, { params: { id: post.id }, body: { body: "댓글", ...fields } });
}

export function fetchPost(viewer: Caller, post: { id: string }) {
  return viewer.call(getPost, { params: { id: post.id } });
}

export function fetchPosts(viewer: Caller, query = {}) {
  return fetchAllPages(viewer, listPosts, { query });
}

export async function fetchPostIds(viewer: Caller, query = {}) {
  return (await fetchPosts(viewer, query)).map((post) => post.id);
}

export function fetchComments(viewer: Caller, post: { id: string }) {
  return fetchAllPages(viewer, listComments, { params: { id: post.id } });
}
