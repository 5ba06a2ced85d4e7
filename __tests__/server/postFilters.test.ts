import { HOUR_MS } from "@/contract/japanTime";
import { selectAnswer, updatePost } from "@/contract/posts";
import {
  fetchPosts,
  submitAnnouncement,
  submitComment,
  submitJob,
  submitMeetup,
  submitPost,
  submitSale,
} from "@/test-utils/community";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let author;

beforeAll(async () => {
  author = await server.newMember({ moderator: true });
  const editPost = ({ id }, body) => author.call(updatePost, { params: { id }, body });

  await submitSale(author, { title: "의자 드려요", price_yen: 0, ward_id: "kita" });
  const reserved = await submitSale(author, {
    title: "예약된 의자",
    price_yen: 3000,
    ward_id: "ikuno",
  });
  await editPost(reserved, { trade_status: "reserved" });
  const sold = await submitSale(author, { title: "팔린 책상", price_yen: 9000, ward_id: "kita" });
  await editPost(sold, { trade_status: "sold" });

  await submitPost(author, { title: "미해결" });
  const { id } = await submitPost(author, { title: "해결" });
  const answer = await submitComment(author, { id });
  await author.call(selectAnswer, { params: { id }, body: { comment_id: answer.id } });
  await submitAnnouncement(author, { board: "qa" });

  await submitJob(author, {
    title: "모집 중",
    employer_name: "온돌식당",
    workplace: "쓰루하시",
    job_duties: "설거지",
  });
  await editPost(await submitJob(author), { closed: true });

  await submitMeetup(author, { title: "다가오는 약속" });
  await editPost(await submitMeetup(author), { closed: true });
  await submitMeetup(author, {
    meet_at: new Date(server.clock.now().getTime() + HOUR_MS).toISOString(),
  });
  server.clock.advance(2 * HOUR_MS);
});

test.each([
  [{ board: "trade", open: "true" }, ["예약된 의자", "의자 드려요"]],
  [{ board: "trade", max_price: "0" }, ["의자 드려요"]],
  [{ board: "trade", min_price: "3,000", max_price: "9000" }, ["팔린 책상", "예약된 의자"]],
  [{ board: "trade", ward_id: "kita" }, ["팔린 책상", "의자 드려요"]],
  [{ board: "trade", ward_id: "kita", q: "의자" }, ["의자 드려요"]],
  [{ board: "qa", open: "true" }, ["미해결"]],
  [{ board: "qa", solved: "true", q: "해결" }, ["해결"]],
  [{ board: "job", open: "true" }, ["모집 중"]],
  [{ board: "meetup", open: "true" }, ["다가오는 약속"]],
  [{ open: "true" }, ["다가오는 약속", "모집 중", "미해결", "예약된 의자", "의자 드려요"]],
  [{ q: "이쿠노구" }, ["예약된 의자"]],
  [{ q: "生野区" }, ["예약된 의자"]],
  [{ q: "온돌식당 쓰루하시 설거지" }, ["모집 중"]],
])("%j lists %j", async (query, expectedTitles) => {
  const posts = await fetchPosts(server.guest, query);
  expect(posts.map(({ title }) => title)).toEqual(expectedTitles);
});

test("an unknown ward is refused at its field", async () => {
  await expect(submitSale(author, { ward_id: "shibuya" })).rejects.toMatchObject({
    fields: { ward_id: expect.any(String) },
  });
});
