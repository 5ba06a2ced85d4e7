import { deleteAccount } from "@/contract/account";
import { deletePost, updatePost } from "@/contract/posts";
import { fetchPost, fetchPostIds, submitComment, submitJob } from "@/test-utils/community";
import { createTarget, fetchQueueItem, submitAction, submitReport } from "@/test-utils/moderation";
import { submitPendingPlace } from "@/test-utils/places";
import { setUpTestServer } from "@/test-utils/server";

const DISCLOSURE = {
  job_duties: "홀 서빙",
  workplace: "쓰루하시 본점",
  employer_name: "온돌식당",
  employer_address: "大阪市生野区鶴橋2-1-1",
  employer_contact: "06-0000-0000",
};

const server = setUpTestServer();
let employer, moderator;
beforeEach(async () => {
  [employer, moderator] = await Promise.all([
    server.newMember(),
    server.newMember({ moderator: true }),
  ]);
});

test("a guest reads the disclosure fields", async () => {
  expect(await fetchPost(server.guest, await submitJob(employer, DISCLOSURE))).toMatchObject(
    DISCLOSURE,
  );
});

test("a report copies the disclosure fields", async () => {
  const target = { target_type: "post", target_id: (await submitJob(employer, DISCLOSURE)).id };
  await submitReport(moderator, target);
  expect(JSON.stringify(await fetchQueueItem(moderator, target))).toContain("06-0000-0000");
});

test("deleting a job erases the disclosure fields", async () => {
  const job = await submitJob(employer, DISCLOSURE);
  await submitComment(moderator, job);
  await employer.call(deletePost, { params: { id: job.id } });
  const stub = await fetchPost(server.guest, job);
  expect(Object.keys(DISCLOSURE).filter((name) => stub[name] !== null)).toEqual([]);
});

test("a closed job reopens without counting as edited", async () => {
  const job = await submitJob(employer);
  const params = { id: job.id };
  await employer.call(updatePost, { params, body: { closed: true } });
  expect(await employer.call(updatePost, { params, body: { closed: false } })).toEqual(job);
});

test("deleting an account closes its jobs and erases their contact details", async () => {
  const job = await submitJob(employer, DISCLOSURE);
  await employer.call(deleteAccount);
  expect(await fetchPost(server.guest, job)).toMatchObject({
    closed: true,
    employer_name: null,
    employer_address: null,
    employer_contact: null,
  });
});

test("a deleted account's job is not found by its employer's name", async () => {
  const job = await submitJob(employer, DISCLOSURE);
  await employer.call(deleteAccount);
  expect(await fetchPostIds(server.guest, { q: "온돌식당" })).not.toContain(job.id);
});

describe("a linked place", () => {
  test("is shown only while it is verified", async () => {
    const place = await createTarget("place", employer, moderator);
    const job = await submitJob(employer, { place_id: place.target_id });
    expect(job).toMatchObject({ place_id: place.target_id, place_name: expect.any(String) });
    await submitAction(moderator, "hide", place, { reason: "폐업" });
    expect(await fetchPost(server.guest, job)).toMatchObject({ place_id: null, place_name: null });
  });

  test.each([
    ["pending", async () => (await submitPendingPlace(employer)).id],
    [
      "another member's",
      async () => (await createTarget("place", await server.newMember(), moderator)).target_id,
    ],
  ])("is refused if it is %s", async (_name, createPlaceId) => {
    await expect(submitJob(employer, { place_id: await createPlaceId() })).rejects.toMatchObject({
      fields: { place_id: expect.any(String) },
    });
  });
});
