import { attendMeetup, leaveMeetup } from "@/contract/meetups";
import { updatePost } from "@/contract/posts";
import { fetchPost, submitMeetup } from "@/test-utils/community";

import { expect, test } from "./support/fixtures";

test("a member waits for a full meetup, is admitted, and adds it to a plan", async ({
  openApp,
  server,
}) => {
  const [host, attendee] = await Promise.all([server.newMember(), server.newMember()]);
  const params = await submitMeetup(host, { title: "저녁 모임", capacity: 1 });
  await attendee.call(attendMeetup, { params });

  const phone = await openApp(`/post/${params.id}`, { as: await server.newMember() });
  await phone.tap("대기 신청하기");
  await expect(phone.text("참석 1/1명 · 대기 1명")).toBeVisible();

  await attendee.call(leaveMeetup, { params });
  await phone.page.goto("/inbox");
  await phone.tap(/자리가 나서 참석이 확정됐어요/);
  await phone.tap("내 일정에 담기");
  await phone.tap("저장");
  await expect(phone.page).toHaveURL(/\/plan\//);
  await expect(phone.text(/19:00/).first()).toBeVisible();
});

test.describe("a meetup in a plan that moves from 19:00 to 20:00", () => {
  let phone;

  test.beforeEach(async ({ openApp, server }) => {
    const host = await server.newMember();
    const params = await submitMeetup(host, { title: "저녁 모임" });
    const phoneOptions = { as: host, time: "2100-01-01T10:00+09:00" };
    const firstPhone = await openApp(`/post/${params.id}`, phoneOptions);
    await firstPhone.tap("내 일정에 담기");
    await Promise.all([
      firstPhone.page.waitForResponse("**/plans/changes"),
      firstPhone.tap("저장"),
    ]);
    await host.call(updatePost, { params, body: { meet_at: "2100-01-01T20:00:00+09:00" } });
    phone = await openApp("/", phoneOptions);
    await phone.tap(/다음 장소 · 20:00/);
  });

  test("saves its new time in one tap", async () => {
    await phone.tap("반영하기");
    await expect(phone.button("반영하기")).toBeHidden();
    await expect(phone.button("1 저녁 모임 20:00 난바")).toBeVisible();
  });

  test("has its new time in the shared text", async () => {
    await phone.page.evaluate(() => {
      navigator.share = async ({ text }) => sessionStorage.setItem("sharedText", text);
    });
    await phone.tap("일정 공유");
    await phone.tap(/^글로 보내기/);
    const readSharedText = () => phone.page.evaluate(() => sessionStorage.getItem("sharedText"));
    await expect.poll(readSharedText).toContain("20:00 저녁 모임");
  });

  test("keeps 19:00 when the member sets that time", async () => {
    await phone.tap("1 저녁 모임 20:00 난바");
    await phone.tap("수정");
    await phone.pickTime("시간 (선택)", "19:00");
    await phone.tap("저장");
    await expect(phone.button(/^1 저녁 모임 19:00/)).toBeVisible();
  });
});

test("the host backs out of cancelling a meetup with 그대로 두기", async ({ openApp, server }) => {
  const host = await server.newMember();
  const meetup = await submitMeetup(host);
  const phone = await openApp(`/post/${meetup.id}`, { as: host });
  await phone.tap("글 메뉴");
  await phone.tap("모임 취소");

  await phone.confirm("그대로 두기");

  await expect(phone.page.getByRole("alertdialog")).toBeHidden();
  expect((await fetchPost(host, meetup)).closed).toBe(false);
});
