import { deleteAccount } from "@/contract/account";
import { markHelpful, unmarkHelpful } from "@/contract/comments";
import { PAGE_SIZE } from "@/contract/paging";
import { selectAnswer } from "@/contract/posts";
import { fetchComments, submitComment, submitPost, submitSale } from "@/test-utils/community";
import { listInbox } from "@/test-utils/notices";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let asker, answerer, question, answer;
beforeEach(async () => {
  [asker, answerer] = await Promise.all([server.newMember(), server.newMember()]);
  question = await submitPost(asker);
  answer = await submitComment(answerer, question);
});

function selectComment({ id }) {
  return asker.call(selectAnswer, { params: { id: question.id }, body: { comment_id: id } });
}

function submitVote(member, { id }, endpoint = markHelpful) {
  return member.call(endpoint, { params: { id } });
}

describe("a reply to an answer", () => {
  test("notifies the answerer", async () => {
    await submitComment(asker, question, { parent_id: answer.id });
    expect(await listInbox(answerer)).toMatchObject([{ kind: "reply" }]);
  });

  test("cannot be selected", async () => {
    const reply = await submitComment(answerer, question, { parent_id: answer.id });
    expect(await getResultCode(selectComment(reply))).toBe("invalid_input");
  });

  test.each([1, PAGE_SIZE - 1, PAGE_SIZE + 2])(
    "moves up with the selected answer, with %i replies",
    async (replyCount) => {
      const selected = await submitComment(answerer, question);
      const lastAnswer = await submitComment(answerer, question);
      const replies = [];
      for (let index = 0; index < replyCount; index++)
        replies.push(await submitComment(asker, question, { parent_id: selected.id }));
      await selectComment(selected);
      expect(await fetchComments(server.guest, question)).toEqual([
        selected,
        ...replies,
        answer,
        lastAnswer,
      ]);
    },
  );
});

describe("a helpful vote", () => {
  test("counts once for each member", async () => {
    await Promise.all([submitVote(asker, answer), submitVote(asker, answer)]);
    expect(await fetchComments(asker, question)).toMatchObject([
      { helpful_count: 1, helpful: true },
    ]);
    expect(await fetchComments(server.guest, question)).toMatchObject([
      { helpful_count: 1, helpful: false },
    ]);
  });

  test.each([
    ["its withdrawal", () => submitVote(asker, answer, unmarkHelpful)],
    ["account deletion", () => asker.call(deleteAccount)],
  ])("is removed by %s", async (_name, act) => {
    await submitVote(asker, answer);
    await act();
    expect(await fetchComments(answerer, question)).toMatchObject([{ helpful_count: 0 }]);
  });

  test("is refused on one's own answer", async () => {
    expect(await getResultCode(submitVote(answerer, answer))).toBe("forbidden");
  });

  test("is refused on a comment of another board", async () => {
    const comment = await submitComment(answerer, await submitSale(asker));
    expect(await getResultCode(submitVote(asker, comment))).toBe("wrong_state");
  });
});
