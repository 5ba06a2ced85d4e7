import { attendMeetup, leaveMeetup } from "@/contract/meetups";
import { updatePost } from "@/contract/posts";
import { submitMeetup } from "@/test-utils/community";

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

test("a moved meetup has its new time on Home and in the plan that holds it", async ({
  openApp,
  server,
}) => {
  const host = await server.newMember();
  const params = await submitMeetup(host, { title: "저녁 모임" });
  const phone = await openApp(`/post/${params.id}`, { as: host, time: "2100-01-01T10:00+09:00" });
  await phone.tap("내 일정에 담기");
  await Promise.all([phone.page.waitForResponse("**/plans/changes"), phone.tap("저장")]);

  await host.call(updatePost, { params, body: { meet_at: "2100-01-01T20:00:00+09:00" } });
  const secondPhone = await openApp("/", { as: host, time: "2100-01-01T10:00+09:00" });
  await secondPhone.tap(/다음 장소 · 20:00/);
  await secondPhone.tap("반영하기");

  await expect(secondPhone.button("반영하기")).toBeHidden();
  await expect(secondPhone.button("1 저녁 모임 20:00 난바")).toBeVisible();
});
