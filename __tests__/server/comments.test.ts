import { randomUUID } from "node:crypto";

import { deleteComment, updateComment } from "@/contract/comments";
import { PAGE_SIZE } from "@/contract/paging";
import { selectAnswer } from "@/contract/posts";
import { setCommentStatus } from "@/server/features/community/commentStatus";
import {
  fetchComments,
  fetchPost,
  submitComment,
  submitPost,
  submitSale,
} from "@/test-utils/community";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let author, commenter;
beforeEach(async () => {
  [author, commenter] = await Promise.all([server.newMember(), server.newMember()]);
});

async function fetchCommentIds(post) {
  return (await fetchComments(server.guest, post)).map((comment) => comment.id);
}

describe("comments", () => {
  let post, comment, params;
  beforeEach(async () => {
    post = await submitSale(author);
    comment = await submitComment(commenter, post);
    params = { id: comment.id };
  });

  test("replies follow their parent across page boundaries", async () => {
    const laterComment = await submitComment(commenter, post);
    const replyIds = [];
    for (let index = 0; index < PAGE_SIZE + 2; index++)
      replyIds.push((await submitComment(author, post, { parent_id: comment.id })).id);
    expect(await fetchCommentIds(post)).toEqual([comment.id, ...replyIds, laterComment.id]);
  });

  test("a reply to a reply joins the same thread", async () => {
    const reply = await submitComment(author, post, { parent_id: comment.id });
    const nestedReply = await submitComment(commenter, post, { parent_id: reply.id });
    expect(nestedReply.parent_id).toBe(comment.id);
  });

  test("parent_id must belong to the same post", async () => {
    const request = submitComment(author, await submitSale(author), { parent_id: comment.id });
    expect(await getResultCode(request)).toBe("not_found");
  });

  test("concurrent requests with one id create one comment", async () => {
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => submitComment(commenter, post, { id })));
    expect(await fetchCommentIds(post)).toEqual([comment.id, id]);
  });

  test("comment_count is exact under concurrent creates and deletes", async () => {
    await Promise.all([
      ...[1, 2, 3, 4].map(() => submitComment(author, post)),
      commenter.call(deleteComment, { params }),
    ]);
    expect((await fetchPost(server.guest, post)).comment_count).toBe(4);
  });

  test("the commenter can edit the body", async () => {
    await commenter.call(updateComment, { params, body: { body: "고쳤어요" } });
    expect(await fetchComments(server.guest, post)).toMatchObject([{ body: "고쳤어요" }]);
  });

  test("the post's author cannot edit another member's comment", async () => {
    const request = author.call(updateComment, { params, body: { body: "변경" } });
    expect(await getResultCode(request)).toBe("forbidden");
  });

  test("the post's author cannot delete another member's comment", async () => {
    expect(await getResultCode(author.call(deleteComment, { params }))).toBe("forbidden");
  });
});

describe("answers", () => {
  let question, firstAnswer, secondAnswer;
  beforeEach(async () => {
    question = await submitPost(author);
    firstAnswer = await submitComment(commenter, question);
    secondAnswer = await submitComment(commenter, question);
    await submitSelection(author, secondAnswer.id);
  });

  function submitSelection(member, comment_id) {
    return member.call(selectAnswer, { params: { id: question.id }, body: { comment_id } });
  }

  test("the selected answer is listed first, and only once", async () => {
    expect(await fetchCommentIds(question)).toEqual([secondAnswer.id, firstAnswer.id]);
  });

  test("the asker can change the selection", async () => {
    expect((await submitSelection(author, firstAnswer.id)).accepted_answer_id).toBe(firstAnswer.id);
  });

  test("the asker can clear the selection", async () => {
    expect((await submitSelection(author, null)).accepted_answer_id).toBeNull();
  });

  test("another member cannot select", async () => {
    expect(await getResultCode(submitSelection(commenter, firstAnswer.id))).toBe("forbidden");
  });

  test("an answer to another question cannot be selected", async () => {
    const unrelatedAnswer = await submitComment(commenter, await submitPost(author));
    expect(await getResultCode(submitSelection(author, unrelatedAnswer.id))).toBe("not_found");
  });

  test("deleting the selected answer clears the selection", async () => {
    await commenter.call(deleteComment, { params: { id: secondAnswer.id } });
    expect((await fetchPost(author, question)).accepted_answer_id).toBeNull();
  });

  test("hiding the selected answer clears the selection", async () => {
    await server.db.transaction((tx) => setCommentStatus(tx, secondAnswer.id, "hidden"));
    expect((await fetchPost(author, question)).accepted_answer_id).toBeNull();
  });

  test("an answer cannot be secret", async () => {
    const request = submitComment(commenter, question, { secret: true });
    expect(await getResultCode(request)).toBe("invalid_input");
  });
});
