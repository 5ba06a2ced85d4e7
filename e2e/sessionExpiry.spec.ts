import { endSession } from "@/contract/account";
import { fetchPosts } from "@/test-utils/community";

import { expect, test } from "./support/fixtures";

const TITLE = "난바에서 치과를 찾아요";
let member, phone;

// A 401 for the submitted draft leaves the sign-in screen open over the form.
test.beforeEach(async ({ openApp, server }) => {
  member = await server.newMember({ nickname: "난바주민" });
  phone = await openApp("/compose", { as: member });
  await phone.field("제목").fill(TITLE);
  await phone.field("내용").fill("한국어가 되는 곳이면 좋겠어요");
  // Ended earlier, the session's closing chat socket could open the sign-in screen before the tap.
  await phone.page.route(
    "**/api/posts",
    async (route) => {
      await member.call(endSession);
      await route.continue();
    },
    { times: 1 },
  );
  await phone.tap("등록");
  await phone.field("이메일").waitFor();
});

test("the same member's sign-in returns to the draft without its error", async () => {
  await phone.signIn(member.email);
  await expect(phone.field("제목")).toHaveValue(TITLE);
  await expect(phone.text("로그인이 필요해요")).toBeHidden();
});

test("another member's sign-in erases the draft instead of publishing it", async ({ server }) => {
  const otherMember = await server.newMember({ nickname: "워홀새내기" });
  await phone.page.goto("/compose");
  await phone.tap("등록");
  await phone.signIn(otherMember.email);
  await expect(phone.field("제목")).toHaveValue("");
  expect(await fetchPosts(server.guest)).toEqual([]);
});

test("the sign-in screen warns that another account erases the phone's data", async () => {
  await expect(phone.text(/다른 계정으로 로그인하면.*지워져요/)).toBeVisible();
});

test("My erases the member's data without a sign-in", async () => {
  await phone.page.goto("/my");
  await phone.tap("기록 지우기");
  await phone.confirm("지우기");
  await expect(phone.button("기록 지우기")).toBeHidden();
  await phone.page.goto("/compose");
  await expect(phone.field("제목")).toHaveValue("");
});
