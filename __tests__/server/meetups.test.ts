import { deleteAccount } from "@/contract/account";
import { blockMember } from "@/contract/blocks";
import { HOUR_MS } from "@/contract/japanTime";
import { attendMeetup, leaveMeetup, listAttendees, listMyMeetups } from "@/contract/meetups";
import { deletePost, updatePost } from "@/contract/posts";
import { fetchPost, submitComment, submitMeetup, submitSale } from "@/test-utils/community";
import { submitAction } from "@/test-utils/moderation";
import { collectPushes, createSubscriber, listInbox } from "@/test-utils/notices";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let host, first, second, third, params;
beforeEach(async () => {
  [host, first, second, third] = await createMembers(4);
  params = { id: (await submitMeetup(host, { title: "저녁 모임", capacity: 1 })).id };
});

function createMembers(count) {
  return Promise.all(Array.from({ length: count }, () => createSubscriber(server)));
}

async function attendInOrder(...members) {
  for (const member of members) await member.call(attendMeetup, { params });
}

function editMeetup(body) {
  return host.call(updatePost, { params, body });
}

function getTimestampAfterHours(hours) {
  return new Date(server.clock.now().getTime() + hours * HOUR_MS).toISOString();
}

async function listStatuses(...members) {
  const posts = await Promise.all(members.map((member) => fetchPost(member, params)));
  return posts.map(({ attendance }) => attendance);
}

async function listNoticeKinds(member) {
  return (await listInbox(member)).map(({ kind }) => kind);
}

describe("attendance", () => {
  test("concurrent requests fill exactly the capacity", async () => {
    await editMeetup({ capacity: 5 });
    const members = await createMembers(12);
    await Promise.all([...members, ...members].map((member) => attendInOrder(member)));
    const statuses = await listStatuses(...members);
    expect(statuses.filter((status) => status === "attending")).toHaveLength(5);
    expect(await fetchPost(host, params)).toMatchObject({ attendee_count: 5, waiting_count: 7 });
  });

  test("concurrent departures and arrivals keep the meetup exactly full", async () => {
    await editMeetup({ capacity: 3 });
    await attendInOrder(first, second, third);
    const newcomers = await createMembers(5);
    await Promise.all([
      ...newcomers.map((member) => attendInOrder(member)),
      ...[first, second, third].map((member) => member.call(leaveMeetup, { params })),
    ]);
    expect(await fetchPost(host, params)).toMatchObject({ attendee_count: 3, waiting_count: 2 });
  });

  test.each([
    ["leaves", () => first.call(leaveMeetup, { params })],
    ["deletes their account", () => first.call(deleteAccount)],
    ["blocks the host", () => first.call(blockMember, { params: { id: host.id } })],
    ["is blocked by the host", () => host.call(blockMember, { params: { id: first.id } })],
  ])("the first waiting member replaces an attendee who %s", async (_name, act) => {
    await attendInOrder(first, second, third);
    await act();
    expect(await listStatuses(second, third)).toEqual(["attending", "waiting"]);
    expect(await listNoticeKinds(second)).toEqual(["meetup_promoted"]);
    expect(await fetchPost(second, params)).toMatchObject({ attendee_count: 1, waiting_count: 1 });
  });

  test.each([
    ["２명", ["attending", "waiting"]],
    [null, ["attending", "attending"]],
  ])("the new capacity %p admits waiting members in order", async (capacity, expected) => {
    await attendInOrder(first, second, third);
    await editMeetup({ capacity });
    expect(await listStatuses(second, third)).toEqual(expected);
  });

  test.each([1, 0, 1.5, 1001, "여섯", "1e2"])(
    "the capacity %p is refused with two attendees",
    async (capacity) => {
      await editMeetup({ capacity: 2 });
      await attendInOrder(first, second);
      await expect(editMeetup({ capacity })).rejects.toMatchObject({
        fields: { capacity: expect.any(String) },
      });
    },
  );

  test("the host cannot attend", async () => {
    expect(await getResultCode(attendInOrder(host))).toBe("forbidden");
  });

  test("a member whom the host blocked cannot attend", async () => {
    await host.call(blockMember, { params: { id: first.id } });
    expect(await getResultCode(attendInOrder(first))).toBe("blocked");
  });

  test("a member blocked after a meetup does not attend it on a new date", async () => {
    await editMeetup({ meet_at: getTimestampAfterHours(1) });
    await attendInOrder(first);
    server.clock.advance(2 * HOUR_MS);
    await host.call(blockMember, { params: { id: first.id } });
    const meetup = await editMeetup({ meet_at: getTimestampAfterHours(24) });
    expect(meetup.attendee_count).toBe(0);
  });

  test("a cancelled meetup cannot be attended", async () => {
    await editMeetup({ closed: true });
    expect(await getResultCode(attendInOrder(first))).toBe("wrong_state");
  });

  test("a past meetup cannot be attended", async () => {
    await editMeetup({ meet_at: getTimestampAfterHours(1) });
    server.clock.advance(2 * HOUR_MS);
    expect(await getResultCode(attendInOrder(first))).toBe("wrong_state");
  });

  test("a sale cannot be attended", async () => {
    params = { id: (await submitSale(host)).id };
    expect(await getResultCode(attendInOrder(first))).toBe("wrong_state");
  });

  test("a participant sees the others in order of joining, except those they blocked", async () => {
    await attendInOrder(first, second, third);
    await third.call(blockMember, { params: { id: second.id } });
    expect((await third.call(listAttendees, { params })).items).toEqual([
      { id: first.id, nickname: first.nickname, status: "attending" },
      { id: third.id, nickname: third.nickname, status: "waiting" },
    ]);
  });

  test("my meetups are the upcoming hosted and joined ones, soonest first", async () => {
    await attendInOrder(first);
    const hosted = await submitMeetup(first, { meet_at: getTimestampAfterHours(5) });
    await submitMeetup(first, { meet_at: getTimestampAfterHours(1) });
    server.clock.advance(2 * HOUR_MS);
    expect((await first.call(listMyMeetups)).items).toMatchObject([
      { id: hosted.id, attendance: null },
      { id: params.id, attendance: "attending" },
    ]);
  });
});

