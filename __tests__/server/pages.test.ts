import { getAccount, requestCode, startSession } from "@/contract/account";
import { MINUTE_MS } from "@/contract/japanTime";
import { fetchPost, submitPost } from "@/test-utils/community";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer({ supportEmail: "help@example.com" });

function submitForm(url: string, fields: Record<string, string>) {
  const headers = { "content-type": "application/x-www-form-urlencoded" };
  return server.guest.inject({
    method: "POST",
    url,
    headers,
    body: String(new URLSearchParams(fields)),
  });
}

async function requestDeletionCode(email: string) {
  const { body } = await submitForm("/delete-account", { email });
  const [, request_id] = /name="request_id" value="(.*?)"/.exec(body);
  return { request_id, code: server.mailbox.codeFor(email) };
}

test.each(["/terms", "/privacy", "/delete-account", "/confirm-deletion"])(
  "%s is HTML with the support address",
  async (url) => {
    const response = await server.guest.inject({ url });
    expect(response.headers["content-type"]).toBe("text/html; charset=utf-8");
    expect(response.body).toContain('href="mailto:help@example.com"');
  },
);

test("the mailed code deletes the account", async () => {
  const member = await server.newMember();
  await submitForm("/confirm-deletion", await requestDeletionCode(member.email));
  expect(await getResultCode(member.call(getAccount))).toBe("sign_in_required");
});

test.each([
  [{}, "ok"],
  [{ delete_content: "on" }, "not_found"],
])("after a deletion with %j, reading the member's post gives %s", async (fields, expected) => {
  const member = await server.newMember();
  const post = await submitPost(member);
  await submitForm("/confirm-deletion", {
    ...(await requestDeletionCode(member.email)),
    ...fields,
  });
  expect(await getResultCode(fetchPost(server.guest, post))).toBe(expected);
});

describe("a deletion", () => {
  let member, credentials, wrongCode;

  beforeEach(async () => {
    member = await server.newMember();
    credentials = await requestDeletionCode(member.email);
    wrongCode = credentials.code === "000000" ? "000001" : "000000";
  });

  test("with a wrong code keeps the request and the checkbox", async () => {
    const fields = { ...credentials, code: wrongCode, delete_content: "on" };
    const { body } = await submitForm("/confirm-deletion", { ...fields, email: member.email });
    expect(body).toContain(`name="request_id" value="${credentials.request_id}"`);
    expect(body).toContain(`name="email" value="${member.email}"`);
    expect(body).toContain('name="delete_content" checked');
  });

  test.each([
    [1, "sign_in_required"],
    [5, "ok"],
  ])("after %i wrong codes leaves the session with %s", async (wrongCount, expected) => {
    for (let index = 0; index < wrongCount; index++)
      await submitForm("/confirm-deletion", { ...credentials, code: wrongCode });
    await submitForm("/confirm-deletion", credentials);
    expect(await getResultCode(member.call(getAccount))).toBe(expected);
  });

  test("that is submitted twice at once reports success to both", async () => {
    const responses = await Promise.all(
      [1, 2].map(() => submitForm("/confirm-deletion", credentials)),
    );
    for (const { body } of responses) expect(body).toContain("계정을 삭제했어요");
  });

  test("that is reloaded reports success", async () => {
    await submitForm("/confirm-deletion", credentials);
    expect((await submitForm("/confirm-deletion", credentials)).body).toContain(
      "계정을 삭제했어요",
    );
  });

  test("that is reloaded keeps a new account with the same address", async () => {
    await submitForm("/confirm-deletion", credentials);
    const newAccount = await server.newMember({ email: member.email });
    await submitForm("/confirm-deletion", credentials);
    expect(await getResultCode(newAccount.call(getAccount))).toBe("ok");
  });
});

test("the `email` field cannot redirect a deletion to another account", async () => {
  const member = await server.newMember();
  const credentials = await requestDeletionCode("unregistered@example.com");
  const response = await submitForm("/confirm-deletion", { ...credentials, email: member.email });
  expect(response.body).toContain("가입한 계정이 없어요");
  expect(await getResultCode(member.call(getAccount))).toBe("ok");
});

test("an expired code returns to the e-mail form", async () => {
  const credentials = await requestDeletionCode("expired@example.com");
  server.clock.advance(10 * MINUTE_MS);
  const { body } = await submitForm("/confirm-deletion", credentials);
  expect(body).toContain("이 코드는 이제 쓸 수 없어요");
  expect(body).toContain('action="delete-account"');
});

test("a sign-in code does not delete an account", async () => {
  const member = await server.newMember();
  const { request_id } = await server.guest.call(requestCode, { body: { email: member.email } });
  await submitForm("/confirm-deletion", { request_id, code: server.mailbox.codeFor(member.email) });
  expect(await getResultCode(member.call(getAccount))).toBe("ok");
});

test("a deletion code does not sign in", async () => {
  const body = await requestDeletionCode("purpose@example.com");
  expect(await getResultCode(server.guest.call(startSession, { body }))).toBe("code_expired");
});

test("deletion and sign-in codes share one rate limit", async () => {
  const body = { email: "limited@example.com" };
  for (let index = 0; index < 5; index++) await server.guest.call(requestCode, { body });
  const response = await submitForm("/delete-account", body);
  expect(response.body).toContain("16자리 인증 코드를 보냈어요");
});

test.each(["/delete-account", "/confirm-deletion"])(
  "%s escapes the values that it displays again",
  async (url) => {
    const markup = '"><b>{{title}}';
    const { body } = await submitForm(url, { email: markup, request_id: markup, code: markup });
    expect(body).toContain("&quot;&gt;&lt;b&gt;{{title}}");
    expect(body).not.toContain("<b>");
  },
);
