import { DAY_MS } from "@/contract/japanTime";
import { fetchQueue } from "@/test-utils/moderation";
import { submitCorrectAttempts } from "@/test-utils/study";

import { expect, test } from "./support/fixtures";
import { answerQuestion } from "./support/quiz";

test("offline attempts reach the ranking after reconnecting", async ({ openApp, server }) => {
  await submitCorrectAttempts(await server.newMember(), 5);
  const member = await server.newMember({ nickname: "워홀새내기" });
  const phone = await openApp("/learn", { as: member, offline: true });
  await phone.tap(/읽기 퀴즈/);
  for (const correct of [true, false, true]) await answerQuestion(phone, { correct });
  await phone.tap("닫기");
  await phone.tap(/주간 랭킹/);
  await expect(phone.text(/연결되면 랭킹에 반영돼요/)).toBeVisible();

  await phone.goOnline();
  await expect(phone.role("group", "2위, 워홀새내기, 2개 정답")).toBeVisible();
  await expect(phone.text("내 순위 2위")).toBeVisible();
  await expect(phone.text(/연결되면 랭킹에 반영돼요/)).toHaveCount(0);
});

test("a guest sees the ranking and an invitation to sign in", async ({ openApp, server }) => {
  await submitCorrectAttempts(await server.newMember({ nickname: "난바주민" }), 5);
  const phone = await openApp("/learn/ranking");
  await expect(phone.role("group", "1위, 난바주민, 5개 정답")).toBeVisible();
  await phone.tap("로그인하고 참여하기");
  await expect(phone.field("이메일")).toBeVisible();
});

test("last week's rank is not shown offline in a new week", async ({ openApp, server }) => {
  const member = await server.newMember();
  await submitCorrectAttempts(member, 5);
  const phone = await openApp("/learn/ranking", { as: member });
  await phone.text("내 순위 1위").waitFor();

  await phone.goOffline();
  await phone.page.clock.setFixedTime(Date.now() + 7 * DAY_MS);
  await phone.page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange", { bubbles: true })),
  );

  await expect(phone.text(/오프라인/).first()).toBeVisible();
  await expect(phone.text("내 순위 1위")).toBeHidden();
});

test("a ranked member is reported and blocked from their row", async ({ openApp, server }) => {
  await submitCorrectAttempts(await server.newMember({ nickname: "광고문의" }), 5);
  const phone = await openApp("/learn/ranking", { as: await server.newMember() });
  await phone.tap("광고문의님 메뉴");
  await phone.tap("회원 차단");
  await phone.confirm("신고하고 차단");
  await phone.role("radio", "닉네임이 부적절해요").click();
  await phone.tap("신고하기");
  await expect(phone.text("아직 아무도 없어요")).toBeVisible();
  const moderator = await server.newMember({ moderator: true });
  expect(await fetchQueue(moderator)).toMatchObject([{ target_type: "member", title: "광고문의" }]);
});
