import { expect, test } from "@/e2e/support/fixtures";
import { submitComment, submitPost } from "@/test-utils/community";

const FIRST_ANSWER = "주소를 한자로 적어 가세요";
const SECOND_ANSWER = "재류카드와 여권이요";

/** Compares coordinates, because FlashList reorders rows without changing their DOM order. */
async function expectSecondAnswerPinned(phone) {
  const selectedAnswer = phone.page.getByRole("article").filter({ hasText: "채택된 답변" });
  await expect(selectedAnswer).toContainText(SECOND_ANSWER);
  await expect(async () => {
    const selectedBox = await selectedAnswer.boundingBox();
    const otherBox = await phone.text(FIRST_ANSWER).boundingBox();
    expect(selectedBox.y).toBeLessThan(otherBox.y);
  }).toPass();
}

test("4. the asker selects answer 2, which is pinned as solved; others see no select button", async ({
  openApp,
  server,
}) => {
  const [asker, answerer] = await Promise.all([server.newMember(), server.newMember()]);
  const question = await submitPost(asker, { title: "전입신고 때 뭘 가져가나요?" });
  await submitComment(answerer, question, { body: FIRST_ANSWER });

  const answererPhone = await openApp(`/post/${question.id}`, { as: answerer });
  await answererPhone.field("답변 쓰기").fill(SECOND_ANSWER);
  await answererPhone.tap("보내기");
  await expect(answererPhone.page.getByRole("article")).toHaveCount(2);

  const askerPhone = await openApp("/community", { as: asker });
  await askerPhone.tap(/전입신고/);
  await askerPhone.button("답변으로 채택").nth(1).click();
  await expectSecondAnswerPinned(askerPhone);
  await expect(askerPhone.text("해결됨")).toBeVisible();

  await answererPhone.restart();
  await expectSecondAnswerPinned(answererPhone);
  await expect(answererPhone.button(/채택/)).toHaveCount(0);
});