describe("notices", () => {
  beforeEach(() => attendInOrder(first, second));

  test("the host is not notified again when an attendee is replaced", async () => {
    await first.call(leaveMeetup, { params });
    await attendInOrder(first);
    expect(await listInbox(host)).toMatchObject([{ headline: "내 모임의 참석자가 1명이 됐어요" }]);
  });

  test("a new place is pushed to attendees and the waiting list", async () => {
    await editMeetup({ meet_place: "우메다" });
    const expected = [
      { title: "모임 장소가 바뀌었어요", message: "1월 1일 (금) 19:00 · 우메다 · 저녁 모임" },
    ];
    expect(await collectPushes(server, first.id)).toMatchObject(expected);
    expect(await collectPushes(server, second.id)).toMatchObject(expected);
  });

  test("edits of the text make one notice a day", async () => {
    await editMeetup({ body: "회비 2,000엔" });
    await editMeetup({ body: "회비 3,000엔" });
    expect(await listNoticeKinds(first)).toEqual(["meetup_changed"]);
  });

  test("the host's comment reaches attendees, unlike a reply or another member's comment", async () => {
    const question = await submitComment(third, params);
    await submitComment(host, params, { parent_id: question.id });
    await submitComment(host, params, { body: "우산 챙기세요" });
    expect(await listInbox(first)).toMatchObject([
      { kind: "host_comment", quote: "우산 챙기세요" },
    ]);
  });

  test.each([
    ["cancels it", () => editMeetup({ closed: true }).then(() => editMeetup({ closed: true }))],
    ["deletes their account", () => host.call(deleteAccount)],
  ])("attendees hear once of the cancellation when the host %s", async (_name, act) => {
    await act();
    expect(await listInbox(first)).toMatchObject([
      { kind: "meetup_cancelled", post_id: params.id },
    ]);
  });

  test("deleting the meetup announces a cancellation without its title or link", async () => {
    await host.call(deletePost, { params });
    expect(await listInbox(first)).toMatchObject([
      { kind: "meetup_cancelled", subject: "1월 1일 (금) 19:00 모임", post_id: null },
    ]);
  });

  test("a cancellation is final", async () => {
    await editMeetup({ closed: true });
    expect(await getResultCode(editMeetup({ closed: false }))).toBe("wrong_state");
  });
});

describe("reminders", () => {
  beforeEach(async () => {
    await editMeetup({ meet_at: getTimestampAfterHours(3) });
    await attendInOrder(first, second);
  });

  async function countReminders(...members) {
    await server.runScheduled("send_meetup_reminders");
    const inboxes = await Promise.all(members.map(listNoticeKinds));
    return inboxes.map((kinds) => kinds.filter((kind) => kind === "meetup_reminder").length);
  }

  test("none is sent three hours ahead", async () => {
    expect(await countReminders(host, first)).toEqual([0, 0]);
  });

  test("the host and attendees get one, and the waiting list none", async () => {
    server.clock.advance(HOUR_MS);
    await server.runScheduled("send_meetup_reminders");
    expect(await countReminders(host, first, second)).toEqual([1, 1, 0]);
  });

  test("a postponed meetup is reminded of again", async () => {
    server.clock.advance(HOUR_MS);
    await server.runScheduled("send_meetup_reminders");
    await editMeetup({ meet_at: getTimestampAfterHours(3) });
    expect(await countReminders(first)).toEqual([0]);
    server.clock.advance(HOUR_MS);
    expect(await countReminders(first)).toEqual([1]);
  });

  test("a cancelled meetup has none", async () => {
    await editMeetup({ closed: true });
    server.clock.advance(HOUR_MS);
    expect(await countReminders(first)).toEqual([0]);
  });
});

describe("a meetup that a moderator hides", () => {
  let moderator, target;
  beforeEach(async () => {
    moderator = await server.newMember({ moderator: true });
    target = { target_type: "post", target_id: params.id };
    await attendInOrder(first);
    await submitAction(moderator, "hide", target);
  });

  test("is announced to its attendees without its title", async () => {
    expect(await listInbox(first)).toMatchObject([
      { kind: "meetup_hidden", subject: "1월 1일 (금) 19:00 모임", post_id: null },
    ]);
  });

  test("has its notice withdrawn by a restore", async () => {
    await submitAction(moderator, "restore", target);
    expect(await listNoticeKinds(first)).toEqual([]);
  });
});
