import { attendMeetup, leaveMeetup } from "@/contract/meetups";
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
