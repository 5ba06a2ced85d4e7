import { deleteAccount, getAccount } from "@/contract/account";
import { changePlans } from "@/contract/plans";
import { fetchPost, submitPost } from "@/test-utils/community";
import { createPlanChanges } from "@/test-utils/routes/bodies";
import { getResultCode } from "@/test-utils/server";

import { expect, test } from "./support/fixtures";

async function confirmDeletion(phone) {
  await phone.tap("계정 삭제하기");
  await phone.confirm("영구 삭제");
}

test("deleting the account from My signs out and erases its data from the phone", async ({
  openApp,
  server,
}) => {
  const member = await server.newMember({ nickname: "난바주민" });
  await member.call(changePlans, { body: createPlanChanges() });
  const phone = await openApp("/my", { as: member });
  const readStorage = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain("난바 산책");

  await phone.tap("계정 삭제");
  await confirmDeletion(phone);

  await expect(phone.text("계정을 삭제했어요")).toBeVisible();
  await expect(phone.button("로그인")).toBeVisible();
  expect(await readStorage()).not.toMatch(
    new RegExp(`난바 산책|난바주민|${member.id}|${member.email}`),
  );
});

test("an account deleted elsewhere is erased from the phone", async ({ openApp, server }) => {
  const member = await server.newMember();
  await member.call(changePlans, { body: createPlanChanges() });
  const phone = await openApp("/my", { as: member });
  const readStorage = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain("난바 산책");

  await member.call(deleteAccount);
  await phone.restart();

  await expect(phone.text(/^계정이 삭제됐어요/)).toBeVisible();
  expect(await readStorage()).not.toMatch(new RegExp(`난바 산책|${member.id}|${member.email}`));
});

test("a deletion whose response is lost is reported as done", async ({ openApp, server }) => {
  const phone = await openApp("/my", { as: await server.newMember() });
  await phone.tap("계정 삭제");
  await phone.dropNextResponse("**/api/me?delete_content=false");
  await confirmDeletion(phone);
  await expect(phone.text(/^계정이 삭제됐어요/)).toBeVisible();
  await expect(phone.page).toHaveURL(/\/my$/);
});

test("a post that is kept shows a deleted author", async ({ openApp, server }) => {
  const member = await server.newMember();
  const post = await submitPost(member);
  const phone = await openApp("/my/delete-account", { as: member });
  await confirmDeletion(phone);
  await phone.text("계정을 삭제했어요").waitFor();

  await phone.page.goto(`/post/${post.id}`);
  await expect(phone.text(/탈퇴한 회원/)).toBeVisible();
});

test("the switch also deletes the member's posts", async ({ openApp, server }) => {
  const member = await server.newMember();
  const post = await submitPost(member);
  const phone = await openApp("/my/delete-account", { as: member });
  await phone.role("switch", "내 글, 댓글, 채팅도 함께 삭제").click();
  await confirmDeletion(phone);
  await phone.text("계정을 삭제했어요").waitFor();

  expect(await getResultCode(fetchPost(server.guest, post))).toBe("not_found");
});

test("an offline deletion shows the error and keeps the member signed in", async ({
  openApp,
  server,
}) => {
  const member = await server.newMember();
  const phone = await openApp("/my/delete-account", { as: member, offline: true });
  await confirmDeletion(phone);

  await expect(phone.text(/오프라인 상태예요/)).toBeVisible();
  await expect(phone.text(member.email)).toBeVisible();
});

test("the web page deletes an account after a mistyped code, keeping the choice", async ({
  page,
  server,
}) => {
  const member = await server.newMember({ email: "mina@example.com" });
  const submitCode = async (code) => {
    await page.getByLabel("인증 코드").fill(code);
    await page.getByRole("button", { name: "계정 영구 삭제" }).click();
  };
  await page.goto(`${server.url}/api/delete-account`);
  await page.getByLabel("이메일").fill(" Ｍina@Example.com");
  await page.getByRole("button", { name: "코드 받기" }).click();
  await page.getByRole("checkbox").check();

  await submitCode("12345");
  await expect(page.getByRole("alert")).toHaveText("메일에 적힌 숫자를 그대로 입력해 주세요");
  await expect(page.getByRole("checkbox")).toBeChecked();

  await submitCode(server.mailbox.codeFor(member.email));
  await expect(page.getByText("계정을 삭제했어요")).toBeVisible();
  expect(await getResultCode(member.call(getAccount))).toBe("sign_in_required");
});
