import {
  endSession,
  getAccount,
  requestCode,
  startSession,
  updateAccount,
} from "@/contract/account";
import { DAY_MS, MINUTE_MS } from "@/contract/japanTime";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();

async function ask(email) {
  const { request_id } = await server.guest.call(requestCode, { body: { email } });
  return { request_id, code: server.mailbox.codeFor(server.mailbox.mails[0].to) };
}
const redeem = (body) => server.guest.call(startSession, { body });
const guess = (request) =>
  redeem({ ...request, code: request.code === "000000" ? "000001" : "000000" });
const together = (count, call) =>
  Promise.all(Array.from({ length: count }, () => getResultCode(call())));
const countOf = (outcomes, wanted) => outcomes.filter((outcome) => outcome === wanted).length;

test("any spelling of an address opens the same account", async () => {
  const first = await redeem(await ask("mina@example.com"));
  const second = await redeem(await ask(" ＭＩＮＡ@Example.com "));
  expect(second.user).toEqual(first.user);
  expect(second.token).not.toBe(first.token);
  expect(first.user).toMatchObject({ role: "member", nickname_chosen: false });
});

test("a code is good for ten minutes", async () => {
  const [early, late] = [await ask("late@example.com"), await ask("late@example.com")];
  server.clock.advance(9 * MINUTE_MS);
  expect(await getResultCode(redeem(early))).toBe("ok");
  server.clock.advance(MINUTE_MS);
  expect(await getResultCode(redeem(late))).toBe("code_expired");
});

test("a code is used once, also by concurrent requests", async () => {
  const request = await ask("once@example.com");
  expect(countOf(await together(10, () => redeem(request)), "ok")).toBe(1);
  expect(await getResultCode(redeem(request))).toBe("code_expired");
});

test("concurrent guesses share five tries, after which the right code fails too", async () => {
  const request = await ask("guessed@example.com");
  expect(countOf(await together(30, () => guess(request)), "wrong_code")).toBe(5);
  expect(await getResultCode(redeem(request))).toBe("code_expired");
});

test("a stranger's requests and guesses don't spoil the owner's code", async () => {
  const own = await ask("owner@example.com");
  const strangers = await ask("owner@example.com");
  await together(6, () => guess(strangers));
  expect(await getResultCode(redeem(own))).toBe("ok");
});

test("the database holds no code, request id or token", async () => {
  const { request_id, code } = await ask("hashed@example.com");
  const { token } = await server.newMember();
  const { rows } = await server.pool.query(
    "select request_hash || code_hash from sign_in_codes union select s::text from sessions s",
  );
  for (const secret of [request_id, code, token])
    expect(JSON.stringify(rows)).not.toContain(secret);
});

test("a session ends on sign-out, or after 90 days unused", async () => {
  const [leaver, idler, regular] = await Promise.all([1, 2, 3].map(() => server.newMember()));
  await leaver.call(endSession);
  expect(await getResultCode(leaver.call(getAccount))).toBe("sign_in_required");

  server.clock.advance(89 * DAY_MS);
  await regular.call(getAccount);
  server.clock.advance(DAY_MS);
  expect(await getResultCode(idler.call(getAccount))).toBe("sign_in_required");
  await server.runScheduled("sweep_sign_ins");
  const { rows } = await server.pool.query("select user_id from sessions");
  expect(rows).toEqual([{ user_id: regular.id }]);
});

test("nicknames are unique however they are spelled", async () => {
  const first = await server.newMember({ nickname: "Osaka 새내기" });
  const second = await server.newMember();
  const rename = (member) => member.call(updateAccount, { body: { nickname: "ＯＳＡＫＡ새내기" } });
  expect(await getResultCode(rename(second))).toBe("nickname_taken");
  expect(await rename(first)).toMatchObject({
    nickname: "ＯＳＡＫＡ새내기",
    nickname_chosen: true,
  });
});

test("a refused field is named", async () => {
  await expect(ask("mina@")).rejects.toMatchObject({
    status: 400,
    code: "invalid_input",
    fields: { email: "이메일 주소를 확인해 주세요" },
  });
});

test("simultaneous requests each get the member of their own token", async () => {
  const [first, leaver, second] = await Promise.all([1, 2, 3].map(() => server.newMember()));
  await leaver.call(endSession);

  const responses = await Promise.all(
    [second, leaver, first, second].map((member) => member.inject({ url: getAccount.url })),
  );
  const memberIds = responses.map((response) => response.json().id);
  expect(memberIds).toEqual([second.id, undefined, first.id, second.id]);
});
