import { BOARDS } from "@/contract/posts";
import type { Database } from "@/server/infrastructure/database/connection";
import { createTextSearch, type SearchEntry } from "@/server/services/search/textSearch";

import { type PostRow, posts, postSearchEntries } from "./tables";

export const postSearch = createTextSearch(postSearchEntries, posts.seq, BOARDS);

type IndexedFields = Pick<PostRow, "seq" | "board" | "title" | "body" | "wage_text" | "meet_place">;

export function buildPostSearchEntry(post: IndexedFields): SearchEntry {
  const fields = [post.title, post.body, post.wage_text, post.meet_place];
  return postSearch.buildEntry(
    post.seq,
    post.board,
    fields.filter((field) => field !== null),
  );
}

export function indexPost(tx: Database, post: PostRow): Promise<void> {
  return postSearch.upsertEntry(tx, buildPostSearchEntry(post));
}
