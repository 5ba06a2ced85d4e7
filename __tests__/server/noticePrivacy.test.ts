import { blockMember } from "@/contract/blocks";
import { deleteComment } from "@/contract/comments";
import { countUnreadNotices } from "@/contract/notices";
import { deletePost } from "@/contract/posts";
import { setCommentStatus } from "@/server/features/community/commentStatus";
import { setPostStatus } from "@/server/features/community/postStatus";
import { notifyKeywordMatches } from "@/server/features/keywords/fanOut";
import { submitComment, submitSale } from "@/test-utils/community";
import { collectPushes, createSubscriber, listInbox } from "@/test-utils/notices";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let recipient;
let writer;
beforeEach(async () => {
  recipient = await createSubscriber(server, "책상");
  writer = await server.newMember();
});

async function expectNoDelivery() {
  expect(await collectPushes(server, recipient.id)).toEqual([]);
  expect(await listInbox(recipient)).toEqual([]);
  expect(await recipient.call(countUnreadNotices)).toEqual({ count: 0 });
}

test("a secret comment is announced without its body", async () => {
  const post = await submitSale(recipient, { title: "의자 팝니다" });
  await submitComment(writer, post, { body: "080-1234-5678", secret: true });
  const pushes = await collectPushes(server, recipient.id);
  expect(pushes).toMatchObject([{ title: `${writer.nickname}님이 비밀 댓글을 남겼어요` }]);
  expect(JSON.stringify([pushes, await listInbox(recipient)])).not.toContain("080-1234-5678");
});

test.each([
  ["deleted", (id) => writer.call(deletePost, { params: { id } })],
  ["hidden", (id) => setPostStatus(server.db, id, "hidden", "광고")],
  ["blocked", () => recipient.call(blockMember, { params: { id: writer.id } })],
])("a post %s after matching leaves the inbox and the push queue", async (_, removePost) => {
  const post = await submitSale(writer, { title: "책상 팝니다" });
  await submitComment(writer, post, { body: "가격 내렸어요" });
  await notifyKeywordMatches(server, post.id);
  expect(await listInbox(recipient)).toHaveLength(1);
  await removePost(post.id);
  await expectNoDelivery();
});

test.each([
  ["deleted", (id) => writer.call(deleteComment, { params: { id } })],
  ["hidden", (id) => setCommentStatus(server.db, id, "hidden", "광고")],
  ["blocked", () => recipient.call(blockMember, { params: { id: writer.id } })],
])("a %s comment leaves the inbox and the push queue", async (_, removeComment) => {
  const post = await submitSale(recipient, { title: "의자 팝니다" });
  const comment = await submitComment(writer, post, { body: "살게요" });
  expect(await listInbox(recipient)).toHaveLength(1);
  await removeComment(comment.id);
  await expectNoDelivery();
});

describe("a reply notice", () => {
  let post;
  beforeEach(async () => {
    post = await submitSale(writer, { title: "의자 팝니다" });
    const parent = await submitComment(recipient, post, { body: "살게요" });
    await submitComment(writer, post, { body: "네", parent_id: parent.id });
  });

  test("is withheld while its post is hidden", async () => {
    await setPostStatus(server.db, post.id, "hidden", "광고");
    await expectNoDelivery();
  });

  test("omits the title of its deleted post", async () => {
    await writer.call(deletePost, { params: { id: post.id } });
    expect(await listInbox(recipient)).toMatchObject([{ subject: "삭제된 글" }]);
  });
});
