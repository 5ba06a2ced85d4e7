import { expect, test } from "@/e2e/support/fixtures";
import { submitComment, submitPost } from "@/test-utils/community";

test("4. the asker selects answer 2, which is pinned as solved; others see no select button", async ({
  openApp,
  server,
}) => {
  const [asker, answerer] = await Promise.all([server.newMember(), server.newMember()]);
  const question = await submitPost(asker, { title: "전입신고 때 뭘 가져가나요?" });
  await submitComment(answerer, question, { body: "주소를 한자로 적어 가세요" });

  const answererPhone = await openApp(`/post/${question.id}`, { as: answerer });
  await answererPhone.field("답변 쓰기").fill("재류카드와 여권이요");
  await answererPhone.tap("보내기");
  await expect(answererPhone.page.getByRole("article")).toHaveCount(2);

  const askerPhone = await openApp("/community", { as: asker });
  await askerPhone.tap(/전입신고/);
  await askerPhone.button("답변으로 채택").nth(1).click();
  const expectedAnswers = [/채택된 답변.*재류카드와 여권이요/, /^주소를 한자로/];
  await expect(askerPhone.page.getByRole("article")).toHaveText(expectedAnswers);
  await expect(askerPhone.text("해결됨")).toBeVisible();

  await answererPhone.restart();
  await expect(answererPhone.page.getByRole("article")).toHaveText(expectedAnswers);
  await expect(answererPhone.button(/채택/)).toHaveCount(0);
});
