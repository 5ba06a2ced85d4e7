import type { SearchDocument } from "@/content/glossary/searchDocument";
import type { SearchTags } from "@/content/glossary/spellings";
import { WARDS } from "@/content/wards";
import { type Board, BOARDS } from "@/contract/posts";
import type { Context } from "@/server/context";
import { isAnyOf } from "@/server/infrastructure/database/conditions";
import type { Database } from "@/server/infrastructure/database/connection";
import { scheduleReindexing } from "@/server/services/search/reindexing";
import type { SearchEntry } from "@/server/services/search/searchEntries";
import { createTextSearch } from "@/server/services/search/textSearch";

import { type PostRow, posts, postSearchEntries } from "./tables";

/** Raise it when `getPostDocument` changes. The server then reindexes every post. */
const POST_DOCUMENT_VERSION = 3;

export const POST_TAGS = {
  TAGQUESTION: ["질문"],
  TAGTRADE: ["중고", "중고거래", "中古"],
  TAGJOB: ["구인", "채용", "일자리", "求人"],
  TAGMEETUP: ["모임"],
  TAGFREE: ["나눔", "무료나눔", "무료", "공짜", "無料"],
} satisfies SearchTags;

const BOARD_TAGS: Record<Board, keyof typeof POST_TAGS> = {
  qa: "TAGQUESTION",
  trade: "TAGTRADE",
  job: "TAGJOB",
  meetup: "TAGMEETUP",
};

const OPTIONAL_TEXT_FIELDS = [
  "wage_text",
  "job_duties",
  "workplace",
  "employer_name",
  "employer_address",
  "meet_place",
] as const;

export type SearchablePost = Pick<PostRow, "board" | "title" | "body"> &
  Partial<Pick<PostRow, "price_yen" | "ward_id" | (typeof OPTIONAL_TEXT_FIELDS)[number]>>;

/** Returns what search and keyword alerts read of `post`. */
export function getPostDocument(post: SearchablePost): SearchDocument {
  const ward = WARDS.find(({ id }) => id === post.ward_id);
  const optionalTexts = OPTIONAL_TEXT_FIELDS.map((name) => post[name]);
  return {
    fields: [post.title, post.body, ...optionalTexts, ward?.name_ko, ward?.name_ja],
    tags: [BOARD_TAGS[post.board], post.price_yen === 0 && "TAGFREE"],
  };
}

export const postSearch = createTextSearch({
  entries: postSearchEntries,
  seq: posts.seq,
  partitions: BOARDS,
  tags: POST_TAGS,
  documentVersion: POST_DOCUMENT_VERSION,
});

export function buildPostSearchEntry(post: SearchablePost & { seq: number }): SearchEntry {
  return postSearch.buildEntry(post.seq, post.board, getPostDocument(post));
}

export function indexPost(tx: Database, post: PostRow): Promise<void> {
  return postSearch.upsertEntry(tx, buildPostSearchEntry(post));
}

export function schedulePostReindexing(context: Context): void {
  scheduleReindexing(context, "reindex_posts", async (tx) => {
    const seqs = await postSearch.lockOutdatedEntries(tx);
    const rows = await tx.select().from(posts).where(isAnyOf(posts.seq, seqs));
    for (const post of rows) await indexPost(tx, post);
    return rows.length;
  });
}
