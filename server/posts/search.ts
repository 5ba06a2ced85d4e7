import { BOARDS } from "@/contract/posts";
import type { Database } from "@/server/database/connection";
import { createTextSearch } from "@/server/search/textSearch";

import { type PostRow, posts, postSearchEntries } from "./tables";

export const postSearch = createTextSearch(postSearchEntries, posts.seq, BOARDS);

export function indexPost(tx: Database, post: PostRow): Promise<void> {
  const fields = [post.title, post.body, post.wage_text, post.meet_place];
  return postSearch.index(
    tx,
    post.seq,
    post.board,
    fields.filter((field) => field !== null),
  );
}
