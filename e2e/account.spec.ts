import { endSession, getAccount } from "@/contract/account";
import { suspendMember } from "@/contract/moderation";
import { submitPost } from "@/test-utils/community";
import { getResultCode } from "@/test-utils/server";

import { expect, test } from "./support/fixtures";

test("a new member signs in, picks a nickname, stays signed in and signs out", async ({
  openApp,
}) => {
  const phone = await openApp();
  await phone.openTab("마이");
  await phone.tap("로그인");
  await phone.signIn("mina@example.com", "워홀새내기");
  await expect(phone.text("워홀새내기")).toBeVisible();

  await phone.restart();
  await phone.tap("로그아웃");
  await phone.confirm("로그아웃");
  await expect(phone.button("로그인")).toBeVisible();
});

test("each sign-in mistake is shown where it was made", async ({ openApp, server }) => {
  await server.newMember({ nickname: "난바주민" });
  const phone = await openApp("/sign-in", { offline: true });
  await phone.field("이메일").fill("mina@");
  await phone.tap("코드 받기");
  await expect(phone.text("이메일 주소를 확인해 주세요")).toBeVisible();

  await phone.field("이메일").fill("mina@example.com");
  await phone.tap("코드 받기");
  await expect(phone.text(/오프라인 상태예요/)).toBeVisible();

  await phone.goOnline();
  await phone.tap("코드 받기");
  await phone.field("인증 코드").waitFor();
  const code = server.mailbox.codeFor("mina@example.com");
  await phone.field("인증 코드").fill(code === "000000" ? "000001" : "000000");
  await phone.tap("확인");
  await expect(phone.text(/코드가 맞지 않아요/)).toBeVisible();

  await phone.field("인증 코드").fill(code);
  await phone.tap("확인");
  await phone.field("닉네임").fill("난바 주민");
  await phone.tap("시작하기");
  await expect(phone.text(/이미 누군가 쓰고 있는/)).toBeVisible();
});

test("a session that the server ended leads to sign-in and back", async ({ openApp, server }) => {
  const member = await server.newMember({ nickname: "난바주민" });
  await member.call(endSession);
  const phone = await openApp("/my/profile", { as: member });
  await phone.signIn(member.email);
  await phone.role("radio", "유학생").click();
  await expect(phone.role("radio", "유학생")).toBeChecked();
  await phone.tap("뒤로");
  await expect(phone.text(/^유학생 · /)).toBeVisible();
});

test("a changed nickname shows on a board that was already loaded", async ({ openApp, server }) => {
  const member = await server.newMember({ nickname: "난바주민" });
  await submitPost(member);
  const phone = await openApp("/community", { as: member });
  await expect(phone.text(/^난바주민 · /)).toBeVisible();
  await phone.openTab("마이");
  await phone.tap(/^난바주민/);
  await phone.tap(/^닉네임/);
  await phone.field("닉네임").fill("우메다주민");
  await phone.tap("저장");
  await phone.openTab("커뮤니티");
  await expect(phone.text(/^우메다주민 · /)).toBeVisible();
});

test("an offline sign-out reaches the server once it can", async ({ openApp, server }) => {
  const member = await server.newMember();
  const phone = await openApp("/my", { as: member, offline: true });
  await phone.tap("로그아웃");
  await phone.confirm("로그아웃");
  await expect(phone.button("로그인")).toBeVisible();
  expect(await getResultCode(member.call(getAccount))).toBe("ok");

  await phone.goOnline();
  await expect.poll(() => getResultCode(member.call(getAccount))).toBe("sign_in_required");
});

test("a suspended member with a generated nickname skips the nickname step", async ({
  openApp,
  server,
}) => {
  const member = await server.newMember();
  const moderator = await server.newMember({ moderator: true });
  await moderator.call(suspendMember, { params: { id: member.id } });
  const phone = await openApp("/my");
  await phone.tap("로그인");
  await phone.signIn(member.email);
  await expect(phone.text(member.nickname)).toBeVisible();
});

test("a restart returns to the code step", async ({ openApp, server }) => {
  const member = await server.newMember({ nickname: "난바주민" });
  const phone = await openApp("/sign-in");
  await phone.field("이메일").fill(member.email);
  await phone.tap("코드 받기");
  await phone.field("인증 코드").waitFor();

  await phone.page.goto("/my");
  await phone.field("인증 코드").fill(server.mailbox.codeFor(member.email));
  await phone.tap("확인");
  await expect(phone.text("난바주민")).toBeVisible();
});

test("no screen state remains after a sign-out", async ({ openApp, server }) => {
  const phone = await openApp("/community", { as: await server.newMember() });
  await phone.field(/글 검색/).fill("이혼 상담");
  await phone.openTab("학습");
  await phone.tap(/랭킹/);
  await phone.openTab("마이");
  await phone.tap("로그아웃");
  await phone.confirm("로그아웃");
  await phone.button("로그인").waitFor();

  await phone.openTab("커뮤니티");
  await expect(phone.field(/글 검색/)).toHaveValue("");
  await phone.openTab("학습");
  await expect(phone.page).toHaveURL(/\/learn$/);
});
