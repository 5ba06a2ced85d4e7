import { selectAnswer } from "@/contract/posts";
import { submitComment, submitPost } from "@/test-utils/community";
import { createTarget, submitAction } from "@/test-utils/moderation";
import { listInbox } from "@/test-utils/notices";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();

test("selecting another answer withdraws the first answer's notice", async () => {
  const asker = await server.newMember();
  const answerers = [await server.newMember(), await server.newMember()];
  const question = await submitPost(asker);
  for (const answerer of answerers) {
    const { id } = await submitComment(answerer, question);
    await asker.call(selectAnswer, { params: { id: question.id }, body: { comment_id: id } });
  }
  const inboxes = await Promise.all(answerers.map(listInbox));
  expect(inboxes).toMatchObject([[], [{ kind: "answer_selected" }]]);
});

test.each(["post", "comment"])("restoring a %s notifies its author", async (targetType) => {
  const author = await server.newMember();
  const moderator = await server.newMember({ moderator: true });
  const target = await createTarget(targetType, author, moderator);
  await submitAction(moderator, "hide", target);
  await submitAction(moderator, "restore", target);
  expect((await listInbox(author))[0].kind).toBe(`${targetType}_restored`);
});
