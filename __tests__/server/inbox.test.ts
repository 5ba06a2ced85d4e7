import { DAY_MS } from "@/contract/japanTime";
import { countUnreadNotices, listNotices, markNoticesRead } from "@/contract/notices";
import { selectAnswer } from "@/contract/posts";
import { submitComment, submitPost, submitSale } from "@/test-utils/community";
import { collectPushes, createSubscriber, listInbox } from "@/test-utils/notices";
import { createVerifiedPlace } from "@/test-utils/places";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let author;
let commenter;
let post;
beforeEach(async () => {
  author = await createSubscriber(server);
  commenter = await server.newMember();
  post = await submitSale(author, { title: "책상 팝니다" });
});

test("a comment notifies the post's author", async () => {
  await submitComment(commenter, post, { body: "아직\n있나요?" });
  expect(await listInbox(author)).toEqual([
    {
      id: expect.any(String),
      kind: "comment",
      headline: `${commenter.nickname}님이 댓글을 남겼어요`,
      subject: "책상 팝니다",
      quote: "아직 있나요?",
      post_id: post.id,
      place_id: null,
      read: false,
      created_at: expect.any(String),
    },
  ]);
});

test("a comment on one's own post creates no notice", async () => {
  await submitComment(author, post, { body: "가격 내렸어요" });
  expect(await listInbox(author)).toEqual([]);
});

test("a reply reaches the inbox of a member who has no push token", async () => {
  const parent = await submitComment(commenter, post, { body: "아직 있나요?" });
  await submitComment(author, post, { body: "네", parent_id: parent.id });
  expect(await listInbox(commenter)).toMatchObject([{ kind: "reply", quote: "네" }]);
});

test("a reply to the post author's comment notifies them once", async () => {
  const parent = await submitComment(author, post, { body: "가격 내렸어요" });
  await submitComment(commenter, post, { body: "살게요", parent_id: parent.id });
  expect(await listInbox(author)).toMatchObject([{ kind: "reply" }]);
});

test("an answer that is selected, cleared and selected again notifies once", async () => {
  const { id } = await submitPost(author);
  const answer = await submitComment(commenter, { id }, { body: "구청에 가세요" });
  for (const comment_id of [answer.id, null, answer.id]) {
    await author.call(selectAnswer, { params: { id }, body: { comment_id } });
  }
  expect(await listInbox(commenter)).toMatchObject([{ kind: "answer_selected" }]);
});

test("a place decision pushes `placeId` to the owner", async () => {
  const { id } = await createVerifiedPlace(server, { name: "솔잎 치과" }, author);
  expect(await collectPushes(server, author.id)).toMatchObject([
    { title: "등록한 장소가 인증됐어요", message: "솔잎 치과", payload: { placeId: id } },
  ]);
});

test("a quote is truncated to 100 graphemes", async () => {
  await submitComment(commenter, post, { body: "🇯🇵".repeat(101) });
  expect(await listInbox(author)).toMatchObject([{ quote: `${"🇯🇵".repeat(100)}…` }]);
});

test("the inbox is paged by cursor, newest first", async () => {
  const bodies = Array.from({ length: 22 }, (_, index) => `댓글 ${index}`);
  for (const body of bodies) await submitComment(commenter, post, { body });
  const firstPage = await author.call(listNotices);
  const secondPage = await author.call(listNotices, { query: { cursor: firstPage.next_cursor } });
  const quotes = [...firstPage.items, ...secondPage.items].map(({ quote }) => quote);
  expect(quotes).toEqual(bodies.toReversed());
});

test("marking by `post_id` leaves other posts' notices unread", async () => {
  const otherPost = await submitSale(author, { title: "의자 팝니다" });
  await submitComment(commenter, post, { body: "책상 살게요" });
  await submitComment(commenter, otherPost, { body: "의자 살게요" });
  await author.call(markNoticesRead, { body: { post_id: post.id } });
  expect(await listInbox(author)).toMatchObject([
    { post_id: otherPost.id, read: false },
    { post_id: post.id, read: true },
  ]);
});

test("marking with `min_age_ms` leaves newer notices unread", async () => {
  await submitComment(commenter, post);
  server.clock.advance(DAY_MS);
  await submitComment(commenter, post);
  await author.call(markNoticesRead, { body: { post_id: post.id, min_age_ms: DAY_MS / 2 } });
  expect(await listInbox(author)).toMatchObject([{ read: false }, { read: true }]);
});

test("marking by `id` leaves the post's other notices unread", async () => {
  await submitComment(commenter, post);
  await submitComment(commenter, post);
  const [{ id }] = await listInbox(author);
  await author.call(markNoticesRead, { body: { id } });
  expect(await listInbox(author)).toMatchObject([{ read: true }, { read: false }]);
});

test("marking all as read affects only the caller's notices", async () => {
  const parent = await submitComment(commenter, post, { body: "아직 있나요?" });
  await submitComment(author, post, { body: "네", parent_id: parent.id });
  await author.call(markNoticesRead, { body: {} });
  expect(await author.call(countUnreadNotices)).toEqual({ count: 0 });
  expect(await commenter.call(countUnreadNotices)).toEqual({ count: 1 });
});

test("the cleanup job deletes only notices older than 90 days", async () => {
  await submitComment(commenter, post, { body: "예전 댓글" });
  server.clock.advance(60 * DAY_MS);
  await submitComment(commenter, post, { body: "최근 댓글" });
  expect(await listInbox(author)).toHaveLength(2);
  server.clock.advance(31 * DAY_MS);
  await server.runScheduled("delete_old_notices");
  expect(await listInbox(author)).toMatchObject([{ quote: "최근 댓글" }]);
});
