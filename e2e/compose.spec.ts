import { inJapan } from "@/contract/japanTime";
import { fetchPosts } from "@/test-utils/community";

import { expect, test } from "./support/fixtures";

const TITLE = "난바에서 치과를 찾아요";
const BODY = "한국어가 되는 곳이면 좋겠어요";

async function fillDraft(phone) {
  await phone.field("제목").fill(TITLE);
  await phone.field("내용").fill(BODY);
}

function recordPostRequest() {
  const { open } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function (method, url, ...options) {
    if (url.endsWith("/api/posts")) window.postRequest = this;
    open.call(this, method, url, ...options);
  };
}

/** The server saves the post, but its response is withheld and the request's timeout expires. */
async function submitWithTimeout(phone) {
  const { page } = phone;
  await page.evaluate(recordPostRequest);
  const withheldResponse = new Promise((resolve) =>
    page.route("**/api/posts", (route) => resolve(route.fetch()), { times: 1 }),
  );
  await phone.tap("등록");
  await withheldResponse;

  // `page.clock` does not control the timeout of an XMLHttpRequest.
  expect(await page.evaluate(() => window.postRequest.timeout)).toBe(10_000);
  await page.evaluate(() => (window.postRequest.timeout = 1));
  await expect(phone.text(/응답이 늦어지고 있어요/)).toBeVisible();
}

test("a draft survives a failed request", async ({ openApp, server }) => {
  const phone = await openApp("/compose", { as: await server.newMember(), offline: true });
  await fillDraft(phone);
  await phone.tap("등록");
  await expect(phone.text(/오프라인 상태예요/)).toBeVisible();

  await phone.goOnline();
  await phone.tap("등록");
  await expect(phone.role("heading", TITLE)).toBeVisible();
});

test("a draft survives a restart", async ({ openApp }) => {
  const phone = await openApp("/compose");
  await fillDraft(phone);
  await phone.restart();
  await expect(phone.field("제목")).toHaveValue(TITLE);
  await expect(phone.field("내용")).toHaveValue(BODY);
});

test("a guest's draft is published after sign-in", async ({ openApp }) => {
  const phone = await openApp("/community");
  await phone.tap("글쓰기");
  await fillDraft(phone);
  await phone.tap("등록");
  await phone.signIn("mina@example.com", "워홀새내기");
  await expect(phone.role("heading", TITLE)).toBeVisible();
});

test("a retry after a timeout creates one post and clears the draft", async ({
  openApp,
  server,
}) => {
  const phone = await openApp("/compose", { as: await server.newMember() });
  await fillDraft(phone);
  await submitWithTimeout(phone);
  await phone.tap("등록");
  await expect(phone.role("heading", TITLE)).toBeVisible();
  expect(await fetchPosts(server.guest)).toHaveLength(1);

  await phone.page.goto("/compose");
  await expect(phone.field("제목")).toHaveValue("");
});

test("changes made after a timeout and a restart edit the saved post", async ({
  openApp,
  server,
}) => {
  const phone = await openApp("/compose", { as: await server.newMember() });
  await fillDraft(phone);
  await submitWithTimeout(phone);
  const [{ id }] = await fetchPosts(server.guest);

  await phone.restart();
  await expect(phone.text(/이 글은 이미 올라갔어요/)).toBeVisible();
  await phone.field("제목").fill("고친 제목");
  await phone.tap("등록");
  await expect(phone.role("heading", "고친 제목")).toBeVisible();
  expect(await fetchPosts(server.guest)).toMatchObject([{ id, title: "고친 제목" }]);
});

test("an invalid price shows its error and keeps the input", async ({ openApp, server }) => {
  const phone = await openApp("/compose?board=trade", { as: await server.newMember() });
  await fillDraft(phone);
  await phone.field("가격 (엔)").fill("적당히");
  await phone.tap("등록");
  await expect(phone.text(/숫자로 입력해 주세요/)).toBeVisible();
  await expect(phone.field("가격 (엔)")).toHaveValue("적당히");
});

test("a meetup's time is saved as Japan time on a phone in another zone", async ({
  openApp,
  server,
}) => {
  const phone = await openApp("/compose?board=meetup", { as: await server.newMember() });
  await fillDraft(phone);
  await phone.pickDate("날짜", inJapan(Date.now()).add(1, "month").format("YYYY-MM-15"));
  await phone.pickTime("시간", "19:30");
  await phone.field("장소").fill("난바역 14번 출구");
  await phone.tap("등록");
  await expect(phone.text(/15일 \(.\) 19:30 \(일본 시간\)/)).toBeVisible();
  const [meetup] = await fetchPosts(server.guest);
  expect(meetup.meet_at).toMatch(/-15T10:30:00/);
});
