import { createHours } from "@/content/places/hours";
import { markNoticesRead } from "@/contract/notices";
import { getPlace, updatePlace } from "@/contract/places";
import { createTarget, fetchQueueItem, submitReport } from "@/test-utils/moderation";
import { listInbox } from "@/test-utils/notices";
import { submitPendingPlace } from "@/test-utils/places";
import { setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let owner, moderator, params, correction;

async function listUnreadKinds(member) {
  await server.jobs.runDue();
  return (await listInbox(member)).filter(({ read }) => !read).map(({ kind }) => kind);
}

beforeEach(async () => {
  owner = await server.newMember();
  moderator = await server.newMember({ moderator: true });
  params = { id: (await createTarget("place", owner, moderator)).target_id };
  correction = { target_type: "place_correction", target_id: params.id };
  await server.jobs.runDue();
  await moderator.call(markNoticesRead, { body: {} });
});

test("a moderator's places are verified at once, also past the hourly limit", async () => {
  const places = await Promise.all(Array.from({ length: 11 }, () => submitPendingPlace(moderator)));
  expect(places.map(({ status }) => status)).toEqual(Array(11).fill("verified"));
});

describe("corrections", () => {
  test("do not count toward hiding", async () => {
    for (let index = 0; index < 3; index++)
      await submitReport(await server.newMember(), correction);
    await submitReport(await server.newMember(), { ...correction, target_type: "place" });
    expect(await server.guest.call(getPlace, { params })).toMatchObject({ status: "verified" });
  });

  test("show the place's opening hours", async () => {
    const opening_hours = createHours([["mon"], "10:00-19:00"]);
    await moderator.call(updatePlace, { params, body: { opening_hours } });
    await submitReport(await server.newMember(), correction);
    expect(await fetchQueueItem(moderator, correction)).toMatchObject({ opening_hours });
  });

  test("of one member all reach the queue", async () => {
    const member = await server.newMember();
    for (const reason of ["옮겼어요", "옮겼어요", "번호가 달라요"])
      await submitReport(member, correction, reason);
    expect(await fetchQueueItem(moderator, correction)).toMatchObject({
      reports: [{ reason: "옮겼어요\n번호가 달라요" }],
    });
  });
});

describe("the queue notice", () => {
  test.each([
    ["a new place", () => submitPendingPlace(owner)],
    ["an edit", () => owner.call(updatePlace, { params, body: { name: "새 이름" } })],
    ["a correction", () => submitReport(owner, correction)],
  ])("follows %s", async (_name, addQueueItem) => {
    await addQueueItem();
    expect(await listUnreadKinds(moderator)).toEqual(["moderation_queue"]);
  });

  test("is sent once for a burst", async () => {
    await Promise.all([1, 2, 3].map(() => submitPendingPlace(owner)));
    expect(await listUnreadKinds(moderator)).toEqual(["moderation_queue"]);
  });

  test("is not sent for the moderator's own report", async () => {
    await submitReport(moderator, correction);
    expect(await listUnreadKinds(moderator)).toEqual([]);
  });
});
