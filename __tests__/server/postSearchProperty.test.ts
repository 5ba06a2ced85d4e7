import { array, assert, asyncProperty, constantFrom, option, record, sample } from "fast-check";

import { MIN_EXACT_MATCH_COUNT } from "@/content/glossary/exactTerms";
import { foldText } from "@/contract/matching";
import { BUCKET_SIZE } from "@/server/services/search/searchCondition";
import { keyMatcher, listSearchKeys } from "@/test-utils/keyMatcher";
import { fetchPostIds, submitPost } from "@/test-utils/community";
import { setUpTestServer } from "@/test-utils/server";

const SEED = 20270108;
/** Few enough characters that queries often match. They spell no glossary term. */
const CHARACTERS = [..."가나닭ㅋヌぬ庫aＡ%\\.(", "😀"];
const POSTS_PER_BATCH = 30;
/** The first `seq` of each batch: the last three span a bucket boundary, after an empty bucket too. */
const BATCH_START_SEQS = [1, BUCKET_SIZE - 10, 2 * BUCKET_SIZE - 20, 5 * BUCKET_SIZE - 1];

function createTextArbitrary(minWordCount, maxWordCount) {
  const word = array(constantFrom(...CHARACTERS), { minLength: 1, maxLength: 4 });
  return array(word, { minLength: minWordCount, maxLength: maxWordCount }).map((words) =>
    words.map((characters) => characters.join("")).join(" "),
  );
}

const boardArbitrary = constantFrom("qa", "trade");
const postArbitrary = record({
  board: boardArbitrary,
  title: createTextArbitrary(2, 4),
  body: createTextArbitrary(1, 10),
});

const server = setUpTestServer();
const postsNewestFirst = [];
beforeAll(async () => {
  for (const seq of BATCH_START_SEQS) {
    await server.pool.query("select setval(pg_get_serial_sequence('posts', 'seq'), $1, false)", [
      seq,
    ]);
    const author = await server.newMember();
    for (const fields of sample(postArbitrary, { seed: SEED + seq, numRuns: POSTS_PER_BATCH }))
      postsNewestFirst.unshift(await submitPost(author, { ...fields, price_yen: 0 }));
  }
});

function scanPostIds(q, board) {
  const isMatch = keyMatcher(...listSearchKeys(q));
  return postsNewestFirst
    .filter((post) => !board || post.board === board)
    .filter((post) => isMatch(foldText(post.title, post.body)))
    .map((post) => post.id);
}

function assertSearchEqualsScan(queryArbitrary) {
  const property = asyncProperty(queryArbitrary, option(boardArbitrary), async (q, board) => {
    const actual = await fetchPostIds(server.guest, board ? { q, board } : { q });
    const expected = scanPostIds(q, board);
    const mayHaveLooseMatches = expected.length < MIN_EXACT_MATCH_COUNT;
    expect(mayHaveLooseMatches ? actual.slice(0, expected.length) : actual).toEqual(expected);
  });
  return assert(property, { seed: SEED, numRuns: 120 });
}

test("indexed search equals a linear scan for random queries", () =>
  assertSearchEqualsScan(createTextArbitrary(1, 2)));

test("indexed search equals a linear scan for body substrings without their spaces", () => {
  const substrings = postsNewestFirst.flatMap((post) => {
    const characters = [...post.body.replaceAll(" ", "")];
    return characters.map((_, start) => characters.slice(start, start + 5).join(""));
  });
  return assertSearchEqualsScan(constantFrom(...substrings));
});
